import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { readPreferences, writePreferences } from '@/lib/device/preferences';
import { store } from '@/store';
import { loadPreferences } from '@/store/preferencesSlice';
import { startPhoneApp } from '@/tests/support/phoneApp';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const listeners = new Set();
const becomes = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const showsRecords = () => screen.queryByTestId('open-profile') !== null;
const unlocked = () => screen.findByTestId('open-profile');

async function launch(level, success) {
  getEnrolledLevelAsync.mockResolvedValue(level);
  authenticateAsync.mockReset().mockResolvedValue({ success });
  await writePreferences({ lockEnabled: true });
  await store.dispatch(loadPreferences());
  await startPhoneApp({}, '/settings');
}

beforeAll(() => {
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
});

test('acceptance check 9: three minutes in the background lock the app, and a failed biometric offers the passcode', async () => {
  await launch(SecurityLevel.BIOMETRIC_STRONG, true);
  await unlocked();

  await becomes('inactive');
  expect(showsRecords()).toBe(false);
  await becomes('active');
  expect(showsRecords()).toBe(true);

  authenticateAsync.mockReset().mockResolvedValue({ success: false, error: 'authentication_failed' });
  await becomes('background');
  jest.setSystemTime(Date.now() + 3 * 60_000);
  await becomes('active');
  await screen.findByRole('button', { name: 'Use passcode' });
  expect(showsRecords()).toBe(false);

  // The system's prompt itself takes the app out of the foreground, which must not ask again.
  await becomes('inactive');
  await becomes('active');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);

  await act(async () => router.push('/settings/profile'));
  expect(screen.queryByTestId('field-name')).toBeNull();

  authenticateAsync.mockResolvedValue({ success: true });
  await press('Use passcode');
  await screen.findByTestId('field-name');
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: false }),
  );
});

test('without biometrics it says so and offers only the passcode, which turning it off needs too', async () => {
  await launch(SecurityLevel.SECRET, false);
  await screen.findByText(/That did not unlock it/);
  expect(screen.getByText(/No face or fingerprint is available/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
  authenticateAsync.mockResolvedValueOnce({ success: true });
  await press('Use passcode');
  await unlocked();

  fireEvent.press(screen.getByRole('switch', { name: 'Biometric lock' }));
  await screen.findByText(/The lock was not changed/);
  expect((await readPreferences()).lockEnabled).toBe(true);
});

test('an owner who removed the passcode is not locked out, and is told why the lock is unavailable', async () => {
  await launch(SecurityLevel.NONE, false);
  await press('Turn off the lock and continue');
  await screen.findByText(/Unavailable, because this device has no passcode/);
  expect((await readPreferences()).lockEnabled).toBe(false);
});
