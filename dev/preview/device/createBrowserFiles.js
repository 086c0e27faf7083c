import { createStore, del, get, set } from 'idb-keyval';

import { createFilesStandIn } from '../../standIns/createFilesStandIn';

/** Documents are Blobs in IndexedDB. Temporary files are object URLs, which a reload discards. */
export function createBrowserFiles(store) {
  const table = createStore('doorstamp-preview', 'documents');

  return createFilesStandIn({
    store,
    documents: {
      get: (path) => get(path, table),
      set: (path, blob) => set(path, blob, table),
      delete: (path) => del(path, table),
      getUri: async (path) => URL.createObjectURL((await get(path, table)) ?? new Blob()),
    },
    temporaryFiles: {
      get: (uri) =>
        fetch(uri).then(
          (response) => response.blob(),
          () => null,
        ),
      delete: (uri) => URL.revokeObjectURL(uri),
    },
  });
}
