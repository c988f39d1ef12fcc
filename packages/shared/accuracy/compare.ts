import { formatInTimeZone } from 'date-fns-tz';
import { foldText, isWholeDay, type Card } from '../src';

type Label = string | number | null;

/** A labelled card. Each field holds its right answer, or a list of them. */
export type LabelledCard = Partial<
  Record<Exclude<keyof Card, 'span' | 'body' | 'listKind'>, Label | Label[]>
>;

const IGNORED = /^(an?|the|my|our|some|of)$/;
const SAME_WORD: Record<string, string> = {
  ...{ zero: '0', one: '1', two: '2', three: '3', four: '4', five: '5', six: '6', seven: '7', eight: '8' },
  ...{ nine: '9', ten: '10', eleven: '11', twelve: '12', doctor: 'dr', litre: 'liter' },
  ...{ pound: 'lb', ounce: 'oz', gram: 'g', kilo: 'kg', kilogram: 'kg' },
};
const LEAST_TITLE_F1 = 0.8;

function stems(title: string): string[] {
  const found =
    foldText(title)
      .replace(/['’]/g, '')
      .replace(/&/g, ' and ')
      .match(/\p{L}+|\p{N}+/gu) ?? [];
  const singular = found.flatMap((word) => (IGNORED.test(word) ? [] : word.replace(/(..)s$/, '$1')));
  return [...new Set(singular.map((word) => SAME_WORD[word] ?? word))];
}

function isSameTitle(label: string, text: string): boolean {
  const both = [...stems(label), ...stems(text)];
  const inCommon = both.length - new Set(both).size;
  return both.length === 0 || (2 * inCommon) / both.length >= LEAST_TITLE_F1;
}

const onTheWall = (moment: string | undefined, zone: string): string | undefined =>
  moment && !isWholeDay(moment) ? formatInTimeZone(moment, zone, "yyyy-MM-dd'T'HH:mm") : moment;

/** The parts of an RRULE that say more than its first day does. Its end counts to the month. */
function ruleParts(rule: string, firstDay: string): string {
  const day = (pattern: string): string => formatInTimeZone(`${firstDay}T00:00Z`, 'UTC', pattern);
  const needless = ['INTERVAL=1', `BYMONTHDAY=${day('d')}`];
  if (rule.includes('WEEKLY')) needless.push(`BYDAY=${day('EEEEEE').toUpperCase()}`);
  if (rule.includes('YEARLY')) needless.push(`BYMONTH=${day('M')}`);
  return (rule.match(/\w+=[^;]+/g) ?? [])
    .filter((part) => !needless.includes(part) && !part.startsWith('WKST'))
    .map((part) =>
      part
        .replace(/(UNTIL=\d{6}).*/, '$1')
        .split(/[=,]/)
        .sort()
        .join(),
    )
    .sort()
    .join(' ');
}

function agrees(field: keyof LabelledCard, label: Label, card: Card, zone: string): boolean {
  const value = card[field];
  if (label === null || value === undefined) return label === null && value === undefined;
  const [wanted, got] = [String(label), String(value)];
  switch (field) {
    case 'title':
      return [got, card.body ?? '', `${got} ${card.body ?? ''}`].some((text) => isSameTitle(wanted, text));
    case 'at':
    case 'until':
      return wanted === 'any' || wanted === onTheWall(got, zone);
    case 'list':
      return wanted.toLowerCase() === got.toLowerCase();
    case 'repeat': {
      const firstDay = onTheWall(card.at, zone)?.slice(0, 10);
      return firstDay !== undefined && ruleParts(wanted, firstDay) === ruleParts(got, firstDay);
    }
    default:
      return label === value;
  }
}

/** Whether the card could be saved as it is. A date or a repeat that the label lacks must be absent. */
export function fits(labelled: LabelledCard, card: Card, zone: string): boolean {
  return Object.entries({ at: null, repeat: null, ...labelled }).every(([field, labels]) =>
    [labels].flat().some((label) => agrees(field as keyof LabelledCard, label, card, zone)),
  );
}
