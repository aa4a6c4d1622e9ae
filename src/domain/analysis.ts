import { z } from 'zod';
import type { LocationFix } from './location';
import type { RecordRef } from './recordRef';

const failureSchema = z.enum([
  'unreadablePhoto',
  'timeout',
  'unreachable',
  'busy',
  'refused',
  'serverError',
  'invalidResult',
  'nothingFound',
  'cancelled',
]);
export type AnalysisFailure = z.infer<typeof failureSchema>;

/** An analysis lasts for one session of the app and is never stored. */
export const analysisSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  /** The original photo's absolute URI, in the cache directory. */
  photoUri: z.string(),
  /** The scaled copy without metadata. Only this one is uploaded or saved. */
  preparedPhotoUri: z.string().optional(),
  photoSource: z.enum(['camera', 'library']),
  status: z.enum(['queued', 'running', 'done', 'failed']).default('queued'),
  uploadFraction: z.number().default(0),
  resultKind: z.enum(['countdown', 'reminder', 'place', 'pickup', 'none']).optional(),
  rawJson: z.string().optional(),
  /** Additional items of the result that failed validation. */
  omittedItemCount: z.int().default(0),
  error: failureSchema.optional(),
  /** The bubble follows an analysis until its outcome has been on screen. */
  isOutcomeSeen: z.boolean().default(false),
  /** The moment of capture. A retry keeps it. */
  startedAt: z.iso.datetime(),
  captureFix: z.custom<LocationFix>().optional(),
  savedAt: z.iso.datetime().optional(),
  savedRecords: z.array(z.custom<RecordRef>()).default([]),
});
export type Analysis = z.infer<typeof analysisSchema>;

export function isInProgress(analysis: Analysis): boolean {
  return analysis.status === 'queued' || analysis.status === 'running';
}

/** Uploading fills the first half. The backend reports no progress, so reading holds at three quarters. */
export function getProgressFraction({ uploadFraction }: Analysis): number {
  return uploadFraction < 1 ? 0.1 + uploadFraction * 0.4 : 0.75;
}
