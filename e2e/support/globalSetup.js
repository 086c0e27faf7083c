import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import express from 'express';
import {
  DEFAULT_REDIS_URL,
  LOOPBACK_HOST,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  runPython,
} from '../../dev/scripts/environment';
import {
  checkRedis,
  checkServerPackages,
  prepareDatabase,
  probePort,
} from '../../dev/scripts/prerequisites';
import { waitForUrl } from '../../dev/scripts/waitForUrl';
import * as settings from './runSettings';

const API_START_TIMEOUT_MS = 60 * 1000;
// With the default keep-alive of 5 s, a busy test process can reuse a socket that Uvicorn closed.
const UVICORN_ARGS = ['-m', 'uvicorn', 'app.main:app', '--timeout-keep-alive', '600'];
const EXECUTE_STATEMENT_SCRIPT =
  'import psycopg, sys; psycopg.connect(sys.argv[1], autocommit=True).execute(sys.argv[2])';

async function startPreviewServer(cleanups) {
  const server = express().use(express.static(settings.PREVIEW_DIRECTORY)).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  cleanups.push(() => server.close());
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}

function dropDatabase() {
  const statement = `DROP DATABASE IF EXISTS ${settings.DATABASE_NAME} WITH (FORCE)`;
  runPython(['-c', EXECUTE_STATEMENT_SCRIPT, settings.ADMIN_DATABASE_URL, statement]);
}

async function startApi(cleanups, previewUrl) {
  const env = {
    ...process.env,
    DATABASE_URL: settings.DATABASE_URL,
    REDIS_URL: process.env.TEST_REDIS_URL || DEFAULT_REDIS_URL,
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: settings.MEDIA_DIRECTORY,
    BACKOFFICE_DIRECTORY: settings.BACKOFFICE_DIRECTORY,
    CORS_ORIGINS: new URL(previewUrl).origin,
  };
  checkRedis(env);
  prepareDatabase(env, ['--no-demo']);
  cleanups.push(dropDatabase);

  const port = await probePort(0, LOOPBACK_HOST);
  const logFile = fs.openSync(settings.API_LOG_PATH, 'w');
  const api = spawn(PYTHON_PATH, [...UVICORN_ARGS, '--port', port], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', logFile, logFile],
  });
  const exited = once(api, 'exit');
  cleanups.push(() => api.kill() && exited);

  const startup = new AbortController();
  const timer = setTimeout(() => startup.abort(), API_START_TIMEOUT_MS);
  exited.then(() => startup.abort());
  const url = `http://${LOOPBACK_HOST}:${port}`;
  await waitForUrl(`${url}/health`, startup.signal)
    .catch(() => {
      throw new Error(`The API did not start:\n${fs.readFileSync(settings.API_LOG_PATH)}`);
    })
    .finally(() => clearTimeout(timer));
  return url;
}

/**
 * Starts the servers of one run, and returns the teardown. The preview and the back office are
 * served from directories that the set-up projects fill, so a run builds only what it tests.
 */
export default async function setUpRun() {
  const cleanups = [() => fs.rmSync(settings.RUN_DIRECTORY, { recursive: true, force: true })];
  async function tearDownRun() {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }

  try {
    checkServerPackages();
    const { MEDIA_DIRECTORY, BACKOFFICE_DIRECTORY, API_LOG_PATH } = settings;
    for (const directory of [MEDIA_DIRECTORY, BACKOFFICE_DIRECTORY, path.dirname(API_LOG_PATH)]) {
      fs.mkdirSync(directory, { recursive: true });
    }
    // The API starts only if index.html exists. An empty one stands in until the build.
    fs.appendFileSync(path.join(BACKOFFICE_DIRECTORY, 'index.html'), '');
    const preview = process.env.E2E_PREVIEW_URL || (await startPreviewServer(cleanups));
    settings.setUrls({ preview, api: await startApi(cleanups, preview) });
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
