const RELATIVE_PATH_PATTERN = /^[\w-]+(\/[\w-]+)*\.\w+$/;

/**
 * `documents` is an asynchronous map of Blobs by path, with `get`, `set`, `delete` and `getUri`.
 * `temporaryFiles` has `get` and `delete` by URI.
 */
export function createFilesStandIn({ store, documents, temporaryFiles }) {
  async function readDocument(path) {
    const blob = await documents.get(path);
    if (!blob) throw new Error(`No document exists at path=${path}`);
    return blob;
  }

  async function readTemporaryFile(uri) {
    const blob = await temporaryFiles.get(uri);
    if (!blob) throw new Error(`No temporary file exists at uri=${uri}`);
    return blob;
  }

  async function writeDocument(path, blob) {
    if (!RELATIVE_PATH_PATTERN.test(path)) {
      throw new Error(`path=${path} is not a file path relative to the document directory`);
    }
    assertFreeSpace(store);
    await documents.set(path, blob);
    return blob.size;
  }

  return {
    async moveToDocuments(sourceUri, path) {
      const bytes = await writeDocument(path, await readTemporaryFile(sourceUri));
      await temporaryFiles.delete(sourceUri);
      return bytes;
    },
    async writeBase64(path, base64) {
      const content = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      return writeDocument(path, new Blob([content]));
    },
    exists: async (path) => Boolean(await documents.get(path)),
    remove: async (path) => void (await documents.delete(path)),
    getUri: async (path) => documents.getUri(path),
    async getUploadPart(path, { name, type }) {
      if (!name || !type) throw new Error(`The upload of path=${path} needs a name and a type`);
      return new File([await readDocument(path)], name, { type });
    },
    getTemporarySize: async (uri) => (await readTemporaryFile(uri)).size,
    removeTemporary: async (uri) => void (await temporaryFiles.delete(uri)),
  };
}

export function assertFreeSpace(store) {
  if (store.getState().isDiskFull) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}
