import { Mutex } from 'async-mutex';

import { StorageError } from '../domain/errors';
import { applyMigrations } from './migrations';

// synchronous=NORMAL can lose the latest commits when the battery dies.
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA synchronous = FULL;
`;

function toSqlValue(value) {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

/** The handle that repositories receive. It bypasses the mutex, which its caller already holds. */
function createHandle(connection) {
  async function execute(method, sql, parameters = []) {
    try {
      return await connection[method](sql, parameters.map(toSqlValue));
    } catch (cause) {
      throw new StorageError(`SQLite statement failed: ${cause.message}`, { cause });
    }
  }
  return {
    select: (sql, parameters) => execute('getAllAsync', sql, parameters),
    run: (sql, parameters) => execute('runAsync', sql, parameters),
    runScript: (sql) => execute('execAsync', sql),
  };
}

/**
 * Opens and migrates `fileName`. expo-sqlite does not isolate overlapping transactions on one
 * connection, so every read and write waits for one mutex. Callbacks do no network or file I/O.
 */
export async function openDatabase(device, fileName) {
  const connection = await device.database.open(fileName);
  const handle = createHandle(connection);
  const mutex = new Mutex();

  async function runTransaction(callback) {
    await handle.runScript('BEGIN IMMEDIATE');
    try {
      const result = await callback(handle);
      await handle.runScript('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and ROLLBACK would hide that error.
      await handle.runScript('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  try {
    await handle.runScript(PRAGMAS);
    await runTransaction(applyMigrations);
  } catch (error) {
    // The caller opens the file again when the agent retries.
    await connection.closeAsync();
    throw error;
  }
  return {
    read: (callback) => mutex.runExclusive(() => callback(handle)),
    write: (callback) => mutex.runExclusive(() => runTransaction(callback)),
  };
}
