import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { INestApplication } from '@nestjs/common';
import { Clock } from './common/clock';
import { errorCode, StartupError } from './common/startup-error';
import { createApp } from './create-app';
import { connect } from './modules/database/connect';
import { RecordingPushSender } from './modules/push/push-sender';
import { createCodeMailer } from './modules/sign-in/code-mailer';
import type { Settings } from './settings';

const GRACE_MS = 5000;
/** Longer than proxies keep an idle connection, so that none reuses one as it closes. */
const KEEP_ALIVE_MS = 125_000;

function listenFailure(error: unknown, { HOST, PORT }: Settings): StartupError {
  const code = errorCode(error);
  return new StartupError(
    code === 'EADDRINUSE'
      ? `Port ${PORT} is already in use. Stop what is using it, or set PORT to another.`
      : `Cannot listen on ${HOST} port ${PORT} (${code}). Check HOST and PORT.`,
  );
}

/** The address on this computer, then those that a phone on the same network can use. */
function addressesOf({ address, port, family }: AddressInfo): string[] {
  const isEverywhere = address === '0.0.0.0' || address === '::';
  const onNetwork = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter((candidate) => candidate.family === 'IPv4' && !candidate.internal)
    .map((candidate) => candidate.address);
  const hosts = isEverywhere ? ['127.0.0.1', ...onNetwork] : [family === 'IPv6' ? `[${address}]` : address];
  return hosts.map((host) => `http://${host}:${port}`);
}

/** Requests under way get to finish, then the database is closed and its folder freed. */
function stopOnSignal(app: INestApplication, server: Server): void {
  let stopping: Promise<void> | undefined;
  const stop = (): void => {
    setTimeout(() => server.closeAllConnections(), GRACE_MS);
    stopping ??= app.close().then(() => process.exit(0));
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
}

export async function serve(settings: Settings): Promise<void> {
  const app = await createApp({
    settings,
    connection: await connect(settings),
    clock: new Clock(),
    mailer: createCodeMailer(settings),
    pushSender: new RecordingPushSender(),
  });
  await app.init();
  const server: Server = app.getHttpServer();
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  try {
    await new Promise<void>((resolve, reject) => {
      server.once('error', reject).listen(settings.PORT, settings.HOST, resolve);
    });
  } catch (error) {
    await app.close();
    throw listenFailure(error, settings);
  }
  stopOnSignal(app, server);
  console.log(
    `Voice Task Organizer is ready at ${addressesOf(server.address() as AddressInfo).join(' and ')}`,
  );
}
