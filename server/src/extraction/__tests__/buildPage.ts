import type { TextLine, TextPage } from '../../ocr/TextLine';
import { extractItems } from '../extractItems';

const COLUMN_WIDTH = 12;
const LINE_HEIGHT = 24;
const LINE_SPACING = 8;
// Keeps the first row out of the status bar's area.
const TOP_MARGIN = 200;

function measureText(text: string) {
  return (text.length + (text.match(/\p{Script=Han}/gu)?.length ?? 0)) * COLUMN_WIDTH;
}

/**
 * Builds a page from monospaced text. Two or more spaces separate boxes, a Chinese character is two columns
 * wide, an empty row is a gap, and a row that starts with "# " is twice as tall.
 */
export function buildPage(layout: string, confidence = 0.98): TextPage {
  const lines: TextLine[] = [];
  let top = TOP_MARGIN;
  for (const sourceRow of layout.split('\n')) {
    const row = sourceRow.replace(/^(\s*)# /, '$1');
    const height = row === sourceRow ? LINE_HEIGHT : LINE_HEIGHT * 2;
    for (const { 0: text, index } of row.matchAll(/\S+(?: \S+)*/g)) {
      const left = measureText(row.slice(0, index));
      lines.push({ text, confidence, box: { left, top, width: measureText(text), height } });
    }
    top += height + LINE_SPACING;
  }
  const width = Math.max(600, ...lines.map(({ box }) => box.left + box.width));
  return { width, height: top + TOP_MARGIN, lines };
}

/** Returns the response of `extractItems`, with every scene competing, for a `buildPage` layout. */
export function extractLayout(layout: string, locale = 'en-US', capturedAt = '2027-03-10T10:00') {
  return extractItems(buildPage(layout), { locale, capturedAt }).response;
}
