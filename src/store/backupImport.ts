import { collectPhotoUris } from '../domain/backup/backupDocument';
import { countContents, type ContentCounts } from '../domain/backup/countContents';
import { type ImportPlan, planImport } from '../domain/backup/planImport';
import { type ArchivedPhoto, openArchive } from '../services/backup/archive';
import type { BackupSource } from '../services/backup/BackupFiles';
import type { PhotoFiles } from '../services/PhotoFiles';
import { type BackupContext, getCollections } from './backupExport';
import { getSettings } from './settings';

type OnProgress = (fraction: number) => void;

export interface ImportSummary extends Pick<ImportPlan, 'existingCount' | 'endedTimerCount'> {
  exportedAt: string;
  counts: ContentCounts;
}

export interface PreparedImport {
  summary: ImportSummary;
  /** Adds the photos and then the records. When it rejects, it has added neither. */
  apply(onProgress: OnProgress): Promise<ImportSummary>;
}

async function writePhotos(
  photoFiles: PhotoFiles,
  photos: readonly ArchivedPhoto[],
  onProgress: OnProgress,
): Promise<void> {
  // A file that is already there may belong to a set-aside record, so a failure does not remove it.
  const newPhotos = photos.filter(({ photoUri }) => !photoFiles.resolveUri(photoUri));
  try {
    for (const [index, photo] of photos.entries()) {
      await photoFiles.writeBytes(photo.photoUri, await photo.readBytes());
      onProgress((index + 1) / photos.length);
    }
  } catch (error) {
    await Promise.allSettled(newPhotos.map(({ photoUri }) => photoFiles.remove(photoUri)));
    throw error;
  }
}

/** Validates everything that an import of `source` would add, and changes nothing. */
export async function prepareImport(
  context: BackupContext,
  source: BackupSource,
  onCheckProgress: OnProgress,
): Promise<PreparedImport> {
  const { photoFiles } = context.services;
  const { document, photos: archivedPhotos } = await openArchive(source);

  function createPlan(): ImportPlan {
    const { maxRunningTimers } = getSettings(context);
    return planImport(getCollections(context), document.collections, maxRunningTimers, new Date());
  }

  const previewPlan = createPlan();
  const localPhotoUris = collectPhotoUris(getCollections(context));
  const addedPhotoUris = collectPhotoUris(previewPlan.additions);
  // A file that no local record references may be the partial write of an interrupted import.
  const photos = archivedPhotos.filter(({ photoUri }) =>
    localPhotoUris.has(photoUri) ? !photoFiles.resolveUri(photoUri) : addedPhotoUris.has(photoUri),
  );
  for (const [index, photo] of photos.entries()) {
    await photo.readBytes();
    onCheckProgress((index + 1) / photos.length);
  }

  function summarizePlan({ additions, existingCount, endedTimerCount }: ImportPlan): ImportSummary {
    const counts = countContents(additions, photos.length);
    return { exportedAt: document.exportedAt, counts, existingCount, endedTimerCount };
  }

  return {
    summary: summarizePlan(previewPlan),

    async apply(onProgress) {
      await writePhotos(photoFiles, photos, onProgress);
      // Timers may have started or finished since the preview.
      const plan = createPlan();
      context.countdownTypes.getState().putAll(plan.additions.countdownTypes);
      context.countdowns.getState().putAll(plan.additions.countdowns);
      context.reminders.getState().putAll(plan.additions.reminders);
      context.places.getState().putAll(plan.additions.places);
      context.pickups.getState().putAll(plan.additions.pickups);
      return summarizePlan(plan);
    },
  };
}
