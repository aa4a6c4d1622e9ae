import { SAMPLE_RATE_HZ } from '@snapdue/common/transcription';
import koffi from 'koffi';

import { CepstralMean } from './CepstralMean';
import { loadDecoder } from './loadDecoder';
import { loadSphinxLibrary, type Pointer, requirePointer } from './sphinxLibrary';

// Audio is decoded in blocks of a fixed size, so a transcript does not depend on the client's frame size.
const BLOCK_BYTES = 0.1 * SAMPLE_RATE_HZ * Int16Array.BYTES_PER_ELEMENT;
// The search starts once this many 10 ms frames have given a usable estimate of the cepstral mean.
const WARM_UP_FRAME_COUNT = 50;

interface CepstralBlock {
  /** The library's `float **`, which must be freed. */
  pointer: Pointer;
  /** Views of the same memory. */
  frames: Float32Array[];
}

/**
 * Decodes one utterance at a time, blocking its thread.
 *
 * The library's streaming normalisation starts from the previous speaker's cepstral mean and first adapts
 * after 3 s, when a command is over. So this class takes the cepstra, normalises them, and hands them back.
 */
export class SphinxDecoder {
  private readonly library = loadSphinxLibrary();
  private readonly model = loadDecoder(this.library);
  private mean = new CepstralMean(this.model.priorMean);
  private pendingPcm: Uint8Array = new Uint8Array();
  private pendingBlocks: CepstralBlock[] = [];
  private frameCount = 0;

  constructor() {
    this.reset();
  }

  /** Discards the current utterance and starts a new one. */
  reset(): void {
    const { library, model } = this;
    for (const { pointer } of this.pendingBlocks.splice(0)) library.fe_free_2d(pointer);
    this.pendingPcm = new Uint8Array();
    this.frameCount = 0;
    this.mean = new CepstralMean(model.priorMean);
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
      this.extractCepstra(BLOCK_BYTES);
      if (this.frameCount >= WARM_UP_FRAME_COUNT) this.searchPendingBlocks();
    }
    return this.getTranscript();
  }

  /** Runs the rescoring passes and returns the final transcript. */
  finish(): string {
    this.extractCepstra(this.pendingPcm.length);
    this.searchPendingBlocks();
    // In speech on other subjects, the command model only replaces right words with its own.
    const { decoder, languageModel } = this.model;
    if (!languageModel.isCommand(this.getTranscript())) languageModel.disableCommandModel();
    this.library.ps_end_utt(decoder);
    return this.getTranscript();
  }

  private extractCepstra(byteCount: number): void {
    // Copying aligns the samples, which a view at an odd byte offset would not be.
    const samples = new Int16Array(Uint8Array.from(this.pendingPcm.subarray(0, byteCount)).buffer);
    this.pendingPcm = this.pendingPcm.subarray(byteCount);

    const pointerOutput: [Pointer | null] = [null];
    const frameCountOutput: [number] = [0];
    const frontEnd = this.library.ps_get_fe(this.model.decoder);
    this.library.fe_process_utt(frontEnd, samples, samples.length, pointerOutput, frameCountOutput);

    const pointer = requirePointer(pointerOutput[0], 'the cepstra');
    const frameBytes = this.model.priorMean.length * Float32Array.BYTES_PER_ELEMENT;
    const rows: Pointer[] = koffi.decode(pointer, 'void *', frameCountOutput[0]);
    const frames = rows.map((row) => new Float32Array(koffi.view(row, frameBytes)));
    for (const frame of frames) this.mean.add(frame);
    this.frameCount += frames.length;
    this.pendingBlocks.push({ pointer, frames });
  }

  private searchPendingBlocks(): void {
    for (const { pointer, frames } of this.pendingBlocks.splice(0)) {
      for (const frame of frames) this.mean.subtractFrom(frame);
      this.library.ps_process_cep(this.model.decoder, pointer, frames.length, 0, 0);
      this.library.fe_free_2d(pointer);
    }
  }

  private getTranscript(): string {
    return this.library.ps_get_hyp(this.model.decoder, null) ?? '';
  }
}
