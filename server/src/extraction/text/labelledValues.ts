import type { TextLine, TextPage } from '../../ocr/TextLine';
import { findKeywords } from './keywords';
import { getSpanBox, listLinesBelow, listLinesBeside } from './layout';

interface LabelledValue<Value> {
  value: Value;
  /** The line that holds the value. */
  line: TextLine;
}

const LEADING_SEPARATORS = /^[\s:#.=-]+/;

/**
 * For each occurrence of one of `labels`, returns the first text that `parseValue` accepts: the rest of the
 * label's line, then the line beside it, then the line below it.
 */
export function findLabelledValues<Value>(
  page: TextPage,
  labels: readonly string[],
  parseValue: (text: string) => Value | undefined,
): LabelledValue<Value>[] {
  return page.lines.flatMap((labelLine) =>
    findKeywords(labelLine.text, labels).flatMap(({ start, end }) => {
      const candidates = [
        { ...labelLine, text: labelLine.text.slice(end) },
        ...listLinesBeside(page, labelLine.box).slice(0, 1),
        ...listLinesBelow(page, getSpanBox(labelLine, start, end)).slice(0, 1),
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
