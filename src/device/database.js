import { openDatabaseAsync } from 'expo-sqlite';

export const database = {
  // Two wrappers of one name would share a native object, which the first to be collected destroys.
  open: (fileName) => openDatabaseAsync(fileName, { useNewConnection: true }),
};
