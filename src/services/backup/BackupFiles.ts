/** A file that the user picked, read in ranges so that it never has to fit in memory. */
export interface BackupSource {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes when the range passes the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
  close(): void;
}

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export interface BackupFiles {
  /** Creates a file from the chunks that `writeContent` writes, then opens the system share sheet on it. */
  share(fileName: string, writeContent: (writeChunk: WriteChunk) => Promise<void>): Promise<void>;
  /** Resolves with undefined when the user cancels. */
  pick(): Promise<BackupSource | undefined>;
}
