import { noTiming } from '@organizer/shared';
import { device } from 'expo-notifications';
import { storage } from '@/lib/storage';
import { withDay, withEnd, withRepeat, withZone } from '@/lib/timing-edits';
import { draftsLoaded, findDraft, putDraft, useDrafts, waitingDrafts } from '@/stores/drafts.store';
import { merge, split, splittableWords } from '@/stores/drafts/card-edits';
import { emptyDraft, withText } from '@/stores/drafts/draft';
import { dateQuestion } from '@/stores/drafts/question';
import { reviewOf } from '@/stores/drafts/review';
import { saveDraft } from '@/stores/drafts/save';
import { useRecords } from '@/stores/records.store';
import { reconcileReminders } from '@/stores/reminders/reconcile';
import { endSession } from '@/stores/session.store';
import { PROFILE, signIn } from './support/app';

const NOW = Date.parse('2027-03-10T15:00:00-05:00');
const draftOf = (text) => ({ ...emptyDraft(crypto.randomUUID(), null, NOW), text });
const cardsOf = (text) => reviewOf(draftOf(text)).cards;
const tables = () => useRecords.getState().tables;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  device.reset();
  await signIn();
  await draftsLoaded();
});

test('a spoken lead time wins over the default, which other dated cards get', () => {
  const cards = cardsOf(
    'Dentist on Friday at 2pm, remind me 30 minutes before. Pay rent tomorrow at 9am. Sam likes tea',
  );
  expect(cards.map(({ timing }) => timing.remindMin)).toEqual([30, 10, null]);
});

test('a draft that comes back after it was saved, as after a kill, saves nothing again', async () => {
  const draft = draftOf('I need to oil the gate. Buy lemons');
  putDraft(draft);
  await Promise.all([saveDraft(draft.id), saveDraft(draft.id)]);
  expect(findDraft(draft.id)).toBeUndefined();

  const saved = tables();
  putDraft(draft);
  expect(waitingDrafts(useDrafts.getState().drafts, saved.capture)).toEqual([]);
  await saveDraft(draft.id);
  expect(tables()).toBe(saved);
  expect([saved.capture.size, saved.item.size, saved.entry.size]).toEqual([1, 1, 1]);
});

test('a damaged draft does not hide the others', async () => {
  const draft = draftOf('Oil the gate');
  await endSession();
  await storage.set([
    [`${PROFILE.id}/drafts/damaged`, '{"id":'],
    [`${PROFILE.id}/drafts/${draft.id}`, JSON.stringify(draft)],
  ]);
  await signIn();
  await draftsLoaded();
  expect(Object.values(useDrafts.getState().drafts)).toEqual([draft]);
});

test('a list that is named twice is made once', async () => {
  const draft = draftOf('Add socks to my packing list. Sam likes tea. Add a hat to my packing list');
  putDraft(draft);
  await saveDraft(draft.id);
  expect([tables().list.size, tables().entry.size]).toEqual([1, 2]);
});

test('a waiting draft rings at its spoken time only when notifications are already allowed, and not once saved', async () => {
  const draft = draftOf('Move the car at 5pm');
  const scheduled = () =>
    [...device.scheduled.values()].map(({ content, trigger }) => [content.title, trigger.date]);
  putDraft(draft);
  await reconcileReminders();
  expect([scheduled(), device.status]).toEqual([[], 'undetermined']);

  device.status = 'granted';
  await reconcileReminders();
  expect(scheduled()).toEqual([['Move the car', new Date('2027-03-10T17:00:00-05:00')]]);

  await saveDraft(draft.id);
  await reconcileReminders();
  expect(scheduled()).toEqual([['Move the car', new Date('2027-03-10T16:50:00-05:00')]]);
});

test('a new reading keeps edits and deletions, and replaces only the card whose words changed', () => {
  const draft = draftOf('I need to oil the gate. Sam likes tea. Pay rent on Friday');
  const first = reviewOf(draft);
  const [gate, , rent] = first.cards;
  const edited = { ...draft, review: { ...first, cards: [{ ...gate, title: 'Grease it' }, rent] } };
  const { cards } = reviewOf(withText(edited, `Buy jam. ${draft.text.replace('rent', 'tax')}`));
  expect(cards.map(({ title }) => title)).toEqual(['Jam', 'Grease it', 'Pay tax']);
});

test('pauses stay with their words when the text before them is edited', () => {
  expect(withText({ ...draftOf('by milk call Ana'), pauses: [8] }, 'buy milk call Ana').pauses).toEqual([9]);
});

test('a split gives the date to the half that it was spoken in', () => {
  const draft = draftOf('Pay the rent piano tuner on Friday');
  const [card] = reviewOf(draft).cards;
  const pieces = split(draft, card, splittableWords(card).indexOf('piano'));
  expect(pieces.map(({ type, title, timing }) => [type, title, timing.at])).toEqual([
    ['task', 'Pay the rent', null],
    ['task', 'Piano tuner', '2027-03-12'],
  ]);
});

test('merging two dated cards keeps the second date in words', () => {
  const [rent, tax] = cardsOf('Pay rent on Friday. Pay tax on Monday');
  expect(merge(rent, tax)).toMatchObject({
    timing: { at: '2027-03-12' },
    body: expect.stringContaining('Monday'),
  });
});

test('a date long past is offered next year, and a date that has passed while waiting is asked about', () => {
  const [card] = cardsOf('Pay rent on Friday');
  expect(dateQuestion(card, NOW)).toBeNull();
  expect(dateQuestion(card, Date.parse('2027-03-14T12:00Z')).answers[0].timing.at).toBe('2027-03-19');
  expect(dateQuestion(card, Date.parse('2027-06-01T12:00Z')).answers[0].timing.at).toBe('2028-03-12');
});

describe('editing a timing', () => {
  const friday = {
    ...noTiming('America/New_York'),
    at: '2027-03-12T19:00:00.000Z',
    until: '2027-03-12T20:30:00.000Z',
    repeat: 'FREQ=WEEKLY;BYDAY=FR',
  };

  test('a move across the clock change keeps the time and the length, and takes the weekly repeat along', () => {
    expect(withDay(friday, '2027-03-15')).toMatchObject({
      at: '2027-03-15T18:00:00.000Z',
      until: '2027-03-15T19:30:00.000Z',
      repeat: 'FREQ=WEEKLY;BYDAY=MO',
    });
  });

  test('an end before the start means the next day', () => {
    expect(withEnd(friday, { day: '2027-03-12', minutes: 60 }).until).toBe('2027-03-13T06:00:00.000Z');
  });

  test('another zone keeps the clock reading', () => {
    expect(withZone(friday, 'Europe/London').at).toBe('2027-03-12T14:00:00.000Z');
  });

  test('a repeat starts on the first of its weekdays', () => {
    expect(withRepeat(friday, 'FREQ=WEEKLY;BYDAY=TU,SA').at).toBe('2027-03-13T19:00:00.000Z');
  });
});
