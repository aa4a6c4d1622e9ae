/** Stands for any word that only the general model knows. It is counted, but not written to the model. */
export const ANY_WORD = '*';

export const SENTENCE_START = '<s>';
const SENTENCE_END = '</s>';

// The share of probability that a history of 0, 1 or 2 words leaves to the next shorter history. The
// sentences are sampled, so their counts say nothing about how often real speech departs from them.
const BACKOFF_WEIGHTS = [0.001, 0.1, 0.3];
const MAX_HISTORY_LENGTH = BACKOFF_WEIGHTS.length - 1;

/** The words that follow one history. */
interface Successors {
  history: string[];
  counts: Map<string, number>;
  totalCount: number;
}

/** Estimates an interpolated trigram model from `sentences`, in the ARPA text format. */
export function formatArpaModel(sentences: string[][]): string {
  const successorsByHistory = countSuccessors(sentences);
  const vocabularySize = successorsByHistory.get('')?.counts.size ?? 0;

  function getProbability(history: string[], word: string): number {
    // The decoder has no history after a word that this model lacks, so unigrams describe what follows
    // ANY_WORD ("tomorrow", "at"), and not how common each word is.
    const successors = successorsByHistory.get(history.length === 0 ? ANY_WORD : history.join(' '));
    const frequency = (successors?.counts.get(word) ?? 0) / (successors?.totalCount ?? 1);
    const backoffProbability =
      history.length === 0 ? 1 / vocabularySize : getProbability(history.slice(1), word);
    const backoffWeight = BACKOFF_WEIGHTS[history.length] ?? 0;
    return (1 - backoffWeight) * frequency + backoffWeight * backoffProbability;
  }

  function formatEntry(history: string[], word: string): string {
    const backoffWeight = BACKOFF_WEIGHTS[history.length + 1];
    const entry = [formatLogarithm(getProbability(history, word)), ...history, word].join(' ');
    return backoffWeight === undefined ? entry : `${entry} ${formatLogarithm(backoffWeight)}`;
  }

  const sections: string[][] = [[formatEntry([], SENTENCE_START)], [], []];
  for (const { history, counts } of successorsByHistory.values()) {
    for (const word of counts.keys()) {
      if (![...history, word].includes(ANY_WORD)) sections[history.length]?.push(formatEntry(history, word));
    }
  }

  return [
    '\\data\\',
    ...sections.map((entries, index) => `ngram ${index + 1}=${entries.length}`),
    ...sections.map((entries, index) => `\n\\${index + 1}-grams:\n${entries.join('\n')}`),
    '\n\\end\\\n',
  ].join('\n');
}

/** The key is the history's words joined by spaces. */
function countSuccessors(sentences: string[][]): Map<string, Successors> {
  const successorsByHistory = new Map<string, Successors>();

  function addSuccessor(history: string[], word: string): void {
    const key = history.join(' ');
    const successors = successorsByHistory.get(key) ?? { history, counts: new Map(), totalCount: 0 };
    successors.counts.set(word, (successors.counts.get(word) ?? 0) + 1);
    successors.totalCount += 1;
    successorsByHistory.set(key, successors);
  }

  for (const sentence of sentences) {
    const precedingWords = [SENTENCE_START];
    for (const word of [...sentence, SENTENCE_END]) {
      for (let length = 0; length <= Math.min(MAX_HISTORY_LENGTH, precedingWords.length); length += 1) {
        addSuccessor(precedingWords.slice(precedingWords.length - length), word);
      }
      precedingWords.push(word);
    }
  }
  return successorsByHistory;
}

function formatLogarithm(probability: number): string {
  return Math.log10(probability).toFixed(4);
}
