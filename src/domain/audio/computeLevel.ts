const FULL_SCALE = 32_768;
const SILENCE_DBFS = -60;
const LOUD_SPEECH_DBFS = -20;

/** Returns the RMS level of `samples` on a logarithmic scale, from 0 for silence to 1 for loud speech. */
export function computeLevel(samples: Int16Array): number {
  if (samples.length === 0) return 0;
  const meanSquare = samples.reduce((sum, sample) => sum + (sample / FULL_SCALE) ** 2, 0) / samples.length;
  const level = (10 * Math.log10(meanSquare) - SILENCE_DBFS) / (LOUD_SPEECH_DBFS - SILENCE_DBFS);
  return Math.min(1, Math.max(0, level));
}
