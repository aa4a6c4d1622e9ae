import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXTRA_PRONUNCIATIONS } from '../commandModel/phrases/pronunciations';
import { MixedLanguageModel } from './MixedLanguageModel';
import { type Pointer, requirePointer, type SphinxLibrary } from './sphinxLibrary';
import { runWithTemporaryFile } from './temporaryFile';

const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const ACOUSTIC_MODEL_DIRECTORY = join(MODEL_DIRECTORY, 'en-us');
const GENERAL_MODEL_PATH = join(MODEL_DIRECTORY, 'en-us.lm.bin');
export const DICTIONARY_PATH = join(MODEL_DIRECTORY, 'cmudict-en-us.dict');

const SEARCH_OPTIONS = {
  // Unbounded, the search falls behind real time in noise.
  '-maxhmmpf': '3000',
  '-maxwpf': '10',
};

const SEARCH_NAME = 'mixed';

// "-cmninit 41.00,-5.29,-0.12"
const INITIAL_MEAN_OPTION = /^-cmninit (\S+)/m;

interface LoadedDecoder {
  decoder: Pointer;
  languageModel: MixedLanguageModel;
  /** The cepstral mean of the acoustic model's training data. */
  priorMean: number[];
}

/** Loads a decoder that mixes the general and command language models and expects normalised cepstra. */
export function loadDecoder(library: SphinxLibrary): LoadedDecoder {
  const featureOptions = readFileSync(join(ACOUSTIC_MODEL_DIRECTORY, 'feat.params'), 'utf8');
  const priorMean = INITIAL_MEAN_OPTION.exec(featureOptions)?.[1]?.split(',').map(Number);
  if (!priorMean) throw new Error(`feat.params in ${ACOUSTIC_MODEL_DIRECTORY} has no -cmninit`);

  // The model's own feat.params would override a "-cmn" argument, so the decoder reads an edited copy.
  const decoder = runWithTemporaryFile(featureOptions.replace(/^-cmn \w+/m, '-cmn none'), (path) =>
    initDecoder(library, {
      '-hmm': ACOUSTIC_MODEL_DIRECTORY,
      '-dict': DICTIONARY_PATH,
      '-featparams': path,
      ...SEARCH_OPTIONS,
    }),
  );
  for (const [word, phones] of Object.entries(EXTRA_PRONUNCIATIONS))
    library.ps_add_word(decoder, word, phones, 0);

  const languageModel = new MixedLanguageModel(library, decoder, GENERAL_MODEL_PATH);
  library.ps_set_lm(decoder, SEARCH_NAME, languageModel.pointer);
  library.ps_set_search(decoder, SEARCH_NAME);
  return { decoder, languageModel, priorMean };
}

function initDecoder(library: SphinxLibrary, options: Record<string, string>): Pointer {
  const argv = ['snapdue', ...Object.entries(options).flat()];
  const config = library.cmd_ln_parse_r(null, library.ps_args(), argv.length, argv, 1);
  return requirePointer(library.ps_init(requirePointer(config, 'its options')), ACOUSTIC_MODEL_DIRECTORY);
}
