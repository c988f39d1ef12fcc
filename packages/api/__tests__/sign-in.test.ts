import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, sessionSchema } from '@organizer/shared';
import { expect, test } from 'vitest';
import { HousekeepingService } from '../src/modules/housekeeping/housekeeping.service';
import { allRows } from '../test/all-rows';
import { request, useServer } from '../test/device';

const { server, newDevice } = useServer({ env: { SIGN_INS_PER_HOUR: '15' } });

const freshEmail = () => `${randomUUID()}@example.com`;
let visitors = 0;

/** As a proxy on this machine reports a visitor. Each is another, unless given. */
async function askCode(email: string, forwardedFor = `192.0.2.${++visitors}`) {
  const reply = await request(
    server.url,
    'POST',
    '/auth/email',
    { email },
    { 'x-forwarded-for': forwardedFor },
  );
  return { ...reply, requestId: reply.body.requestId, code: server.mail.at(-1)?.code ?? '' };
}

const verify = ({ requestId, code }: { requestId: string; code: string }, zone = 'Europe/Berlin') =>
  request(server.url, 'POST', '/auth/verify', { requestId, code, zone });

const miss = (sent: { requestId: string; code: string }) =>
  verify({ ...sent, code: sent.code === '000000' ? '000001' : '000000' });

test('a mailed code makes an account, and the same address written untidily finds it again', async () => {
  const sent = await askCode('sam@example.com');
  expect(sent.body).toEqual({ requestId: expect.any(String), sentTo: 'terminal' });
  const first = sessionSchema.parse((await verify(sent)).body);
  expect(first.profile).toMatchObject({
    email: 'sam@example.com',
    homeZone: 'Europe/Berlin',
    displayName: '',
  });
  const second = (await verify(await askCode(' Sam@Example.com '), 'Asia/Tokyo')).body;
  expect(second.profile).toEqual(first.profile);
  expect(second.token).not.toBe(first.token);
});

test('neither codes nor session tokens are stored as they are', async () => {
  const { token } = (await verify(await askCode(freshEmail()))).body;
  const { code } = await askCode(freshEmail());
  const stored = (await allRows(server)).join();
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(`"${code}"`);
});

test.each(['sam', 'sam@example.com\r\nBcc: ana@example.com', 'sam@example.com, ana@example.com'])(
  '%j is no address',
  async (email) => {
    expect(await askCode(email)).toMatchObject({
      status: 400,
      body: { message: 'Enter an email address like sam@example.com' },
    });
  },
);

test('a code works once, even when it is sent twice at the same moment', async () => {
  const sent = await askCode(freshEmail());
  const replies = await Promise.all([verify(sent), verify(sent)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code works only with its own request, and for ten minutes', async () => {
  const email = freshEmail();
  const [first, second] = [await askCode(email), await askCode(email)];
  expect((await miss(first)).body.code).toBe('code_wrong');
  expect((await verify({ ...second, requestId: randomUUID() })).body.code).toBe('code_expired');
  server.clock.advance(10 * MINUTE_MS - 1);
  expect((await verify(first)).status).toBe(200);
  server.clock.advance(1);
  expect((await verify(second)).body.code).toBe('code_expired');
});

test('five misses spend a code, and a new code does not reset the count of the address', async () => {
  const email = freshEmail();
  for (const sent of [await askCode(email), await askCode(email)]) {
    for (let tries = 0; tries < 5; tries++) expect((await miss(sent)).body.code).toBe('code_wrong');
    expect((await verify(sent)).body.code).toBe('code_expired');
  }
  expect((await verify(await askCode(email))).status).toBe(429);
  server.clock.advance(60 * MINUTE_MS);
  expect((await verify(await askCode(email))).status).toBe(200);
});

test('an address gets ten codes an hour', async () => {
  const email = freshEmail();
  const replies = await Promise.all(Array.from({ length: 12 }, () => askCode(email)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
});

test('behind a proxy, each visitor has a limit of their own, which a forged header does not lift', async () => {
  for (let count = 0; count < 15; count++)
    expect((await askCode(freshEmail(), '198.51.100.1')).status).toBe(200);
  expect((await askCode(freshEmail(), '203.0.113.9, 198.51.100.1')).status).toBe(429);
  expect((await askCode(freshEmail(), '198.51.100.2')).status).toBe(200);
});

test('two devices that sign in together share one new account', async () => {
  const email = freshEmail();
  const [phone, laptop] = await Promise.all([newDevice(email), newDevice(email)]);
  expect(phone.userId).toBe(laptop.userId);
});

test('a session lasts as long as it is used once a year', async () => {
  const [used, idle] = [await newDevice(), await newDevice()];
  server.clock.advance(200 * DAY_MS);
  await used.sync();
  server.clock.advance(200 * DAY_MS);
  await server.app.get(HousekeepingService).sweep();
  expect((await used.call('GET', '/account')).status).toBe(200);
  expect((await idle.call('GET', '/account')).status).toBe(401);
});
