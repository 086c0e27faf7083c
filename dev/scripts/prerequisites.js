const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const { PYTHON_PATH, runPython } = require('./environment');

const REDIS_PING_SCRIPT =
  "import os, redis; redis.from_url(os.environ['REDIS_URL'], socket_timeout=3).ping()";

/** An error that the developer fixes outside the code. It is printed without a stack trace. */
class PrerequisiteError extends Error {
  constructor(message) {
    super(message);
    this.stack = message;
  }
}

/** Runs Python, and reports a failure by the last line of its error output. */
function runPythonStep(args, env, failureMessage) {
  try {
    runPython(args, { env });
  } catch (error) {
    const cause = error.stderr?.trim().split('\n').at(-1) ?? error.message;
    throw new PrerequisiteError(`${failureMessage} (${cause})`);
  }
}

function checkServerPackages() {
  // `poetry run` creates an empty environment, so the interpreter alone proves no installation.
  if (!fs.existsSync(path.join(path.dirname(PYTHON_PATH), 'uvicorn'))) {
    throw new PrerequisiteError(
      "The server's packages are missing. Run `poetry -C server install`.",
    );
  }
}

function checkRedis(env) {
  const failureMessage = 'Redis does not answer. Start it, or set REDIS_URL.';
  runPythonStep(['-c', REDIS_PING_SCRIPT], env, failureMessage);
}

/** Creates and migrates the database of `env.DATABASE_URL`. `options` are those of prepare.py. */
function prepareDatabase(env, options = []) {
  const failureMessage = 'The database is not ready. Start PostgreSQL, or set its URL.';
  runPythonStep(['../dev/database/prepare.py', ...options], env, failureMessage);
}

/** Binds and releases `port`, and returns it. Port 0 returns a free port. */
async function probePort(port, host) {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

async function checkPort({ variableName, port, host }) {
  try {
    await probePort(port, host);
  } catch (error) {
    throw new PrerequisiteError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that holds it, or set ${variableName}.`
        : `Cannot listen on host=${host} with ${variableName}=${port} (${error.code}).`,
    );
  }
}

module.exports = {
  PrerequisiteError,
  checkPort,
  checkRedis,
  checkServerPackages,
  prepareDatabase,
  probePort,
};
