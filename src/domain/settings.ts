import { z } from 'zod';

export const settingsSchema = z.object({
  /** Settings are stored as a collection of one record, so that they share its guarantees. */
  id: z.literal('settings'),
  theme: z.enum(['light', 'dark', 'system']).default('system'),
  captureTabPosition: z.enum(['left', 'centre', 'right']).default('centre'),
  maxRunningTimers: z.int().positive().default(5),
  hideCompletedCountdowns: z.boolean().default(false),
  hideCompletedReminders: z.boolean().default(false),
  language: z.enum(['system', 'en', 'zh-Hans']).default('system'),
  hasSeenPhotoNotice: z.boolean().default(false),
  hasSeenSpeechNotice: z.boolean().default(false),
  hasSeenAlertNotice: z.boolean().default(false),
  /** Reminders that came due up to this instant have been shown in a banner. */
  dueCheckedAt: z.iso.datetime().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({ id: 'settings' });
