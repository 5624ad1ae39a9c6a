import * as ImagePicker from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { writeMedia } from '@/lib/device/mediaStore';
import { startPhoneApp } from '@/tests/support/phoneApp';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }), new Event('press'));

test('a note opens its link and a file that arrives late, and a refused camera leads to Settings', async () => {
  const note = {
    id: 'nut',
    title: 'Axle nut',
    body: 'Https://example.test/AD',
    attachmentUris: ['media:late'],
  };
  await startPhoneApp({ note: [note] }, '/notes/nut');
  await press(note.body, 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.test/AD', expect.anything());

  await screen.findByText('Missing');
  await writeMedia('late', Uint8Array.from(Buffer.from('%PDF-1.7')));
  await screen.findByText('PDF');

  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Edit');
  await press('Take photo');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByTestId('field-title').props.value).toBe('Axle nut');
});
