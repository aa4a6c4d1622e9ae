import { capitalize } from '../capitalize';
import {
  CALENDAR_NOUN,
  CALENDAR_OBJECT_VERB,
  CALENDAR_VERB,
  CLOSING_COURTESY,
  COURTESY,
  CREATE_VERB,
  DANGLING_WORD,
  EMPTY_CLAUSE,
  ITEM_MODIFIER,
  ITEM_NOUN,
  OBLIGATION,
  REMIND_REQUEST,
  SUBJECT_LEAD_IN,
  TIMER_FILLER,
  TIMER_NOUN,
  WAKE_REQUEST,
} from './keywords/requestWords';
import { compilePhrase, MASK, stripAffixes } from './patterns';

const REMIND = compilePhrase(`(?:don't forget to )?${REMIND_REQUEST}`);
// "set up a new reminder", or "an alarm" at the start
const CREATE = compilePhrase(
  `(?:${CREATE_VERB} |^)(?:${ITEM_MODIFIER} ){0,5}${ITEM_NOUN}(?: set)?(?: for me)?`,
);
const WAKE = compilePhrase(WAKE_REQUEST);
const DESTINATION = `(?:to|on|in|into|onto) (?:(?:my|the|our|${MASK}) (?:\\w+ )?)?`;
// "to my work calendar", "mark my calendar"
const CALENDAR = compilePhrase(
  `(?:${DESTINATION}|(?:^|${CALENDAR_OBJECT_VERB} )(?:my |the )?(?=calendar))${CALENDAR_NOUN}(?: with)?`,
);
const PREAMBLE = compilePhrase(`^(?:${COURTESY}|${OBLIGATION}|i(?:'d| would|'ll)?(?= (?:like|need|want) ))`);
const CALENDAR_COMMAND = compilePhrase(`^${CALENDAR_VERB}`);
const CALENDAR_OBJECT_COMMAND = compilePhrase(`^(?:${CALENDAR_VERB}|${CALENDAR_OBJECT_VERB})`);
const LEAD_IN = compilePhrase(`^(?:${OBLIGATION}|${SUBJECT_LEAD_IN}|please|need|want|like)`);
const CLAUSE_TAIL = compilePhrase(`(?:${CLOSING_COURTESY}|${DANGLING_WORD})$`);
const EMPTY = compilePhrase(`^(?:(?:and|to|that|about|of|${COURTESY}) )*(?:${EMPTY_CLAUSE}|${COURTESY})?$`);
const TIMER = compilePhrase(TIMER_NOUN, 'g');
const LABEL_EDGE = compilePhrase(
  `^(?:${COURTESY}|${OBLIGATION}|${TIMER_FILLER})|(?:${CLOSING_COURTESY}|${TIMER_FILLER})$`,
);

function formatTitle(text: string): string {
  // "iPhone" keeps its own capitals.
  return /^.[A-Z]/.test(text) ? text : capitalize(text);
}

function splitClauses(text: string): string[] {
  return text.split(MASK).map((clause) => clause.replace(/[\s.!?]+$/, ''));
}

/** Joins what is left between the masks, without the words that only connected it to the request. */
function joinClauses(text: string): string {
  return splitClauses(text).reduce((subject, rawClause) => {
    const clause = stripAffixes(subject ? rawClause : stripAffixes(rawClause, LEAD_IN), CLAUSE_TAIL);
    return EMPTY.test(clause) ? subject : `${subject} ${clause}`.trim();
  }, '');
}

function removeRequestWords(text: string): string {
  const command = stripAffixes(text, PREAMBLE);
  const verb = CALENDAR.test(command) ? CALENDAR_OBJECT_COMMAND : CALENDAR_COMMAND;
  const clauses = command.replace(CREATE, MASK).replace(CALENDAR, MASK).replace(WAKE, MASK).split(MASK);
  return clauses
    .map((clause) => (EMPTY.test(clause.trim()) ? '' : stripAffixes(clause, PREAMBLE).replace(verb, '')))
    .join(MASK);
}

/** Returns what a reminder is about, or ''. In `maskedText`, each timing phrase is one mask character. */
export function extractSubject(maskedText: string): string {
  const remindMatch = REMIND.exec(maskedText);
  const textBefore = maskedText.slice(0, remindMatch?.index);
  const textAfter = remindMatch ? maskedText.slice(remindMatch.index + remindMatch[0].length) : '';
  return formatTitle(
    joinClauses(textAfter.replace(CALENDAR, MASK)) || joinClauses(removeRequestWords(textBefore)),
  );
}

/** Returns what a timer is for, or ''. In `maskedText`, each timing phrase is one mask character. */
export function extractTimerLabel(maskedText: string): string {
  const clauses = splitClauses(maskedText.replace(TIMER, MASK)).map((clause) =>
    stripAffixes(clause, LABEL_EDGE),
  );
  return formatTitle(clauses.filter(Boolean).join(' '));
}
