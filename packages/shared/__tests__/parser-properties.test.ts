import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { cardSchema, LIMITS, parseTranscript, TranscriptTooLongError, type Card } from '../src';
import { CONTENT_WORDS, setting, shuffled, speech, steadySpeech } from './support/speech';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 200) });
vi.setConfig({ testTimeout: 120_000 });
afterEach(() => vi.unstubAllEnvs());

const LIMIT = LIMITS.transcriptChars;
const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
const mark = fc.constantFrom(...' \n.,;:!?-—…\'’"“”()[]*_/@•aI1');
const number = fc.oneof(fc.nat(32), fc.nat(2500), fc.maxSafeNat()).map(String);
const dateWord = fc.constantFrom(
  ...`in at on the every for to from until before remind me last next of am pm th minutes hours days weeks
  months years February Friday half past meeting`.split(/\s+/),
);

describe('any text gives valid cards, each with its stretch of the transcript', () => {
  const anySpeech = fc.oneof(speech, shuffled(speech));
  test.each([
    ['Unicode', fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), 1],
    [
      'marks and broken characters',
      fc.string({ unit: fc.oneof(codeUnit, mark, mark, mark), size: 'medium' }),
      1,
    ],
    ['speech', speech, 1],
    ['shuffled speech', shuffled(speech), 2],
    [
      'numbers among date words',
      fc.array(fc.oneof(number, dateWord, dateWord)).map((words) => words.join(' ')),
      4,
    ],
    [
      'speech up to the limit',
      fc.array(anySpeech, { minLength: 40, maxLength: 60 }).map((runs) => runs.join(' ').slice(0, LIMIT)),
      0.03,
    ],
    [
      'one thing repeated up to the limit',
      fc
        .oneof(
          mark,
          codeUnit,
          dateWord.map((word) => `${word} `),
        )
        .map((unit) => ''.padEnd(LIMIT, unit)),
      0.1,
    ],
  ])('%s', (_, texts, share) => {
    fc.assert(
      fc.property(texts, setting, (text, rest) => {
        for (const card of parseTranscript({ ...rest, text })) {
          expect(cardSchema.parse(card)).toEqual(card);
          expect(card.span.start).toBeLessThan(card.span.end);
          expect(card.span.end).toBeLessThanOrEqual(text.length);
        }
      }),
      { numRuns: Math.ceil(share * fc.readConfigureGlobal().numRuns!) },
    );
  });
});

/** Titles keep the speaker's own capitals and apostrophes, and spans move with the spacing. */
const meaningOf = (cards: Card[]) =>
  JSON.stringify(
    cards.map((card) => ({ ...card, span: undefined })),
    null,
    1,
  )
    .toLowerCase()
    .replaceAll('’', "'");

describe('the cards do not change with', () => {
  test.each<[string, (text: string) => string]>([
    ['lower case', (text) => text.toLowerCase()],
    ['upper case', (text) => text.toUpperCase()],
    ['a capital on every word', (text) => text.replace(/(?<=^|\s)\S/g, (letter) => letter.toUpperCase())],
    ['curly apostrophes', (text) => text.replaceAll("'", '’')],
    ['wide spacing', (text) => `  ${text.replaceAll(' ', ' \t ')} `],
    ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0').replace(/\s(?=[ap]\.?m\b)/g, '\u202f')],
    ['Windows line ends', (text) => `${text}\n`.replaceAll('\n', '\r\n')],
    ['blank lines', (text) => `\n${text}`.replaceAll('\n', '\n\n')],
  ])('%s', (_, rewrite) => {
    fc.assert(
      fc.property(speech, setting, (text, rest) => {
        const rewritten = parseTranscript({ ...rest, text: rewrite(text) });
        expect(meaningOf(rewritten)).toBe(meaningOf(parseTranscript({ ...rest, text })));
      }),
    );
  });

  test('the zone of the device', () => {
    fc.assert(
      fc.property(speech, setting, (text, rest) => {
        const offsets = new Set<number>();
        const [first, ...others] = ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'].map((zone) => {
          vi.stubEnv('TZ', zone);
          offsets.add(new Date(rest.now).getTimezoneOffset());
          return parseTranscript({ ...rest, text });
        });
        expect(offsets.size).toBe(3);
        expect(others).toEqual([first, first]);
      }),
    );
  });
});

test('no word of content is dropped from speech', () => {
  fc.assert(
    fc.property(steadySpeech, setting, (text, rest) => {
      const cards = parseTranscript({ ...rest, text });
      const kept = cards
        .flatMap(({ title, body, list }) => [title, body, list])
        .join(' ')
        .toLowerCase();
      for (const word of text.match(CONTENT_WORDS) ?? []) expect(kept).toContain(word.toLowerCase());
    }),
  );
});

test('text over the limit is refused, with the limit named', () => {
  fc.assert(
    fc.property(speech, setting, fc.integer({ min: 1, max: LIMIT }), (text, rest, excess) => {
      const parse = () => parseTranscript({ ...rest, text: text.padEnd(LIMIT + excess, ` ${text}`) });
      expect(parse).toThrow(TranscriptTooLongError);
      expect(parse).toThrow(String(LIMIT));
    }),
    { numRuns: 30 },
  );
});
