import { speechLanguage } from './language';
import type { RecognizerEvent, RecognizerPlan, RecognizerRun } from './recognizer-types';

// The browser's own API: expo-speech-recognition's web module cannot ask for on-device recognition,
// and passes on only the first result of an event.
interface Recognition extends EventTarget {
  start: () => void;
  stop: () => void;
  abort: () => void;
}

interface ModelQuery {
  langs: string[];
  processLocally: boolean;
}

interface RecognitionClass {
  new (): Recognition;
  available?: (query: ModelQuery) => Promise<string>;
  install?: (query: ModelQuery) => Promise<boolean>;
}

type ResultEvent = Event & { resultIndex: number; results: SpeechRecognitionResultList };

// Browsers give no volume, and opening the microphone a second time silences Android's recogniser.
const LEVEL_OF_A_WORD = 0.8;

function recognitionClass(): RecognitionClass | undefined {
  const browser = globalThis as Partial<Record<`${'webkit' | ''}SpeechRecognition`, RecognitionClass>>;
  return browser.webkitSpeechRecognition ?? browser.SpeechRecognition;
}

const modelOf = (lang: string): ModelQuery => ({ langs: [lang], processLocally: true });

export async function planRecognition(): Promise<RecognizerPlan | null> {
  const Recognition = recognitionClass();
  if (!Recognition) return null;
  const lang = speechLanguage();
  const model = await Recognition.available?.(modelOf(lang)).catch(() => 'unavailable');
  const isOnDevice = model === 'available';
  return { lang, isOnDevice, mayLeaveDevice: !isOnDevice, canDownloadModel: model === 'downloadable' };
}

/** The browser asks as recognition starts, and reports a refusal as an error. */
export const askToRecognize = (_plan: RecognizerPlan): Promise<boolean> => Promise.resolve(true);

export async function downloadModel(lang: string): Promise<boolean> {
  if (await recognitionClass()?.install?.(modelOf(lang))) return true;
  throw new Error('The browser did not install the speech model');
}

/** Chrome on Android calls every guess final, and gives the guesses no confidence. */
function isSettled(result: SpeechRecognitionResult): boolean {
  return result.isFinal && !(navigator.userAgent.includes('Android') && result[0]?.confidence === 0);
}

function readResults({ results, resultIndex }: ResultEvent): RecognizerEvent[] {
  const all = Array.from(results);
  const textOf = (result: SpeechRecognitionResult): string => result[0]?.transcript ?? '';
  const finals = all.slice(resultIndex).filter(({ isFinal }) => isFinal);
  const interim = all.filter(({ isFinal }) => !isFinal).map(textOf);
  return [
    ...finals.map((result) => ({
      type: 'result' as const,
      text: textOf(result),
      isFinal: isSettled(result),
    })),
    { type: 'result', text: interim.join(' '), isFinal: false },
    { type: 'level', level: LEVEL_OF_A_WORD },
  ];
}

export function runRecognizer(
  { lang, isOnDevice }: RecognizerPlan,
  _hints: string[],
  emit: (event: RecognizerEvent) => void,
): RecognizerRun {
  const Recognition = recognitionClass();
  if (!Recognition) throw new Error('This browser has no speech recognition');
  const recognition = Object.assign(new Recognition(), {
    lang,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    processLocally: isOnDevice,
  });
  let isOver = false;
  const on = (name: string, read: (event: Event) => RecognizerEvent[]): void =>
    recognition.addEventListener(name, (event) => {
      if (isOver) return;
      isOver = name === 'end';
      read(event).forEach(emit);
    });
  on('result', (event) => readResults(event as ResultEvent));
  on('error', (event) => [{ type: 'error', code: (event as Event & { error: string }).error }]);
  on('end', () => [{ type: 'end' }]);
  recognition.start();
  return {
    stop: () => recognition.stop(),
    abort() {
      isOver = true;
      recognition.abort();
    },
  };
}

/** A browser lets go of the microphone by itself. */
export function releaseRecognizer(): void {}
