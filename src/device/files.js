import { File, Paths } from 'expo-file-system';

const getDocument = (path) => new File(Paths.document, path);

function prepareDocument(path) {
  const file = getDocument(path);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
}

// A missing file would otherwise report a null size, or fail an upload as a network error.
function requireExisting(file) {
  if (!file.exists) throw new Error(`No file exists at uri=${file.uri}`);
  return file;
}

function deleteIfExists(file) {
  if (file.exists) file.delete();
}

/** A `path` is relative to the document directory, which Android never purges. */
export const files = {
  async moveToDocuments(sourceUri, path) {
    const destination = prepareDocument(path);
    await new File(sourceUri).move(destination);
    return requireExisting(destination).size;
  },
  async writeBase64(path, base64) {
    const file = prepareDocument(path);
    file.write(base64, { encoding: 'base64' });
    return file.size;
  },
  exists: async (path) => getDocument(path).exists,
  remove: async (path) => deleteIfExists(getDocument(path)),
  getUri: async (path) => getDocument(path).uri,
  getUploadPart: async (path, { name, type }) => ({
    uri: requireExisting(getDocument(path)).uri,
    name,
    type,
  }),
  getTemporarySize: async (uri) => requireExisting(new File(uri)).size,
  removeTemporary: async (uri) => deleteIfExists(new File(uri)),
};
