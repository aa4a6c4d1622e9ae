import { findDates } from './findDates';
import { maskSpans, matchFormats, type Certainty, type Span } from './matchFormats';
import { CHINESE_NUMBER_PATTERN, parseChineseNumber } from './parseChineseNumber';
import { repairConfusions } from './repairConfusions';

export interface TimeMatch extends Span {
  /** `HH:mm` */
  time: string;
  certainty: Certainty;
  /** True for "7:30", which may be morning or evening; false for "07:30", "19:30" and "7:30 pm". */
  lacksMeridiem: boolean;
}

const AFTERNOON_WORDS = '下午|晚上|傍晚|晚|中午';
const DAY_PART = `(?:(?<dayPart>上午|早上|凌晨|早|${AFTERNOON_WORDS}) ?)`;
const START = '(?<![\\d$£€¥₹]|\\d[:.,])';
const HOUR = '(?<hour>\\d{1,2})';
const MINUTE = '(?<minute>[0-5]\\d)';
// A word may follow only where the spaces are lost on both sides: "7:00PMSHOW", not "7:00 Amsterdam".
const MERIDIEM = ' ?(?<meridiem>[ap])\\.? ?m(?:(?![a-z])|(?<=:\\d\\d[ap]m))\\.?';
// US airlines and railways print "1045A".
const SHORT_MERIDIEM = '(?<meridiem>[ap])(?![a-z\\d])';
// The "-4:00 pm" of "2:00-4:00 pm"
const RANGE_END = /^ ?(?:-|~|to) ?(?<hour>\d{1,2})(?:[:.]\d{2})? ?(?<meridiem>[ap])\.?m/i;

function defineFormat(source: string, certainty: Certainty): { pattern: RegExp; certainty: Certainty } {
  return { pattern: new RegExp(source, 'gi'), certainty };
}

const TIME_FORMATS = [
  // "下午3:30", "15:30:00", "3:30 p.m.", "3:30P"
  defineFormat(
    `${DAY_PART}?${START}${HOUR} ?[:;] ?${MINUTE}(?::\\d{2})?(?:${MERIDIEM}|(?<letter>[ap])(?![a-z\\d])|(?!\\d))`,
    'certain',
  ),
  // "3.30pm", "330 PM", "3pm"
  defineFormat(`${START}${HOUR}(?:[. ]?${MINUTE})??${MERIDIEM}`, 'certain'),
  // "下午三点半", "15时30分"
  defineFormat(
    `${DAY_PART}?(?<!\\d)(?<hour>${CHINESE_NUMBER_PATTERN})[点點时時](?:(?<half>半)|(?<minute>${CHINESE_NUMBER_PATTERN})分?)?`,
    'probable',
  ),
  // "15h30"
  defineFormat(`${START}(?<hour>\\d{2})h${MINUTE}(?![\\dm])`, 'probable'),
  // "1530 hrs"
  defineFormat(`${START}${HOUR}\\.?${MINUTE} ?(?:hrs|hours)`, 'probable'),
  // "1045A"
  defineFormat(`${START}(?<![a-z])${HOUR}${MINUTE}${SHORT_MERIDIEM}`, 'probable'),
  // "1530", "15.30"
  defineFormat(
    `${START}(?:(?<![a-z/-])|(?<=[a-z]{4}))(?<hour>\\d{2}|\\d(?=\\.))\\.?${MINUTE}(?![\\da-z/-]|\\.\\d)`,
    'possible',
  ),
];

/** The start of a range takes the meridiem of its end, unless the range crosses noon. */
function inferMeridiem(hour: number, followingText: string): string | undefined {
  const rangeEnd = RANGE_END.exec(followingText)?.groups;
  if (!rangeEnd) return undefined;
  return hour % 12 <= Number(rangeEnd.hour) % 12 ? rangeEnd.meridiem : 'a';
}

function parseTime(match: RegExpExecArray): Pick<TimeMatch, 'time' | 'lacksMeridiem'> | undefined {
  const {
    dayPart,
    hour: hourText = '',
    minute: minuteText = '0',
    half,
    meridiem,
    letter,
  } = match.groups ?? {};
  const printedHour = parseChineseNumber(hourText);
  const minute = half ? 30 : parseChineseNumber(minuteText);
  if (printedHour < 0 || printedHour > 23 || minute < 0 || minute > 59) return undefined;
  const isAfternoonWord =
    AFTERNOON_WORDS.split('|').includes(dayPart ?? '') && `${dayPart}${printedHour}` !== '中午11';
  const period =
    meridiem ??
    letter ??
    (dayPart && (isAfternoonWord ? 'p' : 'a')) ??
    inferMeridiem(printedHour, match.input.slice(match.index + match[0].length));
  const hour = period && printedHour <= 12 ? (printedHour % 12) + (/p/i.test(period) ? 12 : 0) : printedHour;
  return {
    time: [hour, minute].map((value) => String(value).padStart(2, '0')).join(':'),
    lacksMeridiem: !period && hourText.length === 1 && printedHour > 0,
  };
}

/** Finds the clock times in one line of text. */
export function findTimes(text: string): TimeMatch[] {
  const dates = findDates(text).filter(({ certainty }) => certainty !== 'possible');
  return matchFormats(maskSpans(repairConfusions(text), dates), TIME_FORMATS, (match, { certainty }) => {
    const time = parseTime(match);
    return time && { ...time, certainty };
  });
}
