// Takes the README's pictures by using the built app as a person would. Run `npm start` once first.
import { withApp } from '../bench/support/app';
import { button, signIn } from '../e2e/support/phone';
import { scriptSpeech } from '../e2e/support/speech';

const EARLIER =
  'call Ana 3pm London time then send the invoice by five today and also take the bins out every Monday at 8pm ' +
  'and we need bananas spinach 4 limes dish soap and coffee';
const RAMBLE = "um dentist appointment Thursday at 3 no wait at 2 and we're out of milk and eggs";

await withApp(async ({ server, openPhone }) => {
  const page = await openPhone({
    now: '2027-01-04T09:00:00-05:00',
    deviceScaleFactor: 2,
    permissions: ['notifications', 'microphone'],
  });
  const shoot = (name: string) =>
    page.screenshot({ path: `docs/screenshots/${name}.png`, animations: 'disabled' });
  async function save() {
    await button(page, 'Save all').click();
    await page.getByRole('heading', { name: 'Inbox' }).waitFor();
    const notice = page.getByText(/saved to Inbox/);
    await notice.waitFor();
    await notice.waitFor({ state: 'hidden' });
  }

  await signIn(page, server, 'sam@example.com');
  const speech = await scriptSpeech(page);
  await button(page, 'Speak').click();
  await speech.say(EARLIER);
  await button(page, 'Stop').click();
  await save();

  await button(page, 'Speak').click();
  await speech.say(RAMBLE);
  await speech.begin('oh and I need to renew my passport');
  await page.waitForTimeout(4000);
  await shoot('capture');
  await button(page, 'Stop').click();
  await button(page, 'Save all').waitFor();
  await shoot('review');
  await save();
  await button(page, 'Dismiss').click();
  await shoot('inbox');

  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, 'Lists').click();
  await button(page, /^Groceries,/).click();
  await page.getByRole('checkbox', { name: 'Spinach' }).click();
  await page.waitForTimeout(1000);
  await shoot('list');
});
