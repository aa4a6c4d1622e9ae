import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles } from '../../src/services/backup/BackupFiles';

/** A download stands in for the share sheet, and a Blob for the file handle. */
export function createBrowserBackupFiles(): BackupFiles {
  let downloadUrl: string | undefined;

  return {
    async share(fileName, writeContent) {
      const parts: Blob[] = [];
      await writeContent(async (chunk) => {
        parts.push(new Blob([chunk.slice()]));
      });
      if (downloadUrl) URL.revokeObjectURL(downloadUrl);
      downloadUrl = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
      Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
    },

    async pick() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return undefined;
      return {
        byteCount: file.size,
        readRange: async (offset, byteCount) =>
          new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
        close: () => undefined,
      };
    },
  };
}
