import type { BackupFiles, BackupSource } from '../../src/services/backup/BackupFiles';

export interface FakeBackupFiles extends BackupFiles {
  sharedFiles: { fileName: string; bytes: Uint8Array }[];
  /** The content of the file that the user picks. Undefined stands for a cancelled picker. */
  pickedBytes?: Uint8Array;
  openSourceCount: number;
}

export function createMemorySource(bytes: Uint8Array, close = () => {}): BackupSource {
  return {
    byteCount: bytes.length,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    close,
  };
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const backupFiles: FakeBackupFiles = {
    sharedFiles: [],
    openSourceCount: 0,

    async share(fileName, writeContent) {
      const chunks: Uint8Array[] = [];
      await writeContent(async (chunk) => {
        chunks.push(chunk);
      });
      backupFiles.sharedFiles.push({ fileName, bytes: new Uint8Array(Buffer.concat(chunks)) });
    },

    async pick() {
      if (!backupFiles.pickedBytes) return undefined;
      backupFiles.openSourceCount += 1;
      return createMemorySource(backupFiles.pickedBytes, () => {
        backupFiles.openSourceCount -= 1;
      });
    },
  };
  return backupFiles;
}
