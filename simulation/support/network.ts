import {
  syncRequestSchema,
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
} from '@organizer/shared';
import { RequestFailure } from '@/api/request-failure';
import { Refusal, SyncService, type InMemoryServer } from '../../packages/api/test/in-memory-server';

/** A proxy on the way answers 413 to any request that holds this. */
export const TOO_LARGE = 'too large for the proxy';

export interface Message {
  userId: string;
  body: string;
  sentAt: number;
  reply: (response: SyncResponse) => void;
  fail: (failure: RequestFailure) => void;
}

export const timedOut = () => new RequestFailure('No answer', null, 'timed_out');

/** Holds each request and each answer until it is told what becomes of it. */
export class Network {
  readonly requests: Message[] = [];
  readonly answers: { arrive: () => void; message: Message }[] = [];
  /** The writes of each request that was sent. */
  readonly batches: SyncRequest['writes'][] = [];
  /** By op id, how long the request that first brought it to the server was under way. */
  readonly delays = new Map<string, number>();

  constructor(private readonly server: InMemoryServer) {}

  send(userId: string, request: SyncRequest) {
    this.batches.push(request.writes);
    return new Promise<SyncResponse>((reply, fail) =>
      this.requests.push({
        userId,
        body: JSON.stringify(request),
        sentAt: this.server.clock.now(),
        reply,
        fail,
      }),
    );
  }

  async deliver(message: Message) {
    const arrive = await this.serve(message).then(
      (response) => () => message.reply(response),
      (failure) => {
        if (!(failure instanceof RequestFailure)) throw failure;
        return () => message.fail(failure);
      },
    );
    this.answers.push({ arrive, message });
  }

  private async serve({ userId, body, sentAt }: Message) {
    if (body.includes(TOO_LARGE)) throw new RequestFailure('Too large', 413, 'unexpected');
    const request = syncRequestSchema.parse(JSON.parse(body));
    const response = await this.server.app
      .get(SyncService)
      .sync(userId, request)
      .catch((error) => {
        throw error instanceof Refusal
          ? new RequestFailure(error.message, error.getStatus(), error.code)
          : error;
      });
    for (const { opId } of request.writes) {
      if (!this.delays.has(opId)) this.delays.set(opId, this.server.clock.now() - sentAt);
    }
    return syncResponseSchema.parse(JSON.parse(JSON.stringify(response)));
  }
}
