/** `WebSocket /live` in memory. */

const CHANGED_NOTICE = JSON.stringify({ type: 'changed' });

const deferCallback = (callback) => Promise.resolve().then(callback);

export default function createLiveChannel(getAccount) {
  const accountsBySocket = new Map();
  const notifiedSockets = new Set();

  /** The rows of one request share one notice. */
  function sendNotice(socket) {
    if (notifiedSockets.has(socket)) return;
    notifiedSockets.add(socket);
    deferCallback(() => {
      notifiedSockets.delete(socket);
      socket.onmessage?.({ data: CHANGED_NOTICE });
    });
  }

  function createWebSocket() {
    const socket = {
      send(token) {
        const account = getAccount(token);
        if (!account) return socket.close();
        accountsBySocket.set(socket, account);
        return sendNotice(socket);
      },
      close() {
        accountsBySocket.delete(socket);
        deferCallback(() => socket.onclose?.());
      },
    };
    deferCallback(() => socket.onopen?.());
    return socket;
  }

  function notifyAccount(account) {
    for (const [socket, socketAccount] of accountsBySocket) {
      if (socketAccount === account) sendNotice(socket);
    }
  }

  return { createWebSocket, notifyAccount };
}
