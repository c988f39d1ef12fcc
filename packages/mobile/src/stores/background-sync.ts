import { runInBackground } from '@/lib/background-task';
import { requestSync } from './records.store';
import { reconcileReminders } from './reminders/reconcile';
import { restoreSession, useSession } from './session.store';

runInBackground('sync', async () => {
  await restoreSession();
  if (useSession.getState().session === null) return true;
  const isSynced = await requestSync();
  await reconcileReminders();
  return isSynced;
});
