import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { refreshReminders } from '@/store/reminders';
import { phone } from '@/tests/support/notifications';
import { startPhoneApp } from '@/tests/support/phoneApp';
import { aCredential, inDays } from '@/tests/support/records';

const SOON = { timeout: 15_000 };
const tapOn = (recordId) => ({ notification: { request: { content: { data: { recordId } } } } });

test('the reminder that launches the app opens its record, and a refusal leads to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.lastResponse = tapOn('eyes');
  await startPhoneApp(
    { credential: [aCredential('medical', { id: 'eyes', title: 'Eyesight', expiryDate: inDays(90) })] },
    '/settings',
  );
  await screen.findByDisplayValue('Eyesight', {}, SOON);
  expect(phone.lastResponse).toBeNull();

  phone.permission = { granted: false, canAskAgain: false };
  await act(refreshReminders);
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }, SOON));
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }, SOON));
  expect(openSettings).toHaveBeenCalled();
  expect(phone.pending.size).toBe(0);
});
