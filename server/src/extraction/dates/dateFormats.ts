import { MONTH_CODES, MONTH_PATTERN } from './calendarNames';
import type { Certainty } from './matchFormats';

/** The meaning of a format's capture groups in order: `dmy` is day, month, year. */
export type FieldOrder = 'dmy' | 'mdy' | 'ymd' | 'dm' | 'md' | 'my' | 'ym';

interface DateFormat {
  pattern: RegExp;
  orders: FieldOrder[];
  certainty: Certainty;
  /** The format assumes that OCR lost or misread a separator. */
  isDamaged: boolean;
}

// Not inside a number, but after the time in "12:45/07 AUG".
const START = '(?:(?<!\\d|\\d[:/.-])|(?<=\\d:\\d\\d[/-]))';
const CLOCK_TIME = '\\d{2}:\\d{2}';
const NO_UNIT = '(?! ?(?:tab|cap|mg|ml|kg|oz\\b|g\\b))';
// A clock time may follow without a space, because OCR often loses it.
const END = `${NO_UNIT}(?:(?![\\d:])|(?=${CLOCK_TIME})|(?=:\\D))`;
const PARTIAL_END = `${NO_UNIT}(?![\\d%]|[:/.-]\\d| ?[ap]m\\b)`;
const NO_CURRENCY = '(?<![$£€¥₹] ?)';

const NUMBER = '(\\d{1,2})';
const PAIR = '(\\d{2})';
const YEAR = '((?:19|20)\\d{2})(?!:\\d{2}(?![.\\d]))';
const SHORT_YEAR = `${PAIR}(?! ?[ap]m\\b|\\.\\d{2}\\b)${END}`;
const MINGUO_YEAR = '(1[0-3]\\d)';
const SEPARATOR = ' ?[/.-] ?';
const NOISY_SEPARATOR = '(?: ?[/.,:·-] ?| )';
// A slash is misread as 1 or 7.
const DAMAGED_SEPARATOR = '[/.17 -]?';

const MONTH = `(${MONTH_PATTERN})(?:(?![a-z])|(?=at\\d))`;
const WORD_START =
  '(?:(?<![a-z])|(?<=by|exp|bb|bbe|mfg|mfd|date|before|end|due|on|to|day|tue|wed|thu|fri|sat|sun))';
const DAY = `${NUMBER}(?: ?(?:st|nd|rd|th))?`;
const GAP = "[ /.,'-]{0,3}";

function defineFormat(
  source: string,
  orders: FieldOrder[],
  certainty: Certainty = 'certain',
  isDamaged = false,
): DateFormat {
  return { pattern: new RegExp(source, 'gi'), orders, certainty, isDamaged };
}

