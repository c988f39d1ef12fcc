import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const MAIN = fileURLToPath(new URL('../../packages/api/dist/main.js', import.meta.url));

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The built server as users run it, on a free loopback port and a data folder of its own. */
export async function startServer(settings: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'organizer-'));
  const log: string[] = [];
  let child, lines;

  /** The first line that matches, printed at or after line `from`. */
  async function printed(pattern: RegExp, from = 0) {
    for (;;) {
      const match = log
        .slice(from)
        .map((line) => pattern.exec(line))
        .find(Boolean);
      if (match) return match;
      await once(lines, 'line', { signal: AbortSignal.timeout(90_000) });
    }
  }

  async function launch(port: string) {
    const from = log.length;
    const env = { PATH: process.env.PATH, PORT: port, DATA_DIR: dataDir, ...settings };
    // Run from its own folder, it reads no developer's .env file.
    child = spawn(process.execPath, [MAIN], { cwd: dataDir, env, stdio: ['ignore', 'pipe', 'inherit'] });
    lines = createInterface(child.stdout).on('line', (line) => log.push(line));
    return (await printed(/http:\/\/[\w.]+:\d+/, from))[0];
  }

  /** Gives the exit status. */
  async function halt(signal = 'SIGTERM') {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'exit');
    }
    return child.exitCode;
  }

  const url = await launch('0');
  return {
    url,
    log,
    dataDir,
    halt,
    /** Runs `ask`, which requests a code for `email`, and reads that code off the server's terminal. */
    async codeFor(email: string, ask: () => Promise<unknown>) {
      const from = log.length;
      await ask();
      return (await printed(new RegExp(`code for ${email}: (\\d{6})`), from))[1];
    },
    async restart(moreSettings: Record<string, string> = {}) {
      await halt();
      settings = { ...settings, ...moreSettings };
      await launch(new URL(url).port);
    },
    async stop() {
      await halt();
      await rm(dataDir, { recursive: true });
    },
  };
}
