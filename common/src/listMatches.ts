/**
 * Lists the matches of `regex`, which has the `g` flag and never matches an empty string. It replaces
 * `matchAll`, which runs a copy of the regular expression: in some Hermes versions the copy has no group names.
 */
export function listMatches(text: string, regex: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = regex.exec(text); match; match = regex.exec(text)) {
    matches.push(match);
  }
  return matches;
}