/** In order of priority: text that one format has matched is hidden from the later ones. */
export const DATE_FORMATS: DateFormat[] = [
  // "2027年3月15日", "民國116年3月15日"
  defineFormat(`(20\\d{2}|1[0-3]\\d|\\d{2}) ?年 ?${NUMBER} ?月 ?${NUMBER} ?[日号號]?`, ['ymd']),
  // "2027年3月"
  defineFormat(`${YEAR} ?年 ?${NUMBER} ?月?`, ['ym']),
  // "3月15日"
  defineFormat(`${NUMBER} ?月 ?${NUMBER} ?[日号號]?`, ['md']),
  // "15th of March, 2027"
  defineFormat(`${START}${DAY}${GAP}(?:of )?${MONTH}${GAP}${YEAR}`, ['dmy']),
  // "March 15, 2027", "MAR152027"
  defineFormat(`${WORD_START}${MONTH}${GAP}${DAY}${GAP}${YEAR}`, ['mdy']),
  // "2027 MAR 15", "2027 MR 15"
  defineFormat(`${START}${YEAR}${GAP}(${MONTH_PATTERN}|${MONTH_CODES.join('|')})${GAP}${NUMBER}${END}`, [
    'ymd',
  ]),
  // "15MAR27"
  defineFormat(`${START}${NUMBER}${MONTH}${PAIR}${END}`, ['dmy', 'ymd']),
  // "15 MAR 27", but not the seat in "15 MAR 27A"
  defineFormat(`${START}${DAY}[ /.-]{1,2}${MONTH}${GAP}${SHORT_YEAR}(?![a-k]\\b)`, ['dmy', 'ymd']),
  // "MAR 2027"
  defineFormat(`${WORD_START}(?<!\\b\\d{1,2})${MONTH}${GAP}(20\\d{2})(?!\\d)`, ['my']),
  // "MAR 15 27", "MAR1527"
  defineFormat(`${WORD_START}(?<!\\b\\d{1,2})${MONTH}${GAP}(\\d{2}|\\d(?!\\d))${GAP}${SHORT_YEAR}`, ['mdy']),
  // "2027-03-15", "2027.03.1508:30"
  defineFormat(`(?<!\\d)${YEAR}${SEPARATOR}${NUMBER}${SEPARATOR}${NUMBER}(?!:)`, ['ymd']),
  // "15/03/2027"
  defineFormat(`(?<!\\d)${NUMBER}${SEPARATOR}${NUMBER}${SEPARATOR}${YEAR}`, ['dmy', 'mdy']),
  // "116/03/15"
  defineFormat(`${START}${MINGUO_YEAR}[/.]${PAIR}[/.]${PAIR}${END}`, ['ymd'], 'probable'),
  // "15/03/27"
  defineFormat(`(?<!\\d|\\d:)${NUMBER} ?/ ?${NUMBER} ?/ ?${PAIR}${END}`, ['dmy', 'mdy', 'ymd']),
  // "15.03.27", but not a part of the sort code or shelf code "12-03-27-4"
  defineFormat(`${START}${NUMBER}${SEPARATOR}${NUMBER}${SEPARATOR}${PAIR}${END}(?![.-]\\d)`, [
    'dmy',
    'mdy',
    'ymd',
  ]),
  // "15 March", "15MAR"
  defineFormat(`${START}${DAY}[ /.-]?(?:of )?${MONTH}`, ['dm']),
  // "March 15th"
  defineFormat(`${WORD_START}${MONTH}${GAP}${NUMBER} ?(?:st|nd|rd|th)`, ['md']),
  // "MAR 27"
  defineFormat(`${WORD_START}${MONTH}${GAP}${NUMBER}${END}`, ['md', 'my']),
  // "2027 03 15", "2027.03,15"
  defineFormat(`${START}${YEAR}${NOISY_SEPARATOR}${PAIR}${NOISY_SEPARATOR}${PAIR}(?!:)`, ['ymd'], 'probable'),
  // "15 03 2027"
  defineFormat(
    `${START}${PAIR}${NOISY_SEPARATOR}${PAIR}${NOISY_SEPARATOR}${YEAR}`,
    ['dmy', 'mdy'],
    'probable',
  ),
  // "20270315", "2027.0315"
  defineFormat(`${START}(20\\d{2})[/. -]?${PAIR}[/. -]?${PAIR}${END}`, ['ymd'], 'probable'),
  // "15032027"
  defineFormat(`${START}${PAIR}${PAIR}(20\\d{2})${END}`, ['dmy', 'mdy'], 'probable'),
  // "1503/2027"
  defineFormat(`${START}${PAIR}[/. -]?${PAIR}[/. -]?(20\\d{2})${END}`, ['dmy', 'mdy'], 'possible'),
  // "0371572027"
  defineFormat(
    `${START}${PAIR}${DAMAGED_SEPARATOR}${PAIR}${DAMAGED_SEPARATOR}(20\\d{2})`,
    ['dmy', 'mdy'],
    'possible',
    true,
  ),
  // "2027103115", "202703150830"
  defineFormat(
    `${START}(20\\d{2})${DAMAGED_SEPARATOR}${PAIR}${DAMAGED_SEPARATOR}${PAIR}`,
    ['ymd'],
    'possible',
    true,
  ),
  // "03/2027"
  defineFormat(`${START}${NUMBER}${SEPARATOR}(20\\d{2})(?!\\d)`, ['my'], 'probable'),
  // "2027.03"
  defineFormat(`${START}${NO_CURRENCY}(20\\d{2})${SEPARATOR}${NUMBER}${PARTIAL_END}`, ['ym'], 'probable'),
  // "15 03 27"
  defineFormat(`${START}${PAIR}[ .,/-]${PAIR}[ .,/-]${PAIR}${END}`, ['dmy', 'mdy', 'ymd'], 'probable'),
  // "03 2027", "0372027"
  defineFormat(`${START}${PAIR}[ ,17]?(20[2-4]\\d)${END}`, ['my'], 'possible', true),
  // "202703"
  defineFormat(`${START}(20[2-4]\\d) ?${PAIR}${END}`, ['ym'], 'possible'),
  // "150327"
  defineFormat(`${START}${PAIR}${PAIR}${PAIR}${END}`, ['dmy', 'mdy', 'ymd'], 'possible'),
  // "03/15127", "0315/27"
  defineFormat(
    `${START}(?=\\d*/)${PAIR}${DAMAGED_SEPARATOR}${PAIR}${DAMAGED_SEPARATOR}${PAIR}${END}`,
    ['dmy', 'mdy', 'ymd'],
    'possible',
    true,
  ),
  // "15.0327"
  defineFormat(`${START}${PAIR}\\.${PAIR}${PAIR}${END}`, ['dmy', 'mdy', 'ymd'], 'possible', true),
  // "03/15/202", cut off by the curve of a lid
  defineFormat(`${START}${PAIR}[/.-]${PAIR}[/.-]2(?:0\\d)?(?!\\d)`, ['dm', 'md'], 'probable', true),
  // "03.15" in the dairy stamp "03.15 A 09:11"
  defineFormat(`${START}${PAIR}\\.${PAIR}(?=[ a-z]{0,4}${CLOCK_TIME})`, ['dm', 'md'], 'probable'),
  // "03/27", "03-15"
  defineFormat(
    `${START}${PAIR}[/-]${PAIR}(?:${PARTIAL_END}|(?=${CLOCK_TIME}))`,
    ['dm', 'md', 'my'],
    'probable',
  ),
  // "3/15", and "11/25" in "11/25.10 TABS"
  defineFormat(`${START}${NUMBER} ?/ ?${NUMBER}(?![\\d/])`, ['dm', 'md', 'my'], 'possible'),
  // "15.03"
  defineFormat(`${START}${NO_CURRENCY}${PAIR}\\.${PAIR}${PARTIAL_END}`, ['dm', 'md', 'my'], 'possible'),
];
