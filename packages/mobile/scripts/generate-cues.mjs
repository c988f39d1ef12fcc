// Writes the cue sounds in assets/sounds: node packages/mobile/scripts/generate-cues.mjs
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 8000;
const NOTE_SECONDS = 0.11;
const LOUDNESS = 0.22;

/** Each cue's notes in hertz: rising to start, level to warn, falling to stop. */
const CUES = { start: [523, 784], limit: [659, 659], stop: [784, 523] };

function note(hertz) {
  const length = Math.round(SAMPLE_RATE * NOTE_SECONDS);
  return Array.from({ length }, (_, index) => {
    const swell = Math.sin(Math.PI * Math.sqrt(index / length)) ** 2;
    return Math.round(Math.sin((2 * Math.PI * hertz * index) / SAMPLE_RATE) * swell * LOUDNESS * 0x7fff);
  });
}

/** 16-bit mono PCM. */
function wav(samples) {
  const sound = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + sound.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(sound.length, 40);
  return Buffer.concat([header, sound]);
}

for (const [name, notes] of Object.entries(CUES)) {
  writeFileSync(new URL(`../assets/sounds/${name}.wav`, import.meta.url), wav(notes.flatMap(note)));
}
