import type { TextLine, TextPage } from '../../ocr/TextLine';
import { findKeyword, hasKeyword } from '../text/keywords';
import { getHorizontalOverlap, getVerticalOverlap, groupRows } from '../text/layout';
import { isDisplayFragment, parseDisplayValue, type DisplayValue } from './displayValues';
import { END_TIME_LABELS, REMAINING_LABELS } from './keywords';

export interface Display {
  value: DisplayValue;
  line: TextLine;
  /** The label on the display's line or next to it. */
  label: 'remaining' | 'endTime' | undefined;
  /** The text of the lines next to the display, one per line. */
  nearbyText: string;
  /** True when the digits are clearly the largest print, or nearly the only print. */
  isProminent: boolean;
}

const MIN_PROMINENT_HEIGHT_RATIO = 1.45;
const MAX_SPARSE_LINE_COUNT = 3;
const MAX_DISPLAY_ASPECT_RATIO = 3.5;
const MAX_CANDIDATE_COUNT = 30;
/** In heights of the display's digits. */
const MAX_LABEL_DISTANCE = 1.5;
const MAX_LABEL_DISTANCE_IN_ROW = 6;
const LABELS = [...REMAINING_LABELS, ...END_TIME_LABELS];
const DIRECTION = /(?<!(?:time|mins?|minutes) ?)left/i;
const FILLER = /\b(?:time|estimated|est|about|approx|cycle)\b\.?|时间|预计|大?约/gi;
// "40°C" in "40°C 1:25 1200"
const SETTING = /\d{2,3} ?°[CF]?|\d{3,4} ?(?:rpm|W\b)|(?<= |^)\d{1,2}00(?= |$)|\d(?:\.\d)? ?kg/gi;

function measureDistance({ box }: TextLine, other: TextLine): number {
  const horizontalGap = Math.max(0, -getHorizontalOverlap(box, other.box));
  const verticalGap = Math.max(0, -getVerticalOverlap(box, other.box));
  return (
    Math.hypot(
      verticalGap,
      horizontalGap * (verticalGap > 0 ? 1 : MAX_LABEL_DISTANCE / MAX_LABEL_DISTANCE_IN_ROW),
    ) / box.height
  );
}

function parseLine({ text }: TextLine): DisplayValue | undefined {
  const label = findKeyword(text, LABELS);
  if (!label) {
    // OCR merges the time with the settings and the programme name that share its row.
    const timeText = /^[\p{L} ]{0,20}(\d{1,2}:\d\d)(?! ?[ap]m)[\p{L} ]{0,20}$/iu.exec(
      text.replace(SETTING, ''),
    )?.[1];
    return parseDisplayValue(text) ?? (timeText ? parseDisplayValue(timeText) : undefined);
  }
  const unit = /^min/.test(label.keyword) ? ' min' : '';
  const [before, after] = [text.slice(0, label.start).trim() + unit, text.slice(label.end)].map((part) =>
    part
      .replace(FILLER, '')
      .replace(/^[\s:]{1,4}(?=\d.*\d.*\d|\d+ ?\D)|^\D{2,30}(?=\d)/, '')
      .trim(),
  );
  return parseDisplayValue(after ?? '') ?? parseDisplayValue(before ?? '');
}

/** OCR boxes widely spaced digits separately and drops a faint colon, so a merged value is never certain. */
function mergeSplitDigits(lines: TextLine[]): TextLine[] {
  const mergedRows = groupRows(lines.filter(({ text }) => isDisplayFragment(text)))
    .filter(({ box, lines: cells }) => cells.length > 1 && box.width < box.height * MAX_DISPLAY_ASPECT_RATIO)
    .map((row) => ({ ...row, text: row.text.replaceAll(' ', ''), confidence: 0 }))
    .filter(({ text }) => parseDisplayValue(text));
  return [...mergedRows, ...lines.filter((line) => !mergedRows.some((row) => row.lines.includes(line)))];
}

function isProminentLine(line: TextLine, otherLines: TextLine[]): boolean {
  const heights = otherLines.map(({ box }) => box.height).sort((first, second) => first - second);
  const medianHeight = heights[Math.floor(heights.length / 2)] ?? 0;
  const tallerLineCount = heights.filter((height) => height > line.box.height).length;
  // One taller line is allowed for the brand's logo.
  if (otherLines.length < MAX_SPARSE_LINE_COUNT) return tallerLineCount === 0;
  return line.box.height >= medianHeight * MIN_PROMINENT_HEIGHT_RATIO && tallerLineCount <= 1;
}

function describeDisplay(line: TextLine, value: DisplayValue, lines: TextLine[]): Display {
  const otherLines = lines.filter((other) => other !== line);
  const nearbyLines = otherLines
    .filter((other) => measureDistance(line, other) < MAX_LABEL_DISTANCE)
    .sort((first, second) => measureDistance(line, first) - measureDistance(line, second));
  // A label that has a value on its own line does not describe its neighbours.
  const labelLine = [
    line,
    ...nearbyLines.filter((other) => !parseLine(other) && !DIRECTION.test(other.text)),
  ].find(({ text }) => hasKeyword(text, LABELS));
  return {
    value,
    line,
    label: labelLine && (hasKeyword(labelLine.text, END_TIME_LABELS) ? 'endTime' : 'remaining'),
    nearbyText: nearbyLines.map(({ text }) => text).join('\n'),
    isProminent: isProminentLine(line, otherLines),
  };
}

function rankDisplay({ value, label, isProminent }: Display): number {
  const isUnmistakable = value.type === 'duration' || (value.type === 'pair' && value.hasColon);
  return (label === 'remaining' ? 2 : 0) + (isUnmistakable ? 3 : 0) + (isProminent ? 2 : 0);
}

/** Lists the values on a panel that could be its display, the likeliest first. */
export function listDisplays(page: TextPage): Display[] {
  const lines = mergeSplitDigits(page.lines);
  return lines
    .flatMap((line) => {
      const value = parseLine(line);
      return value ? { line, value } : [];
    })
    .sort((first, second) => second.line.box.height - first.line.box.height)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ line, value }) => describeDisplay(line, value, lines))
    .sort((first, second) => rankDisplay(second) - rankDisplay(first));
}
