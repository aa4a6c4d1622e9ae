import type { Box, TextLine, TextPage } from '../../ocr/TextLine';
import { isProse, joinTexts } from './formatText';

/** Several lines merged into one: `text` is their joined text and `box` encloses them. */
export interface TextGroup extends TextLine {
  lines: TextLine[];
}

/** In line heights. */
const MAX_WRAP_GAP = 0.9;
const MAX_GAP_BELOW = 2.5;
const MAX_WORD_GAP = 0.6;

export function getRight(box: Box): number {
  return box.left + box.width;
}

export function getBottom(box: Box): number {
  return box.top + box.height;
}

/** Positive when the boxes share columns; otherwise the negated gap between them. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(getRight(first), getRight(second)) - Math.max(first.left, second.left);
}

/** Positive when the boxes share rows; otherwise the negated gap between them. */
export function getVerticalOverlap(first: Box, second: Box): number {
  return Math.min(getBottom(first), getBottom(second)) - Math.max(first.top, second.top);
}

export function isSameRow(first: Box, second: Box): boolean {
  const height = Math.min(first.height, second.height);
  const isStacked = getHorizontalOverlap(first, second) > Math.min(first.width, second.width) / 2;
  return !isStacked && getVerticalOverlap(first, second) > height / 2;
}

/** Estimates the box of `line.text.slice(start, end)`, assuming characters of equal width. */
export function getSpanBox({ text, box }: TextLine, start: number, end: number): Box {
  const characterWidth = box.width / Math.max(1, text.length);
  return { ...box, left: box.left + start * characterWidth, width: (end - start) * characterWidth };
}

function mergeLines(lines: TextLine[], text: string): TextGroup {
  const boxes = lines.map(({ box }) => box);
  const left = Math.min(...boxes.map((box) => box.left));
  const top = Math.min(...boxes.map((box) => box.top));
  const width = Math.max(...boxes.map(getRight)) - left;
  const height = Math.max(...boxes.map(getBottom)) - top;
  const confidence = Math.min(...lines.map((line) => line.confidence));
  return { text, confidence, box: { left, top, width, height }, lines };
}

