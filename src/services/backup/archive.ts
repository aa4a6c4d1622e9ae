import { strFromU8, strToU8 } from 'fflate';

import {
  type BackupDocument,
  collectPhotoUris,
  parseBackupDocument,
  serializeBackupDocument,
} from '../../domain/backup/backupDocument';
import { BackupError } from '../../domain/backup/BackupError';
import type { BackupSource, WriteChunk } from './BackupFiles';
import { readZipDirectory, readZipEntry } from './zipReader';
import { createZipWriter } from './zipWriter';

const DOCUMENT_NAME = 'snapdue.json';
const MAX_ARCHIVE_BYTES = 2_000_000_000;
const MAX_DOCUMENT_BYTES = 50_000_000;
const MAX_PHOTO_BYTES = 20_000_000;

export interface ArchivedPhoto {
  photoUri: string;
  readBytes(): Promise<Uint8Array>;
}

interface Archive {
  document: BackupDocument;
  photos: readonly ArchivedPhoto[];
}

function assertSize(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new BackupError('tooLarge', `${subject} must have at most ${maxByteCount} bytes, got ${byteCount}`);
  }
}

/** Applies the size limits of `openArchive`, so that it never writes a file that an import would refuse. */
export async function writeArchive(
  { document, photos }: Archive,
  writeChunk: WriteChunk,
  onProgress: (fraction: number) => void,
): Promise<void> {
  let archiveByteCount = 0;
  const zip = createZipWriter((chunk) => {
    archiveByteCount += chunk.length;
    assertSize('Archive', archiveByteCount, MAX_ARCHIVE_BYTES);
    return writeChunk(chunk);
  });

  const documentBytes = strToU8(serializeBackupDocument(document));
  assertSize(DOCUMENT_NAME, documentBytes.length, MAX_DOCUMENT_BYTES);
  await zip.addEntry(DOCUMENT_NAME, documentBytes, 'deflate');

  for (const [index, photo] of photos.entries()) {
    const bytes = await photo.readBytes();
    assertSize(photo.photoUri, bytes.length, MAX_PHOTO_BYTES);
    await zip.addEntry(photo.photoUri, bytes, 'store');
    onProgress((index + 1) / photos.length);
  }
  await zip.finish();
}

/** Validates the records and lists their photos. A photo is read, and its checksum verified, on demand. */
export async function openArchive(source: BackupSource): Promise<Archive> {
  assertSize('Archive', source.byteCount, MAX_ARCHIVE_BYTES);
  const entries = await readZipDirectory(source);
  const documentEntry = entries.get(DOCUMENT_NAME);
  if (!documentEntry) throw new BackupError('notBackup', `Archive has no ${DOCUMENT_NAME}`);
  const document = parseBackupDocument(
    strFromU8(await readZipEntry(source, documentEntry, MAX_DOCUMENT_BYTES)),
  );

  // Paths come from validated records and never from entry names, so none can leave the photo directory.
  const photos: ArchivedPhoto[] = [];
  let photoByteCount = 0;
  for (const photoUri of collectPhotoUris(document.collections)) {
    const entry = entries.get(photoUri);
    if (!entry) continue;
    photoByteCount += entry.byteCount;
    photos.push({ photoUri, readBytes: () => readZipEntry(source, entry, MAX_PHOTO_BYTES) });
  }
  assertSize('Inflated photos', photoByteCount, MAX_ARCHIVE_BYTES);
  return { document, photos };
}
