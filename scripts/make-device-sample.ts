// Uses the built web app for a while, ends offline, and writes out all that it stored. Run with `npx tsx`.
// A sample is never made again: when the stored form changes, the old one must still open and a new one joins it.
import { writeFile } from 'node:fs/promises';
import { withApp } from '../bench/support/app';
import { connectAccount, newItem } from '../e2e/support/account';
import { typeThought } from '../e2e/support/capture';
import { button, signIn } from '../e2e/support/phone';
import { entry, joinList, shopping } from '../e2e/support/sharing';

const [, , output] = process.argv;
if (!output)
  throw new Error('Name the file to write, such as packages/mobile/__tests__/samples/device-2.json');

const READ_STORAGE = `new Promise((resolve) => {
  indexedDB.open('voice-organizer').onsuccess = ({ target }) => {
    const store = target.result.transaction('pairs').objectStore('pairs');
    const [keys, values] = [store.getAllKeys(), store.getAll()];
    values.onsuccess = () => resolve(Object.fromEntries(keys.result.map((key, at) => [key, values.result[at]])));
  };
})`;

await withApp(async ({ server, openPhone }) => {
  const [user, friend] = [await connectAccount(server, 'sam@example.com'), await connectAccount(server)];
  await user.write([newItem('event', 'Dentist', { at: '2027-03-11T19:00:00.000Z', remindMin: 10 })]);
  const [own, lost] = [await shopping(user, ['Rice', 'Tea']), await shopping(friend, ['Jam'])];
  await joinList(user, friend, lost);
  const page = await openPhone();
  await signIn(page, server, user.email);
  const cutOff = () => page.route('**/api/v1/sync', (route) => route.abort());

  await page.goto(`/list/${lost}`);
  await entry(page, 'Jam').waitFor();
  await cutOff();
  await entry(page, 'Jam').click();
  await friend.call('DELETE', `/lists/${lost}/members/${user.profile.id}`);
  await page.unrouteAll();
  await page.goto('/');
  await button(page, 'See it').waitFor();

  await cutOff();
  await page.goto(`/list/${own}`);
  await entry(page, 'Rice').click();
  await button(page, 'Back').click();
  await typeThought(page, 'The gate code is 4471');
  await button(page, 'Save all').click();
  await typeThought(page, 'An idea for the garden');

  const stored = await page.evaluate<Record<string, string>>(READ_STORAGE);
  stored['secret/session-token'] = JSON.stringify({
    ...JSON.parse(stored['secret/session-token']),
    token: 'sample',
  });
  await writeFile(output, `${JSON.stringify(stored, null, 2)}\n`);
});
