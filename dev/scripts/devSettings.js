const path = require('node:path');
const { DEFAULT_REDIS_URL, LOOPBACK_HOST, ROOT_DIRECTORY } = require('./environment');

const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/dev');
const { env } = process;

function readAddress(variableName, defaultPort, host = 'localhost') {
  const port = env[variableName] || defaultPort;
  return { variableName, port: Number(port), host, url: `http://${host}:${port}` };
}

const apiHost = env.API_HOST || LOOPBACK_HOST;

const addresses = {
  api: readAddress('API_PORT', 8000, apiHost),
  metro: readAddress('METRO_PORT', 8081, env.API_HOST || undefined),
  preview: readAddress('PREVIEW_PORT', 8082),
  backoffice: readAddress('BACKOFFICE_PORT', 5173),
};

const serverVariables = {
  // A URL without a host uses the Unix socket, where a default PostgreSQL asks for no password.
  DATABASE_URL: env.DATABASE_URL || 'postgresql:///doorstamp',
  REDIS_URL: env.REDIS_URL || DEFAULT_REDIS_URL,
  JWT_SECRET: env.JWT_SECRET || 'doorstamp-development-secret-not-for-production',
  MEDIA_DIRECTORY: path.resolve(env.MEDIA_DIRECTORY || path.join(STATE_DIRECTORY, 'media')),
  CORS_ORIGINS: `${addresses.preview.url},http://${LOOPBACK_HOST}:${addresses.preview.port}`,
};

const isLoopback = apiHost === LOOPBACK_HOST;

module.exports = { STATE_DIRECTORY, addresses, isLoopback, serverVariables };
