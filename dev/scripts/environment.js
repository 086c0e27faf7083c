const { execFileSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** server/poetry.toml keeps the virtual environment inside the project. */
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const LOOPBACK_HOST = '127.0.0.1';
const DEFAULT_REDIS_URL = 'redis://localhost:6379/0';
/** Bundling needs no Expo account or service, so it also works without internet access. */
const EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the server's Python interpreter in server/ and returns its standard output. */
function runPython(args, { env, input } = {}) {
  return execFileSync(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    input,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

module.exports = {
  DEFAULT_REDIS_URL,
  EXPO_VARIABLES,
  LOOPBACK_HOST,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  runPython,
};
