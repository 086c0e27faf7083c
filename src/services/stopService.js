import { getProperty, Property, setProperty } from '../db/properties';
import { clearLoadedDates, listCurrentTasks, setLoadedDate } from '../db/tasks';
import { MAX_FIX_AGE_MS } from '../domain/geo';
import {
  insertNewStops,
  moveStopToFront,
  planStopOrder,
  sortByStopOrder,
} from '../domain/stopOrder';
import { isOpenTask } from '../domain/tasks';

/** Returns the current tasks with the open ones first, and whether the agent has ordered any of those. */
export async function listOrderedTasks(connection, today) {
  const stopOrder = (await getProperty(connection, Property.STOP_ORDER)) ?? [];
  const tasks = sortByStopOrder(await listCurrentTasks(connection, today), stopOrder);
  const openTasks = tasks.filter(isOpenTask);
  return { tasks, openTasks, stopOrder, hasStopOrder: stopOrder.includes(openTasks[0]?.id) };
}

/** Fits tasks that have just arrived into the agent's stop order, if there is one. */
export async function extendStopOrder(transaction, today) {
  const { openTasks, stopOrder, hasStopOrder } = await listOrderedTasks(transaction, today);
  if (!hasStopOrder) return;
  await setProperty(transaction, Property.STOP_ORDER, insertNewStops(stopOrder, openTasks));
}

/** Organises the day: the order of the stops, and the load check before leaving the hub. */
export function createStopService({ database, device, getToday, notifyChange }) {
  async function writeAndNotify(callback) {
    await database.write(callback);
    await notifyChange();
  }

  async function listOpenTasks() {
    const { openTasks } = await database.read((connection) =>
      listOrderedTasks(connection, getToday()),
    );
    return openTasks;
  }

  function saveStopOrder(taskIds) {
    return writeAndNotify((transaction) => setProperty(transaction, Property.STOP_ORDER, taskIds));
  }

  async function listUnexpectedAwbs(connection) {
    const unexpected = await getProperty(connection, Property.UNEXPECTED_AWBS);
    return unexpected?.date === getToday() ? unexpected.awbs : [];
  }

  return {
    async optimizeOrder() {
      const position = await device.location.getLastKnownFix(MAX_FIX_AGE_MS);
      const { taskIds, ...route } = planStopOrder(await listOpenTasks(), position);
      await saveStopOrder(taskIds);
      return { ...route, hasPosition: position !== null };
    },

    async makeNext(taskId) {
      await saveStopOrder(moveStopToFront(await listOpenTasks(), taskId));
    },

    setLoaded: (taskId, isLoaded) =>
      writeAndNotify((transaction) =>
        setLoadedDate(transaction, taskId, isLoaded ? getToday() : null),
      ),

    getUnexpectedAwbs: () => database.read(listUnexpectedAwbs),

    addUnexpectedAwb: (awb) =>
      writeAndNotify(async (transaction) => {
        const awbs = [...new Set([awb, ...(await listUnexpectedAwbs(transaction))])];
        await setProperty(transaction, Property.UNEXPECTED_AWBS, { date: getToday(), awbs });
      }),

    resetLoadCheck: () =>
      writeAndNotify(async (transaction) => {
        await clearLoadedDates(transaction);
        await setProperty(transaction, Property.UNEXPECTED_AWBS, null);
      }),
  };
}
