/** Splits a list of keywords that are separated by commas or line breaks. */
export function parseKeywordList(list: string): readonly string[] {
  return list
    .split(/[,\n]/)
    .map((keyword) => keyword.trim())
    .filter((keyword) => keyword !== '');
}
