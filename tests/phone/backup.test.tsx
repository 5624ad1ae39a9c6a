import { readFileSync } from 'node:fs';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { readMedia } from '@/lib/device/mediaStore';
import { openDevice } from '@/tests/support/backup';
import { startPhoneApp } from '@/tests/support/phoneApp';

// A build embeds app.json; Jest does not.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: require('@/app.json').expo },
  };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const PATIENT = { timeout: 30_000 };

test('Settings imports a picked backup, and hands an equal one to the share sheet', async () => {
  const backup = readFileSync('tests/fixtures/backup-v1.zip');
  const picked = new File(Paths.cache, 'picked');
  picked.write(Uint8Array.from(backup));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri, name: 'picked' }] });
  const original = openDevice();
  await original.import(backup);

  await startPhoneApp({}, '/settings');
  fireEvent.press(await screen.findByRole('button', { name: 'Import' }));
  await screen.findByText(/added, 1 updated, 0 skipped/, {}, PATIENT);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(picked.exists).toBe(false);
  expect(Buffer.from(await readMedia('manual'))).toEqual(original.files.get('manual'));

  fireEvent.press(await screen.findByRole('button', { name: 'Export' }));
  await screen.findByText(/Last export: /, {}, PATIENT);
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(mimeType).toBe('application/zip');
  // jszip runs on the timers that the router's test helper has faked, and waitFor keeps those turning.
  const restored = openDevice();
  const imported = jest.fn();
  void restored.import(await new File(uri).bytes()).then(imported);
  await waitFor(() => expect(imported).toHaveBeenCalled(), PATIENT);
  expect(await restored.everything()).toEqual(await original.everything());
});
