import { durationSecSchema, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@snapdue/common/fields';
import type { RecognizedItem } from '@snapdue/common/recognition';
import { extractSubject, extractTimerLabel } from './extractSubject';
import { interpretUtterance, type Interpretation } from './interpretUtterance';
import { FREQUENCY_ADJECTIVE, NOT_AFTER_DETERMINER } from './keywords/calendarWords';
import { WAKE_REQUEST } from './keywords/requestWords';
import { CATEGORY_WORDS, COUNTDOWN_TYPE_WORDS } from './keywords/subjectWords';
import { compilePhrase } from './patterns';
import { resolveSchedule } from './timing/resolveSchedule';
import type { UncertainField } from './timing/Timing';

/** Without the word "timer", a longer text with a duration is more likely a remark than a request. */
const MAX_IMPLICIT_LABEL_WORD_COUNT = 6;

const WAKE = compilePhrase(WAKE_REQUEST);
const UNREAD_REPEAT = compilePhrase(
  `every|repeat(?:s|ing)?|recurring|${NOT_AFTER_DETERMINER}${FREQUENCY_ADJECTIVE}`,
);
const findCategory = createKeywordLookup(CATEGORY_WORDS);
const findTypeId = createKeywordLookup(COUNTDOWN_TYPE_WORDS);

function createKeywordLookup<Value>(entries: [Value, string][]): (text: string) => Value | undefined {
  const compiledEntries = entries.map(([value, source]) => ({ value, regex: compilePhrase(source) }));
  return (text) => compiledEntries.find(({ regex }) => regex.test(text))?.value;
}

function truncateTitle(subject: string): string {
  if (subject.length <= MAX_TITLE_LENGTH) {
    return subject;
  }
  const lastSpaceIndex = subject.lastIndexOf(' ', MAX_TITLE_LENGTH);
  return subject.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : MAX_TITLE_LENGTH);
}

function buildUncertainty(fields: UncertainField[]): Pick<RecognizedItem, 'uncertainFields'> {
  return fields.length > 0 ? { uncertainFields: [...new Set(fields)] } : {};
}

function buildNone(subject: string): RecognizedItem {
  return { kind: 'none', fields: subject ? { title: truncateTitle(subject) } : {} };
}

function buildCountdown({
  timing,
  maskedText,
  intent,
  normalized,
  uncertainFields,
}: Interpretation): RecognizedItem {
  const label = extractTimerLabel(maskedText);
  const { data: durationSec } = durationSecSchema.safeParse(timing.durationSec);
  const isRemark = intent === 'implicit' && label.split(' ').length > MAX_IMPLICIT_LABEL_WORD_COUNT;
  if (durationSec === undefined || isRemark) {
    return buildNone(label);
  }
  const typeId = findTypeId(normalized.text);
  return {
    kind: 'countdown',
    fields: { durationSec, ...(label && { label: truncateTitle(label) }), ...(typeId && { typeId }) },
    ...buildUncertainty(uncertainFields),
  };
}

/** Returns '' when a request with no subject is too thin: it needs request words and a clock time. */
function getDefaultTitle({ intent, timing, maskedText }: Interpretation): string {
  if (intent === 'implicit' || !timing.clock) {
    return '';
  }
  if (WAKE.test(maskedText)) {
    return 'Wake up';
  }
  return intent === 'reminder' ? 'Reminder' : 'Alarm';
}

function buildReminder(interpretation: Interpretation, now: Date): RecognizedItem {
  const { timing, maskedText, intent, normalized } = interpretation;
  const subject = intent === 'timer' ? extractTimerLabel(maskedText) : extractSubject(maskedText);
  const title = truncateTitle(subject) || getDefaultTitle(interpretation);
  const schedule = resolveSchedule(timing, { now, text: normalized.text, isAlarm: intent === 'alarm' });
  if (!schedule || !title) {
    return buildNone(subject);
  }

  const uncertainFields = [...interpretation.uncertainFields, ...schedule.uncertainFields];
  if (timing.repeat === undefined && UNREAD_REPEAT.test(maskedText)) {
    uncertainFields.push('repeat');
  }
  // The note keeps what the fields cannot hold.
  const isIncomplete = subject.length > MAX_TITLE_LENGTH || uncertainFields.includes('repeat');
  return {
    kind: 'reminder',
    fields: {
      title,
      ...schedule.fields,
      category: findCategory(subject) ?? 'general',
      ...(isIncomplete && { note: normalized.text.slice(0, MAX_NOTE_LENGTH) }),
    },
    ...buildUncertainty(uncertainFields),
  };
}

/**
 * Turns a spoken or typed English request into a countdown or a reminder. A question, a cancellation, a thin
 * request and text over `MAX_UTTERANCE_LENGTH` give `none`. `locale` decides the order of "3/4".
 */
export function parseUtterance(text: string, now: Date, locale: string): RecognizedItem {
  const interpretation = interpretUtterance(text, now, locale);
  if (interpretation.intent === 'nonRequest') {
    return buildNone('');
  }
  return interpretation.isCountdown ? buildCountdown(interpretation) : buildReminder(interpretation, now);
}
