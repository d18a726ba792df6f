/** The WebSocket on which the server announces that there is something to pull. */
import { getRetryDelay } from './createRetryingTask';

/** A connection that lasted this long starts the retry schedule again when it drops. */
const STABLE_CONNECTION_MS = 30_000;

export default function createLiveConnection({ services, getToken, onOpened, onChanged }) {
  const url = `${services.apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function connect() {
    if (socket) return;
    clearTimeout(reconnectTimer);
    let openedAt = null;
    socket = services.createWebSocket(url);
    socket.onopen = () => {
      openedAt = Date.now();
      socket.send(getToken());
      onOpened();
    };
    socket.onmessage = ({ data }) => {
      if (JSON.parse(data).type === 'changed') onChanged();
    };
    socket.onclose = () => {
      socket = null;
      const wasStable = openedAt !== null && Date.now() - openedAt >= STABLE_CONNECTION_MS;
      failureCount = wasStable ? 1 : failureCount + 1;
      reconnectTimer = setTimeout(connect, getRetryDelay(failureCount));
      // The server closes the socket of a revoked token, and a pull then receives the 401.
      if (openedAt !== null) onChanged();
    };
  }

  function disconnect() {
    clearTimeout(reconnectTimer);
    failureCount = 0;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  return { connect, disconnect };
}
