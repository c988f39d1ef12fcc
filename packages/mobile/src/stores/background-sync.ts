import { runInBackground } from '@/lib/background-task';
import { requestSync } from './records.store';
import { restoreSession, useSession } from './session.store';

runInBackground('sync', async () => {
  await restoreSession();
  if (useSession.getState().session === null) return true;
  return requestSync();
});
