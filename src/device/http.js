import { apiUrl } from './buildSettings';

export const http = {
  baseUrl: apiUrl,
  // The global fetch is Expo's, which rejects the `uri` parts of a multipart upload.
  adapter: 'xhr',
  openSocket: (url) => new WebSocket(url),
};
