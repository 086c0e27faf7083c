import { once } from 'node:events';
import fs from 'node:fs';
import express from 'express';
import { buildSite } from '../../e2e/support/buildSite';
import { PREVIEW_DIRECTORY, RUN_DIRECTORY, setUrls } from '../../e2e/support/runSettings';
import { LOOPBACK_HOST } from '../scripts/environment';

/** Exports and serves the preview, and returns the teardown. */
export default async function servePreview() {
  buildSite({
    workspace: 'dev',
    args: ['expo', 'export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY],
    outputDirectory: PREVIEW_DIRECTORY,
  });
  const server = express().use(express.static(PREVIEW_DIRECTORY)).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  setUrls({ preview: `http://${LOOPBACK_HOST}:${server.address().port}` });

  return () => {
    server.close();
    fs.rmSync(RUN_DIRECTORY, { recursive: true, force: true });
  };
}
