import type { Repeat } from '@snapdue/common/fields';
import type { TextRange } from '../normalizeText';

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';
export type UncertainField = 'date' | 'time' | 'repeat' | 'title' | 'durationSec';

export interface Clock {
  hour: number;
  minute: number;
  /** False when `hour` is 1 to 12 and may be am or pm. */
  is24Hour: boolean;
}

/** What one phrase, or all the phrases of an utterance, say about time. */
export interface Timing {
  /** Midnight of the day. An invalid Date stands for a day that does not exist, such as 30 February. */
  date?: Date;
  /** The step to the next day of the same name, for a `date` that was given as "Friday" or "the 5th". */
  dateCycle?: 'week' | 'month';
  clock?: Clock;
  dayPart?: DayPart;
  repeat?: Repeat;
  /** The days that a repeat names, as values of `Date.getDay`. */
  weekdays?: number[];
  repeatUntil?: Date;
  repeatDayCount?: number;
  durationSec?: number;
  /** How long before the date and time to remind. */
  leadSec?: number;
}

export interface TimingReading {
  timing: Timing;
  uncertainField?: UncertainField;
  /** True for a reading that yields to any other of the same field. */
  isWeak?: boolean;
  /** True when the words also stay in the title, as "daily" does in "daily standup". */
  isPartOfSubject?: boolean;
}

export type TimingPhrase = TimingReading & TextRange;

export interface TimingContext {
  today: Date;
  locale: string;
  hasRepeat: boolean;
}

export type Groups = Partial<Record<string, string>>;

export interface TimingRule {
  regex: RegExp;
  /** Takes the named groups of a lower-case match. Returns undefined to leave the match as ordinary text. */
  read: (groups: Groups, context: TimingContext) => TimingReading | undefined;
}
