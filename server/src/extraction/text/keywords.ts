import { foldCharacter } from './foldCharacter';

interface KeywordMatch {
  /** The entry of the keyword list that matched. */
  keyword: string;
  start: number;
  end: number;
}

interface FoldedText {
  text: string;
  /** For each character of `text`, its index in the source string. */
  sourceIndices: number[];
}

interface CompiledKeyword {
  keyword: string;
  foldedLength: number;
  pattern: RegExp;
  /** Every match contains one of these, since one edit leaves one half of the keyword intact. */
  fragments: string[];
}

interface CompiledList {
  keywords: CompiledKeyword[];
  /** Rejects most texts in one scan. */
  anyFragment: RegExp;
}

// The longer a keyword is, the less likely it occurs by chance, so the more OCR damage it tolerates.
const MIN_LENGTH_WITHOUT_END_BOUNDARY = 6;
const MIN_LENGTH_WITHOUT_START_BOUNDARY = 8;
const MIN_LENGTH_WITH_ONE_EDIT = 9;

const RUN_TOGETHER_WORDS = /[a-z]{11}/i;

const compiledLists = new WeakMap<readonly string[], CompiledList>();

function foldText(source: string): FoldedText {
  const folded: FoldedText = { text: '', sourceIndices: [] };
  for (let index = 0; index < source.length; index += 1) {
    const character = foldCharacter(source.charAt(index));
    if (character === undefined) continue;
    folded.text += character;
    folded.sourceIndices.push(index);
  }
  return folded;
}

function compileKeyword(keyword: string): CompiledKeyword {
  const { text } = foldText(keyword);
  const exact = { keyword, foldedLength: text.length, pattern: new RegExp(text, 'g'), fragments: [text] };
  if (text.length < MIN_LENGTH_WITH_ONE_EDIT) return exact;
  const innerEdits = [...text.slice(2)].map(
    (_, index) => `${text.slice(0, index + 1)}.?${text.slice(index + 2)}`,
  );
  const middle = Math.floor(text.length / 2);
  return {
    ...exact,
    pattern: new RegExp([text, ...innerEdits, text.slice(1), text.slice(0, -1)].join('|'), 'g'),
    fragments: [text.slice(0, middle), text.slice(middle)],
  };
}

function compileList(list: readonly string[]): CompiledList {
  const cachedList = compiledLists.get(list);
  if (cachedList) return cachedList;
  const keywords = list.map(compileKeyword);
  const compiledList = {
    keywords,
    anyFragment: new RegExp(keywords.flatMap(({ fragments }) => fragments).join('|')),
  };
  compiledLists.set(list, compiledList);
  return compiledList;
}

function isWordBoundary(text: string, index: number): boolean {
  const pair = text.slice(Math.max(0, index - 1), index + 1);
  const followsMeridiem = /\d[ap]m$/i.test(text.slice(Math.max(0, index - 3), index));
  return !/^[a-z]{2}$/i.test(pair) || /^[a-z][A-Z]$/.test(pair) || followsMeridiem;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function isPlausibleMatch(
  text: string,
  { keyword, start, end }: KeywordMatch,
  foldedLength: number,
): boolean {
  if (!/[a-z]/i.test(keyword)) return true;
  const matchedText = text.slice(start, end);
  if ((countMatches(matchedText, /\d/g) - countMatches(keyword, /\d/g)) * 2 >= foldedLength) return false;
  if (/\D$/.test(keyword) && /^\d{2}$/.test(text.slice(end - 1, end + 1))) return false;
  if (foldedLength >= MIN_LENGTH_WITHOUT_START_BOUNDARY) return true;
  // A phrase that has lost its own spaces has probably lost those around it too.
  if (
    /^\w+ \w{2,}/.test(keyword) &&
    /^[a-z]{5,}$/i.test(matchedText) &&
    RUN_TOGETHER_WORDS.test(text.slice(Math.max(0, start - 6), end + 6))
  )
    return true;
  if (!isWordBoundary(text, start)) return false;
  if (countMatches(matchedText, /\s+/g) > countMatches(keyword, /[\s.]/g)) return false;
  return foldedLength >= MIN_LENGTH_WITHOUT_END_BOUNDARY || isWordBoundary(text, end);
}

/**
 * Finds every keyword in `text`, in order and without overlap; the longer of two overlapping matches is
 * kept when both start at one index. Matching ignores case, spaces, punctuation, letter and digit
 * confusions (`c0de`) and traditional Chinese forms. `keywords` must be a constant: it is compiled once.
 */
export function findKeywords(text: string, keywords: readonly string[]): KeywordMatch[] {
  const folded = foldText(text);
  const compiledList = compileList(keywords);
  if (!compiledList.anyFragment.test(folded.text)) return [];
  const matches: KeywordMatch[] = [];
  for (const { keyword, foldedLength, pattern, fragments } of compiledList.keywords) {
    if (!fragments.some((fragment) => folded.text.includes(fragment))) continue;
    for (let found = pattern.exec(folded.text); found; found = pattern.exec(folded.text)) {
      const start = folded.sourceIndices[found.index] ?? 0;
      const end = (folded.sourceIndices[pattern.lastIndex - 1] ?? 0) + 1;
      if (isPlausibleMatch(text, { keyword, start, end }, foldedLength))
        matches.push({ keyword, start, end });
      pattern.lastIndex = found.index + 1;
    }
  }
  const measureLengthError = ({ keyword, start, end }: KeywordMatch): number =>
    Math.abs(foldText(text.slice(start, end)).text.length - foldText(keyword).text.length);
  matches.sort(
    (first, second) =>
      first.start - second.start ||
      second.keyword.length - first.keyword.length ||
      measureLengthError(first) - measureLengthError(second),
  );
  const disjointMatches: KeywordMatch[] = [];
  for (const match of matches) {
    if (match.start >= (disjointMatches.at(-1)?.end ?? 0)) disjointMatches.push(match);
  }
  return disjointMatches;
}

export function findKeyword(text: string, keywords: readonly string[]): KeywordMatch | undefined {
  return findKeywords(text, keywords)[0];
}

export function hasKeyword(text: string, keywords: readonly string[]): boolean {
  return findKeywords(text, keywords).length > 0;
}

/** Counts the distinct entries of `keywords` that occur in `text`. */
export function countKeywords(text: string, keywords: readonly string[]): number {
  return new Set(findKeywords(text, keywords).map(({ keyword }) => keyword)).size;
}
