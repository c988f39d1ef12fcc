import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  type ItemFields,
  noTiming,
  type Outcome,
  type RowKind,
  type RowOf,
  type Session,
  syncResponseSchema,
  toSchedule,
  type Write,
} from '@organizer/shared';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { type InMemoryServer, type ServerOptions, startInMemoryServer } from './in-memory-server';

type Host = Pick<InMemoryServer, 'url'> & { clock: { now(): number } };

export async function request(url: string, method: string, path: string, body?: unknown, headers = {}) {
  const response = await fetch(`${url}/api/v1${path}`, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

export const itemFields = (title: string, more: Partial<ItemFields> = {}): ItemFields => ({
  ...toSchedule('task', noTiming('UTC'), 0),
  ...{ type: 'task', title, body: null, status: 'open', listId: null, captureId: null },
  ...more,
});

export const listFields = (name = 'Groceries') => ({ name, kind: 'grocery', aisleOrder: [] });

export const entryFields = (listId: string, text: string, more = {}) => ({
  ...{ listId, text, checked: false, position: 0, aisle: null, timesAdded: 1 },
  ...more,
});

export const captureFields = (transcript: string) => ({
  transcript,
  ...{ lang: 'en-US', recordedAt: '2027-03-10T20:00:00.000Z', durationSec: 4, status: 'reviewed' },
});

/** The least client that follows the protocol: a queue, a cursor and the rows that the server sent. */
export class Device {
  readonly deviceId = randomUUID();
  clockError = 0;
  queue: Write[] = [];
  cursor = {};
  witness?: string;
  listIds: string[] = [];
  private readonly rows = new Map<string, { kind: string; row: RowOf<RowKind> }>();

  constructor(
    public host: Host,
    public session: Session,
  ) {}

  get userId() {
    return this.session.profile.id;
  }

  call(method: string, path: string, body?: unknown) {
    return request(this.host.url, method, path, body, { authorization: `Bearer ${this.session.token}` });
  }

  /** For steps that only set the scene. */
  async must(method: string, path: string, body?: unknown) {
    const response = await this.call(method, path, body);
    if (response.status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  row<Kind extends RowKind>(kind: Kind, id: string) {
    return this.rows.get(kind + id)?.row as RowOf<Kind> | undefined;
  }

  all<Kind extends RowKind>(kind: Kind) {
    return [...this.rows.values()].filter((held) => held.kind === kind).map(({ row }) => row as RowOf<Kind>);
  }

  create(kind: RowKind, fields: object, rowId: string = randomUUID()) {
    this.enqueue('create', kind, rowId, fields);
    return rowId;
  }

  edit(kind: RowKind, rowId: string, fields: object) {
    this.enqueue('update', kind, rowId, fields);
    return this;
  }

  /** One request with the whole queue, whose answer is not taken in. */
  send(writes: object[] = this.queue) {
    return this.call('POST', '/sync', {
      sentAt: this.now(),
      writes,
      cursor: this.cursor,
      witness: this.witness,
    });
  }

  async sync(): Promise<Outcome[]> {
    const { status, body } = await this.send(this.queue.slice(0, 200));
    if (status !== 200) throw new Error(`Sync answered ${status}: ${JSON.stringify(body)}`);
    const { outcomes, rows, hasMore, ...place } = syncResponseSchema.parse(body);
    Object.assign(this, place);
    this.queue.splice(0, outcomes.length);
    for (const [kind, changed] of Object.entries(rows)) {
      for (const row of changed) this.rows.set(kind + row.id, { kind, row });
    }
    return hasMore || this.queue.length > 0 ? [...outcomes, ...(await this.sync())] : outcomes;
  }

  /** A socket that is in its rooms, and the events that it hears from then on. */
  async listen() {
    const socket = io(this.host.url, {
      auth: { token: this.session.token },
      transports: ['websocket'],
      reconnection: false,
    });
    onTestFinished(() => void socket.close());
    await once(socket as never, 'account:changed');
    const heard: string[] = [];
    socket.onAny((event, { listId = '' }) => heard.push(`${event} ${listId}`.trim()));
    return { socket, heard };
  }

  private now() {
    return new Date(this.host.clock.now() + this.clockError).toISOString();
  }

  private enqueue(action: string, kind: RowKind, rowId: string, fields: object) {
    const stamp = { opId: randomUUID(), deviceId: this.deviceId, updatedAt: this.now() };
    this.queue.push({
      ...stamp,
      action,
      kind,
      rowId,
      fields,
      baseRev: this.row(kind, rowId)?.rev ?? 0,
    } as Write);
  }
}

export async function join(owner: Device, guest: Device, listId: string) {
  const { token } = await owner.must('POST', `/lists/${listId}/invites`);
  await guest.must('POST', `/invites/${token}/accept`);
  return token;
}

/** One server for the tests of a file, which keep apart by using accounts of their own. */
export function useServer(options?: ServerOptions) {
  const server = {} as InMemoryServer;
  beforeAll(async () => void Object.assign(server, await startInMemoryServer(options)));
  afterAll(() => server.close());

  const newDevice = async (email?: string) => new Device(server, await server.signIn(email));

  /** Sam's list with milk on it, shared with Ana. Both are up to date. */
  async function sharedList() {
    const [sam, ana] = [await newDevice(), await newDevice()];
    const listId = sam.create('list', listFields());
    const milk = sam.create('entry', entryFields(listId, 'Milk'));
    await sam.edit('profile', sam.userId, { displayName: 'Sam' }).sync();
    await ana.edit('profile', ana.userId, { displayName: 'Ana' }).sync();
    await join(sam, ana, listId);
    await sam.sync();
    await ana.sync();
    return { sam, ana, listId, milk };
  }

  return { server, newDevice, sharedList };
}
