import { sendRequest } from './client';
import { ApiError } from './errors';

/** @import * as Api from '../../../src/api/schema' */

const IMPORT_TIMEOUT_MS = 5 * 60 * 1000;

const post = (url, data) => sendRequest({ method: 'POST', url, data });
const patch = (url, data) => sendRequest({ method: 'PATCH', url, data });

export const signIn = (credentials) => post('/auth/login', credentials);
export const refreshToken = () => post('/auth/refresh');
export const changePassword = (passwords) => post('/auth/password', passwords);

/** @param {Api.UserCreateRequest} user */
export const createUser = (user) => post('/supervisor/users', user);

/** @param {Api.UserUpdateRequest} changes */
export const updateUser = (userId, changes) => patch(`/supervisor/users/${userId}`, changes);

/** @param {Api.TaskInput} task */
export async function createTask(task) {
  const { items } = await post('/supervisor/tasks', { tasks: [task], updateExisting: false });
  // The batch route reports an existing AWB as a skipped item of a successful response.
  if (items.length === 0) throw new ApiError(409, { code: 'AWB_TAKEN', detail: `awb=${task.awb}` });
  return items[0];
}

/** @param {Api.TaskUpdateRequest} changes */
export const updateTask = (taskId, changes) => patch(`/supervisor/tasks/${taskId}`, changes);

/** @param {Api.AssignmentRequest} assignment */
export const assignTasks = (assignment) => post('/supervisor/assignments', assignment);

export const unassignTasks = (taskIds) => post('/supervisor/unassignments', { taskIds });

/** @param {Api.ReviewRequest} review */
export const settleReview = (attemptId, review) => post(`/supervisor/reviews/${attemptId}`, review);

export const setCashVoided = (attemptId, isCashVoided) =>
  patch(`/supervisor/attempts/${attemptId}`, { isCashVoided });

/** @param {Api.CloseSheetRequest} closing */
export const closeRunSheet = (runSheetId, closing) =>
  post(`/supervisor/runsheets/${runSheetId}/close`, closing);

/** @returns {Promise<Api.ImportResponse>} */
export function sendManifest(file, { columnMapping, onUploadProgress, signal, ...params }) {
  const data = new FormData();
  data.append('file', file);
  if (columnMapping) data.append('columnMapping', JSON.stringify(columnMapping));
  return sendRequest({
    method: 'POST',
    url: '/supervisor/imports',
    timeout: IMPORT_TIMEOUT_MS,
    data,
    params,
    onUploadProgress,
    signal,
  });
}
