import { isGroceryThing, LIMITS, parseTranscript, type Card } from '@organizer/shared';
import { deviceLocale, deviceZone } from '@/lib/device';
import type { ListTarget } from '../list-target';
import { capitalized } from './wording';

const LINE_END = /[\n\r\v\f\u0085\u2028\u2029]/;
const UNSEEN = /[\u200b\u2060\ufeff\u00ad]/g;
const BLANKS = /[\s\p{Cc}\p{Cs}]+/gu;
/** Bullets, numbering and check boxes, as notes apps and messages write them: "- [ ] ", "3) ", "☐". */
const MARKERS =
  /^(?:[-*+–—>] |[-*–—](?=\p{L})|[•◦▪▫‣⁃·●○■□☐☑☒✓✔✅]\ufe0f? ?|\[[ x]?\] ?|\(?\d{1,4}[.)](?: |(?=\p{L})))+/iu;
const HEADING = /:$|^#+ /;
const COMMA = /[,;](?!\d)/;
/** "iPhone cable", and links. */
const KEEPS_ITS_CASE = /^(\S*\p{Lu}|https?:|www\.)/u;
/** Two things with nothing between them are more likely one name, as "chocolate rice" is. */
const SHORTEST_RUN = 3;

const holdsSomething = (line: string): boolean => /[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(line);

function linesOf(text: string): string[] {
  return text
    .normalize('NFC')
    .split(LINE_END)
    .map((line) => line.replace(UNSEEN, '').replace(BLANKS, ' ').trim().replace(MARKERS, ''))
    .map((line) => line.replace(/^[,; ]+|(?<![,; ])[,; ]+$/g, ''))
    .filter(holdsSomething);
}

function parse(line: string, { name, kind }: ListTarget): Card[] {
  const setting = { now: new Date().toISOString(), zone: deviceZone(), locale: deviceLocale() };
  return parseTranscript({ ...setting, text: line, into: name, lists: [{ name, kind }] });
}

/** A lone line may name several things. Written words are deliberate, so without a sign of that they stay as they are. */
function readLoneLine(line: string, list: ListTarget): string[] {
  const isGrocery = list.kind === 'grocery';
  if (!isGrocery && !COMMA.test(line)) return [line];
  const cards = parse(line, list);
  const titles = cards.map(({ title }) => title);
  const isRun = titles.length >= SHORTEST_RUN && titles.every(isGroceryThing);
  const isSound = titles.length === 1 || isRun || COMMA.test(line) || / (and|&|plus) /i.test(line);
  return isSound && cards.length > 0 && cards.every(({ body }) => !body) ? titles : [line];
}

/** In a pasted list a line is one entry, as "1 onion, finely chopped" is, unless each part of it is a grocery. */
function readListLine(line: string, list: ListTarget): string[] {
  if (HEADING.test(line)) return [];
  const parts = line.split(COMMA).map((part) => part.trim());
  return list.kind === 'grocery' && parts.length > 1 && parts.every(isGroceryThing)
    ? readLoneLine(line, list)
    : [line];
}

/** The entries in what was typed or pasted into a list. Throws, with the reason, rather than cut anything short. */
export function readEntries(list: ListTarget, text: string): string[] {
  const lines = linesOf(text);
  if (lines.length > LIMITS.pastedLines) {
    throw new Error(
      `That is ${lines.length} lines, and ${LIMITS.pastedLines} can be added at once. Paste it in parts.`,
    );
  }
  const entries = lines.flatMap((line) => (lines.length > 1 ? readListLine : readLoneLine)(line, list));
  const tooLong = entries.find(({ length }) => length > LIMITS.entryChars);
  if (tooLong) {
    throw new Error(
      `An entry can be at most ${LIMITS.entryChars} characters. Shorten “${tooLong.slice(0, 20)}…”`,
    );
  }
  return entries.map((entry) => (KEEPS_ITS_CASE.test(entry) ? entry : capitalized(entry)));
}
