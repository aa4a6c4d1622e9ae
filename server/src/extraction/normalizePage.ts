import type { TextLine, TextPage } from '../ocr/TextLine';
import { getBottom, isSameRow } from './text/layout';

/** Bounds the work on a page of dense print; the extractors compare lines pairwise. */
const MAX_LINE_COUNT = 400;
const MAX_LINE_LENGTH = 300;

/** As fractions of the page width, because a screenshot may be cropped or scrolled to any height. */
const MAX_STATUS_BAR_BOTTOM = 0.14;
const MAX_STATUS_BAR_TEXT_HEIGHT = 0.065;
// "9:41", "下午3:05", "12:30 PM 4G"
const STATUS_BAR_CLOCK = /^(?:[上下中]午|晚上|凌晨|早上|傍晚)?\s?\d{1,2}:\d{2}(?![\d:]).{0,10}$/;
// The space in "汉 口站": a two-character word is spread to the width of its longer neighbours.
const SPACED_WORD = /(?<=^\p{Script=Han}) (?=\p{Script=Han}[站:]?$)/u;

function normalizeText(text: string): string {
  return text
    .slice(0, MAX_LINE_LENGTH)
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(SPACED_WORD, '');
}

function removeStatusBar(lines: TextLine[], { width, height }: TextPage): TextLine[] {
  const clock = lines.find(
    ({ text, box }) =>
      height > width &&
      getBottom(box) < width * MAX_STATUS_BAR_BOTTOM &&
      box.height < width * MAX_STATUS_BAR_TEXT_HEIGHT &&
      STATUS_BAR_CLOCK.test(text),
  );
  return clock ? lines.filter((line) => line !== clock && !isSameRow(line.box, clock.box)) : lines;
}

/** Converts full-width forms and dashes to ASCII, and removes empty lines and a screenshot's status bar. */
export function normalizePage(page: TextPage): TextPage {
  const lines = page.lines
    .slice(0, MAX_LINE_COUNT)
    .map((line) => ({ ...line, text: normalizeText(line.text) }))
    .filter(({ text }) => text !== '');
  return { ...page, lines: removeStatusBar(lines, page) };
}
