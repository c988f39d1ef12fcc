import { BEFORE_LABEL, COUNTED } from '../vocabulary/calendar';
import { OCCASIONS } from '../vocabulary/events';
import { wordSet } from '../words/token';
import { canFollowNumber } from '../words/word-kind';
import { pieceParser, type Around, type Reading } from './piece';
import type { Clock, DayPart } from './when';

const NOON = '(12? (noon|midday|mid day|midnight|mid night))';
const HOUR = `(/1[0-2]|0?[1-9]/|${NOON})`;
const MINUTES_AND_HOUR = `((a? quarter|half|3 quarters|/[1-5]?\\d/ (minute[s]|min[s])?) (past|after) | (a? quarter|/[1-5]?\\d/ (minute[s]|min[s])|20|25) (to|until|of) | a? quarter before | half) ${HOUR}`;
const DIGITS = `(/([01]?\\d|2[0-4])[:.;h]?[0-5]\\d(:\\d\\d)?/ | /[01]?\\d|2[0-3]/ (/[0-5]\\d/ (!th) minutes?|hundred hours?)?)`;
const TIME = `((${MINUTES_AND_HOUR}|${NOON}|${DIGITS}|/\\d\\d?[ap]/) (o'clock|o clock|hrs|hours (=.|,|on|$))? (am|pm|a m|p m)? (ish|sharp|on the dot)?)`;
const ROUGHLY = '(about|around|approximately|roughly|like|maybe|say|exactly)';

const SURELY_A_TIME = /[ap] ?m\b|clock|:\d\d|noon|mid|past|quarter|ish|sharp|minutes? to|\d{4} h/;
const SETS_A_TIME = wordSet(
  'alarm reminder set scheduled appointment meeting it booked moved rescheduled pushed changed',
);
const TAKES_AT = wordSet('look looking looked priced valued capped stuck aim');
const FRACTIONS: Record<string, number> = { quarter: 15, half: 30, quarters: 45 };

export function readClock(words: string): Clock {
  const [, offset = '', direction, rest = words] =
    /^(.*?)\b(past|after|to|until|of|before|(?<=half) )(.*)$/.exec(words) ?? [];
  const digits = /(\d\d?)(?:[:.;h ]?(\d\d))?(?![\d])/.exec(rest.replace(/\b(\d)(\d\d)\b/, '$1:$2')) ?? [];
  const fraction = FRACTIONS[/quarters?|half/.exec(offset)?.[0] ?? ''];
  const minutes = direction ? (fraction ?? parseInt(offset)) : Number(digits[2] ?? 0);
  const minute = /to|until|of|before/.test(direction ?? '') ? -minutes : minutes;
  if (/mid ?night/.test(rest)) return { hour: 24, minute, half: 'am' };
  if (/noon|mid ?day/.test(rest)) return { hour: 12, minute, half: 'pm' };
  const hour = Number(digits[1]);
  if (hour > 12) return { hour, minute, half: 'pm' };
  const letter = /[\d ]([ap])(?: ?m)?\b/.exec(rest)?.[1];
  if (letter) return { hour, minute, half: letter === 'a' ? 'am' : 'pm' };
  return digits[1]?.startsWith('0') ? { hour, minute, half: 'am' } : { hour, minute };
}

