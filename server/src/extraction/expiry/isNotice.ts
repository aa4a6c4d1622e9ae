import type { TextLine, TextPage } from '../../ocr/TextLine';
import { findDates } from '../dates/findDates';
import { maskSpans } from '../dates/matchFormats';
import { hasKeyword } from '../text/keywords';
import { joinPhrases, listLinesBelow, listLinesBeside } from '../text/layout';
import { EXPIRY_LABELS } from './keywords';

/** Text in a script that the OCR model lacks is read with less confidence than this. */
const MIN_LEGIBLE_CONFIDENCE = 0.9;
const MAX_PACKET_WORD_COUNT = 20;
const MIN_CAPTION_WORD_COUNT = 2;
// "CLOSED", "Road", "停电"; not the lot code "L4AB7"
const WORD = /(?<![a-z\d])(?=[a-z]*[aeiouy])[a-z]{3,}(?![a-z\d])|\p{Script=Han}{2}/giu;
// "L4411", "02957846"
const LOT_CODE = /\b[A-Z]{1,3}\d{2}|\d{5}/;

function countWords({ text, confidence }: TextLine): number {
  if (confidence < MIN_LEGIBLE_CONFIDENCE || hasKeyword(text, EXPIRY_LABELS.keywords)) return 0;
  return maskSpans(text, findDates(text)).match(WORD)?.length ?? 0;
}

function hasLotCode(line: TextLine): boolean {
  const dates = findDates(line.text).filter(({ certainty }) => certainty === 'certain');
  return countWords(line) === 0 && LOT_CODE.test(maskSpans(line.text, dates));
}

function isCaptionOfDate(page: TextPage, line: TextLine): boolean {
  const neighbours = [line, listLinesBeside(page, line.box)[0], listLinesBelow(page, line.box)[0]];
  return (
    countWords(line) >= MIN_CAPTION_WORD_COUNT &&
    neighbours.some((other) => findDates(other?.text ?? '').some(({ certainty }) => certainty === 'certain'))
  );
}

/**
 * Tells a dated notice from a packet when no word names a food or a medicine: a stamp has a lot code or
 * stands apart, whereas a notice introduces its date ("Road closed") or is mostly words.
 */
export function isNotice(ocrPage: TextPage): boolean {
  const page = joinPhrases(ocrPage);
  const wordCount = page.lines.reduce((sum, line) => sum + countWords(line), 0);
  if (wordCount > MAX_PACKET_WORD_COUNT) return true;
  return !page.lines.some(hasLotCode) && page.lines.some((line) => isCaptionOfDate(page, line));
}
