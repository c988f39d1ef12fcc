import { strict } from 'chrono-node/en';
import {
  AFTER_NAMED_DAY,
  BEFORE_LABEL,
  BEFORE_NAMED_DAY,
  COUNTED,
  FULL_MONTH,
  MONTH,
  monthNumber,
  RANKED,
  WEEKDAY,
  weekdaysIn,
} from '../vocabulary/calendar';
import { DETERMINERS } from '../vocabulary/word-classes';
import { phrase } from '../words/phrase';
import { canFollowNumber, isFinite, isVerb } from '../words/word-kind';
import { DAY_PART } from './clock-parsers';
import { HOLIDAY, holidayNamed } from './holidays';
import { pieceParser, type Reading } from './piece';
import { LAST, type When } from './when';

const DAY = '/(0?[1-9]|[12]\\d|3[01])(th)?/';
const ORDINAL = '/(0?[1-9]|[12]\\d|3[01])th/';
const YEAR = `(/(19|20)\\d\\d/|2 thousand and? /\\d\\d?/|20 /[1-4]\\d/)`;
const IN_YEAR = `((,|of|in)? (year: ${YEAR}) (!am|pm))?`;
const NOT_A_TIME = "(!am|pm|o'clock)";
const ONE_WEEK = { months: 0, days: 7, workdays: 0, minutes: 0 };
const NEW_SUBJECT = phrase("(at _ (am|pm)?)? (i|we|i'm|i've|we're|is|there's)");
const LONGEST_MONTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const yearOf = (words?: string): When =>
  words ? { year: /^\d{4}$/.test(words) ? Number(words) : 2000 + Number(words.split(' ').pop()) } : {};

function dateOf(monthName = '', day = '', year?: string): When | undefined {
  const [month, dayOfMonth] = [monthNumber(monthName), parseInt(day)];
  return dayOfMonth > (LONGEST_MONTHS[month - 1] ?? 0) ? undefined : { month, dayOfMonth, ...yearOf(year) };
}

const AHEAD: Record<string, number> = { this: 0, current: 0, next: 1, following: 1, coming: 1, upcoming: 1 };
const WHICH = '((this|the)? (next|following|upcoming)|(this|the) coming|this|the current)';
const aheadOf = (which = 'this'): number => AHEAD[which.split(' ').pop() ?? ''] ?? 0;

/** chrono reads dates in figures; a leap year as reference lets 29 February through. */
function readFigures(figures: string): Reading | undefined {
  const date = strict.parse(figures, new Date(2028, 5, 15))[0]?.start;
  const [month, dayOfMonth] = [date?.get('month'), date?.get('day')];
  if (!date || !month || !dayOfMonth) return undefined;
  const year = date.isCertain('year') ? String(date.get('year')) : undefined;
  const isOrderUnclear = dayOfMonth <= 12 && parseInt(figures) === month;
  return { month, dayOfMonth, isOrderUnclear, ...yearOf(year) };
}

