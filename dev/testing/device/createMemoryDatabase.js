import initSqlJs from 'sql.js';

const GROWING_STATEMENT_PATTERN = /^\s*(INSERT|REPLACE|UPDATE|CREATE)\b/i;

function toSqlValue(value) {
  if (value === undefined || value === null) return null;
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'string' || Number.isFinite(value)) return value;
  throw new Error(`expo-sqlite has no conversion for the parameter ${String(value)}`);
}

/** SQLite on sql.js behind the expo-sqlite interface. `databaseFiles` maps a name to its bytes. */
export function createMemoryDatabase({ store, databaseFiles }) {
  const openDatabases = new Map();

  function closeDatabase(fileName) {
    const database = openDatabases.get(fileName);
    // Closing rolls back an open transaction. The savepoint makes ROLLBACK valid without one.
    database.exec('SAVEPOINT closing; ROLLBACK');
    databaseFiles.set(fileName, database.export());
    database.close();
    openDatabases.delete(fileName);
  }

  function createConnection(fileName, database) {
    function assertCanRun(sql) {
      if (openDatabases.get(fileName) !== database) throw new Error(`${fileName} is closed`);
      if (store.getState().isDiskFull && GROWING_STATEMENT_PATTERN.test(sql)) {
        throw new Error('Error code 13: database or disk is full');
      }
    }

    function selectRows(sql, params = []) {
      assertCanRun(sql);
      const statement = database.prepare(sql);
      try {
        statement.bind(params.map(toSqlValue));
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    }

    return {
      async execAsync(sql) {
        assertCanRun(sql);
        database.exec(sql);
      },
      async runAsync(sql, params) {
        selectRows(sql, params);
        return selectRows('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')[0];
      },
      getAllAsync: async (sql, params) => selectRows(sql, params),
      closeAsync: async () => closeDatabase(fileName),
    };
  }

  return {
    async openDatabase(fileName) {
      const { Database } = await initSqlJs();
      if (openDatabases.has(fileName)) {
        throw new Error(`fileName=${fileName} is open already; open each file once per process`);
      }
      const database = new Database(databaseFiles.get(fileName));
      openDatabases.set(fileName, database);
      return createConnection(fileName, database);
    },
    dispose: () => [...openDatabases.keys()].forEach(closeDatabase),
  };
}
