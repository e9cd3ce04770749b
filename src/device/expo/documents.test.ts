import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { uniqueId } from 'lodash';

import { documents } from './documents';

jest.mock('expo-document-picker');

const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

function mockPickedDirectory() {
  const directory = new Directory(Paths.document, uniqueId('picked'));
  directory.create();
  pickDirectory.mockResolvedValue(directory);
  return directory;
}

async function saveExport(...chunks: string[]) {
  const file = await documents.createExportFile('trees.csv', 'text/csv');
  for (const chunk of chunks) await file.appendText(chunk);
  return file.saveToDirectory();
}

it('saves the appended chunks as one file in the picked directory', async () => {
  const directory = mockPickedDirectory();

  await saveExport('tag\n', 'A-1\n');

  expect(await new File(directory, 'trees.csv').text()).toBe('tag\nA-1\n');
});

it('numbers the file when the directory already holds its name', async () => {
  const directory = mockPickedDirectory();

  await saveExport('first');
  await saveExport('second');
  await saveExport('third');

  const files = directory.list() as File[];
  expect(Object.fromEntries(files.map((file) => [file.name, file.textSync()]))).toEqual({
    'trees.csv': 'first',
    'trees-2.csv': 'second',
    'trees-3.csv': 'third',
  });
});

it('numbers the file when only the copy reveals that its name is taken', async () => {
  const directory = mockPickedDirectory();
  const error = Object.assign(new Error('Exists'), { code: 'ERR_DESTINATION_ALREADY_EXISTS' });
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(error);

  await saveExport('tag');

  expect(directory.list().map(({ name }) => name)).toEqual(['trees-2.csv']);
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'reports an unsaved file when the directory picker rejects with %s',
  async (code) => {
    pickDirectory.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

    expect(await saveExport('tag')).toBe(false);
  },
);

it('rejects when the directory picker fails', async () => {
  pickDirectory.mockRejectedValue(new Error('No activity'));

  await expect(saveExport('tag')).rejects.toThrow('No activity');
});

it('reads a picked document whose size the picker omits', async () => {
  const file = new File(Paths.cache, 'copy');
  file.write('{}');
  const asset = { uri: file.uri, name: 'form.json', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const pickedDocument = await documents.pickDocument();

  expect(pickedDocument).toMatchObject({ name: 'form.json', sizeBytes: 2 });
  expect(await pickedDocument?.readText()).toBe('{}');
});

describe('downloadExportFile', () => {
  const source = { url: 'https://rootmark.invalid/a.csv', headers: { Authorization: 'Bearer t' } };
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };

  it('passes the headers and the signal to the native download', async () => {
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockResolvedValueOnce(new File(Paths.cache, 'a.csv'));

    await documents.downloadExportFile('a.csv', 'text/csv', source, options);

    expect(download).toHaveBeenCalledWith(
      source.url,
      expect.any(File),
      expect.objectContaining({ headers: source.headers, signal: options.signal }),
    );
  });

  it('reports the received byte count when the total is unknown', async () => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementationOnce(async (_url, _file, { onProgress }) => {
        onProgress({ bytesWritten: 2048, totalBytes: -1 });
      });

    await documents.downloadExportFile('a.csv', 'text/csv', source, options);

    expect(options.onProgress).toHaveBeenCalledWith(2048);
  });

  it('leaves no partial file when the download fails', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('No space left'));

    await expect(
      documents.downloadExportFile('b.csv', 'text/csv', source, options),
    ).rejects.toThrow();

    expect(new File(Paths.cache, 'exports', 'b.csv').exists).toBe(false);
  });
});
