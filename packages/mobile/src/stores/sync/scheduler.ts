const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface SyncScheduler {
  /** Syncs now, or once more after the sync under way. Resolves to whether that reached the server. */
  request(): Promise<boolean>;
  stop(): void;
}

/** Runs one sync at a time, and after a failure tries again at growing intervals. */
export function createSyncScheduler(
  sync: () => Promise<void>,
  onResult: (isOk: boolean) => void,
): SyncScheduler {
  let running: Promise<boolean> | null = null;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<boolean> {
    let isOk: boolean;
    do {
      isWanted = false;
      isOk = await sync().then(
        () => true,
        () => false,
      );
    } while (isWanted && !isStopped);
    running = null;
    if (isStopped) return isOk;
    onResult(isOk);
    failures = isOk ? 0 : failures + 1;
    if (!isOk)
      retry = setTimeout(
        () => void request(),
        Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS),
      );
    return isOk;
  }

  function request(): Promise<boolean> {
    clearTimeout(retry);
    isWanted = true;
    return (running ??= run());
  }

  return {
    request,
    stop() {
      isStopped = true;
      clearTimeout(retry);
    },
  };
}
