import { PermissionStatus } from 'expo';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { noop } from 'lodash';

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

it('reports blocked access when the system no longer prompts', async () => {
  mockedPicker.requestCameraPermissionsAsync.mockResolvedValue({
    status: PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });

  expect(await camera.requestAccess()).toBe('blocked');
});

it("deletes the picker's file", async () => {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('JPEG');

  await camera.deleteImage({ uri: file.uri, width: 4000, height: 3000 });

  expect(file.exists).toBe(false);
});

it('resolves when the system has already deleted the file', async () => {
  jest.spyOn(console, 'warn').mockImplementation(noop);
  const { uri } = new File(Paths.cache, 'absent.jpg');

  await expect(camera.deleteImage({ uri, width: 0, height: 0 })).resolves.toBeUndefined();
});
