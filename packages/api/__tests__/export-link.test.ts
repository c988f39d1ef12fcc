import { MINUTE_MS } from '@organizer/shared';
import { expect, test } from 'vitest';
import { itemFields, request, useServer } from '../test/device';

const { server, newDevice } = useServer();

test('an export link downloads the data with no session, until it expires or its maker signs out', async () => {
  const sam = await newDevice();
  sam.create('item', itemFields('Renew passport'));
  await sam.sync();
  const newLink = async () => {
    const { token } = await sam.must('POST', '/account/export/links');
    return () => request(server.url, 'GET', `/account/export/links/${token}`);
  };

  const open = await newLink();
  const { headers, body } = await open();
  expect(headers.get('content-disposition')).toMatch(/^attachment; .*voice-organizer-2027-03-10\.json/);
  expect(body).toEqual(await sam.must('GET', '/account/export'));
  expect(body.item).toMatchObject([{ title: 'Renew passport' }]);
  server.clock.advance(2 * MINUTE_MS);
  expect(await open()).toMatchObject({ status: 410, body: { code: 'link_expired' } });

  const openLater = await newLink();
  await sam.must('POST', '/auth/sign-out');
  expect((await openLater()).status).toBe(410);
});
