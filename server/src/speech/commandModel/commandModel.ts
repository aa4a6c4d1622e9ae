import { ANY_WORD, formatArpaModel } from './arpa';
import { type Grammar, sampleSentences } from './grammar';
import { COMMAND_RULES } from './phrases/commands';
import { SUBJECT_RULES } from './phrases/subjects';
import { TASK_RULES } from './phrases/tasks';
import { TIME_RULES } from './phrases/times';

const SENTENCE_COUNT = 40_000;

const COMMAND_GRAMMAR: Grammar = {
  ...COMMAND_RULES,
  ...TASK_RULES,
  ...SUBJECT_RULES,
  ...TIME_RULES,
  anyWord: [ANY_WORD],
};

/** Builds the language model of Snapdue's commands from the phrase lists, in the ARPA text format. */
export function buildCommandModel(): string {
  return formatArpaModel(sampleSentences(COMMAND_GRAMMAR, 'sentence', SENTENCE_COUNT));
}
