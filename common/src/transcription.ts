import { z } from 'zod';

/** `WS /transcribe` takes mono int16 little-endian PCM at this rate. */
export const SAMPLE_RATE_HZ = 16_000;
export const MAX_AUDIO_SEC = 60;
export const MAX_FRAME_BYTES = 64 * 1024;

/** The text frame that follows the last audio frame. */
export const END_OF_AUDIO_MESSAGE = 'end';

export const CLOSE_CODES = {
  normal: 1000,
  limitOrBadFrame: 1008,
  engineUnavailable: 1011,
  busy: 1013,
} as const;

export const transcriptMessageSchema = z.union([
  z.object({ partial: z.string() }),
  z.object({ final: z.string() }),
]);
export type TranscriptMessage = z.infer<typeof transcriptMessageSchema>;
