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

/** What OCR makes of dot-matrix month names. Misreadings that spell a word (WAY, FEE, DEL) are left out. */
const MISREAD_MONTHS = Object.entries({
  JAN: 'J[4R]N|JA[HM]|[I1]AN',
  FEB: 'FE8|[EP]EB|FFB',
  MAR: '[HN]AR|M[4R]R|MA[BK]',
  APR: '[4R]PR|AFR|AP[BK]',
  MAY: '[HN]AY|M[4R]Y|MAV',
  JUN: 'JU[HM]|J[V0]N|[I1]UN',
  JUL: 'J[Uu][1I]|J[V0]L|[I1]UL',
  AUG: 'AU[6C]|4UG',
  SEP: '5EP|SEF|SFP',
  OCT: '[0DQU]CT|0ct|[O0]C[I17]|[O0]GT',
  NOV: 'N[0DQ][Vv]|N[O0][UY]|[HM][O0]V',
  DEC: '[0O]EC|DFC',
}).map(([name, misreadings]) => ({
  name,
  pattern: new RegExp(
    `(?<![A-Za-z])(?:${misreadings})(?=[ ./-]?\\d)|(?<=\\d[ ./-]?)(?:${misreadings})(?![A-Z])|(?<=BY|EXP)(?:${misreadings})`,
    'g',
  ),
}));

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
  if (!/\d/.test(text)) return text;
  const withMonths = MISREAD_MONTHS.reduce(
    (result, { pattern, name }) => result.replace(pattern, name),
    text,
  );
  return MISREAD_DIGITS.reduce(
    (result, pattern) =>
      result.replace(pattern, (letters) => [...letters].map((letter) => DIGIT_BY_LETTER[letter]).join('')),
    withMonths,
  );
}

// "86/18/27", "10/23/2827": no day or month starts with 8 or 9, and no century with 28 or 29.
const IMPOSSIBLE_DIGIT = /(?<!\d)[89](?=\d(?!\d))|(?<=(?<!\d)2)[89](?=[23]\d(?!\d))/g;
// "19/23/2027", "2027.19.15"
const IMPOSSIBLE_MONTH_DIGIT = /(?<=(?<!\d)1)[89](?=[/.-]\d)/;
// "3 0JAN2 024": a narrow inkjet digit leaves a gap that is read as a space.
const STRAY_SPACE = /(?<=(?<!\d)\d) (?=\d)|(?<=\d) (?=\d(?!\d))/g;

/** Lists the texts that `text` may be if a stamp has stray spaces, or slashed zeros that were read as 8 or 9. */
export function listStampRepairs(text: string): string[] {
  const withZeros = text.replace(IMPOSSIBLE_DIGIT, '0');
  const repairs = [text.replace(STRAY_SPACE, ''), withZeros, withZeros.replace(IMPOSSIBLE_MONTH_DIGIT, '0')];
  return [...new Set(repairs)].filter((repair) => repair !== text);
}
