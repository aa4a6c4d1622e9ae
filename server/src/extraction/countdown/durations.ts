import { CHINESE_NUMBER_PATTERN, parseChineseNumber } from '../dates/parseChineseNumber';

const NUMBER = `\\d{1,3}\\.\\d|${CHINESE_NUMBER_PATTERN}`;
// "3至5分钟", "两分半", "1个半小时". "8点30分" is a time of day, and "十分" also means "very".
const CHINESE_DURATION = new RegExp(
  `(?<![\\d点])(?<amount>${NUMBER}|半)(?: ?[-~至到] ?(?<upperBound>${NUMBER}))? ?个?(?<leadingHalf>半)?` +
    '(?<unit>小[时時]|分[钟鐘]|(?<!十)分(?![之装量])|秒钟?)(?<trailingHalf>半钟?)?',
  'g',
);
const ENGLISH_UNITS: Record<string, string> = { 小: 'hours', 分: 'minutes', 秒: 'seconds' };
// "minuti", "Minuten", "m1n", "rnins"
const MINUTE_SPELLING = /(?<=\d) ?-? ?(?:m|rn)[i1l]n(?:ut(?:en|os?|[ie]s?)|s)?/gi;
// "3:30 minutes"
const MINUTES_AND_SECONDS = /(?<![\d:])(\d{1,2}):([0-5]\d) ?minutes/g;

function parseAmount(text: string): number {
  if (text === '半') return 0.5;
  return text.includes('.') ? Number(text) : parseChineseNumber(text);
}

function translateChineseDuration(groups: Record<string, string | undefined>): string {
  const { amount = '', upperBound, leadingHalf, unit = '', trailingHalf } = groups;
  const quantity = parseAmount(amount) + ((leadingHalf ?? trailingHalf) ? 0.5 : 0);
  return ` ${quantity}${upperBound ? `-${parseAmount(upperBound)}` : ''} ${ENGLISH_UNITS[unit.charAt(0)]} `;
}

/** Rewrites the durations in `text`, Chinese and misread ones too, in the English that `findDurationPhrases` reads. */
export function normalizeDurations(text: string): string {
  return (
    text
      .replace(CHINESE_DURATION, (...match) => translateChineseDuration(match.at(-1)))
      // NFKC turns "2½" into "21⁄2".
      .replace(/(\d?)([13])⁄([24])/g, '$1 $2/$3')
      .replace(/(?<![\d/])([1-9])1\/2/g, '$1 1/2')
      .replace(/(?<=[a-z]{2})(?=\d)/gi, ' ')
      .replace(MINUTE_SPELLING, ' minutes ')
      .replace(MINUTES_AND_SECONDS, '$1 minutes $2 seconds')
      .replace(/ {2,}/g, ' ')
  );
}
