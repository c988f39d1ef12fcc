import { derivedEntryId, onDemandListId, thingKey } from '@organizer/shared';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { creation, edit } from '@/stores/changes';
import { planEntries } from '@/stores/entry-plan';
import { namedTarget, usualTarget } from '@/stores/list-target';
import { arrange, follow, isUntidy } from '@/stores/lists/arrangement';
import { inOrder, moved, placeAt } from '@/stores/lists/order';
import { pastThings, suggest } from '@/stores/lists/suggestions';
import { entriesOf, isLive } from '@/stores/lists/things';
import { additionNotice, arrivalNotice, plainText } from '@/stores/lists/wording';
import { replay } from '@/stores/sync/replay';
import { emptyRowMaps } from '@/stores/sync/tables';

const [ME, SAM] = [randomUUID(), randomUUID()];

/** A device's tables, changed as the write queue changes them. */
function device(kind = 'grocery') {
  let clock = Date.parse('2027-03-10T20:00:00Z');
  const listId = randomUUID();
  const self = {
    tables: { ...emptyRowMaps(), profile: new Map([[ME, { id: ME, groceryListId: null }]]) } as never,
    apply(changes, userId = ME) {
      const updatedAt = new Date((clock += 1000)).toISOString();
      for (const change of changes) {
        const table = new Map(self.tables[change.kind]);
        table.set(change.rowId, replay(table.get(change.rowId), { ...change, updatedAt }, userId));
        self.tables = { ...self.tables, [change.kind]: table };
      }
    },
    newList(name, listKind = 'grocery', id = randomUUID()) {
      self.apply([creation('list', id, { name, kind: listKind, aisleOrder: [] })]);
      return self.tables.list.get(id);
    },
    list: () => self.tables.list.get(listId),
    add(texts, { list = self.list(), by = ME } = {}) {
      const plan = planEntries(self.tables, list, texts);
      self.apply(plan.changes, by);
      return plan;
    },
    rows: (id = listId) => entriesOf(self.tables.entry, id),
    live: (id = listId) => inOrder(self.rows(id).filter(isLive)),
    texts: (id = listId) => self.live(id).map(({ text, checked }) => (checked ? `✓ ${text}` : text)),
    change: (text, fields) =>
      self.apply([edit('entry', self.rows().find((row) => row.text === text).id, fields)]),
  };
  self.newList('Shop', kind, listId);
  return self;
}

const share = (list) => list.members.push({ userId: SAM, displayName: 'Sam', role: 'editor' });

