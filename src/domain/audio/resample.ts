/**
 * Converts one buffer of mono PCM to `outputRateHz`. Each output sample is the mean of the input over its
 * period, which attenuates the frequencies that the output rate cannot represent.
 */
export function resample(samples: Int16Array, inputRateHz: number, outputRateHz: number): Int16Array {
  if (inputRateHz === outputRateHz) return samples;
  const outputLength = Math.round((samples.length * outputRateHz) / inputRateHz);
  const period = samples.length / outputLength;

  return new Int16Array(outputLength).map((_, outputIndex) => {
    const start = outputIndex * period;
    const end = start + period;
    let sum = 0;
    for (let index = Math.floor(start); index < end; index++) {
      const overlap = Math.min(end, index + 1) - Math.max(start, index);
      sum += (samples[index] ?? 0) * overlap;
    }
    return Math.round(sum / period);
  });
}
