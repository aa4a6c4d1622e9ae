import type { TextLine, TextPage } from '../../ocr/TextLine';
import { hasChinese, joinTexts } from '../text/formatText';
import { getHorizontalOverlap, getRight, groupRows, joinWrappedLines, type TextGroup } from '../text/layout';
import { splitBefore } from '../text/splitBefore';

/** One paragraph of a notice: a message bubble, a notification or a block of print. */
export interface Message {
  /** Wrapped lines are rejoined. A line feed is a deliberate break, and a tab separates distant cells. */
  text: string;
  lines: TextLine[];
}

/** In line heights. */
const MAX_WORD_GAP = 1.2;
const MIN_WRAPPED_ROW_WIDTH = 6;
/** In character widths: how far short of the margin a wrapped row may end, besides the next word. */
const WRAP_TOLERANCE = 2.5;

// "【丰巢】"
const LEADING_SIGNATURE = /^[【[]\p{Script=Han}{2,8}[】\]]/u;
// "10:32", "2027-03-10", "13800138000", "地址:", "Card number:"
const STANDALONE_START =
  /^(?:\d{1,2}:\d{2}$|20\d{2}[-/.年]\d|1\d{10}|(?:地址|电话|运单号|时间|[A-Z][a-z]{2,12}(?: [A-Za-z]{2,12})?):)/;

/** OCR splits a line at a wide space, so cells that are a word apart become one. */
function mergeNearCells(row: TextGroup): TextGroup {
  const runs = splitBefore(row.lines, (line, run) =>
    run.every(({ box }) => -getHorizontalOverlap(box, line.box) > line.box.height * MAX_WORD_GAP),
  );
  const lines = runs
    .flatMap(groupRows)
    .map((cell) => ({ ...cell, text: joinTexts(cell.lines.map(({ text }) => text)) }));
  return { ...row, lines, text: lines.map(({ text }) => text).join('\t') };
}

/** A row has wrapped when the first word of the next one would not have fitted before `margin`. */
function isWrapped(row: TextGroup, nextRow: TextGroup, margin: number): boolean {
  if (row.box.width < row.box.height * MIN_WRAPPED_ROW_WIDTH || STANDALONE_START.test(nextRow.text))
    return false;
  if (row.lines.length > 1 || nextRow.lines.length > 1) return false;
  const nextWordLength = /^[!-~]*/.exec(nextRow.text)?.[0].length ?? 0;
  const characterWidth = row.box.width / row.text.length;
  return margin - getRight(row.box) < (nextWordLength + WRAP_TOLERANCE) * characterWidth;
}

function appendWrappedText(text: string, nextText: string): string {
  // Chinese text wraps at any character, also inside a code; English text does so only in a run of digits.
  const isInsideWord =
    hasChinese(text + nextText) ||
    nextText.startsWith('-') ||
    (/(?<![\d:/.])\d{1,5}$/.test(text) && /^\d{1,5}(?![\w:/-])/.test(nextText));
  return isInsideWord ? text + nextText : joinTexts([text, nextText]);
}

function buildMessage(rows: TextGroup[]): Message {
  const margin = Math.max(...rows.map(({ box }) => getRight(box)));
  const text = rows.reduce((joined, row, index) => {
    const previous = rows[index - 1];
    if (!previous) return row.text;
    return isWrapped(previous, row, margin) ? appendWrappedText(joined, row.text) : `${joined}\n${row.text}`;
  }, '');
  return { text, lines: rows.flatMap(({ lines }) => lines) };
}

function startsMessage(row: TextGroup, precedingRows: TextGroup[]): boolean {
  return LEADING_SIGNATURE.test(row.text) && precedingRows.some(({ text }) => LEADING_SIGNATURE.test(text));
}

/** Splits the page into messages, top to bottom. */
export function readMessages(page: TextPage): Message[] {
  const rows = groupRows(page.lines).map(mergeNearCells);
  return joinWrappedLines(rows)
    .flatMap(({ lines }) =>
      splitBefore(
        rows.filter((row) => lines.includes(row)),
        startsMessage,
      ),
    )
    .map(buildMessage);
}
