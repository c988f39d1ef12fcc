import { randomUUID } from 'node:crypto';
import { setStringAsync } from 'expo-clipboard';
import { device, requestPermissionsAsync } from 'expo-notifications';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';
import { requestSync } from '@/stores/records.store';
import { openApp, PROFILE, serve, signIn } from './support/app';
import { answerSync } from './support/sync';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const member = (userId, displayName, role) => ({ userId, displayName, role, joinedAt: PROFILE.createdAt });
const listOf = (...members) => ({
  ...PROFILE,
  ...{
    id: randomUUID(),
    name: 'Camping',
    kind: 'general',
    aisleOrder: [],
    ownerId: members[0].userId,
    members,
  },
});

async function press(name) {
  const control = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(control);
}

afterEach(() => device.reset());

test('the owner gives a name once, and each link goes to the share sheet or the clipboard', async () => {
  const list = listOf(member(PROFILE.id, '', 'owner'));
  const tokens = ['first', 'second'];
  const sync = jest.fn(answerSync({ list: [list] }));
  serve({
    'POST /sync': (body) => (body.writes.length > 0 ? sync(body) && [503, {}] : sync(body)),
    [`POST /lists/${list.id}/invites`]: () => [201, { token: tokens.shift(), expiresAt: PROFILE.createdAt }],
  });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await signIn();
  await requestSync();
  await openApp(`/list/${list.id}`);

  await press('Share');
  expect(screen.getByLabelText(/Your name/).props.value).toBe('Sam');
  await press('Send link');
  await waitFor(() => expect(screen.queryByText('Send link')).toBeNull());
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/“Camping”.* http.*\/join\/first$/) });
  expect(sync.mock.lastCall[0].writes).toMatchObject([{ fields: { displayName: 'Sam' } }]);

  await press('Share');
  expect(screen.queryByLabelText(/Your name/)).toBeNull();
  await press('Copy link');
  expect(await screen.findByText('Link copied')).toBeTruthy();
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/\/join\/second$/));
});

test('an invite opened offline can be tried again; joining registers the phone without a prompt', async () => {
  const list = listOf(member(randomUUID(), 'Ana', 'owner'), member(PROFILE.id, 'Sam', 'editor'));
  const register = jest.fn(() => [204, '']);
  const rows = { list: [] };
  device.status = 'granted';
  await signIn({ displayName: 'Sam' });
  const app = await openApp('/join/token');
  expect(await screen.findByText(/Can't reach the server/)).toBeTruthy();

  serve({
    'GET /invites/token': () => [
      200,
      { listId: list.id, listName: 'Camping', ownerName: 'Ana', isMember: false },
    ],
    'POST /invites/token/accept': () => rows.list.push(list) && [200, list],
    'POST /sync': answerSync(rows),
    'POST /device-tokens': register,
  });
  await press('Try again');
  expect(await screen.findByText(/Ana invited you/)).toBeTruthy();
  expect([screen.queryByText('Open in the app'), register.mock.calls]).toEqual([null, []]);
  await press('Accept');

  expect(await screen.findByRole('button', { name: 'Members: Ana, Sam' })).toBeTruthy();
  expect(app.getPathname()).toBe(`/list/${list.id}`);
  await waitFor(() =>
    expect(register.mock.lastCall[0]).toEqual({ pushId: 'push-address', platform: Platform.OS }),
  );
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});
