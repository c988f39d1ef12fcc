import { freshEmail } from './support/account';
import { button, signIn } from './support/phone';
import { expect, test } from './support/test';

test('acceptance check 1: a new account opens an empty Inbox with the mic', async ({ server, openPhone }) => {
  const page = await openPhone();
  await signIn(page, server);

  await expect(page.getByText('Say anything on your mind')).toBeVisible();
  await expect(button(page, 'Start talking')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('an invalid email shows its error inline and sends no code', async ({ server, openPhone }) => {
  const page = await openPhone();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill('sam@nowhere');
  await button(page, 'Continue').click();

  await expect(page.getByRole('alert')).toHaveText(/Enter an email address/);
  expect(server.log.join('\n')).not.toContain('sam@nowhere');
});

test('a wrong code says so, and the right one still works, however it is pasted', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  const email = freshEmail();
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${email.toUpperCase()} `);
  const code = await server.codeFor(email, () => page.keyboard.press('Enter'));

  await expect(page.getByText(`printed a code for ${email} in its terminal`)).toBeVisible();
  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText(/code/);
  await page.getByLabel('Sign-in code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('the session outlasts a reload', async ({ openInbox }) => {
  const page = await openInbox();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});
