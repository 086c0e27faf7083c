import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { EXPO_VARIABLES, ROOT_DIRECTORY } from '../../dev/scripts/environment';

/** Runs `npx ...args` in `workspace`, unless `outputDirectory` holds an earlier build. */
export function buildSite({ workspace, args, outputDirectory }) {
  const indexPath = path.join(outputDirectory, 'index.html');
  if (fs.statSync(indexPath, { throwIfNoEntry: false })?.size > 0) return;
  execFileSync('npx', args, {
    cwd: path.join(ROOT_DIRECTORY, workspace),
    env: { ...process.env, ...EXPO_VARIABLES },
    stdio: 'pipe',
  });
}
