import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { isWholeDay, parseRequestSchema, parseTranscript, type Card, type ParseRequest } from '../src';

const USAGE = `Usage: pnpm -s parse [--zone ZONE] [--now INSTANT] [--into LIST] "what you would say"
       pnpm -s parse --jsonl < requests.jsonl`;

function reasonOf(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

function answer(line: string): object {
  let id: unknown;
  try {
    const request: unknown = JSON.parse(line);
    id = z.object({ id: z.unknown().optional() }).parse(request).id;
    return { id, cards: parseTranscript(parseRequestSchema.parse(request)) };
  } catch (error) {
    process.exitCode = 1;
    return { id, error: reasonOf(error) };
  }
}

function describe(card: Card, { zone, locale }: ParseRequest): string {
  const show = (moment: string): string =>
    new Date(moment).toLocaleString(
      locale,
      isWholeDay(moment)
        ? { dateStyle: 'full', timeZone: 'UTC' }
        : { dateStyle: 'full', timeStyle: 'short', timeZone: zone },
    );
  const details = Object.entries({
    more: card.body,
    list: card.list,
    at: card.at && show(card.at),
    until: card.until && show(card.until),
    zone: card.zone === zone ? undefined : card.zone,
    repeat: card.repeat,
    remind: card.remindMin === undefined ? undefined : `${card.remindMin} min before`,
    suggest: card.suggest,
    ask: card.ask,
  }).flatMap(([name, value]) => (value ? [`       ${name}: ${value}`] : []));
  return [`${card.type.padEnd(6)} ${card.title}`, ...details].join('\n');
}

async function main(): Promise<void> {
  const device = Intl.DateTimeFormat().resolvedOptions();
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      jsonl: { type: 'boolean' },
      zone: { type: 'string', default: device.timeZone },
      now: { type: 'string', default: new Date().toISOString() },
      into: { type: 'string' },
    },
  });
  if (values.jsonl) {
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      if (line.trim()) console.log(JSON.stringify(answer(line.trim())));
    }
    return;
  }
  if (positionals.length === 0) throw new Error(USAGE);
  const request = parseRequestSchema.parse({ ...values, text: positionals.join(' '), locale: device.locale });
  console.log(
    parseTranscript(request)
      .map((card) => describe(card, request))
      .join('\n') || 'Nothing to save.',
  );
}

main().catch((error: unknown) => {
  console.error(reasonOf(error));
  process.exitCode = 1;
});
