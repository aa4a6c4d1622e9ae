import type { SpeechEngine } from './SpeechEngine';
import { createSphinxEngine } from './sphinx/sphinxEngine';
import { createVoskEngine } from './voskEngine';

interface SpeechSettings {
  voskUrl?: string | undefined;
  decoderCount: number;
}

/** Resolves with an engine named 'none', and does not reject, when PocketSphinx cannot be loaded. */
export async function createSpeechEngine({ voskUrl, decoderCount }: SpeechSettings): Promise<SpeechEngine> {
  return voskUrl ? createVoskEngine(voskUrl, decoderCount) : createSphinxEngine(decoderCount);
}
