/** Replaces the characters of a phrase that has been read, so that later patterns can test for it. */
export const MASK = '\uE000';

/** Matches at the end of the text, of a clause, or before a masked phrase. */
export const CLAUSE_END = `(?= ?(?:$|${MASK}|[,;!?)]|\\.(?!\\d)))`;

/**
 * Returns regular expression source that matches any entry of a comma-separated list. An entry is itself
 * regular expression source. Longer entries are tried first.
 */
export function matchAny(list: string): string {
  const entries = list.split(/,\s+/).map((entry) => entry.trim());
  return `(?:${entries.sort((a, b) => b.length - a.length).join('|')})`;
}

/** Compiles `source` to match whole words, in any letter case. */
export function compilePhrase(source: string, flags = ''): RegExp {
  return new RegExp(`(?<![\\w'])(?:${source})(?!\\w|'\\w)`, `i${flags}`);
}

const EDGE_PUNCTUATION = /^[\s,.;:!?–—-]+|[\s,;:–—-]+$/g;

/** Removes matches of `regex`, which is anchored to either end of the text, until none is left. */
export function stripAffixes(text: string, regex: RegExp): string {
  const trimmedText = text.replace(EDGE_PUNCTUATION, '');
  const strippedText = trimmedText.replace(regex, '');
  return strippedText === trimmedText ? trimmedText : stripAffixes(strippedText, regex);
}
