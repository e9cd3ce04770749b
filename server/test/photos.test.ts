import { randomUUID } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Metadata } from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { writePhotoFiles } from '../src/services/photoFiles.ts';
import { cleanUpOrphanedFiles, cleanUpPhotos } from '../src/services/photos.ts';
import { buildImage, buildMeasurement, buildSingleTree, buildTree } from './support/builders.ts';
import { createMember, insertTestSpecies, type TestMember } from './support/fixtures.ts';
import {
  postPhoto,
  postRegistration,
  uploadTestPhoto,
  uploadTestRegistration,
} from './support/requests.ts';
import { startTestServer } from './support/server.ts';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal<typeof import('node:fs/promises')>();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});

const server = await startTestServer();
await insertTestSpecies(server.context);
const JPEG = await buildImage(640, 480).jpeg().toBuffer();
let member: TestMember;
let id: string;
beforeEach(async () => {
  member = await createMember(server);
  id = randomUUID();
});

async function countPhotoFiles(): Promise<number> {
  const names = await readdir(server.context.photoDirectory, { recursive: true });
  return names.filter((name) => name.endsWith('.jpg')).length;
}

async function fetchMetadata(route: string): Promise<Metadata> {
  const response = await member.request.get(route).expect(200).expect('Content-Type', 'image/jpeg');
  return sharp(response.body).metadata();
}

function buildPhotographedTree(photoKey: string): object {
  const measurements = [buildMeasurement({ photoKeys: [photoKey] })];
  return buildSingleTree({ plantLocations: [buildTree({ measurements })] });
}

describe('POST /photos', () => {
  it('stores the photo upright and without EXIF data', async () => {
    const content = await buildImage(64, 48)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '1/1 17/1 31/1' } })
      .jpeg()
      .toBuffer();

    await postPhoto(member, id, content).expect(200, { remoteKey: id });

    const metadata = await fetchMetadata(`/photos/${id}`);
    expect(metadata).toMatchObject({ width: 48, height: 64 });
    expect(metadata.exif).toBeUndefined();
  });

  it('reduces a larger photo to a long edge of 1,600 px', async () => {
    await postPhoto(member, id, await buildImage(2000, 1500).jpeg().toBuffer());

    expect(await fetchMetadata(`/photos/${id}`)).toMatchObject({ width: 1600, height: 1200 });
  });

  it('stores a thumbnail', async () => {
    await postPhoto(member, id, await buildImage(1600, 1200).png().toBuffer());

    const metadata = await fetchMetadata(`/photos/${id}?size=thumbnail`);

    expect(metadata).toMatchObject({ width: 480, height: 360 });
  });

  it('stores simultaneous repeats once', async () => {
    const fileCount = await countPhotoFiles();

    await Promise.all(Array.from({ length: 5 }, () => postPhoto(member, id, JPEG).expect(200)));

    expect(await countPhotoFiles()).toBe(fileCount + 2);
    expect(await fetchMetadata(`/photos/${id}`)).toMatchObject({ width: 640 });
  });

  it('refuses other content under the same ID', async () => {
    await uploadTestPhoto(member, id);

    await postPhoto(member, id, JPEG).expect(409);
  });

  it.each([
    ['text', async () => Buffer.from('<html></html>')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['a truncated JPEG', async () => JPEG.subarray(0, JPEG.length / 2)],
    ['an SVG', async () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['more than 25 megapixels', () => buildImage(5001, 5000).jpeg().toBuffer()],
  ])('refuses %s and stores nothing', async (_, createContent) => {
    const response = await postPhoto(member, id, await createContent());

    expect(response.body.error).toMatchObject({ code: 'invalid_photo', field: 'photo' });
    await member.request.get(`/photos/${id}`).expect(404);
  });

  it('names the limit for a file over 10 MB', async () => {
    const response = await postPhoto(member, id, Buffer.alloc(10 * 1024 * 1024 + 1)).expect(413);

    expect(response.body.error.message).toContain('10 MB');
  });

  it('names the missing file', async () => {
    const response = await member.request.post('/photos').field('id', id).expect(400);

    expect(response.body.error.field).toBe('photo');
  });

  it('refuses a multipart body that is cut off', async () => {
    const request = member.request.post('/photos').type('multipart/form-data; boundary=x');

    await request.send('--x\r\nContent-Disposition: form-data; name="id"\r\n\r\n1').expect(400);
  });

  it('reports a full disk, leaves no file and accepts the retry', async () => {
    const fileCount = await countPhotoFiles();
    vi.mocked(writeFile).mockImplementationOnce(async (filePath) => {
      await writeFile(filePath, 'partial');
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });

    const response = await postPhoto(member, id, JPEG).expect(507);

    expect(response.body.error.code).toBe('storage_full');
    expect(await countPhotoFiles()).toBe(fileCount);
    await postPhoto(member, id, JPEG).expect(200);
  });
});

describe('cleanUpPhotos', () => {
  async function cleanUpAfterDays(dayCount: number): Promise<void> {
    await server.context.pool.query(
      'UPDATE photos SET created_at = now() - make_interval(days => $1) WHERE id = $2',
      [dayCount, id],
    );
    await cleanUpPhotos(server.context, 90);
  }

  it('deletes an old unreferenced photo with its files', async () => {
    const fileCount = await countPhotoFiles();
    await uploadTestPhoto(member, id);

    await cleanUpAfterDays(91);

    expect(await countPhotoFiles()).toBe(fileCount);
  });

  it('keeps a photo whose registration may still follow', async () => {
    await uploadTestPhoto(member, id);

    await cleanUpAfterDays(60);

    await member.request.get(`/photos/${id}`).expect(200);
  });

  it('keeps a referenced photo', async () => {
    await uploadTestRegistration(member, buildPhotographedTree(await uploadTestPhoto(member, id)));

    await cleanUpAfterDays(400);

    await member.request.get(`/photos/${id}`).expect(200);
  });

  it('lets an upload resume with the same body after its photo is sent again', async () => {
    const upload = buildPhotographedTree(await uploadTestPhoto(member, id));
    await cleanUpAfterDays(91);

    const refusal = await postRegistration(member, upload);
    await uploadTestPhoto(member, id);

    expect(refusal.body.error.code).toBe('photo_not_found');
    await uploadTestRegistration(member, upload);
  });
});

describe('cleanUpOrphanedFiles', () => {
  const { photoDirectory } = server.context;

  it('deletes old files without a row and keeps the files of stored photos', async () => {
    await uploadTestPhoto(member, id);
    const expectedFileCount = await countPhotoFiles();
    await writePhotoFiles(photoDirectory, { full: JPEG, thumbnail: JPEG });
    for (const name of await readdir(photoDirectory, { recursive: true })) {
      await utimes(path.join(photoDirectory, name), 0, 0);
    }

    await cleanUpOrphanedFiles(server.context, 90);

    expect(await countPhotoFiles()).toBe(expectedFileCount);
  });

  it('keeps new files, whose row may still follow', async () => {
    await writePhotoFiles(photoDirectory, { full: JPEG, thumbnail: JPEG });

    expect(await cleanUpOrphanedFiles(server.context, 90)).toBe(0);
  });
});
