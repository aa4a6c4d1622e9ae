import { parseJson } from '../../domain/parseJson';

/** A JSON array with one record on each line. `JSON.stringify` escapes the line breaks inside a record. */
export function joinRow(recordJsons: readonly string[]): string {
  return `[\n${recordJsons.join(',\n')}\n]`;
}

/** Returns the value of each line that is still whole in a row that is not valid JSON. */
export function parseIntactLines(text: string): unknown[] {
  return text.split(/,?(?:\n|$)/).flatMap((line) => parseJson(line) ?? []);
}