describe('adding', () => {
  test.each(['JALAPEÑOS', '  jalapeno ', 'Jalapenos', 'jalapen\u0303os'])(
    '%j is the thing already there',
    (text) => {
      const phone = device();
      phone.add(['Jalapeños']);
      expect(phone.add([text])).toMatchObject({ changes: [], entries: [{ outcome: 'already-there' }] });
    },
  );

  test('unticks, replaces amounts, says so, and can be undone', () => {
    const phone = device();
    phone.add(['2 liters of milk', '6 eggs', 'Bread']);
    phone.change('2 liters of milk', { checked: true });
    const plan = phone.add(['Milk', '12 eggs', 'bread', 'Tea', '2 teas']);
    expect(phone.texts()).toEqual(['2 liters of milk', '12 eggs', 'Bread', '2 teas']);
    expect(additionNotice(plan.entries, 'Shop')).toBe(
      '1 added to Shop. Milk back on the list. Bread already on the list. Eggs already on the list, now 12',
    );
    phone.apply(plan.undo);
    expect(phone.texts()).toEqual(['✓ 2 liters of milk', '6 eggs', 'Bread']);
  });

  test('two people who add the same thing unseen write the same row', () => {
    const phone = device();
    const idFor = (text) => planEntries(phone.tables, phone.list(), [text]).entries[0].id;
    expect(idFor('2 Milks')).toBe(idFor('milk'));
    expect(idFor('milk')).toBe(derivedEntryId(phone.list().id, thingKey('Milk')));
  });

  test('a row reworded into another thing is left alone, and found under its new name', () => {
    const phone = device();
    phone.add(['Milk']);
    phone.change('Milk', { text: 'Oat milk' });
    phone.add(['Milk', 'oat milk']);
    expect(phone.texts()).toEqual(['Oat milk', 'Milk']);
  });

  test('a cleared thing comes back with its aisle and its count', () => {
    const phone = device();
    phone.add(['Tofu']);
    phone.change('Tofu', { aisle: 'frozen', checked: true, deleted: true });
    phone.add(['tofu']);
    expect(phone.rows()).toMatchObject([{ aisle: 'frozen', timesAdded: 2, checked: false, deletedAt: null }]);
  });

  test('no run of adds, ticks, clears and rewordings makes an add double or overwrite a thing', () => {
    const text = fc.constantFrom('Milk', 'milks', '2 milk', 'Eggs', 'Tea', 'Rice');
    const step = fc.tuple(fc.constantFrom('add', 'add', 'tick', 'clear', 'reword'), text, fc.nat());
    fc.assert(
      fc.property(fc.array(step, { maxLength: 30 }), (steps) => {
        const phone = device();
        const things = () =>
          phone
            .live()
            .map((row) => thingKey(row.text))
            .sort();
        for (const [action, words, pick] of steps) {
          const before = things();
          const row = phone.live()[pick % before.length];
          const fields = { tick: { checked: true }, clear: { deleted: true }, reword: { text: words } }[
            action
          ];
          if (fields && row) phone.apply([edit('entry', row.id, fields)]);
          if (fields) continue;
          phone.add([words]);
          expect(things()).toEqual(
            before.includes(thingKey(words)) ? before : [...before, thingKey(words)].sort(),
          );
        }
      }),
    );
  });
});

describe('the list that speech goes to', () => {
  test('is made on demand, and comes back empty after it was deleted', () => {
    const phone = device('general');
    const id = onDemandListId(ME, 'grocery');
    phone.add(['Milk', 'Eggs'], { list: usualTarget(phone.tables, 'grocery') });
    expect(phone.tables.list.get(id)).toMatchObject({ name: 'Groceries', kind: 'grocery' });
    phone.apply([edit('list', id, { deleted: true })]);
    phone.add(['Eggs'], { list: usualTarget(phone.tables, 'grocery') });
    expect([phone.tables.list.get(id).deletedAt, phone.texts(id)]).toEqual([null, ['Eggs']]);
  });

  test('is the chosen one, else a shared one, else the one last used', () => {
    const phone = device();
    const [family, costco] = [phone.newList('Family'), phone.newList('Costco')];
    const target = () => usualTarget(phone.tables, 'grocery').name;
    phone.add(['Milk']);
    expect(target()).toBe('Shop');
    share(family);
    expect(target()).toBe('Family');
    phone.apply([edit('profile', ME, { groceryListId: costco.id })]);
    expect(target()).toBe('Costco');
    phone.apply([edit('list', costco.id, { deleted: true })]);
    expect(target()).toBe('Family');
  });

  test('can be named in any case, and "groceries" means the usual one', () => {
    const phone = device();
    const cafe = phone.newList('Café', 'general');
    expect(namedTarget(phone.tables, 'CAFE', 'grocery').id).toBe(cafe.id);
    expect(namedTarget(phone.tables, 'groceries', 'grocery').name).toBe('Shop');
    expect(phone.tables.list.has(namedTarget(phone.tables, 'Party', 'general').id)).toBe(false);
  });
});

