import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from './compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The picker reports a size of 0 when it cannot read one. */
const PICKED_IMAGE = { uri: 'file:///cache/photo.heic', width: 0, height: 0 };

function mockDecodedImage(width: number, height: number) {
  const image = { width, height, release: jest.fn(), saveAsync: jest.fn().mockResolvedValue({}) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { image, context };
}

it.each([
  [3264, 2448, { width: 1600 }],
  [2448, 3264, { height: 1600 }],
])('resizes only the long edge of a %i x %i photo', async (width, height, expectedSize) => {
  const { context } = mockDecodedImage(width, height);

  await compressPhoto(PICKED_IMAGE);

  expect(context.resize.mock.calls).toEqual([[expectedSize]]);
});

it('does not resize a photo whose long edge is 1,600 px', async () => {
  const { context } = mockDecodedImage(1600, 1200);

  await compressPhoto(PICKED_IMAGE);

  expect(context.resize).not.toHaveBeenCalled();
});

it('encodes a small photo as JPEG at quality 0.7', async () => {
  const { image } = mockDecodedImage(640, 480);

  await compressPhoto(PICKED_IMAGE);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('releases its native objects when saving fails', async () => {
  const { image, context } = mockDecodedImage(640, 480);
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(compressPhoto(PICKED_IMAGE)).rejects.toThrow('No space left');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
