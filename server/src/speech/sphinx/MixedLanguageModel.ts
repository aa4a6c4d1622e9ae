import { SENTENCE_START } from '../commandModel/arpa';
import { buildCommandModel } from '../commandModel/commandModel';
import { type Pointer, requirePointer, type SphinxLibrary } from './sphinxLibrary';
import { runWithTemporaryFile } from './temporaryFile';

const DETECT_FILE_TYPE = 0;
const GENERAL_MODEL_NAME = 'general';
// The library returns probabilities as logarithms to this base.
const LOG_BASE = 1.0001;
// Keeps one rare word of the phrase lists from outweighing the rest of a sentence.
const MIN_GENERAL_PROBABILITY = 1e-5;

/** The general English model and the command model, as one model for the decoder. */
export class MixedLanguageModel {
  readonly pointer: Pointer;
  private readonly generalModel: Pointer;
  private readonly commandModel: Pointer;

  constructor(
    private readonly library: SphinxLibrary,
    decoder: Pointer,
    generalModelPath: string,
  ) {
    const config = library.ps_get_config(decoder);
    const logMath = library.ps_get_logmath(decoder);
    const readModel = (path: string): Pointer =>
      requirePointer(library.ngram_model_read(config, path, DETECT_FILE_TYPE, logMath), path);
    this.generalModel = readModel(generalModelPath);
    this.commandModel = runWithTemporaryFile(buildCommandModel(), readModel);

    // The library adds the two probabilities after raising each to the language weight (6.5). So a word
    // gets about the higher of its two scores, and these weights have little effect.
    const models = [this.generalModel, this.commandModel];
    const names = [GENERAL_MODEL_NAME, 'commands'];
    this.pointer = library.ngram_model_set_init(config, models, names, [0.5, 0.5], models.length);
  }

  enableCommandModel(): void {
    this.library.ngram_model_set_interp(this.pointer, null, null);
  }

  disableCommandModel(): void {
    this.library.ngram_model_set_select(this.pointer, GENERAL_MODEL_NAME);
  }

  /** Whether an even mix of both models predicts `transcript` better than the general model alone. */
  isCommand(transcript: string): boolean {
    const words = [SENTENCE_START, ...transcript.split(' ')];
    let logLikelihoodRatio = 0;
    for (let index = 1; index < words.length; index += 1) {
      const trigram = words.slice(Math.max(0, index - 2), index + 1);
      const generalProbability = Math.max(
        this.getProbability(this.generalModel, trigram),
        MIN_GENERAL_PROBABILITY,
      );
      const mixedProbability = (generalProbability + this.getProbability(this.commandModel, trigram)) / 2;
      logLikelihoodRatio += Math.log(mixedProbability / generalProbability);
    }
    return logLikelihoodRatio > 0;
  }

  private getProbability(model: Pointer, ngram: string[]): number {
    return LOG_BASE ** this.library.ngram_prob(model, ngram.toReversed(), ngram.length);
  }
}