describe('the arrangement', () => {
  const shown = ({ groups, basket, arrivals }) => ({
    groups: groups.map(({ aisle, entries }) => `${aisle}: ${entries.map(({ text }) => text).join(', ')}`),
    basket: basket.map(({ text }) => text),
    arrivals: arrivals.map(({ text }) => text),
  });

  function shop() {
    const phone = device();
    phone.add(['Zorblat', 'Milk', 'Bananas', 'Eggs', 'Rice']);
    phone.change('Rice', { checked: true });
    return { phone, opened: arrange(phone.list(), phone.tables) };
  }

  test("follows the shop's order and chosen aisles, with unknown things last", () => {
    const { phone, opened } = shop();
    expect(shown(opened)).toMatchObject({
      groups: ['produce: Bananas', 'dairy: Milk, Eggs', 'other: Zorblat'],
      basket: ['Rice'],
    });
    phone.apply([edit('list', phone.list().id, { aisleOrder: ['dairy'] })]);
    phone.change('Eggs', { aisle: 'baking' });
    expect(shown(arrange(phone.list(), phone.tables)).groups).toEqual([
      'dairy: Milk',
      'produce: Bananas',
      'baking: Eggs',
      'other: Zorblat',
    ]);
  });

  test.each([
    { checked: true },
    { deleted: true },
    { text: 'Cheddar' },
    { aisle: 'frozen' },
    { position: -1 },
  ])('holds still through %j, and offers to tidy', (fields) => {
    const { phone, opened } = shop();
    expect(isUntidy(opened, phone.tables.entry)).toBe(false);
    phone.change('Eggs', fields);
    expect(follow(phone.list(), phone.tables, opened)).toBe(opened);
    expect(isUntidy(opened, phone.tables.entry)).toBe(true);
  });

  test('puts what others add, or take out of the folded basket, at the end', () => {
    const { phone, opened } = shop();
    phone.add(['Apples', 'Rice'], { by: SAM });
    const followed = follow(phone.list(), phone.tables, opened);
    expect(followed.groups).toBe(opened.groups);
    expect(shown(followed).arrivals).toEqual(['Rice', 'Apples']);
  });

  test("keeps a ticked row in its aisle through the user's own edits", () => {
    const { phone, opened } = shop();
    phone.change('Milk', { checked: true });
    phone.add(['Butter']);
    expect(shown(arrange(phone.list(), phone.tables, opened)).groups).toContain('dairy: Milk, Eggs, Butter');
    expect(shown(arrange(phone.list(), phone.tables)).basket).toEqual(['Milk', 'Rice']);
  });
});

test('any run of moves gives the order asked for, also when the room between rows runs out', () => {
  const squeeze = Array.from({ length: 14 }, () => [4, 1]);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(4), fc.nat(4))), (moves) => {
      const phone = device('errand');
      phone.add(['Bank', 'Post', 'Library', 'Vet', 'School']);
      for (const [from, to] of [...squeeze, ...moves]) {
        const wanted = moved(phone.live(), from, to);
        phone.apply(placeAt(wanted, to));
        expect(phone.texts()).toEqual(wanted.map(({ text }) => text));
      }
    }),
    { numRuns: 20 },
  );
});

test('suggestions are what the list held before, most frequent first', () => {
  const phone = device();
  for (const week of [['Mint', 'Oat milk', 'Crème fraîche'], ['Oat milk', 'Mint'], ['Oat milk']]) {
    phone.add(week);
    for (const text of week) phone.change(text, { deleted: true });
  }
  phone.add(['Miso']);
  const past = pastThings(phone.rows());
  expect(suggest(past, '')).toEqual(['Oat milk', 'Mint', 'Crème fraîche']);
  expect(suggest(past, 'MI')).toEqual(['Oat milk', 'Mint']);
  expect(suggest(past, '2 cre')).toEqual(['2 Crème fraîche']);
  expect(suggest(past, 'ilk')).toEqual([]);
});

test("news names other people's entries, never the user's own", () => {
  const phone = device();
  share(phone.list());
  phone.add(['Tea']);
  expect(arrivalNotice(phone.live(), phone.list(), ME)).toBeNull();
  phone.add(['Eggs', 'BBQ sauce', 'Jam'], { by: SAM });
  expect(arrivalNotice(phone.live(), phone.list(), ME)).toBe('Sam added eggs, BBQ sauce and 1 more');
});

test('plain text holds what is still open, by aisle', () => {
  const phone = device();
  phone.add(['2 liters of milk', 'Bananas', 'Rice']);
  phone.change('Rice', { checked: true });
  expect(plainText(phone.list(), phone.rows())).toBe(
    'Shop:\n\nProduce:\n- Bananas\n\nDairy and eggs:\n- 2 liters of milk',
  );
});
