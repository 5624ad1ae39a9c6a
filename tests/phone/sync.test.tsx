import axios from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { startPhoneApp } from '@/tests/support/phoneApp';
import { ACCOUNT, Device } from '@/tests/support/sync/device';
import { FakeServer } from '@/tests/support/sync/fakeServer';

const mockKeychain = new Map();
const mockNetworkListeners = new Set();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener(listener) {
    mockNetworkListeners.add(listener);
    return { remove: () => mockNetworkListeners.delete(listener) };
  },
}));

const showsStatus = (text) => screen.findByText(text, {}, { timeout: 20_000 });

test('on a phone the token lives in the keychain, reconnecting syncs, and a 401 asks to sign in', async () => {
  const server = new FakeServer();
  const other = new Device(server);
  await other.signIn();
  axios.defaults.adapter = other.needs.adapter;
  const reconnect = () =>
    act(() => mockNetworkListeners.forEach((listener) => listener({ isConnected: true })));

  await startPhoneApp({}, '/settings/sync');
  fireEvent.press(screen.getByTestId('field-syncEnabled'));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  expect((await screen.findByTestId('field-server')).props.value).toBe('');
  for (const [name, value] of Object.entries(ACCOUNT))
    fireEvent.changeText(screen.getByTestId(`field-${name}`), value);
  fireEvent(screen.getByTestId('field-password'), 'submitEditing');
  await showsStatus('Synced');
  expect(server.tokens.has(mockKeychain.get('syncToken'))).toBe(true);
  await other.sync();
  expect((await other.find('profile', 'profile')).name).toBe('Test Engineer');

  server.failWith = 401;
  reconnect();
  await showsStatus('Unavailable');
  expect(mockKeychain.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeTruthy();
});
