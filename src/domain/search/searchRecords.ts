import type { ItemCollection } from '../recordRef';
import type { RecordOf } from '../records';

export type SearchableRecords = { [Name in ItemCollection]: readonly RecordOf<Name>[] };

const NON_ASCII = /[^ -~\s]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const REGEX_SYNTAX = /[$()*+.?[\\\]^{|}]/;
// "730915" finds "730 915", "a4821" finds "A-4821", and "mum's" finds "Mum’s".
const IGNORED_PUNCTUATION = /[ \-–'’]/;

function removeAccents(text: string): string {
  // Normalizing every record would take most of a search's time.
  return NON_ASCII.test(text) ? text.normalize('NFKD').replace(COMBINING_MARKS, '') : text;
}

function listTermPatterns(query: string): RegExp[] {
  return removeAccents(query)
    .split(/\s+/)
    .map((term) => [...term].filter((character) => !IGNORED_PUNCTUATION.test(character)))
    .filter((characters) => characters.length > 0)
    .map((characters) => characters.map((character) => character.replace(REGEX_SYNTAX, '\\$&')))
    .map((characters) => new RegExp(characters.join(`${IGNORED_PUNCTUATION.source}*`), 'i'));
}

function filterRecords<Item>(
  records: readonly Item[],
  patterns: RegExp[],
  listTexts: (record: Item) => (string | undefined)[],
): Item[] {
  if (patterns.length === 0) return [];
  const matches = records.filter((record) =>
    patterns.every((pattern) => listTexts(record).some((text) => text && pattern.test(removeAccents(text)))),
  );
  return matches.reverse();
}

/** Finds the records that contain every word of `query`, ignoring case and accents. The newest come first. */
export function searchRecords(records: SearchableRecords, query: string): SearchableRecords {
  const patterns = listTermPatterns(query);
  return {
    pickups: filterRecords(records.pickups, patterns, ({ code, pointName, carrier }) => [
      code,
      pointName,
      carrier,
    ]),
    reminders: filterRecords(records.reminders, patterns, ({ title, placeName, note }) => [
      title,
      placeName,
      note,
    ]),
    places: filterRecords(records.places, patterns, ({ name, features }) => [name, features]),
    countdowns: filterRecords(records.countdowns, patterns, ({ label }) => [label]),
  };
}
