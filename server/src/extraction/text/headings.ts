import type { TextLine, TextPage } from '../../ocr/TextLine';
import { findDates } from '../dates/findDates';
import { findTimes } from '../dates/findTimes';
import { isProse, toTitleCase } from './formatText';
import { hasKeyword } from './keywords';
import { findLabelledValue } from './labelledValues';

const MIN_CONFIDENCE = 0.85;
const MAX_NAME_LENGTH = 48;
const WORD = /[a-z]{3}|\p{Script=Han}{2}/iu;
const NOT_A_NAME = /\d{5}|@|www\.|\.com|:$|^[a-z]|\p{Script=Han},|(?:\d\d\W+){3}/u;

/** Vertical text has a tall, narrow box. */
export function getFontSize({ text, box }: TextLine): number {
  return text.length > 2 ? Math.min(box.width, box.height) : box.height;
}

/** Removes stray punctuation and trademark signs from a printed name, and evens out its case. */
export function tidyName(text: string): string {
  return toTitleCase(
    text.replace(/[®©《》【】"]|(?<=[a-z])TM\b/g, '').replace(/^[^\p{L}\d]+|[^\p{L}\d)]+$/gu, ''),
  );
}

function hasDateOrTime(text: string): boolean {
  return [...findDates(text), ...findTimes(text)].some(({ certainty }) => certainty !== 'possible');
}

export function isName(text: string): boolean {
  return text.length <= MAX_NAME_LENGTH && WORD.test(text) && !NOT_A_NAME.test(text) && !hasDateOrTime(text);
}

/** Lists the legible lines that could be a name, largest first; lines of about one size keep reading order. */
export function listHeadings(page: TextPage, excludedKeywords: readonly string[]): TextLine[] {
  const lines = page.lines.filter(
    ({ text, confidence }) =>
      confidence >= MIN_CONFIDENCE && !isProse(text) && !hasKeyword(text, excludedKeywords) && isName(text),
  );
  const maxFontSize = Math.max(...lines.map(getFontSize));
  const getSizeRank = (line: TextLine): number => Math.floor((1 - getFontSize(line) / maxFontSize) * 6);
  return lines.sort((first, second) => getSizeRank(first) - getSizeRank(second));
}

export function findLabelledName(page: TextPage, labels: readonly string[]): string | undefined {
  return findLabelledValue(page, labels, (text) => (isName(text) ? tidyName(text) : undefined));
}
