import fs from 'node:fs';

import { Paths } from 'expo-file-system';

import { files } from './files';

// The library's contract on a real directory: nothing creates a parent, and `move` is asynchronous.
jest.mock('expo-file-system', () => {
  const nodeFs = require('node:fs');
  const path = require('node:path');

  class File {
    constructor(...segments) {
      this.uri = path.join(...segments);
      this.parentDirectory = {
        create: ({ intermediates, idempotent }) =>
          nodeFs.mkdirSync(path.dirname(this.uri), { recursive: intermediates && idempotent }),
      };
    }
    get exists() {
      return nodeFs.existsSync(this.uri);
    }
    get size() {
      return this.exists ? nodeFs.statSync(this.uri).size : null;
    }
    write = (content, options) => nodeFs.writeFileSync(this.uri, content, options);
    delete = () => nodeFs.unlinkSync(this.uri);
    async move(destination) {
      await new Promise(setImmediate);
      nodeFs.renameSync(this.uri, destination.uri);
    }
  }

  const document = nodeFs.mkdtempSync(path.join(require('node:os').tmpdir(), 'doorstamp-files-'));
  return { File, Paths: { document } };
});

afterAll(() => fs.rmSync(Paths.document, { recursive: true }));

test('moves a file into a new directory and returns its size', async () => {
  const sourceUri = `${Paths.document}/capture.jpg`;
  fs.writeFileSync(sourceUri, 'photo');

  expect(await files.moveToDocuments(sourceUri, 'agent-1/photo.jpg')).toBe(5);
  expect(fs.existsSync(sourceUri)).toBe(false);
});

test('stores base64 as bytes', async () => {
  expect(await files.writeBase64('agent-2/signature.png', 'AAECAw==')).toBe(4);
});

test('removing a missing file succeeds', async () => {
  await expect(files.remove('agent-1/missing.jpg')).resolves.toBeUndefined();
});

test('refuses to upload a missing file', async () => {
  await expect(
    files.getUploadPart('agent-1/missing.jpg', { name: 'missing.jpg', type: 'image/jpeg' }),
  ).rejects.toThrow('No file exists');
});
