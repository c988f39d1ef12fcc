import { phrase } from '../words/phrase';
import { wordSet } from '../words/token';

export const WEEKDAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const MONTH_NAMES = 'january february march april may june july august september october november december';

export const WEEKDAY = `(${WEEKDAY_NAMES.join('|')}|mon|tue[s]|wed[s]|thu|thur[s]|fri|sat|sun)`;
export const WEEKDAYS_PLURAL = `(${WEEKDAY_NAMES.map((name) => `${name}s`).join('|')})`;
export const FULL_MONTH = `(${MONTH_NAMES.replaceAll(' ', '|')})`;
export const MONTH = `(${FULL_MONTH}|jan|feb|mar|apr|jun|jul|aug|sep[t]|oct|nov|dec)`;

const startsLike = (word: string) => (name: string) => name.startsWith(word.slice(0, 3));
export const monthNumber = (word = ''): number => MONTH_NAMES.split(' ').findIndex(startsLike(word)) + 1;

/** The weekdays named in some words, with 0 for Monday. */
export const weekdaysIn = (words = ''): number[] =>
  words
    .split(' ')
    .map((word) => (word.length < 3 ? -1 : WEEKDAY_NAMES.findIndex(startsLike(word))))
    .filter((weekday) => weekday >= 0);

/** A weekday after one of these is part of a name. */
export const BEFORE_NAMED_DAY = wordSet(
  'taco tgi ruby black cyber good palm ash super meatless casual freaky giving fat shrove',
);
export const AFTER_NAMED_DAY = phrase(`
  roast | paper | papers | times | best | crossword | night (live|lights|football|fever) | addams | school (teacher|lesson) | (dot)? com | valley | dried`);

/** A number after one of these is a label. */
export const BEFORE_LABEL = wordSet(`
  room gate chapter page pages chapters number size apartment apt unit suite floor level grade year route bus flight platform
  table channel version episode season section question problem exercise lesson step part terminal aisle code ages age aged
  psalm john score rated pin line module week`);

/** A number before one of these is an amount or an address. */
export const COUNTED = phrase(`
  percent | % | dollars | bucks | pounds | quid | euros | rupees | cents | degrees | people | guests | kids | miles | km | feet | inches | lb[s] | kg | g | oz |
  cup[s] | tsp | tbsp | inch | gallon[s] | liter[s] | litre[s] | pint[s] | pound | dozen | pack[s] | point | times | of (!the (morning|evening|afternoon)) | hundred | thousand | k | each | per | more | different |
  second[s] | minute[s] | min[s] | hour[s] | day[s] | week[s] | month[s] | year[s] | guys | star[s] | mph | off | a (piece|pound|month|week|day) |
  _{0,2} (street|st|avenue|ave|road|rd|lane|boulevard|blvd|way $) (!fair|party) | main`);

/** An ordinal before one of these counts it, and is no day of the month. */
export const RANKED = phrase(`
  floor | grade | grader[s] | street | st | avenue | ave | birthday | anniversary | time | place | draft | chapter | edition | hole | page | row | level | century | round | half |
  quarter | inning | period | amendment | episode | season | attempt | try | coat | dose | shelf | door | exit | 1 | year | week | day | thing | of (them|those|these|many)`);

export const ZONE_NAMES: Record<string, string> = {
  'America/New_York': 'eastern|east coast|est|edt|et',
  'America/Chicago': 'central|cst|cdt|ct',
  'America/Denver': 'mountain|mst|mdt|mt',
  'America/Los_Angeles': 'pacific|west coast|pst|pdt|pt',
  'America/Halifax': 'atlantic|ast|adt',
  'America/Anchorage': 'akst|akdt',
  'Pacific/Honolulu': 'hawaiian|hst',
  UTC: 'utc|gmt|zulu|greenwich mean|universal',
  'Europe/London': 'bst|british summer|british',
  'Europe/Berlin': 'central european|cet|cest|german|european',
  'Europe/Paris': 'french',
  'Europe/Dublin': 'irish',
  'Europe/Athens': 'eastern european|eet|eest',
  'Asia/Kolkata': 'ist|indian',
  'Asia/Singapore': 'sgt',
  'Asia/Hong_Kong': 'hkt',
  'Asia/Tokyo': 'jst|japanese',
  'Asia/Seoul': 'kst|korean',
  'Australia/Sydney': 'australian eastern|aest|aedt|aet',
  'Australia/Adelaide': 'acst|acdt',
  'Australia/Perth': 'awst',
  'Pacific/Auckland': 'nzst|nzdt|nzt',
};
