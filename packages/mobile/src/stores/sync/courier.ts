import { LIMITS, type SyncRequest, type SyncResponse, type Write } from '@organizer/shared';
import { hasCode, RequestFailure } from '@/api/request-failure';
import { firstPortion } from './portion';
import type { Place } from './row-set';

/** A full batch of ordinary writes, and within the 1 MB that proxies commonly allow. */
const BATCH_CHARS = 200_000;
/** Malformed and too large: the same request will never pass. */
const FINAL_STATUSES = [400, 413];

const isFinal = (failure: unknown): failure is RequestFailure =>
  failure instanceof RequestFailure && FINAL_STATUSES.includes(failure.status ?? 0);

/** Carries the head of the queue to the server, in batches as large as the server and the signal allow. */
export class Courier {
  private batchSize: number = LIMITS.writesPerBatch;

  constructor(
    private readonly exchange: (request: SyncRequest) => Promise<SyncResponse>,
    private readonly now: () => number,
  ) {}

  async trade(waiting: Write[], place: Place): Promise<SyncResponse> {
    const writes = firstPortion(waiting, { count: this.batchSize, chars: BATCH_CHARS });
    const [first] = writes;
    try {
      const response = await this.send(writes, place);
      this.batchSize = Math.min(this.batchSize * 2, LIMITS.writesPerBatch);
      return response;
    } catch (failure) {
      if (!first) throw failure;
      if (isFinal(failure) || hasCode(failure, 'timed_out')) this.batchSize = Math.ceil(writes.length / 2);
      if (!isFinal(failure)) throw failure;
      return writes.length > 1 ? this.trade(waiting, place) : this.tryAlone(first, place);
    }
  }

  /** A write is to blame only if a request passes without it and then fails with it, which rules out a Wi-Fi portal. */
  private async tryAlone(write: Write, place: Place): Promise<SyncResponse> {
    const withoutIt = await this.send([], place);
    return this.send([write], place).catch((failure: unknown) => {
      if (!isFinal(failure)) throw failure;
      const message = failure.status === 413 ? 'This is too long for the server.' : failure.message;
      return { ...withoutIt, outcomes: [{ opId: write.opId, status: 'refused', message }] };
    });
  }

  private async send(writes: Write[], place: Place): Promise<SyncResponse> {
    const response = await this.exchange({ ...place, writes, sentAt: new Date(this.now()).toISOString() });
    if (response.outcomes.length < writes.length) throw new Error('The server left writes unanswered');
    return response;
  }
}
