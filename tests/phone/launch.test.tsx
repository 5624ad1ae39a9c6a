import { screen } from 'expo-router/testing-library';
import { startPhoneApp } from '@/tests/support/phoneApp';

test('the app opens on its five tabs', async () => {
  await startPhoneApp();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});
