// Writes server/openapi.json and the types that the app and the back office import in JSDoc.
// With --check, writes nothing and exits with 1 when either file is stale.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT_DIRECTORY, runPython } = require('./environment');

const DOCUMENT_PATH = path.join(ROOT_DIRECTORY, 'server/openapi.json');
const TYPES_PATH = path.join(ROOT_DIRECTORY, 'src/api/schema.d.ts');
const TYPE_OPTIONS = ['--root-types', '--root-types-no-schema-prefix'];

const isCheck = process.argv.includes('--check');
const document = runPython(['-m', 'app.cli', 'export-openapi']);

if (!isCheck) {
  fs.writeFileSync(DOCUMENT_PATH, document);
} else if (fs.readFileSync(DOCUMENT_PATH, 'utf8') !== document) {
  console.error('server/openapi.json differs from the routes. Run `npm run generate:api`.');
  process.exit(1);
}

const generatorArgs = [DOCUMENT_PATH, '--output', TYPES_PATH, ...TYPE_OPTIONS];
if (isCheck) generatorArgs.push('--check');
const { status } = spawnSync('npx', ['openapi-typescript', ...generatorArgs], { stdio: 'inherit' });
process.exit(status ?? 1);
