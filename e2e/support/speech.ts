import type { Page } from '@playwright/test';

interface SpeechOptions {
  /** What `SpeechRecognition.available` answers. */
  model?: 'available' | 'downloadable' | 'unavailable';
  /** Every start fails with this error, as `not-allowed` does when the user refuses the prompt. */
  failWith?: string;
  /** A browser with no recogniser at all. */
  isMissing?: boolean;
}

// Runs in the page. It follows Chrome: one growing list of results a run, and `end` after every error.
function installRecognizer({ model = 'available', failWith, isMissing }: SpeechOptions) {
  const speech = { running: null, starts: [], model, failWith, lastWords: '' };

  class ScriptedRecognition extends EventTarget {
    static available = async () => speech.model;
    static install = async () => Boolean((speech.model = 'available'));
    finals = [];

    send(name, details = {}) {
      this.dispatchEvent(Object.assign(new Event(name), details));
    }
    start() {
      speech.starts.push({ lang: this.lang, processLocally: this.processLocally });
      if (speech.failWith) setTimeout(() => this.end(speech.failWith));
      else speech.running = this;
    }
    hear(transcript, isFinal) {
      const result = Object.assign([{ transcript, confidence: 0.9 }], { isFinal });
      this.send('result', { resultIndex: this.finals.length, results: [...this.finals, result] });
      if (isFinal) this.finals.push(result);
    }
    end(error?) {
      speech.running = null;
      if (error) this.send('error', { error });
      this.send('end');
    }
    stop() {
      setTimeout(() => {
        if (speech.lastWords) this.hear(speech.lastWords, true);
        speech.lastWords = '';
        this.end();
      }, 50);
    }
    abort() {
      this.end('aborted');
    }
  }

  const Recognition = isMissing ? undefined : ScriptedRecognition;
  Object.assign(globalThis, { speech, SpeechRecognition: Recognition, webkitSpeechRecognition: Recognition });
}

/** Replaces the browser's recogniser, on the open page and after reloads, with one that the test speaks through. */
export async function scriptSpeech(page: Page, options: SpeechOptions = {}) {
  await page.addInitScript(installRecognizer, options);
  await page.evaluate(installRecognizer, options);

  async function whileListening(call: string) {
    await page.waitForFunction(() => globalThis.speech.running !== null);
    await page.evaluate(`speech.running.${call}`);
  }

  return {
    /** A finished phrase. */
    say: (text: string) => whileListening(`hear(${JSON.stringify(text)}, true)`),
    /** A phrase that is still being spoken. */
    begin: (text: string) => whileListening(`hear(${JSON.stringify(text)}, false)`),
    /** The final result that arrives only after Stop. */
    sayAfterStop: (text: string) => page.evaluate(`speech.lastWords = ${JSON.stringify(text)}`),
    /** The recogniser gives up by itself, with or without an error. */
    end: (error?: string) => whileListening(`end(${JSON.stringify(error)})`),
    starts: () => page.evaluate<{ lang: string; processLocally: boolean }[]>('speech.starts'),
    isListening: () => page.evaluate<boolean>('speech.running !== null'),
  };
}
