// The prior steadies the first estimates and is soon outweighed by the audio.
const PRIOR_FRAME_COUNT = 10;

/** The running mean of one utterance's cepstra. Subtracting it removes the microphone's gain and colour. */
export class CepstralMean {
  private sums: number[];
  private weight = PRIOR_FRAME_COUNT;

  constructor(priorMean: readonly number[]) {
    this.sums = priorMean.map((value) => value * PRIOR_FRAME_COUNT);
  }

  add(frame: Float32Array): void {
    // The first coefficient is the log energy. It is negative only for digital silence.
    if ((frame[0] ?? 0) < 0) return;
    this.sums = this.sums.map((sum, index) => sum + (frame[index] ?? 0));
    this.weight += 1;
  }

  subtractFrom(frame: Float32Array): void {
    frame.set(frame.map((value, index) => value - (this.sums[index] ?? 0) / this.weight));
  }
}
