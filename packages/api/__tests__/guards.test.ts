import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { apiErrorSchema, LIMITS } from '@organizer/shared';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createCodeMailer } from '../src/modules/sign-in/code-mailer';
import { readSettings } from '../src/settings';
import { captureFields, itemFields, request, useServer } from '../test/device';

const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js';
const webDir = await mkdtemp(join(tmpdir(), 'web-'));
await mkdir(join(webDir, '.pnpm'));
await writeFile(join(webDir, 'index.html'), '<p>shell</p>');
await writeFile(join(webDir, '.pnpm', BUNDLE), 'run();'.repeat(1000));
afterAll(() => rm(webDir, { recursive: true }));

const { server, newDevice } = useServer({ env: { WEB_DIR: webDir, REQUESTS_PER_MINUTE: '20' } });

describe('limits', () => {
  test('a full batch of the longest transcripts fits, and one more write does not', async () => {
    const device = await newDevice();
    for (let count = 0; count <= LIMITS.writesPerBatch; count++) {
      device.create('capture', captureFields('語'.repeat(LIMITS.transcriptChars)));
    }
    expect(await device.send()).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/200.*writes/) },
    });
    expect((await device.sync()).filter(({ status }) => status === 'applied')).toHaveLength(
      LIMITS.writesPerBatch + 1,
    );
  });

  test.each([
    ['/sync', 9_000_000],
    ['/items', 110_000],
  ])('%s refuses a body of %i bytes', async (path, bytes) => {
    const { body } = await (await newDevice()).call('POST', path, { title: 'x'.repeat(bytes) });
    expect(apiErrorSchema.parse(body)).toMatchObject({
      statusCode: 413,
      message: 'This request is too large.',
    });
  });

  test('a body that is not JSON is refused without being quoted', async () => {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(`${server.url}/api/v1/auth/email`, {
      method: 'POST',
      headers,
      body: '{"secret',
    });
    expect(await response.json()).toMatchObject({
      statusCode: 400,
      message: 'This request could not be read.',
    });
  });

  test('a device that floods is slowed, and another at the same address is not', async () => {
    const [flooding, other] = [await newDevice(), await newDevice()];
    for (let count = 0; count < 20; count++) await flooding.sync();
    const { status, headers, body } = await flooding.send();
    expect([status, body.code]).toEqual([429, 'too_many']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await other.send()).status).toBe(200);
  });
});

describe('the web app', () => {
  const get = (path: string) => fetch(server.url + path);

  test('answers any page address with its shell, under a strict policy', async () => {
    const response = await get('/join/some-token');
    expect(await response.text()).toBe('<p>shell</p>');
    expect(response.headers.get('cache-control')).toBe('no-cache');
    expect(response.headers.get('referrer-policy')).toBe('strict-origin');
    const policy = response.headers.get('content-security-policy')!.split(';');
    expect(policy).toContain("script-src 'self' https://accounts.google.com/gsi/client");
    expect(policy).not.toContain('upgrade-insecure-requests');
  });

  test('sends hashed files compressed, to be kept for good', async () => {
    const { headers } = await get(`/.pnpm/${BUNDLE}`);
    expect(headers.get('content-encoding')).toMatch(/^(gzip|br)$/);
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test.each(['/missing.js', '/api/v1/missing', '/api/v2/items', '/..%2f..%2fpackage.json'])(
    'has nothing at %s',
    async (path) => {
      expect((await get(path)).status).toBe(404);
    },
  );

  test("lets no cache keep the API's answers", async () => {
    expect((await request(server.url, 'GET', '/health')).headers.get('cache-control')).toBe('no-store');
  });
});

test('a database failure stores nothing, and is logged without what the user said', async () => {
  const device = await newDevice();
  device.create('capture', captureFields('Secret words'));
  device.create('item', itemFields('Secret plan'));
  await server.db.$executeRaw`ALTER TABLE "Item" ADD CONSTRAINT broken CHECK (false) NOT VALID`;
  const printed = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  const { status, body } = await device.send();
  const log = printed.mock.calls.join();
  printed.mockRestore();
  await server.db.$executeRaw`ALTER TABLE "Item" DROP CONSTRAINT broken`;

  expect(status).toBe(500);
  expect(log).toContain(body.requestId);
  expect(log).toContain('23514');
  expect(log + JSON.stringify(body)).not.toMatch(new RegExp(`Secret|${device.session.token}`));
  expect(await device.must('GET', '/captures')).toEqual([]);
  expect(await device.sync()).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
});

test('with SMTP_URL, the code goes by mail to that one address and is not printed', async () => {
  const received: { to: string[]; message: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  onTestFinished(() => smtp.close());
  await once(listener, 'listening');
  const printed = vi.spyOn(console, 'log');
  onTestFinished(() => printed.mockRestore());

  const SMTP_URL = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  await createCodeMailer(readSettings({ SMTP_URL, MAIL_FROM: 'Home <home@example.com>' })).send(
    "o'neil@example.com",
    '012345',
  );
  expect(received).toEqual([
    { to: ["o'neil@example.com"], message: expect.stringContaining('code is 012345') },
  ]);
  expect(printed).not.toHaveBeenCalled();
});

describe('settings', () => {
  test('default to loopback, and read blank as unset', () => {
    expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
      PORT: 3000,
      HOST: '127.0.0.1',
      DATABASE_URL: undefined,
    });
  });

  test.each([
    [{ PORT: '80a' }, 'PORT must be a whole number from 0 to 65535.'],
    [
      { DATABASE_URL: 'mysql://sam:hunter2@db' },
      'DATABASE_URL must look like postgres://user:password@host/database.',
    ],
    [{ SMTP_URL: 'smtp://mail.example.com' }, 'MAIL_FROM must be set together with SMTP_URL.'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be a number of proxies, or their addresses or subnets.'],
  ])('%j is refused by name', (env, message) => {
    expect(() => readSettings(env)).toThrow(expect.objectContaining({ message }));
  });
});
