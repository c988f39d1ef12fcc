// Brotli's best setting is too slow to run per request, so the server sends these copies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';

for (const file of readdirSync('dist', { recursive: true }).filter((name) => name.endsWith('.js'))) {
  writeFileSync(`dist/${file}.br`, brotliCompressSync(readFileSync(`dist/${file}`)));
}
