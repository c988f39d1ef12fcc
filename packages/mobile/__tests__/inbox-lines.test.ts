import { noTiming, toSchedule } from '@organizer/shared';
import { formatRepeat } from '@/lib/format-repeat';
import { groupItems } from '@/stores/inbox/groups';
import { inboxLines } from '@/stores/inbox/lines';

const ZONE = 'America/New_York';
const NOW = Date.parse('2027-03-10T15:00-05:00');

function item(type, title, timing = {}) {
  const schedule = toSchedule(type, { ...noTiming(ZONE), ...timing }, NOW);
  return {
    id: title,
    type,
    title,
    status: 'open',
    deletedAt: null,
    createdAt: '2027-03-01T00:00:00.000Z',
    ...schedule,
  };
}

/** The Inbox as a reader would say it. */
function read(items, { now = NOW, zone = ZONE, ...view } = {}) {
  const groups = groupItems(items, now, zone);
  return inboxLines(groups, { folded: [], expanded: [], justSaved: new Set(), ...view }).map((line) => {
    if (line.kind === 'heading') return `# ${line.group}`;
    if (line.kind === 'more') return `+${line.count} ${line.group}`;
    return line.kind === 'item' ? line.item.title : line.kind;
  });
}

const many = (count, type, name, timing) =>
  Array.from({ length: count }, (_, index) =>
    item(type, `${name} ${String(index).padStart(3, '0')}`, timing),
  );

test('each item goes to its group, in the order of the day', () => {
  const items = [
    item('note', 'Idea'),
    item('task', 'Someday'),
    item('task', 'Any time', { at: '2027-03-10' }),
    item('task', 'This morning', { at: '2027-03-10T09:00-05:00' }),
    item('task', 'Late tonight', { at: '2027-03-10T23:59-05:00' }),
    item('event', 'Holiday', { at: '2027-03-08', until: '2027-03-10' }),
    item('event', 'Over', { at: '2027-03-10T14:00-05:00' }),
    item('task', 'Missed', { at: '2027-03-09T23:59-05:00' }),
    item('event', 'Midnight', { at: '2027-03-11T00:00-05:00' }),
    { ...item('task', 'Finished'), status: 'done' },
  ];
  expect(read(items).join(', ')).toBe(
    '# today, Holiday, This morning, Late tonight, Any time, +1 earlier, # upcoming, Midnight, # undated, Someday, # notes, Idea',
  );
});

test.each(['Pacific/Honolulu', ZONE, 'Pacific/Kiritimati'])('a date is today from midnight in %s', (zone) => {
  const midnight = Date.parse(
    `2027-03-12T00:00${{ 'Pacific/Honolulu': '-10', [ZONE]: '-05', 'Pacific/Kiritimati': '+14' }[zone]}:00`,
  );
  const books = [item('task', 'Library books', { at: '2027-03-12' })];
  expect(read(books, { zone, now: midnight - 1 })).toEqual([
    '# today',
    'clear-day',
    '# upcoming',
    'Library books',
  ]);
  expect(read(books, { zone, now: midnight })).toEqual(['# today', 'Library books']);
});

test('a routine ignored for five days is one row, in Today', () => {
  expect(read([item('task', 'Reading log', { at: '2027-03-05', repeat: 'FREQ=DAILY' })])).toEqual([
    '# today',
    'Reading log',
  ]);
});

describe('with 500 items', () => {
  const items = [
    ...many(100, 'task', 'Old', { at: '2027-03-01' }),
    ...many(100, 'task', 'Now', { at: '2027-03-10' }),
    ...many(100, 'event', 'Soon', { at: '2027-03-20' }),
    ...many(100, 'task', 'Whenever'),
    ...many(100, 'note', 'Note'),
  ].reverse();

  test('each group shows its first few', () => {
    expect(read(items).join(', ')).toBe(
      '# today, Now 000, Now 001, Now 002, +97 today, +100 earlier, # upcoming, Soon 000, Soon 001, +98 upcoming, ' +
        '# undated, Whenever 000, Whenever 001, +98 undated, # notes, Note 000, +99 notes',
    );
  });

  test('what was just saved shows, even deep in a folded group', () => {
    const lines = read(items, { folded: ['upcoming', 'notes'], justSaved: new Set(['Soon 090', 'Old 050']) });
    expect(lines).toEqual(expect.arrayContaining(['Soon 090', '+97 upcoming', 'Old 050']));
    expect(lines.at(-1)).toBe('# notes');
  });

  test('opened, every item shows once', () => {
    const lines = read(items, { expanded: ['today', 'earlier', 'upcoming', 'undated', 'notes'] });
    expect(lines.filter((line) => / \d{3}$/.test(line)).sort()).toEqual(
      items.map(({ title }) => title).sort(),
    );
  });
});

test.each([
  ['FREQ=DAILY', 'Every day'],
  ['FREQ=HOURLY;INTERVAL=8;COUNT=6', 'Every 8 hours, 6 times'],
  ['FREQ=WEEKLY;BYDAY=MO', 'Every Monday'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TH,MO', 'Every 2 weeks on Mon, Thu'],
  ['FREQ=MONTHLY;BYDAY=-1FR', 'Every month on the last Friday'],
  ['FREQ=MONTHLY;BYMONTHDAY=1,12,23', 'Every month on the 1st and 12th and 23rd'],
  ['FREQ=FORTNIGHTLY', 'Repeats'],
])('%s reads "%s"', (repeat, words) => {
  expect(formatRepeat(repeat)).toBe(words);
});
