const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`;
const ORDINALS = `zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`;
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

/** Spelled-out numbers as digits. Every ordinal ends in "th", even "1th". */
export const NUMBER_WORDS = new Map<string, string>([
  ...UNITS.split(/\s+/).map((word, value): [string, string] => [word, String(value)]),
  ...ORDINALS.split(/\s+/).map((word, value): [string, string] => [word, `${value}th`]),
  ...TENS.split(' ').map((word, index): [string, string] => [word, String(20 + 10 * index)]),
  ['twentieth', '20th'],
  ['thirtieth', '30th'],
]);

export const isNumber = (word: string): boolean => /^\d+([./]\d+)?$/.test(NUMBER_WORDS.get(word) ?? word);
