import { toLocalAttempt, toTaskDetails } from '../../api/mappers';
import { mergeDownloadedAttempts } from '../../db/attempts';
import { replaceRunSheets } from '../../db/runSheets';
import { listTaskStates, upsertTasks, withdrawTasks } from '../../db/tasks';
import { isOpenTask } from '../../domain/tasks';

function isListedAsOpen(task) {
  return Boolean(task) && !task.isWithdrawn && isOpenTask(task);
}

/** A self-DRS task keeps the phone's own key, and is known by AWB and type until its sheet is acknowledged. */
function createLocalTaskFinder(localTasks, serverTasks) {
  const serverIds = new Set(serverTasks.map(({ id }) => id));
  const getLegKey = ({ awb, type }) => `${type} ${awb}`;
  const taskByServerId = new Map(localTasks.map((task) => [task.serverId, task]));
  const unmatchedTasks = localTasks.filter(({ serverId }) => !serverIds.has(serverId));
  const taskByLegKey = new Map(unmatchedTasks.map((task) => [getLegKey(task), task]));
  return (serverTask) =>
    taskByServerId.get(serverTask.id) ?? taskByLegKey.get(getLegKey(serverTask));
}

function collectAttempts(runSheets, findLocalTask, userId) {
  const toRow = (attempt, serverTask) => {
    const task = { ...serverTask, id: findLocalTask(serverTask)?.id ?? serverTask.id };
    return toLocalAttempt(attempt, task, { isOwn: attempt.agentId === userId });
  };
  return runSheets.flatMap(({ tasks, detachedAttempts }) => [
    ...tasks.flatMap((task) => task.attempts.map((attempt) => toRow(attempt, task))),
    ...detachedAttempts.map((attempt) =>
      toRow(attempt, { id: attempt.taskId, awb: attempt.awb, type: attempt.taskType }),
    ),
  ]);
}

/**
 * Makes the local sheets equal the downloaded `runSheets`, except for tasks with unsent work.
 * Returns how many open tasks joined and left the agent's lists.
 */
export async function applyDownload(transaction, runSheets, { userId, now }) {
  const localTasks = await listTaskStates(transaction);
  const serverTasks = runSheets.flatMap(({ tasks }) => tasks);
  const findLocalTask = createLocalTaskFinder(localTasks, serverTasks);
  const matches = serverTasks.map((serverTask, listIndex) => ({
    serverTask,
    localTask: findLocalTask(serverTask),
    listIndex,
  }));
  const writableMatches = matches.filter(({ localTask }) => !localTask?.hasUnsentWork);
  const matchedTasks = new Set(matches.map(({ localTask }) => localTask));
  const withdrawnTasks = localTasks.filter(
    (task) => !matchedTasks.has(task) && !task.hasUnsentWork && !task.isWithdrawn,
  );

  await replaceRunSheets(transaction, runSheets, now);
  await upsertTasks(
    transaction,
    writableMatches.map(({ serverTask, localTask, listIndex }) => ({
      ...toTaskDetails(serverTask),
      id: localTask?.id ?? serverTask.id,
      listIndex,
    })),
  );
  await withdrawTasks(
    transaction,
    withdrawnTasks.map(({ id }) => id),
  );
  await mergeDownloadedAttempts(transaction, collectAttempts(runSheets, findLocalTask, userId));

  return {
    addedCount: writableMatches.filter(
      ({ serverTask, localTask }) => isOpenTask(serverTask) && !isListedAsOpen(localTask),
    ).length,
    withdrawnCount: withdrawnTasks.filter(isOpenTask).length,
  };
}
