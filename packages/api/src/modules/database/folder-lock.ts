import { mkdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { errorCode, StartupError } from '../../common/startup-error';

const HEARTBEAT_MS = 1000;
const ABANDONED_AFTER_MS = 10_000;

/**
 * Two processes on one embedded database lose writes. A lock whose heartbeat moves is refused at once;
 * one left by a killed server is waited out.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const lockfilePath = join(folder, 'lock');
  let firstBeat: number | undefined;
  for (;;) {
    try {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      return await lockfile.lock(folder, { lockfilePath, update: HEARTBEAT_MS, stale: ABANDONED_AFTER_MS });
    } catch (error) {
      const code = errorCode(error);
      if (code !== 'ELOCKED') {
        throw new StartupError(
          `Cannot write to the data folder ${folder} (${code}). Set DATA_DIR to another.`,
        );
      }
    }
    const beat = (await stat(lockfilePath).catch(() => undefined))?.mtimeMs;
    firstBeat ??= beat;
    if (beat !== undefined && beat !== firstBeat) {
      throw new StartupError(
        `The data folder ${folder} is in use by another server. Stop it, or set DATA_DIR.`,
      );
    }
    await sleep(HEARTBEAT_MS / 4);
  }
}
