import { database } from '../../../src/device/database';

/** The phone's SQLite adapter, whose reads follow `databaseFault`: null, STALLED or FAILING. */
export function createFaultyDatabase(store) {
  function waitUntilResumed() {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ databaseFault }) => {
        if (databaseFault === 'STALLED') return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    async open(fileName) {
      const connection = await database.open(fileName);
      return {
        execAsync: (sql) => connection.execAsync(sql),
        runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
        closeAsync: () => connection.closeAsync(),
        async getAllAsync(sql, parameters) {
          if (store.getState().databaseFault === 'STALLED') await waitUntilResumed();
          if (store.getState().databaseFault === 'FAILING') throw new Error('disk I/O error');
          return connection.getAllAsync(sql, parameters);
        },
      };
    },
  };
}
