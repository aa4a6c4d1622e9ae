import { MONTH_PATTERN } from './calendarNames';

const DIGIT_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  Q: '0',
  D: '0',
  I: '1',
  l: '1',
  '|': '1',
  '!': '1',
  Z: '2',
  S: '5',
  B: '8',
};

const MISREAD_MONTHS: [RegExp, string][] = [
  [/[0DQ]CT(?![a-z])|0ct/g, 'OCT'],
  [/N[0DQ]V|N[O0]U(?![A-Z])|N0v/g, 'NOV'],
  [/5EP/g, 'SEP'],
  [/FE8/g, 'FEB'],
  [/[0O]EC(?![A-Z])/g, 'DEC'],
  [/(?<![A-Za-z])J[Uu][1I](?![A-Za-z])/g, 'JUL'],
  [/AU6|4UG/g, 'AUG'],
  [/(?<![A-Z])[HN]AR(?=[ ./-]?\d)/g, 'MAR'],
];

const ROUND_OR_THIN = '[OoIl|!]';
const MISREAD_DIGITS = [
  // "1OOCT", "1lam"
  new RegExp(`(?<=\\d)[OoIl](?=(?:[AaPp][Mm]|${MONTH_PATTERN.toUpperCase()})(?![a-z]))`, 'g'),
  // "OCTO5"
  new RegExp(`(?<=${MONTH_PATTERN.toUpperCase()})[OI](?=\\d)`, 'g'),
  // "11:3o", "2O27", "11:OO"
  new RegExp(`(?<=\\d|\\d[:/])${ROUND_OR_THIN}{1,2}(?=[AaPp][Mm]|[^A-Za-z]|$)`, 'g'),
  // "O5/03", "lO:30"
  new RegExp(`(?<![A-Za-z])${ROUND_OR_THIN}{1,2}(?=\\d|[:/]\\d)`, 'g'),
  // "1S/03/27", "2D27". These letters also start and end lot codes, so both neighbours must be numeric.
  /(?<=\d)[SBZDQ](?=[\d/.:-]\d)|(?<=\d[/.:-])[SBZDQ](?=\d)|(?<=\d[/.:-](?:\d|20\d))[SBZ](?![A-Za-z\d])/g,
];

/** Repairs letter and digit confusions in dates and times. The length is kept, so indices stay valid. */
export function repairConfusions(text: string): string {
  const withMonths = MISREAD_MONTHS.reduce((result, [pattern, name]) => result.replace(pattern, name), text);
  return MISREAD_DIGITS.reduce(
    (result, pattern) =>
      result.replace(pattern, (letters) => [...letters].map((letter) => DIGIT_BY_LETTER[letter]).join('')),
    withMonths,
  );
}
