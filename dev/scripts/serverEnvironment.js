const { execFileSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** server/poetry.toml keeps the virtual environment inside the project. */
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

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

module.exports = { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY, runPython };