function readTime(time: string, lead: string | undefined, around: Around): Reading | undefined {
  const clocks = [readClock(time)];
  const isLabel = !lead && BEFORE_LABEL.has(around.before);
  if (SURELY_A_TIME.test(time)) return isLabel && !/m\b|clock/.test(time) ? undefined : { clocks };
  if (
    isLabel ||
    around.isFollowedBy(COUNTED) ||
    /^(7 11|711|0)$/.test(time) ||
    (/^(19|20)\d\d$/.test(time) && lead !== 'at')
  )
    return undefined;
  if (lead?.startsWith('at')) {
    const isCount =
      TAKES_AT.has(around.before) || (/^(1[3-9]|2\d)$/.test(time) && !canFollowNumber(around.after));
    return isCount ? undefined : { clocks };
  }
  const isOccasionNext = lead === 'by' && OCCASIONS.has(around.after) && !around.after.endsWith('s');
  if (!canFollowNumber(around.after) && !isOccasionNext) return undefined;
  const isTwoPart = /\D/.test(time);
  if (lead === 'for' || lead === 'to')
    return SETS_A_TIME.has(around.before) || (isTwoPart && lead === 'for') ? { clocks } : undefined;
  const endsThought =
    /^(\.|)$/.test(around.after) &&
    (OCCASIONS.has(around.before) || /^(back|it's|meet|leave)$/.test(around.before));
  if ((lead && lead !== 'about') || (endsThought && isTwoPart)) return { clocks };
  return {
    clocks,
    needs: isTwoPart || /^(in|tonight|this|lunchtime|,)$/.test(around.after) ? 'beside' : 'after',
  };
}

const DAY_PARTS: Record<string, DayPart> = {
  morning: 'morning',
  afternoon: 'afternoon',
  evening: 'evening',
  night: 'night',
  tonight: 'night',
};
export const DAY_PART = '(morning|afternoon|evening|night)';
export const dayPartOf = (word = ''): DayPart | undefined => DAY_PARTS[word.replace(/'?s$/, '')];

export const clockParsers = [
  pieceParser(
    `(lead: (at|by|before|for|until|to|after) ${ROUGHLY}?|around|about)? (time: ${TIME})`,
    ({ lead, time = '' }, around) => {
      // These two belong to the refiner, which reads them as the end of a range.
      if (lead === 'until' || (lead === 'to' && !SETS_A_TIME.has(around.before))) return undefined;
      return readTime(time, lead ?? (around.before === 'until' ? 'by' : undefined), around);
    },
  ),
  pieceParser(
    `(lead: at|by)? (minutes: 5|10) to (hour: ${HOUR}) (!/[0-5]\\d/) (half: am|pm)?`,
    ({ lead, minutes, hour, half = '' }, { before }) =>
      (lead !== undefined || before === "it's") && { clocks: [readClock(`${minutes} to ${hour} ${half}`)] },
  ),
  pieceParser(
    `(lead: from|between|at)? ${ROUGHLY}? (from: ${TIME}) (link: to|until|through|-|and) ${ROUGHLY}? (to: ${TIME})`,
    ({ lead, from = '', link, to = '' }, around) => {
      const isSure = SURELY_A_TIME.test(`${from} ${to}`);
      if ((link === 'and') !== (lead === 'between') || BEFORE_LABEL.has(around.before)) return undefined;
      if (
        /^(20|25)$/.test(from) ||
        ((lead === 'at' || around.before === "it's") &&
          link === 'to' &&
          /^(5|10)$/.test(from) &&
          !to.includes(':'))
      )
        return undefined;
      if (!SURELY_A_TIME.test(to) && around.isFollowedBy(COUNTED)) return undefined;
      const range = { clocks: [readClock(from)], end: { clocks: [readClock(to)] } };
      return lead || isSure ? range : { ...range, needs: 'beside' };
    },
  ),
  pieceParser(
    `(lead: at|for) (times: ${TIME} (,? ${TIME}){0,4} ,? and (again)? (at)? ${TIME})`,
    ({ lead, times = '' }, around) => {
      if (lead === 'for' && !SURELY_A_TIME.test(times)) return undefined;
      const each = times.split(/ ,? ?and (?:again )?(?:at )?| , |(?<=m) (?=\d)/);
      const isNewThought =
        / at /.test(times) && !/again/.test(times) && !/^(\.|,|every|daily|on|and|)$/.test(around.after);
      return !isNewThought && canFollowNumber(around.after) && { clocks: each.map(readClock) };
    },
  ),
  pieceParser(
    `(later|early|late)? (on)? (part: tonight['s] | this (early|late)? ${DAY_PART})`,
    ({ all = '', part = '' }, { before }) =>
      // "Put the washing on tonight": the "on" is the verb's.
      all.startsWith('on')
        ? undefined
        : {
            daysAhead: 0,
            dayPart: dayPartOf(part.split(' ').pop()),
            isLoose: part.endsWith("'s"),
            ...(before === 'earlier' && { isPast: true }),
          },
  ),
  pieceParser(`(the)? next (part: morning|afternoon|evening)`, ({ part }) => ({
    daysAhead: 1,
    dayPart: dayPartOf(part),
  })),
  pieceParser(
    `(first thing|early|late|later|sometime)? (lead: in the|at|during the|by|on? the (=_ of the? /[0-9].*/))? (early|late|mid)? (part: ${DAY_PART}|mornings|evenings|afternoons|nights)`,
    ({ all = '', lead, part = '' }, { after }) => {
      const isAdjective = !canFollowNumber(after) && !/^\d/.test(after);
      if (lead && (!isAdjective || after === 'of')) return { dayPart: dayPartOf(part), isLoose: true };
      return {
        dayPart: dayPartOf(part),
        needs: /^\d+:|^of$/.test(after) || /^(early|late) /.test(all) ? 'beside' : 'after',
      };
    },
  ),
  pieceParser('(the)? end of (=today|tomorrow|this /[a-z]+day/|/[a-z]{3,6}day/)', () => ({
    dayPart: 'endOfDay',
    needs: 'beside',
  })),
  pieceParser('first thing', () => ({ dayPart: 'morning', needs: 'beside' })),
  pieceParser(
    '(lead: at|around|by)? (lunchtime|lunch time) | (at|during) lunch (!with)',
    ({ all, lead }) => ({
      dayPart: 'lunchtime',
      needs: lead || all?.endsWith('time') ? undefined : 'beside',
    }),
  ),
  pieceParser(
    '(the)? end of (the)? (work|business)? day | eod | cob | close of (business|play)',
    ({ all }, { before }) =>
      // "At the end of the day" is an idiom, and corn comes on the cob.
      all === 'cob'
        ? before === 'by' && { dayPart: 'endOfDay' }
        : { dayPart: 'endOfDay', isLoose: before === 'at' },
  ),
];
