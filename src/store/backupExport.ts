import type { StoreApi } from 'zustand/vanilla';

import { type Collections, collectPhotoUris } from '../domain/backup/backupDocument';
import { toLocalDate } from '../domain/localDate';
import { writeArchive } from '../services/backup/archive';
import type { Services } from '../services/Services';
import type { PersistenceState } from './persistenceStore';
import type { RecordStores } from './recordStore';

export type BackupContext = RecordStores & {
  services: Pick<Services, 'backupFiles' | 'photoFiles'>;
  persistence: StoreApi<PersistenceState>;
};

export function getCollections(stores: RecordStores): Collections {
  return {
    countdowns: stores.countdowns.getState().records,
    countdownTypes: stores.countdownTypes.getState().records,
    reminders: stores.reminders.getState().records,
    places: stores.places.getState().records,
    pickups: stores.pickups.getState().records,
  };
}

/** Lists the photos that records reference and whose files exist. */
export function listExportablePhotoUris(context: BackupContext): string[] {
  const photoUris = [...collectPhotoUris(getCollections(context))];
  return photoUris.filter((photoUri) => context.services.photoFiles.resolveUri(photoUri));
}

/** Shares a backup file, and returns the number of photos left out because their files are missing. */
export async function exportBackup(
  context: BackupContext,
  onProgress: (fraction: number) => void,
): Promise<number> {
  const { backupFiles, photoFiles } = context.services;
  const now = new Date();
  const document = { exportedAt: now.toISOString(), collections: getCollections(context) };
  const photos = listExportablePhotoUris(context).map((photoUri) => ({
    photoUri,
    readBytes: () => photoFiles.readBytes(photoUri),
  }));

  await backupFiles.share(`Snapdue-backup-${toLocalDate(now)}.zip`, (writeChunk) =>
    writeArchive({ document, photos }, writeChunk, onProgress),
  );
  return collectPhotoUris(document.collections).size - photos.length;
}