/** Appends each line to the latest group whose last line it continues, or starts a group with it. */
function chainLines(
  lines: TextLine[],
  isContinuation: (previous: TextLine, next: TextLine) => boolean,
): TextLine[][] {
  const groups: TextLine[][] = [];
  for (const line of lines) {
    const group = groups.findLast((members) =>
      members.slice(-1).some((previous) => isContinuation(previous, line)),
    );
    if (group) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

function sortLeftToRight(lines: TextLine[]): TextLine[] {
  return lines.toSorted((first, second) => first.box.left - second.box.left);
}

/** Merges the lines that sit side by side into rows, top to bottom, with a space between cells. */
export function groupRows(lines: TextLine[]): TextGroup[] {
  return chainLines(sortLeftToRight(lines), (previous, next) => isSameRow(previous.box, next.box))
    .map((cells) => mergeLines(cells, cells.map(({ text }) => text).join(' ')))
    .sort((first, second) => first.box.top - second.box.top);
}

function isWrappedContinuation({ box: previous }: TextLine, { box: next }: TextLine): boolean {
  const height = Math.min(previous.height, next.height);
  return (
    next.top > previous.top + height / 2 &&
    -getVerticalOverlap(previous, next) < height * MAX_WRAP_GAP &&
    Math.max(previous.height, next.height) < height * 1.6 &&
    getHorizontalOverlap(previous, next) > 0
  );
}

/** Joins closely stacked lines of similar height into paragraphs. Accepts lines or the rows of `groupRows`. */
export function joinWrappedLines(lines: TextLine[]): TextGroup[] {
  return chainLines(lines, isWrappedContinuation).map((members) =>
    mergeLines(members, joinTexts(members.map(({ text }) => text))),
  );
}

/** Counts the characters that OCR read twice, at the end of one box and the start of an overlapping one. */
function countSharedCharacters(previous: TextLine, next: TextLine): number {
  const height = Math.min(previous.box.height, next.box.height);
  if (getVerticalOverlap(previous.box, next.box) < height * 0.8) return 0;
  const characterWidth = previous.box.width / previous.text.length;
  const overlapLength = Math.floor(getHorizontalOverlap(previous.box, next.box) / characterWidth + 0.2);
  return (
    [3, 2, 1].find(
      (length) => length <= overlapLength && previous.text.endsWith(next.text.slice(0, length)),
    ) ?? 0
  );
}

function mergeWords(words: TextLine[]): TextGroup {
  const texts = words.map((word, index) => {
    const previous = words[index - 1];
    if (!previous) return word.text;
    const sharedCount = countSharedCharacters(previous, word);
    return sharedCount > 0 ? word.text.slice(sharedCount) : ` ${word.text}`;
  });
  return mergeLines(words, texts.join(''));
}

function isNextWord(previousLine: TextLine, nextLine: TextLine): boolean {
  if (countSharedCharacters(previousLine, nextLine) > 0) return true;
  const [previous, next] = [previousLine.box, nextLine.box];
  const height = Math.min(previous.height, next.height);
  return (
    isSameRow(previous, next) &&
    Math.max(previous.height, next.height) < height * 1.6 &&
    -getHorizontalOverlap(previous, next) < height * MAX_WORD_GAP
  );
}

function isSentenceContinuation(previous: TextLine, next: TextLine): boolean {
  return (
    isWrappedContinuation(previous, next) &&
    isProse(previous.text) &&
    !/[.。!?]$/.test(previous.text) &&
    !/^[^\d:,]{1,16}:/.test(next.text) &&
    previous.box.width > next.box.width * 0.7 &&
    Math.abs(previous.box.left - next.box.left) < previous.box.height
  );
}

// Every dated scene joins the same page.
const joinedPages = new WeakMap<TextPage, TextPage>();

/** Rejoins the phrases that OCR split into several boxes and the sentences that wrap, in reading order. */
export function joinPhrases(page: TextPage): TextPage {
  const cachedPage = joinedPages.get(page);
  if (cachedPage) return cachedPage;
  const mergedWords = chainLines(sortLeftToRight(page.lines), isNextWord).map(mergeWords);
  const phrases = groupRows(mergedWords).flatMap(({ lines }) => lines);
  const lines = chainLines(phrases, isSentenceContinuation).map((members) =>
    mergeLines(members, joinTexts(members.map(({ text }) => text))),
  );
  const joinedPage = { ...page, lines };
  joinedPages.set(page, joinedPage);
  return joinedPage;
}

/** Removes sentences, in which a word such as "to" or "doctor" is not a label. */
export function removeProse(page: TextPage): TextPage {
  return { ...page, lines: page.lines.filter(({ text }) => !isProse(text)) };
}

/** Lists the lines to the right of `box` on its row, nearest first. */
export function listLinesBeside(page: TextPage, box: Box): TextLine[] {
  return page.lines
    .filter((line) => line.box.left > box.left && isSameRow(box, line.box))
    .sort((first, second) => first.box.left - second.box.left);
}

/** Lists the lines that start shortly below `box` and share columns with it, nearest first. */
export function listLinesBelow(page: TextPage, box: Box): TextLine[] {
  return page.lines
    .filter(
      (line) =>
        line.box.top > box.top + box.height / 2 &&
        line.box.top - getBottom(box) < Math.max(box.height, line.box.height) * MAX_GAP_BELOW &&
        getHorizontalOverlap(box, line.box) > 0,
    )
    .sort((first, second) => first.box.top - second.box.top);
}

/** The text of the page, one line of text per OCR line. Keywords never match across a line break. */
export function getPageText(page: TextPage): string {
  return page.lines.map(({ text }) => text).join('\n');
}
