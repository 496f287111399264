import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES } from '@/ports/FileExchange';

import { ExpoFileExchange } from './ExpoFileExchange';

// jest-expo gives expo-file-system an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileExchange = new ExpoFileExchange();

afterEach(() => fileExchange.deleteTemporaryFiles());

async function pickTestFile(content: string | Uint8Array) {
  new Directory(Paths.cache, 'DocumentPicker').create();
  const file = new File(Paths.cache, 'DocumentPicker', 'random.gpx');
  file.write(content);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: 'Hack.gpx', uri: file.uri }] });
  const [pickedFile] = await fileExchange.pickFiles({ isMultiple: true });
  return { file, pickedFile };
}

test('returns no file when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchange.pickFiles({ isMultiple: false })).toEqual([]);
});

test("gives the original name, and the file's own size when the provider reports none", async () => {
  const { pickedFile } = await pickTestFile('<gpx/>');

  expect(pickedFile).toMatchObject({ name: 'Hack.gpx', sizeBytes: 6 });
});

test('replaces bytes that are not UTF-8', async () => {
  const { pickedFile } = await pickTestFile(Uint8Array.of(0x5a, 0x6f, 0xeb, 0x21));

  expect(await pickedFile.readText()).toBe('Zo\uFFFD!');
});

test('reads the first bytes of a picked file', async () => {
  const { pickedFile } = await pickTestFile('ABCD');

  expect([...(await pickedFile.readFirstBytes(2))]).toEqual([65, 66]);
});

test("deletes the picker's copy", async () => {
  const { file } = await pickTestFile('<gpx/>');

  await fileExchange.deletePickedCopies();

  expect(file.exists).toBe(false);
});

test('shares text as a file of the given type', async () => {
  await fileExchange.shareText('rides.csv', FILE_TYPES.csv, 'Date');

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toBe('Date');
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
});

test('keeps only the latest export', async () => {
  await fileExchange.shareText('first.csv', FILE_TYPES.csv, '1');
  await fileExchange.shareText('second.csv', FILE_TYPES.csv, '2');

  expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual(['second.csv']);
});

test('gives SQLite a path rather than a URI', async () => {
  const { path } = await fileExchange.createExportDatabaseFile('my log.ridelog');

  expect(path).toMatch(/^\/.*\/exports\/my log\.ridelog$/);
});
