import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from './BackupFiles';

/** File handles are synchronous, so without this a long backup would block rendering and touches. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** On Android the receiving app reads a shared file after the sheet closes, so it stays until the next export. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'Backup');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  return file;
}

export const deviceBackupFiles: BackupFiles = {
  async share(fileName, writeContent) {
    const file = createExportFile(fileName);
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent(async (chunk) => {
        handle.writeBytes(chunk);
        await yieldToEventLoop();
      }).finally(() => handle.close());
    } catch (error) {
      file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },

  async pick() {
    // Android's file providers give a zip file many MIME types, so any file may be picked and is then validated.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return undefined;

    const cachedCopy = new File(assets[0].uri);
    const handle = cachedCopy.open(FileMode.ReadOnly);
    return {
      byteCount: cachedCopy.size,
      async readRange(offset, byteCount) {
        await yieldToEventLoop();
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
      close() {
        handle.close();
        if (cachedCopy.exists) cachedCopy.delete();
      },
    };
  },
};
