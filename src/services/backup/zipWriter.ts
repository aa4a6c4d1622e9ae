import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { WriteChunk } from './BackupFiles';

interface ZipWriter {
  /** Resolves when the entry has been written, so only one entry is in memory at a time. */
  addEntry(name: string, bytes: Uint8Array, method: 'store' | 'deflate'): Promise<void>;
  finish(): Promise<void>;
}

export function createZipWriter(writeChunk: WriteChunk): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function writePendingChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writeChunk(chunk);
  }

  return {
    async addEntry(name, bytes, method) {
      const entry = method === 'store' ? new ZipPassThrough(name) : new ZipDeflate(name);
      zip.add(entry);
      entry.push(bytes, true);
      await writePendingChunks();
    },

    async finish() {
      zip.end();
      await writePendingChunks();
    },
  };
}
