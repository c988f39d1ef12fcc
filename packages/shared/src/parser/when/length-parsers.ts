import { OCCASIONS } from '../vocabulary/events';
import { pieceParser } from './piece';
import type { Length } from './when';

const UNITS: [RegExp, Partial<Length>][] = [
  [/^(business|working|work) /, { workdays: 1 }],
  [/^sec/, { minutes: 1 / 60 }],
  [/^min/, { minutes: 1 }],
  [/^h/, { minutes: 60 }],
  [/^(day|night)/, { days: 1 }],
  [/^w/, { days: 7 }],
  [/^fortnight/, { days: 14 }],
  [/^month/, { months: 1 }],
  [/^y/, { months: 12 }],
];
const VAGUE_COUNTS: [RegExp, number][] = [
  [/quarters/, 0.75],
  [/quarter/, 0.25],
  [/^(a )?half/, 0.5],
  [/couple/, 2],
  [/few/, 3],
];

const UNIT = `((business|working|work) day[s]|seconds|sec[s]|minute[s]|min[s]|hour[s]|hr[s]|h|day[s]|night[s]|week[s]|wk[s]|fortnight['s]|month[s]|year[s]|yr[s]|week's|month's|year's|hour's)`;
const COUNT = `(a? half an?|half a|a? quarter of an|3 quarters of an|a? couple of?|a few|/\\d{1,3}(\\.\\d+)?/ (and a half)?|an|a|another)`;
const ONE_LENGTH = `(${COUNT} (more)? ${UNIT} (and a half)?)`;
const LENGTH = `(${ONE_LENGTH} ((,|and)? ${ONE_LENGTH}){0,2})`;
const EACH_LENGTH =
  /(.+?) ((?:business |working |work )?(?:sec|min|h(?!alf)|day|night|we|wk|fortn|month|y)\S*)( and a half)?(?: , | and | |$)/g;

function readLength(words = ''): Length {
  const length: Length = { months: 0, days: 0, workdays: 0, minutes: 0 };
  for (const [, amount = '', unit = '', half] of words.matchAll(EACH_LENGTH)) {
    const whole = VAGUE_COUNTS.find(([vague]) => vague.test(amount))?.[1] ?? parseFloat(amount);
    const count = (Number.isNaN(whole) ? 1 : whole) + (half || amount.includes('and a half') ? 0.5 : 0);
    const size = UNITS.find(([name]) => name.test(unit))?.[1] ?? {};
    const months = count * (size.months ?? 0);
    length.months += Math.floor(months);
    length.days += Math.floor(count * (size.days ?? 0) + (months % 1) * 30);
    length.workdays += Math.ceil(count * (size.workdays ?? 0));
    length.minutes += Math.ceil(count * (size.minutes ?? 0));
  }
  return length;
}

const reversed = ({ months, days, workdays, minutes }: Length): Length => ({
  months: -months,
  days: -days,
  workdays: -workdays,
  minutes: -minutes,
});
const inMinutes = ({ months, days, workdays, minutes }: Length): number =>
  (months * 30 + days + workdays) * 24 * 60 + minutes;

export const lengthParsers = [
  pieceParser(
    `(lead: in|within|after|for|the)? (about|around|like|roughly|exactly|the next|just)? (length: ${LENGTH}) (or so)?
     (tail: time (from now)?|from now|later|hence|ago|from|after|on|before|prior to|ahead of (!time)|beforehand|prior|ahead (of time)?|early|earlier|in advance|long|reminder|warning|notice|heads up)?`,
    ({ all = '', lead, length, tail = '' }, { before, after }) => {
      const amount = readLength(length);
      if (tail === 'ago') return { isPast: true };
      const fromNow = { shift: amount, ...(inMinutes(amount) > amount.minutes && { daysAhead: 0 }) };
      if (/^(time|from now|later|hence)/.test(tail)) return fromNow;
      if (/^(before|prior|ahead|earl|in advance)/.test(tail)) {
        // Followed by a day, the refiner makes this a shift: "two days before Christmas".
        return {
          leadMinutes: inMinutes(amount),
          ...(/before$|to$|of$/.test(all) && { length: reversed(amount) }),
        };
      }
      if (/^(reminder|warning|notice|heads)/.test(tail)) return { leadMinutes: inMinutes(amount) };
      if ((lead === 'in' || lead === 'within') && tail !== 'from')
        return { ...fromNow, isLoose: lead === 'within' };
      if (/^(from|after|on)$/.test(tail) && !(lead === 'for' && tail === 'on'))
        return { shift: amount, needs: 'beside' };
      if (!lead && /^(today|tomorrow)$/.test(after) && /week|fortnight/.test(all))
        return { shift: amount, needs: 'beside' };
      if (lead === 'after') return { ...fromNow, isLoose: true };
      if (lead === 'for' && /^(timer|alarm|reminder)$/.test(before)) return fromNow;
      // "A 30 minute call".
      const isSize = /^an?$/.test(before) && OCCASIONS.has(after) && amount.minutes > 0;
      return (lead === 'for' || tail === 'long' || isSize) && { length: amount };
    },
  ),
  pieceParser(
    '(the|a)? (unit: day|night|evening|week) (before|prior|ahead) (!yesterday)',
    ({ unit }, { after }) => {
      const length = readLength(unit === 'week' ? '1 week' : '1 day');
      return after !== 'last' && { leadMinutes: inMinutes(length), length: reversed(length) };
    },
  ),
  pieceParser('(the)? (unit: day|week) (after|from) (!next|that)', ({ unit }) => ({
    shift: readLength(`1 ${unit}`),
    needs: 'beside',
  })),
  pieceParser('(for the|the)? (whole|entire|all) day (long)?', () => ({ needs: 'beside' })),
];
