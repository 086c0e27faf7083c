const { ApiError } = require('./errors');

/** The changes that a supervisor makes in the back office of the real server. */
function createSupervisorActions({ store, auth, events }) {
  function getUser(employeeId) {
    const user = store.findUser(employeeId);
    if (!user) throw new ApiError(404, 'NOT_FOUND', `employeeId=${employeeId} does not exist`);
    return user;
  }

  function moveTask(task, runSheetId) {
    const previousRunSheet = store.runSheets.get(task.runSheetId);
    store.moveTask(task, runSheetId);
    if (previousRunSheet) events.publishRunSheetChange(previousRunSheet);
    return task;
  }

  return {
    /** Creates unassigned tasks. */
    createTasks(tasks) {
      return tasks.map((fields) => store.addTask(fields));
    },

    /** Moves each task whose `id` exists, and creates the others. */
    assignTasks({ employeeId, tasks, date = store.getDate() }) {
      const runSheet = store.getOrAddAssignedRunSheet(getUser(employeeId).id, date);
      const assignedTasks = tasks.map((fields) =>
        store.tasks.has(fields.id)
          ? moveTask(store.tasks.get(fields.id), runSheet.id)
          : store.addTask({ ...fields, runSheetId: runSheet.id }),
      );
      events.publishRunSheetChange(runSheet);
      return assignedTasks.map((task) => store.serializeTask(task));
    },

    withdrawTask(taskId) {
      moveTask(store.tasks.get(taskId), null);
    },

    setUserActive(employeeId, active) {
      const user = Object.assign(getUser(employeeId), { active });
      if (!active) {
        auth.revokeTokens(user.id);
        events.disconnectUser(user.id);
      }
    },
  };
}

module.exports = { createSupervisorActions };
