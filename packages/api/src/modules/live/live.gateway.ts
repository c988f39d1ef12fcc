import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
  WebSocketServer,
} from '@nestjs/websockets';
import type { LiveEvent, LiveNotice } from '@organizer/shared';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import { describeFailure } from '../../common/describe-failure';
import { Refusal } from '../../common/refusal';
import { Connection } from '../database/connection';
import { DatabaseService } from '../database/database.service';
import { type Caller, SessionsService } from '../sessions/sessions.service';
import { relayThroughPostgres } from './postgres-relay';

type Events = Record<LiveEvent, (notice: LiveNotice) => void>;
type LiveServer = Server<DefaultEventsMap, Events, DefaultEventsMap, Caller>;
type LiveSocket = Socket<DefaultEventsMap, Events, DefaultEventsMap, Caller>;

/**
 * Tells devices when to pull. A socket is in the rooms of its session, its user and that user's lists,
 * each named by its id. Only the server moves sockets between rooms; it listens to no event.
 */
@WebSocketGateway({ cors: { origin: '*' }, serveClient: false, maxHttpBufferSize: 4096 })
export class LiveGateway implements OnGatewayInit, OnGatewayConnection, OnApplicationShutdown {
  private readonly logger = new Logger('Live');
  private stopRelay?: () => Promise<void>;

  @WebSocketServer()
  private readonly server!: LiveServer;

  constructor(
    private readonly db: DatabaseService,
    private readonly connection: Connection,
    private readonly sessions: SessionsService,
  ) {}

  afterInit(server: LiveServer): void {
    const { postgres } = this.connection;
    if (postgres) this.stopRelay = relayThroughPostgres(server, postgres, (error) => this.report(error));
    server.use((socket, next) => {
      this.sessions.identify(socket.handshake.auth.token).then(
        (caller) => {
          socket.data = caller;
          next();
        },
        (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'try_again')),
      );
    });
  }

  async handleConnection(socket: LiveSocket): Promise<void> {
    const { userId, sessionId } = socket.data;
    try {
      await socket.join([userId, sessionRoom(sessionId)]);
      const memberships = await this.db.membership.findMany({ where: { userId }, select: { listId: true } });
      await socket.join(memberships.map(({ listId }) => listId));
      // Covers whatever changed before the rooms were joined.
      socket.emit('account:changed', {});
    } catch (error) {
      this.report(error);
      socket.conn.close();
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.stopRelay?.();
  }

  announce(event: LiveEvent, scopeId: string): void {
    this.server.to(scopeId).emit(event, event === 'account:changed' ? {} : { listId: scopeId });
  }

  join(userId: string, listId: string): void {
    this.server.in(userId).socketsJoin(listId);
  }

  /** Their devices hear of it once, and then nothing more of that list. */
  leave(userId: string, listId: string): void {
    this.server.in(userId).socketsLeave(listId);
    this.server.to(userId).emit('member:changed', { listId });
  }

  disconnect(sessionId: string): void {
    this.server.in(sessionRoom(sessionId)).disconnectSockets(true);
  }

  private report(error: unknown): void {
    this.logger.error(describeFailure(error));
  }
}

function sessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
