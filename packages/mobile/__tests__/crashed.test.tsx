import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp, signIn } from './support/app';

jest.mock('@/components/settings/GoogleLines', () => ({
  GoogleLines() {
    throw new Error('Broken');
  },
}));

test('a screen that crashes shows a way back to the Inbox', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await signIn();
  await openApp();
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Go to the Inbox' }));
  expect(await screen.findByText('Say anything on your mind')).toBeVisible();
  expect(screen.queryByText("That didn't work")).toBeNull();
});
