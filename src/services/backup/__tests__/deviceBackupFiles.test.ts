import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceBackupFiles } from '../deviceBackupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

function listExportedNames() {
  return new Directory(Paths.cache, 'Backup').list().map(({ name }) => name);
}

function pickFile(bytes) {
  const file = new File(Paths.cache, 'picked.zip');
  file.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

describe('share', () => {
  it('opens the share sheet on a zip file that holds the chunks in order', async () => {
    await deviceBackupFiles.share('backup.zip', async (writeChunk) => {
      await writeChunk(Uint8Array.of(1, 2));
      await writeChunk(Uint8Array.of(3));
    });

    const [uri, options] = shareAsync.mock.calls[0];
    expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
    expect(options).toEqual({ mimeType: 'application/zip', UTI: 'public.zip-archive' });
  });

  it('deletes the previous export', async () => {
    await deviceBackupFiles.share('first.zip', async () => undefined);

    await deviceBackupFiles.share('second.zip', async () => undefined);

    expect(listExportedNames()).toEqual(['second.zip']);
  });

  it('deletes the partial file and shares nothing when writing fails', async () => {
    const result = deviceBackupFiles.share('backup.zip', () => Promise.reject(new Error('Disk is full')));

    await expect(result).rejects.toThrow('Disk is full');
    expect(listExportedNames()).toEqual([]);
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pick', () => {
  it('resolves with undefined when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceBackupFiles.pick()).toBeUndefined();
  });

  it('reads ranges of the picked file in any order', async () => {
    pickFile([10, 11, 12, 13, 14]);

    const source = await deviceBackupFiles.pick();

    expect(source.byteCount).toBe(5);
    expect([...(await source.readRange(3, 10))]).toEqual([13, 14]);
    expect([...(await source.readRange(1, 2))]).toEqual([11, 12]);
  });

  it("deletes only the picker's cached copy on close", async () => {
    const cachedCopy = pickFile([1]);

    (await deviceBackupFiles.pick()).close();

    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
    expect(cachedCopy.exists).toBe(false);
  });
});
