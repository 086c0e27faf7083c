/**
 * Opens `WS /events` and returns the function that closes it. The token travels in the first
 * message, because URLs end up in proxy logs. `onClose` is not called after that function.
 */
export function openEventSocket(http, token, { onMessage, onClose }) {
  const socket = http.openSocket(
    `${http.baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`,
  );
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = () => onMessage();
  socket.onclose = ({ code }) => onClose(code);
  // An error is always followed by a close event.
  socket.onerror = () => {};

  return function closeSocket() {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