export const dayParsers = [
  pieceParser(
    `(later (on)?|sometime)? (day: today['s]|(the)? day after (tomorrow|next|(=.|$))|overmorrow|tomorrow['s]|the (next|following) day|(the)? day before yesterday|yesterday['s])`,
    ({ day = '' }, { before }) => {
      if (day.includes('yesterday'))
        return { daysAhead: day.includes('before') ? -2 : -1, isPast: !/^(from|after)$/.test(before) };
      const daysAhead = day.startsWith('today') ? 0 : /after \w|over/.test(day) ? 2 : 1;
      return before !== 'usa' && { daysAhead, isLoose: day.endsWith("'s") };
    },
  ),
  pieceParser(
    `(last|this past|the past|the previous|the other) (${WEEKDAY} ${DAY_PART}?|/[a-z]{3,6}day's/|night|evening|week|weekend|month|year|${FULL_MONTH} (${DAY})?) (!of|in ${MONTH})`,
    () => ({ isPast: true }),
  ),
  pieceParser(
    `(which: ${WHICH})? (days: (${WEEKDAY}|/[a-z]{3,6}day's/) ((,? ${WEEKDAY}){0,4} ,? and (on)? ${WEEKDAY})?) (tail: week (!after)|after next|next (=.|,|at|$))?`,
    ({ which, days = '', tail }, around) => {
      const weekdays = weekdaysIn(days);
      if (
        weekdays.length === 0 ||
        BEFORE_NAMED_DAY.has(around.before) ||
        around.isFollowedBy(AFTER_NAMED_DAY)
      )
        return undefined;
      const reading: Reading = {
        weekdays,
        isLoose: days.endsWith("'s") || (!which && DETERMINERS.has(around.before)),
      };
      if (weekdays.length > 1 && (isVerb(around.after) || around.isFollowedBy(NEW_SUBJECT))) return undefined;
      if (/next|following/.test(which ?? '') || tail === 'next') reading.weeksAhead = 1;
      if (tail === 'after next') reading.weeksAhead = 2;
      if (tail === 'week') reading.shift = ONE_WEEK;
      if (!which && /^(sat|sun|wed|mon)$/.test(days)) reading.needs = 'preposition';
      return reading;
    },
  ),
  // The first day of "Monday and Tuesday I have …", which the parser above turns down as a pair.
  pieceParser(`(day: ${WEEKDAY}) (=and ${WEEKDAY})`, ({ day }) => ({ weekdays: weekdaysIn(day) })),
  pieceParser(
    `(month: ${MONTH}) ,? (the)? (day: ${DAY}) ${NOT_A_TIME} ${IN_YEAR}`,
    ({ month, day = '', year }, around) =>
      (day.endsWith('th') || !around.isFollowedBy(COUNTED)) && dateOf(month, day, year),
  ),
  pieceParser(
    `(the|next)? (day: ${DAY}) (day)? (of)? (month: ${MONTH}) (!${ORDINAL}) ${IN_YEAR}`,
    ({ month, day, year }, { before, after }) =>
      !BEFORE_LABEL.has(before) &&
      !(before === 'at' && !day?.endsWith('th')) &&
      !(month === 'may' && /^(be|have|not|need|said)$/.test(after)) &&
      dateOf(month, day, year),
  ),
  pieceParser(
    `(the)? (day: ${DAY}) (to|through|until|-|and) (the)? (last: ${DAY}) (of)? (month: ${MONTH}) ${IN_YEAR}`,
    ({ month, day, last, year }) => {
      const [start, end] = [dateOf(month, day, year), dateOf(month, last, year)];
      return start && end && { ...start, end };
    },
  ),
  pieceParser(
    `(month: ${MONTH}) (day: ${DAY}) (to|through|until|-) (last: /\\d\\d?/) ${NOT_A_TIME} (!${MONTH}) ${IN_YEAR}`,
    ({ month, day, last, year }) => {
      const [start, end] = [dateOf(month, day, year), dateOf(month, last, year)];
      return start && end && (end.dayOfMonth ?? 0) > (start.dayOfMonth ?? 0) && { ...start, end };
    },
  ),
  pieceParser(
    `(the: the)? (day: ${ORDINAL}) (day (=of))? (ofMonth: of the month)?`,
    ({ the, day = '', ofMonth }, around) => {
      const dayOfMonth = parseInt(day);
      if (ofMonth) return { dayOfMonth };
      if (around.isFollowedBy(RANKED)) return undefined;
      const isIntroduced = /^(on|by|before|until|from|due|starting)$/.test(around.before);
      if (!canFollowNumber(around.after) && !(isIntroduced && dayOfMonth > 3)) return undefined;
      return isIntroduced || (the && (dayOfMonth > 3 || around.before === 'for'))
        ? { dayOfMonth }
        : { dayOfMonth, needs: 'beside' };
    },
  ),
  pieceParser(
    `(weekday: ${WEEKDAY}) (the: the)? (day: /[1-3]?\\d/) ${NOT_A_TIME} (=at|.|$)`,
    ({ weekday, the, day }, { after }) =>
      (Boolean(the) || Number(day) > 12 || after === 'at') &&
      Number(day) > 0 &&
      Number(day) <= 31 && { weekdays: weekdaysIn(weekday), dayOfMonth: Number(day) },
  ),
  pieceParser(`(day: ${DAY}) (=of (this|next|the next|every|each) month)`, ({ day = '' }) => ({
    dayOfMonth: parseInt(day),
  })),
  pieceParser(
    `the (day: ${ORDINAL}) and (the)? (other: ${ORDINAL}) (=of (every|each|the) month)`,
    ({ day = '', other = '' }) => ({
      dayOfMonth: parseInt(day),
      otherDayOfMonth: parseInt(other),
    }),
  ),
  pieceParser('(on|by) the (day: /[12]?[1-9]|[123]0|31/) (=at|.|$)', ({ day }) => ({
    dayOfMonth: Number(day),
  })),
  pieceParser('/\\d{1,4}[-.\\x2f]\\d\\d?[-.\\x2f]\\d{2,4}|\\d\\d?\\x2f\\d\\d?/', ({ all = '' }, around) => {
    const isFraction = /^([1-3]\/[2348]|24\/7)$/.test(all);
    if (BEFORE_LABEL.has(around.before) || around.isFollowedBy(COUNTED) || all === '24/7') return undefined;
    const date = readFigures(all);
    return date && isFraction ? { ...date, needs: 'preposition' } : date;
  }),
  pieceParser(
    `(which: ${WHICH})? (name: ${HOLIDAY}) ${IN_YEAR}`,
    ({ which, name = '', year }, { before, after }) => {
      // "Black Friday deals" and "the Christmas party" name no day.
      if (!canFollowNumber(after) && !/^(morning|afternoon|evening|night)$/.test(after)) return undefined;
      const holiday = { holiday: holidayNamed(name), ...yearOf(year) };
      if (before === 'last') return { isPast: true };
      if (which || year) return holiday;
      return /^(for|is|opens|starts|closes|ends|begins|due|leave|leaving|arrives?)$/.test(before)
        ? { ...holiday, isLoose: true }
        : { ...holiday, needs: isFinite(after) ? 'after' : 'preposition' };
    },
  ),
  pieceParser(
    `(the)? (nth: /[1-5]th/|last) (unit: ${WEEKDAY}|week|weekend) (=(of|in) (the|this|next|every|each|${MONTH}))`,
    ({ nth = '', unit }) => ({
      nth: nth === 'last' ? LAST : parseInt(nth),
      ...(unit !== 'week' && { weekdays: unit === 'weekend' ? [5] : weekdaysIn(unit) }),
      needs: 'beside',
    }),
  ),
  pieceParser(
    `(edge: (the)? (end|last day|start|beginning|middle) of|early|late|mid|later|sometime (in)?|over|during|in|at|on|for|of)? (which: ${WHICH}|the)?
     (period: week|weekend|month|year|${FULL_MONTH}|(jan|feb|aug|sep[t]|oct|nov|dec)) (!${DAY} ${NOT_A_TIME}) (afterNext: after next)? ${IN_YEAR}`,
    ({ edge = '', which, period = '', afterNext, year }, { after }) => {
      const ahead = afterNext ? 2 : aheadOf(which);
      const [isEnd, isMiddle] = [/end|last|^late$/.test(edge), /mid/.test(edge)];
      const isEdge = /\w of$/.test(edge);
      const isPointedAt = (which !== undefined && which !== 'the') || isEdge || Boolean(afterNext);
      if (period === 'weekend')
        return (
          (isPointedAt || (edge !== '' && which === 'the')) && {
            weekdays: [5],
            weeksAhead: ahead,
            isLoose: !isPointedAt,
          }
        );
      if (period === 'week') {
        if (!isPointedAt) return undefined;
        return isEdge
          ? { weeksAhead: ahead, weekdays: [isEnd ? 4 : isMiddle ? 2 : 0] }
          : { weeksAhead: ahead, isLoose: ahead === 0 };
      }
      const day = isEnd
        ? { dayOfMonth: LAST }
        : isMiddle
          ? { dayOfMonth: 15 }
          : isEdge
            ? { dayOfMonth: 1 }
            : {};
      if (period === 'year')
        return isEdge
          ? { yearsAhead: ahead, month: isEnd ? 12 : isMiddle ? 6 : 1, ...day }
          : isPointedAt && { yearsAhead: ahead, needs: 'beside' };
      if (period === 'month') {
        if (!isPointedAt) return edge === 'of' && which === 'the' && { needs: 'after' };
        return {
          ...((ahead > 0 || !isEdge) && { monthsAhead: ahead }),
          ...day,
          isLoose: ahead === 0 && !isEdge,
        };
      }
      const month = { month: monthNumber(period), ...day, ...yearOf(year) };
      if (isEdge || isMiddle) return month;
      if (!canFollowNumber(after)) return undefined;
      if (isPointedAt || year || /\b(in|early|late|during)$/.test(edge)) return { ...month, isLoose: true };
      return edge === 'of' && { ...month, needs: 'after' };
    },
  ),
  pieceParser('(this|the)? month end', () => ({ monthsAhead: 0, dayOfMonth: LAST, needs: 'preposition' })),
  pieceParser('(the)? (edge: end|last day|start|beginning) (=of (every|each) month)', ({ edge = '' }) => ({
    dayOfMonth: /end|last/.test(edge) ? LAST : 1,
  })),
];
