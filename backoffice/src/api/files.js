import { sendRequest } from './client';

const fetchBlob = (url, params) => sendRequest({ url, params, responseType: 'blob' });

export const fetchMedia = (mediaId) => fetchBlob(`/media/${mediaId}`);

export const fetchImportTemplate = (format) =>
  fetchBlob('/supervisor/imports/template', { format });

export const fetchDayResults = (date) => fetchBlob('/supervisor/exports/results', { date });

export const fetchProofOfDelivery = (taskId) =>
  fetchBlob(`/supervisor/tasks/${taskId}/proof-of-delivery`);
