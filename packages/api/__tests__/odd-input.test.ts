import { randomUUID } from 'node:crypto';
import { apiErrorSchema, LIMITS } from '@organizer/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { captureFields, type Device, entryFields, listFields } from '../test/device';
import { type Example, FULL_ITEM, ROUTES, useScenes } from '../test/routes';

const { newDevice, newScene, send } = useScenes();

const ODD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00',
    '\uffff',
    '%',
    '\\u0000',
    `'); DROP TABLE "Item"; --`,
    '<script>',
    '__proto__',
  ],
  ...[60, 200, 5000].flatMap((limit) => [`${'a'.repeat(limit - 1)}😀`, '😀'.repeat(limit / 2)]),
  ...['2027-02-30T10:00:00Z', '0000-01-01T00:00:00Z', '1000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z'],
  ...['9999-12-31T23:59:59-12:00', '2027-03-14T02:30:00', '2027-03-11T10:00:00.123456789+14:00'],
  ...['2027-02-30', '0000-01-01', '9999-12-31', 'Mars/Olympus', 'america/new_york', '+25:00'],
  ...[
    'FREQ=NEVER',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=SECONDLY',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;UNTIL=X',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    randomUUID().toUpperCase(),
  ],
];
const ODD_VALUES = [
  ...ODD_TEXT,
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  1e308,
  [],
  [null],
  {},
  { set: 1 },
];

const oddText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ODD_TEXT) },
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof({ weight: 4, arbitrary: fc.constantFrom<unknown>(...ODD_VALUES) }, fc.jsonValue());
const oddSegment = fc.oneof(
  oddText.map((text) => `x${new URLSearchParams({ text }).toString().slice(5, 1000)}`),
  fc.constantFrom('%00', '%E0%A4%A', '%ff', randomUUID()),
);

/** The valid request with one value replaced. */
function spoil(example: Example) {
  const arbitraries = {
    params: oddSegment,
    query: oddText.map((text) => text.slice(0, 1000)),
    body: oddValue,
  };
  const spoilt = (['params', 'query', 'body'] as const).flatMap((part) =>
    Object.keys(example[part] ?? {}).map((key) =>
      arbitraries[part].map((value): Example => ({ ...example, [part]: { ...example[part], [key]: value } })),
    ),
  );
  const oddBody = example.body ? [oddValue.map((body) => ({ ...example, body }) as Example)] : [];
  return fc.oneof(...spoilt, ...oddBody);
}

/** Whatever was let in, a new device can read it, and it can be searched. */
async function expectReadable({ session }: Device) {
  const device = await newDevice(session.profile.email);
  await device.sync();
  expect((await device.call('GET', '/search?from=2028-01-01&to=2028-01-31')).status).toBe(200);
}

test.each(ROUTES.filter(({ example }) => example))(
  '$route meets odd input with no server error',
  async ({ route, example }) => {
    const scene = await newScene();
    await fc.assert(
      fc.asyncProperty(spoil(example!(scene)), async (input) => {
        const { status, body } = await send(scene, scene.sam, route, input);
        expect(status).toBeLessThan(500);
        if (status >= 400) apiErrorSchema.parse(body);
      }),
      { numRuns: Number(process.env.ODD_INPUT_RUNS ?? 40), endOnFailure: true },
    );
    await expectReadable(scene.sam);
  },
);

test('every odd value in every field of every write gets an outcome of its own', async () => {
  const { sam, listId, milk, item, capture } = await newScene();
  const rows = [
    ['item', item, FULL_ITEM],
    ['capture', capture, captureFields('Words')],
    ['list', listId, listFields()],
    ['entry', milk, entryFields(listId, 'Tea')],
    [
      'profile',
      sam.userId,
      { displayName: 'S', homeZone: 'UTC', defaultReminderMin: 5, groceryListId: null },
    ],
  ] as const;
  for (const value of ODD_VALUES) {
    for (const [kind, rowId, fields] of rows) {
      for (const key of Object.keys(fields)) {
        sam.edit(kind, rowId, { ...fields, [key]: value }).create(kind, { ...fields, [key]: value });
      }
    }
    for (const key of ['kind', 'action', 'rowId', 'deviceId', 'updatedAt', 'baseRev', 'fields']) {
      Object.assign(sam.edit('entry', milk, { checked: true }).queue.at(-1)!, { [key]: value });
    }
    const sent = sam.queue.length;
    expect(await sam.sync()).toHaveLength(sent);
  }
  await expectReadable(sam);
});

test('text comes back exactly as it went in', async () => {
  const device = await newDevice();
  for (const title of [
    `'); DROP TABLE "Item"; --`,
    '<b>&amp;</b> \\u0000 $1 {}',
    '😀'.repeat(LIMITS.titleChars / 2),
  ]) {
    const { id } = await device.must('POST', '/items', { type: 'note', title });
    expect((await device.must('GET', `/items/${id}`)).title).toBe(title);
  }
});
