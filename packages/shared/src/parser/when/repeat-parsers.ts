import { BEFORE_NAMED_DAY, WEEKDAY, WEEKDAYS_PLURAL, weekdaysIn } from '../vocabulary/calendar';
import { DAY_PART, dayPartOf } from './clock-parsers';
import { pieceParser } from './piece';
import { LAST, type Repeat, type When } from './when';

const every = (frequency: Repeat['frequency'], interval = 1): When => ({ repeat: { frequency, interval } });

const RULES: [RegExp, Repeat['frequency'], number][] = [
  [/^min/, 'MINUTELY', 1],
  [/^hour/, 'HOURLY', 1],
  [/^(da|everyday|night|morning|afternoon|evening)/, 'DAILY', 1],
  [/^(fortnight|bi ?weekly)/, 'WEEKLY', 2],
  [/^week/, 'WEEKLY', 1],
  [/^month/, 'MONTHLY', 1],
  [/^quarter/, 'MONTHLY', 3],
  [/^(year|annual)/, 'YEARLY', 1],
];

function ruleOf(unit = '', times = 1): When | undefined {
  const rule = RULES.find(([name]) => name.test(unit));
  const dayPart = dayPartOf(unit.replace(/ly$/, ''));
  return rule && { ...every(rule[1], rule[2] * times), ...(dayPart && { dayPart }) };
}

const timesOf = (words?: string): number => (words ? parseInt(words) || 2 : 1);

function daysOf(words = ''): number[] {
  if (/week ?(day|night)|work/.test(words)) return [0, 1, 2, 3, 4];
  if (words.includes('weekend')) return [5, 6];
  const days = weekdaysIn(words);
  const [first = 0, last = 0] = days;
  if (!/ (to|through|-) /.test(words)) return [...new Set(days)];
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, index) => (first + index) % 7);
}

const EVERY = '((and)? (repeat[s]|repeating|recurring|repeated) (it|this)?)?';
const ANY_DAY = `(${WEEKDAY}|${WEEKDAYS_PLURAL})`;
const MORE_DAYS = `((to|through|-) ${ANY_DAY} | (,? (and)? (every)? ${ANY_DAY}){0,6})`;

export const repeatParsers = [
  pieceParser(
    `${EVERY} (every|each|(once|twice|/[2-6]/ times) (a|an|per|every)) (single)? (times: other|/[1-9]\\d?(th)?/|couple of?)?
     (unit: minutes|hour[s]|day[s]|week[s]|fortnight|month[s]|quarter|year[s]|${DAY_PART})`,
    ({ all = '', times, unit }) => {
      const rule = ruleOf(unit, timesOf(times));
      // "Twice a week" does not say on which days, so it stays in the title.
      return (
        !(/twice|times/.test(all) && unit !== 'day') && rule && { ...rule, isLoose: !/every|each/.test(all) }
      );
    },
  ),
  pieceParser(
    `${EVERY} (on a)? (unit: hourly|daily|everyday|nightly|bi? weekly|biweekly|fortnightly|monthly|quarterly|yearly|annually) (basis)?`,
    ({ unit }, { before, after }) => {
      const isAdjective =
        /^(the|my|our|your|his|her|their|this|called|named|titled)$/.test(before) ||
        /^(tax|report|bill|fee|pass|plan|rate)/.test(after);
      return !isAdjective && { ...ruleOf(unit), isLoose: true };
    },
  ),
  pieceParser(
    `${EVERY} (every|each|all|alternate|alternating) (times: other|/[2-4](th)?/)? (days: week day|weekday[s]|weeknight|work day|workday|working day|weekend|${ANY_DAY} ${MORE_DAYS}) (!of (the|every|each) month)`,
    ({ all = '', times, days }) => {
      if (all.startsWith('all') && !days?.endsWith('s')) return undefined;
      const weekdays = days === 'weekend' ? [5] : daysOf(days);
      return { ...every('WEEKLY', all.includes('alternat') ? 2 : timesOf(times)), weekdays };
    },
  ),
  pieceParser(
    `(days: weekdays|week days|weeknights|weekends|${WEEKDAYS_PLURAL} ${MORE_DAYS} | ${WEEKDAY} ((,|and)? ${WEEKDAY})* (=mornings|afternoons|evenings|nights) | (monday|mon) (to|through|-) (friday|fri) (=at|from|/\\d.*/))`,
    ({ days }, { before }) =>
      !BEFORE_NAMED_DAY.has(before) && { ...every('WEEKLY'), weekdays: daysOf(days), isLoose: true },
  ),
  pieceParser(
    `(every|each) (nth: /[1-4]th/|last) (day: ${WEEKDAY}) (of: of (the|every|each) month)?`,
    ({ nth = '', day, of }) =>
      (Boolean(of) || /^(1th|last)$/.test(nth)) && {
        ...every('MONTHLY'),
        nth: nth === 'last' ? LAST : parseInt(nth),
        weekdays: weekdaysIn(day),
      },
  ),
  pieceParser(
    '(every|each) (day: /[1-3]?\\dth/) (of (the|every|each) month|(=.|,|at|$))',
    ({ day = '' }) =>
      parseInt(day) > 0 && parseInt(day) <= 31 && { ...every('MONTHLY'), dayOfMonth: parseInt(day) },
  ),
  pieceParser(
    '(every|each) (=january|february|march|april|may|june|july|august|september|october|november|december)',
    () => ({
      ...every('YEARLY'),
      needs: 'beside',
    }),
  ),
];
