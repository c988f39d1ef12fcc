import { io } from 'socket.io-client';
import { serverUrl } from '@/lib/server-url';

const POLL_MS = 30_000;

/**
 * Calls `pull` whenever the server may have news: on each of its events, when the socket drops,
 * and every 30 seconds while it is down. Gives the function that stops this.
 */
export function listenForNews(token: string, pull: () => unknown): () => void {
  const socket = io(serverUrl(), {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: POLL_MS,
  });
  // The pull after a drop is how an ended session finds out, by its 401.
  socket.onAny(() => pull()).on('disconnect', () => pull());

  const poll = setInterval(() => {
    if (socket.connected) return;
    pull();
    // socket.io retries by itself, except when the server turned it away.
    if (!socket.active) socket.connect();
  }, POLL_MS);

  return () => {
    clearInterval(poll);
    socket.off().disconnect();
  };
}
