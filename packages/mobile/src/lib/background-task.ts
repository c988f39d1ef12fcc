import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The shortest that phones allow. They run it when they see fit, on iOS often only overnight. */
const MINUTES_BETWEEN_RUNS = 15;

/** Call while the bundle loads: a background launch looks for the task straight away. `run` says whether it worked. */
export function runInBackground(name: string, run: () => Promise<boolean>): void {
  defineTask(name, async () =>
    (await run().catch(() => false)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  // Where the user has switched background work off, the app still syncs whenever it is opened.
  registerTaskAsync(name, { minimumInterval: MINUTES_BETWEEN_RUNS }).catch(() => undefined);
}
