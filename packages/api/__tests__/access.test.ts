import { liveEventSchema, type LiveEvent, type RowKind } from '@organizer/shared';
import type { Express } from 'express';
import { expect, test } from 'vitest';
import { captureFields, type Device, entryFields, itemFields, listFields } from '../test/device';
import { ROUTES, useScenes } from '../test/routes';

const { server, newScene, send } = useScenes();
type Scene = Awaited<ReturnType<typeof newScene>>;

/** Has each outsider act in turn. None may learn what is not theirs, nor change it by an act that is refused. */
async function asEachOutsider(
  act: (scene: Scene, device: Device) => Promise<{ isRefused: boolean; answer: unknown }>,
) {
  const scene = await newScene();
  const { sam, stranger, removed, editor } = scene;
  const samsData = () => sam.must('GET', '/account/export');
  for (const device of [stranger, removed, editor]) {
    const before = await samsData();
    const { isRefused, answer } = await act(scene, device);
    const secrets = [
      'Private',
      sam.session.profile.email,
      ...(device === editor ? [] : ['Milk', 'Groceries']),
    ];
    for (const secret of secrets) expect(JSON.stringify(answer)).not.toContain(secret);
    const mayChangeList = device === editor && !isRefused;
    const after = await samsData();
    expect(mayChangeList ? { ...after, list: before.list, entry: before.entry } : after).toEqual(before);
  }
}

test('every route has a row', () => {
  const { router } = server.app.getHttpAdapter().getInstance() as Express;
  const served = router.stack.flatMap(({ route }) =>
    route ? `${route.stack[0]!.method.toUpperCase()} ${route.path.replace('/api/v1', '')}` : [],
  );
  expect(new Set(ROUTES.map(({ route }) => route))).toEqual(new Set(served));
});

test('only the open routes answer without a session, and OpenAPI says which', async () => {
  const scene = await newScene();
  const { paths } = (await send(scene, null, 'GET /openapi.json')).body;
  for (const { route, example, isOpen = false } of ROUTES) {
    expect((await send(scene, null, route, example?.(scene))).status !== 401, route).toBe(isOpen);
    if (route === 'GET /openapi.json') continue;
    const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
    const operation = paths[`/api/v1${path}`][method!.toLowerCase()];
    expect(operation.security, route).toEqual(isOpen ? [{}] : undefined);
    expect('requestBody' in operation, route).toBe(example?.(scene).body !== undefined);
  }
});

test.each(ROUTES)(
  '$route answers a stranger, a removed member and an editor $statuses',
  async ({ route, example, statuses }) => {
    const got: number[] = [];
    await asEachOutsider(async (scene, device) => {
      const { status, body } = await send(scene, device, route, example?.(scene));
      got.push(status);
      return { isRefused: status >= 400, answer: body };
    });
    expect(got).toEqual(statuses);
  },
);

type Act = (device: Device, scene: Scene) => unknown;
const ownRow = (device: Device, kind: RowKind) =>
  device.create(kind, kind === 'list' ? listFields('Mine') : itemFields('Mine'));

const WRITES: [string, Act, 'nobody' | 'editor'][] = [
  ["edit Sam's profile", (me, { sam }) => me.edit('profile', sam.userId, { displayName: 'Me' }), 'nobody'],
  ["edit Sam's item", (me, { item }) => me.edit('item', item, { title: 'Mine' }), 'nobody'],
  ["delete Sam's capture", (me, { capture }) => me.edit('capture', capture, { deleted: true }), 'nobody'],
  ["create over Sam's item", (me, { item }) => me.create('item', itemFields('Mine'), item), 'nobody'],
  [
    "create over Sam's capture",
    (me, { capture }) => me.create('capture', captureFields('Mine'), capture),
    'nobody',
  ],
  ["create over Sam's list", (me, { listId }) => me.create('list', listFields('Mine'), listId), 'nobody'],
  [
    "create a list with Sam's id",
    (me, { sam }) => me.create('list', listFields('Mine'), sam.userId),
    'nobody',
  ],
  ['create a list with their own id', (me) => me.create('list', listFields('Mine'), me.userId), 'nobody'],
  [
    "pull Sam's entry into their list",
    (me, { milk }) => me.create('entry', entryFields(ownRow(me, 'list'), 'Mine'), milk),
    'nobody',
  ],
  [
    "link their item to Sam's capture",
    (me, { capture }) => me.edit('item', ownRow(me, 'item'), { captureId: capture }),
    'nobody',
  ],
  ['rename the list', (me, { listId }) => me.edit('list', listId, { name: 'Mine' }), 'nobody'],
  ['delete the list', (me, { listId }) => me.edit('list', listId, { deleted: true }), 'nobody'],
  [
    'move their item under the list',
    (me, { listId }) => me.edit('item', ownRow(me, 'item'), { listId }),
    'editor',
  ],
  ['order the aisles', (me, { listId }) => me.edit('list', listId, { aisleOrder: ['dairy'] }), 'editor'],
  ['add an entry', (me, { listId }) => me.create('entry', entryFields(listId, 'Tea')), 'editor'],
  ['tick an entry', (me, { milk }) => me.edit('entry', milk, { checked: true }), 'editor'],
];

test.each(WRITES)('through sync, who can %s', async (_, act, allowed) => {
  await asEachOutsider(async (scene, device) => {
    act(device, scene);
    const { body } = await device.send();
    const isRefused = body.outcomes.at(-1).status === 'refused';
    expect(isRefused).toBe(!(allowed === 'editor' && device === scene.editor));
    return { isRefused, answer: body };
  });
});

const EVENTS: Record<LiveEvent, { cause: Act; reachesEditor: boolean }> = {
  'entry:changed': {
    cause: (sam, { milk }) => sam.edit('entry', milk, { checked: true }),
    reachesEditor: true,
  },
  'list:changed': {
    cause: (sam, { listId }) => sam.edit('list', listId, { name: 'Food' }),
    reachesEditor: true,
  },
  'member:changed': {
    cause: (sam) => sam.edit('profile', sam.userId, { displayName: 'S' }),
    reachesEditor: true,
  },
  'account:changed': {
    cause: (sam, { item }) => sam.edit('item', item, { status: 'done' }),
    reachesEditor: false,
  },
};

test.each(liveEventSchema.options)(
  '%s reaches no outsider, even one who asks for the rooms',
  async (event) => {
    const scene = await newScene();
    const { sam, stranger, removed, editor, listId } = scene;
    const outsiders = [stranger, removed, editor];
    const listeners = await Promise.all(outsiders.map((device) => device.listen()));
    for (const { socket } of listeners)
      socket.emit('join', listId).emit('join', sam.userId).emit(event, { listId });
    EVENTS[event].cause(sam, scene);
    await sam.sync();

    // Events keep their order, so once a list of their own is announced, nothing earlier is still to come.
    const earlier = [];
    for (const [index, { heard }] of listeners.entries()) {
      const { id } = await outsiders[index]!.must('POST', '/lists', listFields('Mine'));
      await expect.poll(() => heard).toContain(`list:changed ${id}`);
      earlier.push(heard.filter((line) => !line.endsWith(id)));
    }
    expect(earlier).toEqual([
      [],
      [],
      EVENTS[event].reachesEditor ? expect.arrayContaining([`${event} ${listId}`]) : [],
    ]);
  },
);
