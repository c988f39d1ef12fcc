import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Server } from 'socket.io';

/**
 * Shares a server's rooms and events with the other instances, and gives the function that stops it.
 * The adapter wants a pool, but with a plain one its messages overtake each other, and it never
 * gives back a listening connection that was lost.
 */
export function relayThroughPostgres(
  server: Server,
  config: pg.ClientConfig,
  report: (error: Error) => void,
): () => Promise<void> {
  // One connection, so that "join this room" arrives before that room's first event.
  const publisher = new pg.Pool({ ...config, max: 1, idleTimeoutMillis: 0 }).on('error', report);
  let hasListened = false;

  async function connect(): Promise<pg.Client & { release: () => void }> {
    const listener = new pg.Client({ ...config, keepAlive: true }).on('error', report);
    await listener.connect();
    // Events and removals were missed meanwhile. Devices reconnect, are checked again and pull.
    if (hasListened) for (const socket of server.of('/').sockets.values()) socket.conn.close();
    hasListened = true;
    return Object.assign(listener, { release: () => void listener.end() });
  }

  const pool = { connect, query: publisher.query.bind(publisher) } as unknown as pg.Pool;
  server.adapter(createAdapter(pool, { errorHandler: report }));
  return () => publisher.end();
}
