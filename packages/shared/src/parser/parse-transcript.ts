import type { Card, ParseRequest } from '../schemas/card.schema';
import { LIMITS } from '../schemas/limits';
import { toCards, wording } from './cards';
import { splitClauses } from './clauses/split-clauses';
import { dropFillers } from './fillers';
import { isOtherLanguage } from './language';
import { repairSlips } from './repairs';
import { gatherThoughts } from './thoughts/gather-thoughts';
import { listsOf } from './thoughts/listing';
import { markDates } from './when/mark-dates';
import { tokenize } from './words/tokenize';

export class TranscriptTooLongError extends Error {
  constructor(length: number) {
    super(
      `That is ${length} characters, and one capture can hold ${LIMITS.transcriptChars}. Save it in parts.`,
    );
    this.name = 'TranscriptTooLongError';
  }
}

const countryOf = (locale = 'en-US'): string =>
  /[-_]([a-z]{2})\b/i.exec(locale)?.[1]?.toUpperCase() ?? (locale === 'en' ? 'US' : '');

/** Turns what someone said or typed into cards for them to confirm. docs/parser.md walks through the stages. */
export function parseTranscript(request: ParseRequest): Card[] {
  const { text } = request;
  if (text.length > LIMITS.transcriptChars) throw new TranscriptTooLongError(text.length);
  const lists = listsOf(request);
  const tokens = tokenize(text, request.pauses);
  if (!lists.into && isOtherLanguage(tokens)) {
    const whole = text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
    return [{ type: 'note', ...wording(whole), span: { start: 0, end: text.length } }];
  }
  const words = repairSlips(markDates(dropFillers(tokens)));
  const clauses = splitClauses(words, lists.all, lists.into !== undefined);
  const thoughts = gatherThoughts(clauses, lists);
  const setting = { now: Date.parse(request.now), zone: request.zone, country: countryOf(request.locale) };
  return toCards(thoughts, text, setting, lists.groceries);
}
