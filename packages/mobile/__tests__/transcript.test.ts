import { EMPTY_TRANSCRIPT, endsWithSignOff, reduceTranscript, wordsOf } from '@/lib/transcriber/transcript';

/** A string is an interim, `[string]` a final, a number that many seconds of silence. */
function play(script) {
  let at = 0;
  return script.reduce((transcript, step) => {
    at += typeof step === 'number' ? step * 1000 : 200;
    if (typeof step === 'number') return transcript;
    if (step.type) return reduceTranscript(transcript, step);
    return reduceTranscript(transcript, {
      type: 'result',
      text: String(step),
      isFinal: Array.isArray(step),
      at,
    });
  }, EMPTY_TRANSCRIPT);
}

/** The text, with | at each pause. */
function heard(script) {
  const { text, pauses } = wordsOf(play(script));
  return [0, ...pauses].map((start, index) => text.slice(start, pauses[index])).join('| ');
}

const END = { type: 'end' };
const STOP = { type: 'stop' };

test.each([
  [
    'iOS 17: cumulative, with one final after the stop',
    [
      'By',
      'Buy milk',
      4,
      'Buy milk call',
      'Buy milk call Ana at two thirty',
      5,
      STOP,
      ['Buy milk. Call Ana at 2:30.'],
      END,
    ],
    'Buy milk. | Call Ana at 2:30.',
  ],
  [
    'iOS 18: space-prefixed segments and an empty last final',
    ['Buy', 'Buy milk', 1, ['Buy milk'], 3, ' Call', ' Call Ana', [' Call Ana'], STOP, [''], END],
    'Buy milk | Call Ana',
  ],
  [
    'iOS 18: finals that never arrive',
    ['I need to', 'I need to book the optician', 6, 'buy', 'buy foil', 3, 'buy', 'buy tape', STOP, END],
    'I need to book the optician | buy foil | buy tape',
  ],
  [
    'iOS 18: a new segment that opens as the lost one did',
    ['I need to book the optician', 6, ['I need to buy foil'], END],
    'I need to book the optician | I need to buy foil',
  ],
  [
    'iOS 18: the closing final repeats the last segment',
    ['Call Ana', ['Call Ana'], 2, STOP, [' Call Ana.'], END],
    'Call Ana.',
  ],
  [
    'Android 13: each final starts a new segment',
    [
      'call',
      'call mom',
      ['call mom'],
      2,
      'call',
      'call mom again',
      ['call mom again'],
      2,
      ['milk'],
      2,
      ['milk chocolate'],
    ],
    'call mom | call mom again | milk | milk chocolate',
  ],
  [
    'Android 12: every phrase ends the run',
    ['buy', ['buy milk'], END, 5, END, 'buy milk', ['buy milk for Jo'], END],
    'buy milk | buy milk for Jo',
  ],
  [
    'desktop web: a final for the first half of an interim',
    [
      'buy milk and eggs call',
      'buy milk and eggs call Ana',
      ['buy milk and eggs'],
      ' call Ana',
      [' call Ana'],
      '',
    ],
    'buy milk and eggs | call Ana',
  ],
  [
    'Android Chrome: every final repeats the words before it',
    [['buy'], ['buy'], ['buy milk'], ['buy milk and'], ['buy milk and eggs'], ['buy milk and eggs'], END],
    'buy milk and eggs',
  ],
  [
    'an early stop in the middle of a phrase',
    ['sign the trip', END, 'form', ['form today']],
    'sign the trip | form today',
  ],
  ['a late final that rewrites every word', ['two thirty', 2, ['2:30']], '2:30'],
  [
    'a new interim with no time between',
    ['I need to book the optician', 'buy foil'],
    'I need to book the optician | buy foil',
  ],
])('%s', (_name, script, expected) => {
  expect(heard(script)).toBe(expected);
});

test('only the phrase being spoken can still change', () => {
  const { text, settledChars } = wordsOf(play([['buy milk'], 'call Ana']));
  expect(text.slice(settledChars)).toBe(' call Ana');
});

test.each([
  ['Buy milk, and that’s all.', true, 'Buy milk'],
  ['buy milk okay thats all', true, 'buy milk'],
  ["that's all the milk we have", false, "that's all the milk we have"],
])('"%s" signs off: %s', (spoken, signsOff, text) => {
  const transcript = play([[spoken]]);
  expect([endsWithSignOff(transcript), wordsOf(transcript).text]).toEqual([signsOff, text]);
});
