// Stays under SQLite's limit of 32,766 parameters a statement for rows of up to 65 columns.
const MAX_ROWS_PER_STATEMENT = 500;

/** A subquery of the values of a JSON array parameter: `id IN ${JSON_VALUES}`. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

/**
 * Inserts `rows`, which share their keys. A row whose primary key exists is an error, unless
 * `updatedColumns` names the columns to overwrite.
 */
export async function insertRows(transaction, table, rows, updatedColumns) {
  if (rows.length === 0) return;

  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = updatedColumns?.map((column) => `${column} = excluded.${column}`).join(', ');
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ${assignments ? `ON CONFLICT DO UPDATE SET ${assignments}` : ''}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

/** Inserts `rows`, and overwrites the given columns of those whose primary key exists. */
export function upsertRows(transaction, table, rows) {
  return insertRows(transaction, table, rows, Object.keys(rows[0] ?? {}));
}
