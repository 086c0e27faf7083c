const path = require('node:path');
const { STATE_DIRECTORY, addresses, isLoopback, serverVariables } = require('./devSettings');
const { EXPO_VARIABLES, SERVER_DIRECTORY } = require('./environment');

const { api, metro, preview, backoffice } = addresses;
const expoVariables = { ...EXPO_VARIABLES, EXPO_PUBLIC_API_URL: api.url };
const backofficeUrl = `${backoffice.url}/backoffice/`;
const schedulePath = path.join(STATE_DIRECTORY, 'celerybeat-schedule');

/** Commands for concurrently. Each is ready once its `readyUrl` answers. */
const processes = {
  api: {
    title: 'API',
    address: api,
    readyUrl: `${api.url}/health`,
    command: `.venv/bin/uvicorn app.main:app --host ${api.host} --port ${api.port} --reload --reload-dir app`,
    cwd: SERVER_DIRECTORY,
    env: serverVariables,
  },
  worker: {
    command: `.venv/bin/celery --quiet -A app.worker worker --beat --concurrency 1 --schedule "${schedulePath}"`,
    cwd: SERVER_DIRECTORY,
    env: serverVariables,
  },
  preview: {
    title: 'App preview',
    address: preview,
    readyUrl: `${preview.url}/status`,
    command: `expo start dev --web --localhost --port ${preview.port}`,
    env: { ...expoVariables, BROWSER: 'none' },
  },
  backoffice: {
    title: 'Back office',
    address: { ...backoffice, url: backofficeUrl },
    readyUrl: backofficeUrl,
    command: `npm run --silent dev -w backoffice -- --port ${backoffice.port} --strictPort`,
    env: { API_URL: api.url },
  },
  metro: {
    title: 'Metro (phone)',
    address: metro,
    readyUrl: `${metro.url}/status`,
    command: `expo start --dev-client --host ${isLoopback ? 'localhost' : 'lan'} --port ${metro.port}`,
    env: { ...expoVariables, REACT_NATIVE_PACKAGER_HOSTNAME: metro.host },
  },
};

const selectProcesses = (names) => names.map((name) => ({ name, ...processes[name] }));

module.exports = {
  FAKE_MODE_PROCESSES: selectProcesses(['preview']),
  REAL_MODE_PROCESSES: selectProcesses(Object.keys(processes)),
};
