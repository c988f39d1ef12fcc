import type { Settings } from '../../settings';
import type { Connection } from './connection';
import { connectEmbedded } from './embedded.connection';
import { connectPostgres } from './postgres.connection';

export function connect({ DATABASE_URL, DATA_DIR }: Settings): Promise<Connection> {
  return DATABASE_URL ? connectPostgres(DATABASE_URL) : connectEmbedded(DATA_DIR);
}
