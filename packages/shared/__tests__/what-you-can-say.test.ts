import { readFileSync } from 'node:fs';
import { formatInTimeZone } from 'date-fns-tz';
import { expect, test } from 'vitest';
import { isWholeDay, parseTranscript, type Card } from '../src';

const HOME = 'America/New_York';
const SETTING = {
  now: '2027-01-04T09:00:00-05:00',
  zone: HOME,
  lists: [{ name: 'Costco', kind: 'grocery' as const }],
};

const page = readFileSync(new URL('../../../docs/what-you-can-say.md', import.meta.url), 'utf8');
const examples = page
  .split('\n')
  .filter((line) => line.startsWith('|') && !/^\| (You say|-)/.test(line))
  .map((line) => line.split('|').map((cell) => cell.trim()))
  .map(([, said, expected]) => ({ said, expected }));

const show = (moment: string, pattern: string) =>
  formatInTimeZone(new Date(moment), isWholeDay(moment) ? 'UTC' : HOME, pattern);

function timeOf({ at, until }: Card) {
  if (!at) return undefined;
  if (isWholeDay(at)) return [at, until].flatMap((day) => (day ? show(day, 'EEE d MMM') : [])).join(' to ');
  const hasMovedClocks = show(at, 'd MMM') === '14 Mar' || show(at, 'd MMM') === '7 Nov';
  const start = show(at, hasMovedClocks ? 'EEE d MMM HH:mm zzz' : 'EEE d MMM HH:mm');
  return until ? `${start}–${show(until, 'HH:mm')}` : start;
}

/** A card as the page writes it. */
function describe(card: Card) {
  const details = [
    card.body,
    timeOf(card),
    card.repeat && `\`${card.repeat}\``,
    card.remindMin === 0 ? 'rings then' : card.remindMin && `rings ${card.remindMin} min before`,
    card.suggest && 'offered as a task',
    card.ask && 'asks you to check the day',
  ];
  return [`${card.list ?? card.type}: **${card.title}**`, ...details.filter(Boolean)].join(', ');
}

test('the page has examples', () => {
  expect(examples.length).toBeGreaterThan(50);
});

test.each(examples)('$said', ({ said, expected }) => {
  const cards = parseTranscript({
    ...SETTING,
    text: said.replace(/^_In Costco:_ /, ''),
    into: said.startsWith('_') ? 'Costco' : undefined,
  });
  expect(cards.map(describe).join('<br>') || 'Nothing').toBe(expected);
});
