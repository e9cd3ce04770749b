import { Directory, File, Paths } from 'expo-file-system';

import { createPhotoStorage } from './photoStorage';

const BYTES = new Uint8Array([1, 2, 3]);
const storage = createPhotoStorage();

afterEach(() => {
  const directory = new Directory(Paths.document, 'photos');
  if (directory.exists) directory.delete();
});

it('moves an imported file from the cache to the documents', async () => {
  const temporaryFile = new File(Paths.cache, 'picked.jpg');
  temporaryFile.write(BYTES);

  await storage.importFile(temporaryFile.uri, 'a.jpg');

  expect(await new File(Paths.document, 'photos', 'a.jpg').bytes()).toEqual(BYTES);
  expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
});

it('lists no file before the first photo', async () => {
  expect(await storage.listFileNames()).toEqual([]);
});

it('lists the photos that remain after a deletion', async () => {
  await storage.writeFile('a.jpg', BYTES);
  await storage.writeFile('b.jpg', BYTES);

  await storage.deleteFile('a.jpg');

  expect(await storage.listFileNames()).toEqual(['b.jpg']);
});

it('ignores the deletion of an absent file', async () => {
  await expect(storage.deleteFile('absent.jpg')).resolves.toBeUndefined();
});

it("describes an upload in the form that React Native's FormData expects", async () => {
  await storage.writeFile('a.jpg', BYTES);

  expect(await storage.createUploadPart('a.jpg')).toEqual({
    uri: storage.getUri('a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('refuses to upload an absent file', async () => {
  await expect(storage.createUploadPart('absent.jpg')).rejects.toThrow('does not exist');
});
