import type { ItemCollection } from '../recordRef';
import type { RecordOf } from '../records';

export type SearchableRecords = { [Name in ItemCollection]: readonly RecordOf<Name>[] };

const COMBINING_MARKS = /[\u0300-\u036f]/g;
// "730915" finds "730 915", "a4821" finds "A-4821", and "mum's" finds "Mum’s".
const IGNORED_PUNCTUATION = /[ \-–'’]/g;

function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

// Records are immutable, so each one is folded once and not on every keystroke.
const foldedTexts = new WeakMap<object, string>();

function filterRecords<Item extends object>(
  records: readonly Item[],
  terms: string[],
  listTexts: (record: Item) => (string | undefined)[],
): Item[] {
  const matches = records.filter((record) => {
    let text = foldedTexts.get(record);
    if (text === undefined) {
      text = foldText(listTexts(record).join('\n')).replace(IGNORED_PUNCTUATION, '');
      foldedTexts.set(record, text);
    }
    return terms.every((term) => text.includes(term));
  });
  return matches.reverse();
}

/** Finds the records that contain every word of `query`, ignoring case and accents. The newest come first. */
export function searchRecords(records: SearchableRecords, query: string): SearchableRecords {
  const terms = foldText(query)
    .split(/\s+/)
    .map((term) => term.replace(IGNORED_PUNCTUATION, ''))
    .filter(Boolean);
  if (terms.length === 0) return { pickups: [], reminders: [], places: [], countdowns: [] };
  return {
    pickups: filterRecords(records.pickups, terms, ({ code, pointName, carrier }) => [
      code,
      pointName,
      carrier,
    ]),
    reminders: filterRecords(records.reminders, terms, ({ title, placeName, note }) => [
      title,
      placeName,
      note,
    ]),
    places: filterRecords(records.places, terms, ({ name, features }) => [name, features]),
    countdowns: filterRecords(records.countdowns, terms, ({ label }) => [label]),
  };
}
