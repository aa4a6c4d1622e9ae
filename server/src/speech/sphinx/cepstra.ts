/** The cepstral coefficients of 10 ms of audio. The first is its energy, in units of about 0.9 dB. */
export type Frame = Float32Array;

// The front end's filters overshoot on the first frames.
const SETTLING_FRAME_COUNT = 3;
const MIN_SPEECH_ENERGY_RANGE = 20;
// Keeps a quiet first consonant, and the silence that the decoder expects before the first word.
const LEAD_IN_FRAME_COUNT = 20;
// The prior steadies the first estimates and is soon outweighed by the audio.
const PRIOR_FRAME_COUNT = 10;

function getEnergy(frame: Frame): number {
  return frame[0] ?? 0;
}

/** False for digital silence, which says nothing about the microphone or the room. */
function hasSignal(frame: Frame): boolean {
  return getEnergy(frame) >= 0;
}

/** Returns the index at which to start decoding, or undefined while `frames` hold only steady noise. */
export function findSpeechStartIndex(frames: Frame[]): number | undefined {
  const settledFrames = frames.slice(SETTLING_FRAME_COUNT);
  const energies = settledFrames.filter(hasSignal).map(getEnergy);
  const [minEnergy, maxEnergy] = [Math.min(...energies), Math.max(...energies)];
  if (maxEnergy - minEnergy < MIN_SPEECH_ENERGY_RANGE) return undefined;

  const onsetIndex = settledFrames.findIndex((frame) => getEnergy(frame) >= (minEnergy + maxEnergy) / 2);
  return Math.max(0, SETTLING_FRAME_COUNT + onsetIndex - LEAD_IN_FRAME_COUNT);
}

/** Subtracting this mean from each frame removes the microphone's gain and frequency response. */
export function estimateCepstralMean(frames: Frame[], priorMean: readonly number[]): number[] {
  const signalFrames = frames.filter(hasSignal);
  return priorMean.map((priorValue, index) => {
    const sum = signalFrames.reduce((total, frame) => total + (frame[index] ?? 0), 0);
    return (sum + priorValue * PRIOR_FRAME_COUNT) / (signalFrames.length + PRIOR_FRAME_COUNT);
  });
}
