import { JSON_VALUES, upsertRows } from './sql';

export function getDraftKey({ form, taskIds }) {
  return `${form}:${[...taskIds].sort().join(',')}`;
}

export async function getDraftValues(connection, draft) {
  const [row] = await connection.select('SELECT formValues FROM drafts WHERE key = ?', [
    getDraftKey(draft),
  ]);
  return row ? JSON.parse(row.formValues) : null;
}

export async function getNewestDraft(connection) {
  const [row] = await connection.select(
    `SELECT form, taskIds, awb FROM drafts JOIN tasks ON tasks.id = json_extract(taskIds, '$[0]')
     ORDER BY updatedAt DESC LIMIT 1`,
  );
  return row ? { ...row, taskIds: JSON.parse(row.taskIds) } : null;
}

export function upsertDraft(transaction, draft, formValues, now) {
  return upsertRows(transaction, 'drafts', [
    {
      key: getDraftKey(draft),
      form: draft.form,
      taskIds: JSON.stringify(draft.taskIds),
      formValues: JSON.stringify(formValues),
      updatedAt: now,
    },
  ]);
}

export function deleteDraft(transaction, draft) {
  return transaction.run('DELETE FROM drafts WHERE key = ?', [getDraftKey(draft)]);
}

export function deleteDraftsOfTasks(transaction, taskIds) {
  return transaction.run(
    `DELETE FROM drafts
     WHERE EXISTS (SELECT 1 FROM json_each(drafts.taskIds) AS task WHERE task.value IN ${JSON_VALUES})`,
    [JSON.stringify(taskIds)],
  );
}
