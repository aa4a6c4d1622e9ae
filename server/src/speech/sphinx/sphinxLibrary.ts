import koffi, { type KoffiFunction } from 'koffi';

// These are the prototypes of PocketSphinx 5prealpha, as Debian and Ubuntu package it. Version 5 differs.
const POCKETSPHINX_PROTOTYPES = {
  ps_args: 'void *ps_args()',
  ps_init: 'void *ps_init(void *config)',
  ps_add_word: 'int ps_add_word(void *decoder, const char *word, const char *phones, int update)',
  ps_get_config: 'void *ps_get_config(void *decoder)',
  ps_get_fe: 'void *ps_get_fe(void *decoder)',
  ps_get_logmath: 'void *ps_get_logmath(void *decoder)',
  ps_set_lm: 'int ps_set_lm(void *decoder, const char *name, void *model)',
  ps_set_search: 'int ps_set_search(void *decoder, const char *name)',
  ps_start_stream: 'int ps_start_stream(void *decoder)',
  ps_start_utt: 'int ps_start_utt(void *decoder)',
  ps_process_cep: 'int ps_process_cep(void *decoder, void *frames, int count, int no_search, int full_utt)',
  ps_end_utt: 'int ps_end_utt(void *decoder)',
  ps_get_hyp: 'const char *ps_get_hyp(void *decoder, void *score)',
};

const SPHINXBASE_PROTOTYPES = {
  err_set_logfp: 'void err_set_logfp(void *stream)',
  cmd_ln_parse_r:
    'void *cmd_ln_parse_r(void *config, void *definitions, int argc, const char **argv, int strict)',
  ngram_model_read: 'void *ngram_model_read(void *config, const char *path, int type, void *logmath)',
  ngram_model_set_init:
    'void *ngram_model_set_init(void *config, void **models, const char **names, const float *weights, int count)',
  fe_process_utt:
    'int fe_process_utt(void *fe, const int16_t *samples, size_t count, _Out_ void **frames, _Out_ int *frame_count)',
  ngram_model_set_select: 'void *ngram_model_set_select(void *set, const char *name)',
  ngram_model_set_interp: 'void *ngram_model_set_interp(void *set, const char **names, const float *weights)',
  ngram_prob: 'int ngram_prob(void *model, const char **word_then_history, int count)',
  fe_create_2d: 'void *fe_create_2d(int row_count, int column_count, int element_bytes)',
  fe_free_2d: 'void fe_free_2d(void *frames)',
};

/** An opaque C pointer. */
export type Pointer = object;

export type SphinxLibrary = Record<
  keyof typeof POCKETSPHINX_PROTOTYPES | keyof typeof SPHINXBASE_PROTOTYPES,
  KoffiFunction
>;

/** Throws when a shared library is not installed. */
export function loadSphinxLibrary(): SphinxLibrary {
  const library = {
    ...bindFunctions('libpocketsphinx.so.3', POCKETSPHINX_PROTOTYPES),
    ...bindFunctions('libsphinxbase.so.3', SPHINXBASE_PROTOTYPES),
  };
  // The library's log contains the recognised words.
  library.err_set_logfp(null);
  return library;
}

/** The library reports a failed load as a null pointer, and crashes when it is handed one. */
export function requirePointer(pointer: Pointer | null, description: string): Pointer {
  if (pointer === null) throw new Error(`PocketSphinx could not load ${description}`);
  return pointer;
}

function bindFunctions<Name extends string>(
  fileName: string,
  prototypes: Record<Name, string>,
): Record<Name, KoffiFunction> {
  const library = koffi.load(fileName);
  const entries = Object.entries<string>(prototypes).map(([name, prototype]) => [
    name,
    library.func(prototype),
  ]);
  return Object.fromEntries(entries);
}
