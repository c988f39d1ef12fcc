import { backUp, restore } from './modules/database/backup';
import { connect } from './modules/database/connect';
import { DatabaseService } from './modules/database/database.service';
import type { Settings } from './settings';

/** Backs up or restores the database that the settings name, and says what was done. */
export async function transfer(
  command: 'backup' | 'restore',
  file: string,
  settings: Settings,
): Promise<string> {
  const db = new DatabaseService(await connect(settings));
  try {
    const count = await (command === 'backup' ? backUp : restore)(db, file);
    const accounts = `${count} ${count === 1 ? 'account' : 'accounts'}`;
    return command === 'backup' ? `Backed up ${accounts} to ${file}.` : `Restored ${accounts} from ${file}.`;
  } finally {
    await db.onApplicationShutdown();
  }
}
