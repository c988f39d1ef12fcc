import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError, network } from 'axios';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { endSession, startSession } from '@/stores/session.store';

export const PROFILE = {
  id: '6f1c2f0e-3b0a-4c57-9d2e-5a1b7c9e0d11',
  rev: 1,
  updatedAt: '2027-01-01T00:00:00.000Z',
  deletedAt: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  email: 'sam@example.com',
  displayName: '',
  homeZone: 'America/New_York',
  defaultReminderMin: 10,
  groceryListId: null,
  actionsBecomeTasks: null,
};

const offline = network.getMockImplementation();

/** Scripts the server: `routes` maps "POST /sync" to a function from the body to [status, answer]. */
export function serve(routes) {
  network.mockImplementation(async (config) => {
    const route = routes[`${config.method.toUpperCase()} ${config.url}`];
    if (!route) return offline(config);
    const [status, data] = await route(config.data && JSON.parse(config.data), config);
    const response = { status, data, config, headers: {} };
    if (status < 400) return response;
    throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, null, response);
  });
}

export const signIn = (profile = {}) => startSession({ token: 'token', profile: { ...PROFILE, ...profile } });

/** Mounts the whole app, on fake timers. Call `signIn` first to get past the welcome screen. */
export async function openApp(initialUrl = '/') {
  const app = renderRouter('./app', { initialUrl });
  await screen.findAllByRole('button');
  return app;
}

afterEach(async () => {
  await act(endSession);
  await AsyncStorage.clear();
  network.mockReset().mockImplementation(offline);
});
