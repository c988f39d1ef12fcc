import { secrets } from 'expo-secure-store';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp, PROFILE, serve, signIn } from './support/app';

const requestId = '0b6d5c1e-8a4f-4e0b-b3a1-2c7d9e6f5a40';

test('a code signs in, and the token goes to the keychain', async () => {
  const sendEmail = jest.fn(() => [200, { requestId, sentTo: 'email' }]);
  const verify = jest.fn(() => [200, { token: 'secret', profile: PROFILE }]);
  serve({ 'POST /auth/email': sendEmail, 'POST /auth/verify': verify });
  await openApp();

  fireEvent.changeText(screen.getByLabelText('Email'), ' Sam@Example.com ');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123 456');

  expect(await screen.findByText('Say anything on your mind')).toBeTruthy();
  expect(sendEmail.mock.calls[0][0]).toEqual({ email: 'sam@example.com' });
  expect(verify.mock.calls[0][0]).toEqual({ requestId, code: '123456', zone: 'America/New_York' });
  expect([...secrets.values()]).toEqual([expect.stringContaining('"secret"')]);
});

test('without a network, sign-in says so and keeps the address', async () => {
  await openApp();
  fireEvent.changeText(screen.getByLabelText('Email'), 'sam@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(/Can't reach the server/)).toBeTruthy();
  expect(screen.getByDisplayValue('sam@example.com')).toBeTruthy();
});

test('a signed-in phone opens offline', async () => {
  await signIn();
  await openApp();
  expect(screen.getByText('Say anything on your mind')).toBeTruthy();
});

test('a refused session returns to sign-in', async () => {
  serve({ 'POST /sync': () => [401, {}] });
  await signIn();
  await openApp();
  expect(await screen.findByLabelText('Email')).toBeTruthy();
});
