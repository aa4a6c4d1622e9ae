// fflate's streaming Unzip finds the end of a streamed entry by scanning for four-byte signatures, which a
// JPEG can contain, and it verifies no checksum. So entries are located through the central directory
// (PKWARE APPNOTE.TXT 4.3.7, 4.3.12 and 4.3.16), and fflate inflates and checksums them.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { BackupError } from '../../domain/backup/BackupError';
import type { BackupSource } from './BackupFiles';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 16_000_000;
const STORED_METHOD = 0;
/** DEFLATE expands at most 1,032 times, so this bounds the overshoot of an entry that misstates its size. */
const INFLATE_CHUNK_BYTES = 4096;

interface ZipEntry {
  method: number;
  crc: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

function assertIntact(condition: boolean, message: string): asserts condition {
  if (!condition) throw new BackupError('damaged', message);
}

function toView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function hasHeader(view: DataView, offset: number, header: typeof LOCAL_HEADER): boolean {
  return offset + header.length <= view.byteLength && view.getUint32(offset, true) === header.signature;
}

async function readDirectoryBytes(source: BackupSource): Promise<Uint8Array> {
  const isZipFile = hasHeader(toView(await source.readRange(0, LOCAL_HEADER.length)), 0, LOCAL_HEADER);
  if (!isZipFile) throw new BackupError('notBackup', 'File does not start with a zip local header');

  const tailLength = Math.min(source.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = toView(await source.readRange(source.byteCount - tailLength, tailLength));
  let offset = tailLength - END_RECORD.length;
  while (offset >= 0 && !hasHeader(tail, offset, END_RECORD)) offset -= 1;
  assertIntact(offset >= 0, 'Zip file has no end of central directory record');

  const byteCount = tail.getUint32(offset + 12, true);
  assertIntact(byteCount <= MAX_DIRECTORY_BYTES, `Central directory has ${byteCount} bytes`);
  return source.readRange(tail.getUint32(offset + 16, true), byteCount);
}

/** Returns the entries by name. */
export async function readZipDirectory(source: BackupSource): Promise<Map<string, ZipEntry>> {
  const bytes = await readDirectoryBytes(source);
  const view = toView(bytes);
  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; offset < bytes.length;) {
    assertIntact(
      hasHeader(view, offset, DIRECTORY_HEADER),
      `No central directory header at offset ${offset}`,
    );
    const nameOffset = offset + DIRECTORY_HEADER.length;
    const nameLength = view.getUint16(offset + 28, true);
    entries.set(strFromU8(bytes.subarray(nameOffset, nameOffset + nameLength)), {
      method: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameOffset + nameLength + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

function inflateBytes(compressedBytes: Uint8Array, byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let writeOffset = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError once the output passes byteCount.
    bytes.set(chunk, writeOffset);
    writeOffset += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTES) {
      const endOffset = offset + INFLATE_CHUNK_BYTES;
      inflater.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
    }
  } catch (error) {
    throw new BackupError('damaged', `Entry does not inflate to ${byteCount} bytes: ${String(error)}`);
  }
  return bytes;
}

function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc | 0;
}

/** Returns the verified content of `entry`, without allocating more than `maxByteCount` for it. */
export async function readZipEntry(
  source: BackupSource,
  entry: ZipEntry,
  maxByteCount: number,
): Promise<Uint8Array> {
  const byteCount = Math.max(entry.byteCount, entry.compressedByteCount);
  if (byteCount > maxByteCount) {
    throw new BackupError('tooLarge', `Entry must have at most ${maxByteCount} bytes, got ${byteCount}`);
  }
  const header = toView(await source.readRange(entry.headerOffset, LOCAL_HEADER.length));
  assertIntact(hasHeader(header, 0, LOCAL_HEADER), `No local header at offset ${entry.headerOffset}`);

  const headerLength = LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  const data = await source.readRange(entry.headerOffset + headerLength, entry.compressedByteCount);
  const bytes = entry.method === STORED_METHOD ? data : inflateBytes(data, entry.byteCount);
  assertIntact(computeCrc(bytes) === entry.crc, `CRC mismatch in the entry at offset ${entry.headerOffset}`);
  return bytes;
}
