import {
  ASSISTANT_COMMANDS,
  ASSISTANT_OPENER,
  OBJECT_BOUNDARY,
  OWN_TASK_MARKER,
  VERB_PARTICLE,
} from './keywords/assistantWords';
import {
  CANCEL_WORD,
  COPULA,
  MANAGE_SUFFIX,
  MANAGE_VERB,
  MANAGED_NOUN,
  OTHER_OPENER,
  OTHER_TOPIC,
  PLAN_COMPLEMENT,
  QUERY_PHRASE,
  QUESTION_OPENER,
  QUESTION_WORD,
  REMARK,
  TASK_VERB,
  TIMER_ADJUSTMENT,
  WITHDRAWAL,
} from './keywords/nonRequestWords';
import {
  CALENDAR_NOUN,
  CALENDAR_VERB,
  COURTESY,
  CREATE_VERB,
  ITEM_MODIFIER,
  ITEM_NOUN,
  OBLIGATION,
  REMIND_REQUEST,
  TIMER_NOUN,
  WAKE_REQUEST,
} from './keywords/requestWords';
import { CLAUSE_END, compilePhrase, MASK, stripAffixes } from './patterns';

/** `implicit` names a task or an event with no request words: "dentist on friday". */
export type Intent = 'timer' | 'alarm' | 'reminder' | 'implicit' | 'nonRequest';

const PREAMBLE = compilePhrase(`^(?:${COURTESY}|${OBLIGATION})`);
const CALENDAR_COMMAND = compilePhrase(`^${CALENDAR_VERB}`);
const REMIND = compilePhrase(REMIND_REQUEST);
const CREATE = compilePhrase(`${CREATE_VERB} (?:${ITEM_MODIFIER} ){0,5}(?:${ITEM_NOUN}|${TIMER_NOUN})`);

// The intent whose words come first applies: "remind me to buy a timer" is a reminder.
const INTENT_MARKERS: [Intent, RegExp][] = [
  ['timer', compilePhrase(TIMER_NOUN)],
  ['alarm', compilePhrase(`alarms?|${WAKE_REQUEST}`)],
  ['reminder', compilePhrase(`${REMIND_REQUEST}|reminder|(?!^schedule)${CALENDAR_NOUN}`)],
];

const ELAPSED_CLAUSE = `(?:it(?:'s| has) been ${MASK}|${MASK} (?:(?:is|are) (?:up|over)|has|have))`;
// "tell me when 5 minutes are up"
const ELAPSED_REQUEST = compilePhrase(`^(?:(?:\\w+ me|(?:let me )?know) )?(?:when|once) ${ELAPSED_CLAUSE}`);
const QUESTION = compilePhrase(`^(?:${MASK},? )*(?:${QUESTION_WORD}|${QUESTION_OPENER})`);
// "when it is 5 pm, remind me" and "tomorrow is my birthday" only look like questions.
const FALSE_QUESTION = compilePhrase(`^when (?:it|i|the)\\b.* ${REMIND_REQUEST}|^${MASK} is(?! it| there)`);
// "remind me what I have tomorrow"
const RECALL = compilePhrase(
  `${REMIND_REQUEST} (?:again |of |about )?(?:(?!when (?:it|i|${MASK}))${QUESTION_WORD}|if (?:i have|there|my)|` +
    `(?:all|any|my) (?:\\w+ ){0,2}(?:reminders|alarms|events|schedule|calendar))`,
);
const WITHDRAWN = compilePhrase(`${WITHDRAWAL}|${TIMER_ADJUSTMENT}`);
const MANAGEMENT = compilePhrase(`^(?:${MASK},? )*${MANAGE_VERB}\\b.*\\b${MANAGED_NOUN}|${MANAGE_SUFFIX}`);
const QUERY_OR_CANCELLATION = compilePhrase(`${QUERY_PHRASE}|${CANCEL_WORD}`);
const PAST_OR_OPINION = compilePhrase(`^(?=i |we )${REMARK}|went off`);
const CONVERSATION = compilePhrase(
  `^${OTHER_OPENER}|${OTHER_TOPIC}|${REMARK}|${COPULA} (?!${PLAN_COMPLEMENT}(?!\\w))\\S+`,
);
const TASK = compilePhrase(`^(?:${MASK},? )*${TASK_VERB}`);
const OBJECT_MODIFIERS = `(?:(?!${OBJECT_BOUNDARY} )[\\w'-]+ ){0,4}`;
// The object is the last word of its phrase: "book a car", but not "book a car service".
const OBJECT_END = `(?:${CLAUSE_END}|(?= (?:${OBJECT_BOUNDARY}|${VERB_PARTICLE})\\b))`;
const VERB_OBJECT_PAIRS = ASSISTANT_COMMANDS.map(([verb, object]) => `${verb} ${OBJECT_MODIFIERS}${object}`);
// "book a cheap flight", "turn off the kitchen lights"
const ASSISTANT_COMMAND = compilePhrase(
  `^(?:${MASK},? )*(?:${ASSISTANT_OPENER}|(?:${VERB_OBJECT_PAIRS.join('|')})${OBJECT_END})`,
);
const OWN_TASK = compilePhrase(OWN_TASK_MARKER);

function findMarkedIntent(command: string): Intent | undefined {
  const markers = INTENT_MARKERS.map(([intent, regex]) => ({ intent, index: command.search(regex) }));
  return markers.filter(({ index }) => index >= 0).sort((a, b) => a.index - b.index)[0]?.intent;
}

function isNonRequest(command: string): boolean {
  // What follows the request words is the subject, and may say anything: "remind me to cancel the meeting".
  const [textBeforeRemind = ''] = command.split(REMIND);
  const [textBeforeCreate = ''] = textBeforeRemind.split(CREATE);
  const textBeforeRequest = CALENDAR_COMMAND.test(command) ? '' : textBeforeCreate;
  const hasRemindRequest = textBeforeRemind !== command;
  return (
    (QUESTION.test(command) && !FALSE_QUESTION.test(command)) ||
    RECALL.test(command) ||
    WITHDRAWN.test(command) ||
    MANAGEMENT.test(textBeforeRemind) ||
    QUERY_OR_CANCELLATION.test(textBeforeRequest) ||
    (!hasRemindRequest && PAST_OR_OPINION.test(command) && !/[,.] |\b(?:so|please|can you)\b/i.test(command))
  );
}

/** Decides what the speaker asks for. In `maskedText`, each timing phrase is one mask character. */
export function classifyIntent(maskedText: string): Intent {
  const command = stripAffixes(maskedText, PREAMBLE);
  if (ELAPSED_REQUEST.test(command)) {
    return 'timer';
  }
  if (isNonRequest(command)) {
    return 'nonRequest';
  }
  const isConversation =
    (CONVERSATION.test(command) && !TASK.test(command)) || (command === maskedText && command.endsWith('?'));
  const isAssistantCommand = ASSISTANT_COMMAND.test(command) && !OWN_TASK.test(maskedText);
  const unmarkedIntent = isConversation || isAssistantCommand ? 'nonRequest' : 'implicit';
  return (
    findMarkedIntent(command) ??
    (CREATE.test(command) || CALENDAR_COMMAND.test(command) ? 'reminder' : unmarkedIntent)
  );
}
