import { card, textBox } from './support/capture';
import { button, enterEmailAndCode, storedText } from './support/phone';
import { scriptSpeech } from './support/speech';
import { expect, test } from './support/test';

const MONDAY = '2027-01-04T09:00:00-05:00';

const liveCards = (page) => page.getByRole('list', { name: 'Cards so far' }).getByRole('listitem');
const reviewHeading = (page) => page.getByRole('heading', { name: 'Review' });

/** A microphone that hums, for the browser's own recorder. */
function scriptMicrophone() {
  navigator.mediaDevices.getUserMedia = async () => {
    const context = new AudioContext();
    const [hum, output] = [context.createOscillator(), context.createMediaStreamDestination()];
    hum.connect(output);
    hum.start();
    return output.stream;
  };
}

test('three taps take a thought to saved, and it outlasts the server on every device', async ({
  server,
  openInbox,
}) => {
  const page = await openInbox({ now: MONDAY });
  const speech = await scriptSpeech(page);
  await button(page, 'Speak').click();
  await speech.say('Dentist appointment Thursday at 2pm and also buy milk and eggs');
  await button(page, 'Stop').click();
  await button(page, 'Save all').click();

  await expect(page.getByRole('status')).toHaveText('1 event saved to Inbox · 2 added to Groceries');
  await expect(button(page, /Dentist appointment/)).toContainText('Thu · 2:00 PM');
  await expect(page.getByRole('img', { name: 'Pending' })).toHaveCount(0);

  await server.restart();
  await page.reload();
  for (const device of [page, await openInbox({ now: MONDAY })]) {
    await expect(button(device, /Dentist appointment/)).toBeVisible();
    await expect(button(device, /to review/)).toHaveCount(0);
    await button(device, 'Lists').click();
    await button(device, /^Groceries/).click();
    await expect(device.getByRole('checkbox')).toHaveCount(2);
  }
});

test('acceptance check 2: the microphone is asked for at the first tap, and a refusal leaves the text box', async ({
  openInbox,
}) => {
  const page = await openInbox();
  const speech = await scriptSpeech(page, { failWith: 'not-allowed' });
  await page.reload();
  await button(page, 'Lists').click();
  expect(await speech.starts()).toHaveLength(0);

  await button(page, 'Speak').click();
  await expect(page.getByText(/needs the microphone/)).toBeVisible();
  expect(await speech.starts()).toHaveLength(1);
  await button(page, 'Open settings').click();
  await expect(page.getByText(/allow Microphone/)).toBeVisible();

  await textBox(page).fill('• Email the 4th grade teacher\r\n• Pay rent on Friday\r\n3. Sam likes dinosaurs');
  await expect(liveCards(page)).toHaveText([
    /Email the 4th grade teacher$/,
    /Pay rent/,
    /Sam likes dinosaurs$/,
  ]);

  await textBox(page).fill('word '.repeat(1001));
  await expect(page.getByText(/5005 characters/)).toBeVisible();
  await expect(button(page, 'Review')).toBeDisabled();
});

test('cards form while talking, and no pause, restart or late word is lost', async ({ openInbox }) => {
  const page = await openInbox({ now: MONDAY });
  const speech = await scriptSpeech(page);
  await page.goto('/capture');
  await speech.end('no-speech');
  await expect(page.getByText("Didn't catch that, try again")).toBeVisible();

  await speech.begin('I need to book the optician');
  await expect(liveCards(page)).toHaveText([/Book the optician/]);
  await page.clock.fastForward(6000);
  await expect(page.getByRole('timer')).toHaveText(/0:0[6-9] \/ 2:00|0:1\d/);
  await speech.begin('buy');
  await speech.begin('buy foil');
  await expect(liveCards(page)).toHaveText([/Book the optician/, /Foil.*Groceries/]);

  await speech.end();
  await speech.begin('dentist Thursday at 3');
  const dentist = liveCards(page).nth(2);
  await expect(dentist).toContainText('3:00 PM');
  const row = await dentist.elementHandle();
  await speech.begin('dentist Thursday at 3 no wait at 2');
  await expect(dentist).toContainText('2:00 PM');
  expect(await row.evaluate((element) => element.isConnected)).toBe(true);

  await speech.sayAfterStop('dentist Thursday at 3 no wait at 2:30');
  await button(page, 'Stop').click();
  await expect(card(page, 'Dentist')).toContainText('2:30–3:30');
  await expect(card(page, 'Book the optician')).toContainText('Task');
  await expect(card(page, 'Groceries')).toContainText('Foil');
  expect((await speech.starts()).every(({ processLocally }) => processLocally)).toBe(true);
});

