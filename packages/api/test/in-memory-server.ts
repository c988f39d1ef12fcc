import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import type { Surroundings } from '../src/app.module';
import { Clock } from '../src/common/clock';
import { createApp } from '../src/create-app';
import { DatabaseService } from '../src/modules/database/database.service';
import { RecordingPushSender } from '../src/modules/push/push-sender';
import { SignInService } from '../src/modules/sign-in/sign-in.service';
import { readSettings } from '../src/settings';
import { connectTestDatabase } from './test-database';

export { Refusal } from '../src/common/refusal';
export { SyncService } from '../src/modules/sync/sync.service';

/** Stands still until a test moves it. */
class TestClock extends Clock {
  time = Date.parse('2027-03-10T20:00:00Z');

  override now() {
    return this.time;
  }

  advance(ms: number) {
    this.time += ms;
  }
}

export interface ServerOptions extends Partial<Pick<Surroundings, 'connection' | 'mailer'>> {
  /** Settings, as environment variables. */
  env?: Record<string, string>;
}

export type InMemoryServer = Awaited<ReturnType<typeof startInMemoryServer>>;

/** The real app on a free loopback port, with an in-memory database, a test clock and recorded mail and pushes. */
export async function startInMemoryServer({ env, ...given }: ServerOptions = {}) {
  const clock = new TestClock();
  const pushes = new RecordingPushSender();
  const mail: { email: string; code: string }[] = [];
  const app = await createApp({
    settings: readSettings({ REQUESTS_PER_MINUTE: '1000000', ...env }),
    connection: given.connection ?? (await connectTestDatabase()),
    clock,
    mailer: given.mailer ?? { send: async (email, code) => void mail.push({ email, code }) },
    pushSender: pushes,
  });
  await app.listen(0, '127.0.0.1');
  return {
    app,
    url: await app.getUrl(),
    db: app.get(DatabaseService),
    clock,
    pushes,
    mail,
    /** A session without the round of mail. With no address, it is a new account's. */
    signIn: (email = `${randomUUID()}@example.com`, zone = 'America/New_York') =>
      app.get(SignInService).signIn(email, zone),
    close: () => app.close(),
  };
}
