import * as ImagePicker from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, NativeModules } from 'react-native';
import { startPhoneApp } from '@/tests/support/phoneApp';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true })),
  getPendingResultAsync: async () => null,
}));

test('a refused camera offers Settings and image picking', async () => {
  NativeModules.TextRecognition = {};
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await startPhoneApp({}, '/scan');
  expect(await screen.findByText('14 of 14 free scan saves left')).toBeVisible();

  fireEvent.press(screen.getByLabelText('Take photo'));
  fireEvent.press(await screen.findByLabelText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();

  fireEvent.press(await screen.findByRole('button', { name: 'Choose image', disabled: false }));
  await screen.findByRole('button', { name: 'Choose image', disabled: false });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true }),
  );
});

test('a build without ML Kit says that a development build is needed', async () => {
  delete NativeModules.TextRecognition;
  await startPhoneApp({}, '/scan');
  expect(screen.getByText('Scanning needs a development build')).toBeVisible();
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});