test('the limit is announced and leads to Review, Add more carries on, and "that\'s all" stops', async ({
  openInbox,
}) => {
  const page = await openInbox({ now: MONDAY });
  const speech = await scriptSpeech(page);
  await button(page, 'Speak').click();
  await speech.say('I need to renew my passport');
  await page.clock.fastForward(100_000);
  await expect(page.getByText(/20 seconds left/)).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(reviewHeading(page)).toBeVisible();

  await button(page, 'Add date').click();
  await button(page, 'Tomorrow').click();
  await button(page, 'Add more').click();
  await expect(button(page, 'Stop')).toBeVisible();
  await speech.say("buy bread, that's all");
  await expect(card(page, 'Groceries').getByRole('button', { name: /^Edit/ })).toHaveText(['Bread']);
  await expect(card(page, /passport/)).toContainText('Tue, Jan 5');
  await expect.poll(speech.isListening).toBe(false);
});

test('words survive a call, a kill and an expired session, and keep the day they were spoken on', async ({
  server,
  account,
  openInbox,
}) => {
  const first = await openInbox({ now: MONDAY });
  let speech = await scriptSpeech(first);
  await button(first, 'Speak').click();
  await speech.begin('Sign the trip form tomorrow and');
  await speech.end('aborted');
  await expect(first.getByText('Listening was interrupted. Your words are kept.')).toBeVisible();

  const page = await first.context().newPage();
  await page.route('**/api/v1/sync', (route) => route.fulfill({ status: 401 }), { times: 1 });
  await page.goto('/');
  await first.close();
  await page.clock.setSystemTime('2027-01-05T08:00:00-05:00');
  await enterEmailAndCode(page, server, account.email);
  speech = await scriptSpeech(page);

  await button(page, /^1 to review.*Sign the trip form/).click();
  await expect(button(page, 'Review')).toBeVisible();
  await button(page, 'Continue').click();
  await speech.say('pay the plumber tomorrow');
  await expect(liveCards(page)).toHaveCount(2);
  await expect.poll(() => storedText(page)).toContain('plumber');
  await page.reload();
  await button(page, 'Review').click();
  await expect(card(page, 'Sign the trip form')).toContainText('Tue, Jan 5');
  await expect(card(page, 'Pay the plumber')).toContainText('Wed, Jan 6');

  await button(page, 'Back').click();
  await expect(button(page, /^1 to review/)).toBeVisible();
  expect((await account.call('GET', '/account/export')).item).toEqual([]);
});

test('a waiting draft speaks up at its time when notifications are allowed', async ({ openInbox }) => {
  const page = await openInbox({ now: MONDAY });
  // Headless Chromium reports "denied" whatever it was granted.
  await page.evaluate(() => Object.defineProperty(Notification, 'permission', { value: 'granted' }));
  await button(page, 'Type instead').click();
  await textBox(page).fill('Move the car at 9:30am');
  await button(page, 'Close').click();
  await page.clock.runFor(1500);
  await page.clock.fastForward('30:00');

  await page.getByRole('alert', { name: 'Reminder' }).getByText('Move the car').click();
  await expect(card(page, 'Move the car')).toBeVisible();
});

test('audio that may leave the device is mentioned once, with the way to keep it here', async ({
  openInbox,
}) => {
  const page = await openInbox();
  const speech = await scriptSpeech(page, { model: 'downloadable' });
  const warning = page.getByText(/may send your audio/);
  await button(page, 'Speak').click();
  await expect(warning).toBeVisible();
  await expect(button(page, 'Download offline speech')).toBeVisible();

  await button(page, 'Stop').click();
  await expect(page.getByText("Didn't catch that, try again")).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Speak').click();
  await expect(page.getByText('Listening…')).toBeVisible();
  await expect(warning).toHaveCount(0);
  await button(page, 'Close').click();

  await button(page, 'Settings').click();
  await button(page, /Download offline speech/).click();
  await expect(page.getByRole('status')).toHaveText(/stays on this device/);
  await button(page, 'Back').click();
  await button(page, 'Speak').click();
  await expect
    .poll(async () => (await speech.starts()).map(({ processLocally }) => processLocally))
    .toEqual([false, false, true]);
});

test('with no recogniser to run, the thought is recorded and plays back beside the text box', async ({
  openInbox,
}) => {
  const page = await openInbox();
  await page.evaluate(scriptMicrophone);
  await scriptSpeech(page, { failWith: 'network' });
  await button(page, 'Speak').click();
  await expect(page.getByText(/There's no network.*being recorded/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await button(page, 'Stop').click();
  await expect(textBox(page)).toBeVisible();
  await button(page, 'Close').click();

  await scriptSpeech(page, { isMissing: true });
  await page.reload();
  await button(page, /^1 to review.*A recording/).click();
  await button(page, 'Play recording').click();
  await expect(page.getByText('Recording 0:01')).toBeVisible();

  // The reload took the microphone away as well.
  await page.evaluate(
    () => void (navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('None'))),
  );
  await button(page, 'Talk').click();
  await expect(page.getByText(/no speech recognizer/)).toBeVisible();
  await textBox(page).fill('buy stamps');
  await button(page, 'Review').click();
  await expect(reviewHeading(page)).toBeVisible();
});
