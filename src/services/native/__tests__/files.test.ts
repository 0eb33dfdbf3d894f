import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFiles } from '../files';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PRINTED_URI = `${Paths.cache.uri}Print/output.pdf`;
const PICKED_URI = Platform.select({
  ios: 'file:///mock/tmp/app-Inbox/My%20backup%20%231.txt',
  default: 'content://downloads/document/msf%3A17',
});

function createFile(uri: string, content: string | Uint8Array): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function listFileNames(directory: Directory): string[] {
  return directory
    .list()
    .flatMap(entry => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

function getSharedFiles(): File[] {
  return jest.mocked(shareAsync).mock.calls.map(([uri]) => new File(uri));
}

function mockPickedDocument(content: string | Uint8Array, { hasSize = true } = {}): void {
  const { uri, name, size } = createFile(PICKED_URI, content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name, size: hasSize ? size : undefined, lastModified: 0 }],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach(entry => entry.delete());
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => ({
    uri: createFile(PRINTED_URI, `PDF of ${html}`).uri,
    numberOfPages: 1,
  }));
});

describe('shareJson', () => {
  test('shares a JSON file named fileName', async () => {
    await nativeFiles.shareJson('backup.json', '{}');
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/backup\.json$/), {
      mimeType: 'application/json',
    });
  });

  test('keeps the file readable after the share sheet closes', async () => {
    await nativeFiles.shareJson('backup.json', '{"note":"👶"}');
    expect(await getSharedFiles()[0].text()).toBe('{"note":"👶"}');
  });

  test('does not replace an earlier file with the same name', async () => {
    await nativeFiles.shareJson('backup.json', '"first"');
    await nativeFiles.shareJson('backup.json', '"second"');
    expect(getSharedFiles().map(file => file.textSync())).toEqual(['"first"', '"second"']);
  });

  test('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed'));
    await expect(nativeFiles.shareJson('backup.json', '{}')).rejects.toThrow('Sharing failed');
  });
});

describe('sharePdf', () => {
  test('shares a PDF file named fileName', async () => {
    await nativeFiles.sharePdf('report.pdf', '<p>Report</p>');
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/report\.pdf$/), {
      mimeType: 'application/pdf',
    });
  });

  test('shares the output of printing html', async () => {
    await nativeFiles.sharePdf('report.pdf', '<p>Report</p>');
    expect(await getSharedFiles()[0].text()).toBe('PDF of <p>Report</p>');
  });

  test('sets the iOS margins and the Android text zoom', async () => {
    await nativeFiles.sharePdf('report.pdf', '');
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        margins: { top: 48, right: 48, bottom: 48, left: 48 },
        textZoom: 100,
      }),
    );
  });

  test('rejects without sharing when printing fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Printing failed'));
    await expect(nativeFiles.sharePdf('report.pdf', '')).rejects.toThrow('Printing failed');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  test('resolves to null when canceled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await nativeFiles.pickFile()).toBeNull();
  });

  test('rejects when the picker fails', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Picking failed'));
    await expect(nativeFiles.pickFile()).rejects.toThrow('Picking failed');
  });

  test('accepts every file type and requests no copy', async () => {
    mockPickedDocument('{}');
    await nativeFiles.pickFile();
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('reports the size without reading the file', async () => {
    const readBytes = jest.spyOn(File.prototype, 'bytes');
    mockPickedDocument(new Uint8Array(6_000_000));
    expect(await nativeFiles.pickFile()).toMatchObject({ sizeBytes: 6_000_000 });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('takes the size from the file system when the picker omits it', async () => {
    mockPickedDocument('{}', { hasSize: false });
    expect(await nativeFiles.pickFile()).toMatchObject({ sizeBytes: 2 });
  });

  test.each([
    ['UTF-8 text', '{"note":"é 👶"}', '{"note":"é 👶"}'],
    ['text after a byte order mark', '\uFEFF{}', '{}'],
    ['an empty file', '', ''],
    ['the invalid UTF-8 of a JPEG', new Uint8Array([0xff, 0xd8, 0x00]), '\uFFFD\uFFFD\u0000'],
  ])('reads %s', async (_description, content, expectedText) => {
    mockPickedDocument(content);
    const pickedFile = await nativeFiles.pickFile();
    expect(await pickedFile.readText()).toBe(expectedText);
  });

  test('reads the second of two picked files', async () => {
    mockPickedDocument('first');
    await nativeFiles.pickFile();
    mockPickedDocument('second');
    const pickedFile = await nativeFiles.pickFile();
    expect(await pickedFile.readText()).toBe('second');
  });
});

describe('deleteTemporaryFiles', () => {
  test('removes every file that sharing, printing and picking left in the cache', async () => {
    await nativeFiles.shareJson('backup.json', '{}');
    await nativeFiles.sharePdf('report.pdf', '');
    createFile(PRINTED_URI, 'Output of an interrupted print');
    mockPickedDocument('{}');
    await nativeFiles.pickFile();

    await nativeFiles.deleteTemporaryFiles();

    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test("removes the picker's copy on iOS and keeps the user's document on Android", async () => {
    mockPickedDocument('{}');
    await nativeFiles.pickFile();
    await nativeFiles.deleteTemporaryFiles();
    expect(new File(PICKED_URI).exists).toBe(Platform.OS === 'android');
  });

  test('keeps unrelated cache files', async () => {
    createFile(`${Paths.cache.uri}font.ttf`, '');
    await nativeFiles.deleteTemporaryFiles();
    expect(listFileNames(Paths.cache)).toEqual(['font.ttf']);
  });

  test('rejects when a deletion fails', async () => {
    await nativeFiles.shareJson('backup.json', '{}');
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Deletion failed');
    });
    await expect(nativeFiles.deleteTemporaryFiles()).rejects.toThrow('Deletion failed');
  });
});
