// "-0.3010 call dad -0.5229": a log probability, the words, and an optional back-off weight.
const ENTRY = /^(-?\d+\.\d+) (.+?)(?: -?\d+\.\d+)?$/gm;

/** Maps each n-gram of an ARPA model to its probability. */
export function parseArpaEntries(arpa) {
  return new Map(
    [...arpa.matchAll(ENTRY)].map(([, logProbability, ngram]) => [ngram, 10 ** Number(logProbability)]),
  );
}
