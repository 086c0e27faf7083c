import { toTaskDetails } from '../api/mappers';
import { ClaimStatus, TaskStatus, TaskType } from '../constants/enums';
import { listTasksByAwbs } from '../db/tasks';
import { getAwbVariants } from '../domain/awb';
import { ApiError } from '../domain/errors';

export function isCompletedTask(task) {
  return task.status === TaskStatus.DONE || task.claimStatus === ClaimStatus.ALREADY_DONE;
}

/** Prefers the delivery leg, as the server does. */
function lookUpOnPhone(localTasks) {
  const task = localTasks.find(({ type }) => type === TaskType.DELIVERY) ?? localTasks[0];
  if (!task) return { claimStatus: ClaimStatus.UNKNOWN_AWB, task: null };
  if (isCompletedTask(task)) return { claimStatus: ClaimStatus.ALREADY_DONE, task: null };
  return { claimStatus: ClaimStatus.LINKED, task };
}

/** Resolves with null when the server gives no answer. */
async function lookUpOnServer({ api, device }, awb) {
  if (!(await device.network.isConnected())) return null;
  try {
    const { claimStatus, task } = await api.lookUpAwb(awb);
    return { claimStatus, task: task && toTaskDetails(task) };
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

async function lookUpExactAwb(context, awb) {
  const localTasks = await context.database.read((connection) =>
    listTasksByAwbs(connection, [awb]),
  );
  const serverResult = await lookUpOnServer(context, awb);
  // The server does not know yet what the phone has finished or added offline.
  const isPhoneAhead =
    serverResult?.claimStatus === ClaimStatus.UNKNOWN_AWB ||
    localTasks.some((task) => task.type === serverResult?.task?.type && isCompletedTask(task));
  return !serverResult || isPhoneAhead ? lookUpOnPhone(localTasks) : serverResult;
}

/** Resolves with `{awb, claimStatus, task}` for the first known variant of `awb`, or for `awb` itself. */
export async function lookUpAwb(context, awb) {
  for (const variant of getAwbVariants(awb)) {
    const result = await lookUpExactAwb(context, variant);
    if (result.claimStatus !== ClaimStatus.UNKNOWN_AWB) return { awb: variant, ...result };
  }
  return { awb, claimStatus: ClaimStatus.UNKNOWN_AWB, task: null };
}
