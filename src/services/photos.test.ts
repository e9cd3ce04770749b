import { MS_PER_DAY } from '@common/growth.ts';

import { readPhotos } from '@/database/photos';

import { SAMPLE_IMAGE } from '../../test/fakes/camera';
import { createTestContext, type TestContext } from '../../test/support/testContext';
import { addPhoto, deleteUnlinkedPhotoFiles, recoverPendingPhoto } from './photos';

const OWNER = { ownerRef: 'measurement', registrationId: 'registration' };

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

const listFileNames = () => context.device.photoStorage.listFileNames();
const writeUnlinkedFile = () =>
  context.device.photoStorage.writeFile('unlinked.jpg', Uint8Array.of(1));

it('stores a file name without a path, so that the documents directory can move', async () => {
  await addPhoto(context, OWNER, 'camera');

  const [photo] = await readPhotos(context.database, OWNER.ownerRef);

  expect(photo?.fileName).toBe(`${photo?.id}.jpg`);
});

it('leaves no file when the row of a photo cannot be stored', async () => {
  context.device.sqlite.onBeforeStatement = (sql) => {
    if (sql.includes('INSERT INTO photos')) throw new Error('disk I/O error');
  };

  await expect(addPhoto(context, OWNER, 'camera')).rejects.toThrow('disk I/O error');

  expect(await listFileNames()).toEqual([]);
});

it('deletes only the files that have no row', async () => {
  await addPhoto(context, OWNER, 'camera');
  const expectedFileNames = await listFileNames();
  await writeUnlinkedFile();

  await deleteUnlinkedPhotoFiles(context);

  expect(await listFileNames()).toEqual(expectedFileNames);
});

it.each([
  [6, ['unlinked.jpg']],
  [7, []],
])('%d days after a cleanup, the next one leaves %j', async (dayCount, expectedFileNames) => {
  await writeUnlinkedFile();
  await deleteUnlinkedPhotoFiles(context);
  await writeUnlinkedFile();
  context.device.clock.advanceTime(dayCount * MS_PER_DAY);

  await deleteUnlinkedPhotoFiles(context);

  expect(await listFileNames()).toEqual(expectedFileNames);
});

it('deletes the full-size image once the photo is stored', async () => {
  await addPhoto(context, OWNER, 'camera');

  expect(context.device.camera.deletedUris).toContain(SAMPLE_IMAGE.uri);
});

describe('at launch', () => {
  async function killDuringCompression(startTask: () => Promise<void>): Promise<void> {
    const { device } = context;
    await new Promise<void>((resolve) => {
      jest.spyOn(device.camera, 'compressPhoto').mockImplementationOnce(() => {
        resolve();
        return new Promise(() => undefined);
      });
      void startTask();
    });
    device.killApp();
    context = await createTestContext({ device });
  }

  async function countRecoveredPhotos(): Promise<number> {
    await recoverPendingPhoto(context);
    return (await readPhotos(context.database, OWNER.ownerRef)).length;
  }

  it('stores the photo that was being compressed when the app was killed', async () => {
    await killDuringCompression(() => addPhoto(context, OWNER, 'gallery'));

    expect(await countRecoveredPhotos()).toBe(1);
  });

  it('does not compress an image again whose recovery killed the app', async () => {
    await killDuringCompression(() => addPhoto(context, OWNER, 'camera'));
    await killDuringCompression(() => recoverPendingPhoto(context));

    expect(await countRecoveredPhotos()).toBe(0);
  });

  it("gives the camera's photo to its owner when an earlier photo was stored meanwhile", async () => {
    const { camera } = context.device;
    const earlierPhoto = addPhoto(context, { ...OWNER, ownerRef: 'earlier' }, 'gallery');
    jest.spyOn(camera, 'takePhoto').mockReturnValueOnce(new Promise(() => undefined));
    jest.spyOn(camera, 'compressPhoto').mockImplementationOnce(async (image) => {
      void addPhoto(context, OWNER, 'camera');
      return image;
    });
    await earlierPhoto;
    camera.deletedUris.clear();
    camera.pendingPhoto = SAMPLE_IMAGE;

    expect(await countRecoveredPhotos()).toBe(1);
  });

  it('does not store a finished photo twice', async () => {
    await addPhoto(context, OWNER, 'camera');

    expect(await countRecoveredPhotos()).toBe(1);
  });
});
