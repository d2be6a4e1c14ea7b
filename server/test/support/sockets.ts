import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

export function waitForEvent(socket, eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Connects as the device of `client` until the test ends. Rejects when the server refuses. */
export async function connectSocket(server, client) {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: {token: client.tokens.accessToken},
  });
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return socket;
}
