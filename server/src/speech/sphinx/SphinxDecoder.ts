import { SAMPLE_RATE_HZ } from '@snapdue/common/transcription';
import koffi from 'koffi';

import { estimateCepstralMean, findSpeechStartIndex, type Frame } from './cepstra';
import { loadDecoder } from './loadDecoder';
import { loadSphinxLibrary, type Pointer } from './sphinxLibrary';

// Audio is decoded in blocks of a fixed size, so a transcript does not depend on the client's frame size.
const BLOCK_BYTES = 0.1 * SAMPLE_RATE_HZ * Int16Array.BYTES_PER_ELEMENT;
// The search starts once this many frames have given a usable estimate of the cepstral mean.
const WARM_UP_FRAME_COUNT = 60;
// It then catches up at twice real time, since searching the warm-up at once would delay a partial.
const MAX_SEARCH_FRAMES_PER_BLOCK = 20;

/**
 * Decodes one utterance at a time, blocking its thread.
 *
 * The library's streaming normalisation starts from the previous speaker's cepstral mean and first adapts
 * after 3 s, when a command is over. So this class takes the cepstra, normalises them, and hands them back.
 */
export class SphinxDecoder {
  private readonly library = loadSphinxLibrary();
  private readonly model = loadDecoder(this.library);
  /** A `float **` of one row, through which frames reach the search. */
  private readonly searchInput: Pointer = this.library.fe_create_2d(
    1,
    this.model.priorMean.length,
    Float32Array.BYTES_PER_ELEMENT,
  );
  private pendingPcm: Uint8Array = new Uint8Array();
  private frames: Frame[] = [];
  /** The next frame to search, or undefined until the search has started. */
  private searchIndex: number | undefined;

  constructor() {
    this.reset();
  }

  /** Discards the current utterance and starts a new one. */
  reset(): void {
    const { library, model } = this;
    this.pendingPcm = new Uint8Array();
    this.frames = [];
    this.searchIndex = undefined;
    // This returns an error code, and does nothing, when no utterance is open.
    library.ps_end_utt(model.decoder);
    model.languageModel.enableCommandModel();
    library.ps_start_stream(model.decoder);
    library.ps_start_utt(model.decoder);
  }

  /** Returns the transcript so far. */
  acceptAudio(pcm: Uint8Array): string {
    this.pendingPcm = Buffer.concat([this.pendingPcm, pcm]);
    while (this.pendingPcm.length >= BLOCK_BYTES) {
      this.extractFrames(BLOCK_BYTES);
      this.searchFrames(WARM_UP_FRAME_COUNT, MAX_SEARCH_FRAMES_PER_BLOCK);
    }
    return this.getTranscript();
  }

  /** Runs the rescoring passes and returns the final transcript. */
  finish(): string {
    const { decoder, languageModel } = this.model;
    this.extractFrames(this.pendingPcm.length);
    this.searchFrames(0, Infinity);
    // In speech on other subjects, the command model only replaces right words with its own.
    if (!languageModel.isCommand(this.getTranscript())) languageModel.disableCommandModel();
    this.library.ps_end_utt(decoder);
    return this.getTranscript();
  }

  private extractFrames(byteCount: number): void {
    // Copying aligns the samples, which a view at an odd byte offset would not be.
    const samples = new Int16Array(Uint8Array.from(this.pendingPcm.subarray(0, byteCount)).buffer);
    this.pendingPcm = this.pendingPcm.subarray(byteCount);

    const rowsOutput: [Pointer | null] = [null];
    const rowCountOutput: [number] = [0];
    const frontEnd = this.library.ps_get_fe(this.model.decoder);
    this.library.fe_process_utt(frontEnd, samples, samples.length, rowsOutput, rowCountOutput);
    this.frames.push(...this.viewRows(rowsOutput[0], rowCountOutput[0]).map((row) => row.slice()));
    this.library.fe_free_2d(rowsOutput[0]);
  }

  private searchFrames(warmUpFrameCount: number, maxFrameCount: number): void {
    // The noise between pressing the button and speaking would skew the mean.
    const startIndex = findSpeechStartIndex(this.frames);
    if (startIndex === undefined) return;
    if (this.searchIndex === undefined && this.frames.length - startIndex < warmUpFrameCount) return;
    this.searchIndex ??= startIndex;

    const mean = estimateCepstralMean(this.frames.slice(startIndex), this.model.priorMean);
    const [inputRow] = this.viewRows(this.searchInput, 1);
    for (const frame of this.frames.slice(this.searchIndex, this.searchIndex + maxFrameCount)) {
      inputRow?.set(frame.map((value, index) => value - (mean[index] ?? 0)));
      this.library.ps_process_cep(this.model.decoder, this.searchInput, 1, 0, 0);
      this.searchIndex += 1;
    }
  }

  /** Views the native memory of a `float **` without copying it. */
  private viewRows(rows: Pointer | null, rowCount: number): Frame[] {
    const rowBytes = this.model.priorMean.length * Float32Array.BYTES_PER_ELEMENT;
    const rowPointers: Pointer[] = koffi.decode(rows, 'void *', rowCount);
    return rowPointers.map((row) => new Float32Array(koffi.view(row, rowBytes)));
  }

  private getTranscript(): string {
    return this.library.ps_get_hyp(this.model.decoder, null) ?? '';
  }
}
