import * as ImagePicker from 'expo-image-picker';

import { camera } from './camera';

jest.mock('expo-image-picker');
const mockedPicker = jest.mocked(ImagePicker);

it('returns no photo when the user cancels the camera', async () => {
  mockedPicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.takePhoto()).toBeNull();
});

it('returns the photo that was being taken when Android killed the app', async () => {
  const image = { uri: 'file:///cache/photo.jpg', width: 4000, height: 3000 };
  mockedPicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [image] });

  expect(await camera.getPendingPhoto()).toEqual(image);
});

it('returns no pending photo when the pending result is an error', async () => {
  mockedPicker.getPendingResultAsync.mockResolvedValue({ code: 'E_FAILED', message: 'Failed' });

  expect(await camera.getPendingPhoto()).toBeNull();
});
