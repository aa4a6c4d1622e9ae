/**
 * How sure it is that text of a format is a date or time at all: `certain` needs no context, `probable`
 * needs a scene that expects one, and `possible` needs a label.
 */
export type Certainty = 'certain' | 'probable' | 'possible';

export interface Span {
  start: number;
  end: number;
}

/** Replaces the spans with a character that no format matches. The length is kept. */
export function maskSpans(text: string, spans: Span[]): string {
  return spans.reduce(
    (masked, { start, end }) => masked.slice(0, start) + '_'.repeat(end - start) + masked.slice(end),
    text,
  );
}

/** Matches `formats` in order of priority, without overlap. `parseMatch` rejects a match with undefined. */
export function matchFormats<Format extends { pattern: RegExp }, Value>(
  text: string,
  formats: Format[],
  parseMatch: (match: RegExpExecArray, format: Format) => Value | undefined,
): (Value & Span)[] {
  const values: (Value & Span)[] = [];
  let remainingText = text;
  for (const format of formats) {
    const { pattern } = format;
    for (let match = pattern.exec(remainingText); match; match = pattern.exec(remainingText)) {
      const value = parseMatch(match, format);
      const span = { start: match.index, end: pattern.lastIndex };
      if (value === undefined) {
        pattern.lastIndex = match.index + 1;
      } else {
        values.push({ ...value, ...span });
        remainingText = maskSpans(remainingText, [span]);
      }
    }
  }
  return values.sort((first, second) => first.start - second.start);
}
