import { randomUUID } from 'node:crypto';
import { GOOGLE_TOKEN_HEADER } from '@organizer/shared';
import { afterAll, beforeAll } from 'vitest';
import { captureFields, type Device, itemFields, join, request, useServer } from './device';
import { startGoogleStandIn } from './google-stand-in';

type Scene = Awaited<ReturnType<ReturnType<typeof useScenes>['newScene']>>;

export interface Example {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

interface Row {
  route: string;
  /** A valid request about Sam's rows. */
  example?: (scene: Scene) => Example;
  /** What a stranger, a removed member and an editor of Sam's list get. */
  statuses: [number, number, number];
  isOpen?: true;
}

const OWN_DATA: Row['statuses'] = [200, 200, 200];
const DONE: Row['statuses'] = [204, 204, 204];
const HIDDEN: Row['statuses'] = [404, 404, 404];
const TAKEN: Row['statuses'] = [409, 409, 409];
const OWNER_ONLY: Row['statuses'] = [404, 404, 403];

const at = '2027-03-11T10:00:00.000Z';
const event = { type: 'event', startAt: at, remindMin: 5, repeat: 'FREQ=WEEKLY', repeatFrom: at } as const;
export const FULL_ITEM = itemFields('Dentist', event);

const about = (key: 'item' | 'capture' | 'listId' | 'milk', body?: object) => (scene: Scene) => ({
  params: { id: scene[key] },
  body,
});

/** Every route, at least once. Sync's kinds of write have their own table, in the access test. */
export const ROUTES: Row[] = [
  { route: 'GET /health', statuses: OWN_DATA, isOpen: true },
  { route: 'GET /openapi.json', statuses: OWN_DATA, isOpen: true },
  {
    route: 'POST /auth/email',
    example: () => ({ body: { email: `${randomUUID()}@example.com` } }),
    statuses: OWN_DATA,
    isOpen: true,
  },
  {
    route: 'POST /auth/verify',
    example: () => ({ body: { requestId: randomUUID(), code: '123456', zone: 'UTC' } }),
    statuses: [400, 400, 400],
    isOpen: true,
  },
  { route: 'POST /auth/sign-out', statuses: DONE },
  {
    route: 'POST /sync',
    example: ({ sam, listId }) => ({
      body: { sentAt: at, writes: [], cursor: { [sam.userId]: 0, [listId]: 0 } },
    }),
    statuses: OWN_DATA,
  },

  { route: 'GET /account', statuses: OWN_DATA },
  {
    route: 'PATCH /account',
    example: ({ listId }) => ({
      body: { displayName: 'Kim', homeZone: 'UTC', defaultReminderMin: 5, groceryListId: listId },
    }),
    statuses: [404, 404, 200],
  },
  { route: 'GET /account/export', statuses: OWN_DATA },
  { route: 'POST /account/export/links', statuses: [201, 201, 201] },
  {
    route: 'GET /account/export/links/:token',
    example: ({ usedInvite }) => ({ params: { token: usedInvite } }),
    statuses: [410, 410, 410],
    isOpen: true,
  },
  { route: 'DELETE /account', statuses: DONE },
  {
    route: 'POST /device-tokens',
    example: () => ({ body: { pushId: 'phone', platform: 'ios' } }),
    statuses: DONE,
  },
  {
    route: 'GET /search',
    example: ({ listId }) => ({
      query: { q: 'i', listId, from: '2027-01-01', to: '2027-12-31', hasReminder: 'false' },
    }),
    statuses: OWN_DATA,
  },

  { route: 'GET /items', statuses: OWN_DATA },
  { route: 'GET /items/:id', example: about('item'), statuses: HIDDEN },
  {
    route: 'POST /items',
    example: ({ listId, capture }) => ({ body: { ...FULL_ITEM, listId, captureId: capture, updatedAt: at } }),
    statuses: [201, 201, 201],
  },
  {
    route: 'POST /items',
    example: ({ item }) => ({ body: { id: item, type: 'note', title: 'Mine' } }),
    statuses: TAKEN,
  },
  { route: 'PATCH /items/:id', example: about('item', FULL_ITEM), statuses: HIDDEN },
  {
    route: 'DELETE /items/:id',
    example: ({ item }) => ({ params: { id: item }, query: { updatedAt: at } }),
    statuses: HIDDEN,
  },

  { route: 'GET /captures', statuses: OWN_DATA },
  {
    route: 'POST /captures',
    example: ({ capture }) => ({ body: { id: capture, ...captureFields('Mine') } }),
    statuses: TAKEN,
  },
  { route: 'PATCH /captures/:id', example: about('capture', captureFields('Mine')), statuses: HIDDEN },
  { route: 'DELETE /captures/:id', example: about('capture'), statuses: HIDDEN },

  { route: 'GET /lists', statuses: OWN_DATA },
  { route: 'GET /lists/:id', example: about('listId'), statuses: [404, 404, 200] },
  {
    route: 'POST /lists',
    example: ({ listId }) => ({ body: { id: listId, name: 'Mine', kind: 'errand' } }),
    statuses: TAKEN,
  },
  {
    route: 'POST /lists',
    example: ({ sam }) => ({ body: { id: sam.userId, name: 'Mine', kind: 'errand' } }),
    statuses: TAKEN,
  },
  { route: 'PATCH /lists/:id', example: about('listId', { name: 'Mine' }), statuses: OWNER_ONLY },
  {
    route: 'PATCH /lists/:id',
    example: about('listId', { aisleOrder: ['dairy'] }),
    statuses: [404, 404, 200],
  },
  { route: 'DELETE /lists/:id', example: about('listId'), statuses: OWNER_ONLY },

  { route: 'GET /lists/:id/entries', example: about('listId'), statuses: [404, 404, 200] },
  {
    route: 'POST /lists/:id/entries',
    example: about('listId', { text: 'Tea', position: 3, timesAdded: 2 }),
    statuses: [404, 404, 201],
  },
  {
    route: 'PATCH /entries/:id',
    example: about('milk', { text: 'Tea', checked: true, aisle: 'dairy' }),
    statuses: [404, 404, 200],
  },
  { route: 'DELETE /entries/:id', example: about('milk'), statuses: [404, 404, 204] },

  { route: 'POST /lists/:id/invites', example: about('listId'), statuses: OWNER_ONLY },
  {
    route: 'GET /invites/:token',
    example: ({ usedInvite }) => ({ params: { token: usedInvite } }),
    statuses: [410, 410, 200],
  },
  {
    route: 'POST /invites/:token/accept',
    example: ({ usedInvite }) => ({ params: { token: usedInvite } }),
    statuses: [410, 410, 200],
  },
  {
    route: 'DELETE /lists/:id/members/:userId',
    example: ({ listId, sam }) => ({ params: { id: listId, userId: sam.userId } }),
    statuses: OWNER_ONLY,
  },

  { route: 'GET /calendar', statuses: OWN_DATA },
  { route: 'GET /calendar/choices', statuses: OWN_DATA },
  {
    route: 'PUT /calendar/link',
    example: ({ google }) => ({ body: { calendarId: google.primary } }),
    statuses: OWN_DATA,
  },
  { route: 'DELETE /calendar/link', statuses: OWN_DATA },
  { route: 'POST /calendar/sync', example: () => ({ body: { canRenew: false } }), statuses: OWN_DATA },
  {
    route: 'POST /calendar/keep/:itemId',
    example: ({ item }) => ({ params: { itemId: item } }),
    statuses: HIDDEN,
  },
];

/** A server whose Google is a stand-in, and scenes in which Sam has one of everything. */
export function useScenes() {
  const env: Record<string, string> = {};
  let standIn: Awaited<ReturnType<typeof startGoogleStandIn>>;
  beforeAll(async () => {
    standIn = await startGoogleStandIn();
    env.GOOGLE_API_URL = standIn.url;
  });
  afterAll(() => standIn.stop());
  const { server, newDevice, sharedList } = useServer({ env });

  async function newScene() {
    const { sam, ana: editor, listId, milk } = await sharedList();
    const [stranger, removed] = [await newDevice(), await newDevice()];
    const usedInvite: string = await join(sam, removed, listId);
    await sam.must('DELETE', `/lists/${listId}/members/${removed.userId}`);
    const capture = sam.create('capture', captureFields('Private words'));
    const item = sam.create('item', itemFields('Private thought', { listId, captureId: capture }));
    await sam.sync();
    const google = standIn.newAccount(() => server.clock.now());
    return { sam, editor, stranger, removed, listId, milk, item, capture, usedInvite, google };
  }

  /** Parameters go in as they are, so the caller encodes them. */
  function send(
    scene: Scene,
    device: Device | null,
    route: string,
    { params = {}, query, body }: Example = {},
  ) {
    const [method, pattern] = route.split(' ') as [string, string];
    const path = pattern.replace(/:(\w+)/g, (_, name: string) => params[name]!);
    return request(server.url, method, `${path}?${new URLSearchParams(query)}`, body, {
      [GOOGLE_TOKEN_HEADER]: scene.google.newToken(),
      ...(device && { authorization: `Bearer ${device.session.token}` }),
    });
  }

  return { server, newDevice, newScene, send };
}
