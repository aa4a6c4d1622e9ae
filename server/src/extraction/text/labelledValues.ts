import type { TextLine, TextPage } from '../../ocr/TextLine';
import { findKeywords } from './keywords';
import { getRight, getSpanBox, listLinesBelow, listLinesBeside } from './layout';

interface LabelledValue<Value> {
  value: Value;
  /** The line that holds the value. */
  line: TextLine;
}

/** In line heights. */
const MAX_GAP_BESIDE = 12;
const LEADING_SEPARATORS = /^[\s:#.=-]+/;

/**
 * For each occurrence of one of `labels`, returns the first text that `parseValue` accepts: the rest of the
 * label's line, then the line beside it, then the line below it. A distant line beside it comes last.
 */
export function findLabelledValues<Value>(
  page: TextPage,
  labels: readonly string[],
  parseValue: (text: string) => Value | undefined,
): LabelledValue<Value>[] {
  return page.lines.flatMap((labelLine) =>
    findKeywords(labelLine.text, labels).flatMap(({ start, end }) => {
      const beside = listLinesBeside(page, labelLine.box).slice(0, 1);
      const below = listLinesBelow(page, getSpanBox(labelLine, start, end)).slice(0, 1);
      const isOtherColumn = beside.some(
        ({ box }) => box.left - getRight(labelLine.box) > labelLine.box.height * MAX_GAP_BESIDE,
      );
      const candidates = [
        { ...labelLine, text: labelLine.text.slice(end) },
        ...(isOtherColumn ? [...below, ...beside] : [...beside, ...below]),
      ];
      for (const [index, line] of candidates.entries()) {
        const text = line.text.replace(LEADING_SEPARATORS, '');
        const value = text === '' ? undefined : parseValue(text);
        if (value !== undefined) return [{ value, line: index === 0 ? labelLine : line }];
      }
      return [];
    }),
  );
}

/** Returns the first value of `findLabelledValues`. */
export function findLabelledValue<Value>(
  page: TextPage,
  labels: readonly string[],
  parseValue: (text: string) => Value | undefined,
): Value | undefined {
  return findLabelledValues(page, labels, parseValue)[0]?.value;
}
