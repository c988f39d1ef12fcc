import { readdirSync, readFileSync } from 'node:fs';
import { parseRequestSchema, parseTranscript, type Card } from '../src';
import { fits, type LabelledCard } from './compare';

interface Case {
  id: string;
  tags: string[];
  expect: LabelledCard[];
}

export interface Score {
  cases: number;
  /** The ids of the cases that would need an edit. */
  missed: string[];
  /** Percentages: of cases that need no edit, and of labelled cards that came out right. */
  noEdit: number;
  cardsRight: number;
}

/** The least percentage of cases that must need no edit, by kind of batch. */
const TARGETS: Record<string, number> = { rambles: 80, spoken: 90, dates: 95, groceries: 95 };

export const targetOf = (batch: string): number | undefined => TARGETS[batch.replace(/-\d+\.jsonl$/, '')];

export const BATCHES = readdirSync(new URL('.', import.meta.url))
  .filter((file) => targetOf(file) !== undefined)
  .sort();

/** Each card can answer for one label only. */
function countRight(labels: LabelledCard[], cards: Card[], zone: string): number {
  const taken = new Set<Card>();
  for (const labelled of labels) {
    const card = cards.find((other) => !taken.has(other) && fits(labelled, other, zone));
    if (card) taken.add(card);
  }
  return taken.size;
}

export function scoreBatch(batch: string): Score {
  const lines = readFileSync(new URL(batch, import.meta.url), 'utf8')
    .trim()
    .split('\n');
  const missed: string[] = [];
  let [right, labelled] = [0, 0];
  for (const line of lines) {
    const { id, tags, expect, ...rest } = JSON.parse(line) as Case;
    const request = parseRequestSchema.parse(rest);
    const cards = parseTranscript(request);
    // A date case asks only that some card has its date.
    const isDateOnly = tags.includes('dates-only');
    const judged = isDateOnly ? cards.map((card) => ({ ...card, repeat: undefined })) : cards;
    const count = countRight(isDateOnly ? expect.map(({ at }) => ({ at })) : expect, judged, request.zone);
    if (count < expect.length || (!isDateOnly && cards.length > count)) missed.push(id);
    right += count;
    labelled += expect.length;
  }
  const noEdit = (100 * (lines.length - missed.length)) / lines.length;
  return { cases: lines.length, missed, noEdit, cardsRight: (100 * right) / labelled };
}
