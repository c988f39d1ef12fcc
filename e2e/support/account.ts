import { randomUUID } from 'node:crypto';
import { LIMITS, noTiming, toSchedule } from '@organizer/shared';
import { PHONE } from './browser';
import type { Server } from './server';

export const freshEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

const creation = (kind: string, fields: object) => ({ action: 'create', kind, rowId: randomUUID(), fields });

/** `timing` takes `at`, `until`, `repeat`, `remindMin` and `zone`; `fields` any other field of an item. */
export function newItem(type, title: string, timing = {}, fields = {}) {
  const schedule = toSchedule(type, { ...noTiming(PHONE.timezoneId), ...timing }, 0);
  return creation('item', {
    type,
    title,
    body: null,
    status: 'open',
    listId: null,
    captureId: null,
    ...schedule,
    ...fields,
  });
}

export const newList = (name: string, kind = 'grocery') => creation('list', { name, kind, aisleOrder: [] });

export function newEntry(listId: string, text: string, fields = {}) {
  return creation('entry', {
    listId,
    text,
    checked: false,
    position: 0,
    aisle: null,
    timesAdded: 1,
    ...fields,
  });
}

export type Account = Awaited<ReturnType<typeof connectAccount>>;

/** A session on the API alone, for setting the scene and for checking what the server holds. */
export async function connectAccount(server: Server, email = freshEmail(), zone = PHONE.timezoneId) {
  let token = '';
  let requestId;

  async function call(method: string, path: string, body?: object) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const response = await fetch(`${server.url}/api/v1${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  const code = await server.codeFor(
    email,
    async () => ({ requestId } = await call('POST', '/auth/email', { email })),
  );
  const session = await call('POST', '/auth/verify', { requestId, code, zone });
  token = session.token;
  const deviceId = randomUUID();
  let cursor = {};

  /** Sends `{ action, kind, rowId, fields }` changes as another device of this account would. */
  async function write(changes: object[]) {
    for (let start = 0; start < changes.length; start += LIMITS.writesPerBatch) {
      const sentAt = new Date().toISOString();
      const writes = changes
        .slice(start, start + LIMITS.writesPerBatch)
        .map((change) => ({ opId: randomUUID(), deviceId, updatedAt: sentAt, baseRev: 0, ...change }));
      const answer = await call('POST', '/sync', { sentAt, writes, cursor });
      const refused = answer.outcomes.find(({ status }) => status === 'refused');
      if (refused) throw new Error(refused.message);
      cursor = answer.cursor;
    }
  }

  return { email, token, profile: session.profile, call, write };
}
