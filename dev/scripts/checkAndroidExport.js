// Exports the Android release bundle and checks its content and size. Needs no Android SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/android-export');
const MAX_EXPORT_BYTES = 7 * 1000 * 1000;

const readJson = (file) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
const getBytes = (file) => fs.statSync(path.join(OUTPUT_DIRECTORY, file)).size;

function exportBundle() {
  const args = [
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  execFileSync('npx', ['expo', ...args], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: 'https://doorstamp.example.com',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return readJson('metadata.json').fileMetadata.android;
}

function checkExport() {
  const { bundle, assets } = exportBundle();
  if (!bundle.endsWith('.hbc')) throw new Error(`bundle=${bundle} is not Hermes bytecode`);

  // Source paths start at the project directory. The entry proves that they still do.
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/index.js')) throw new Error('The source map does not list /index.js');
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle holds files of dev/: ${developmentSources.join(', ')}`);
  }

  const bundleBytes = getBytes(bundle);
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const exportBytes = assetPaths.reduce((total, file) => total + getBytes(file), bundleBytes);
  if (exportBytes > MAX_EXPORT_BYTES) {
    throw new Error(`exportBytes=${exportBytes} exceeds maxExportBytes=${MAX_EXPORT_BYTES}`);
  }
  console.log(
    `Android export: ${bundleBytes} bytes of Hermes bytecode, ${exportBytes} with assets`,
  );
}

try {
  checkExport();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
