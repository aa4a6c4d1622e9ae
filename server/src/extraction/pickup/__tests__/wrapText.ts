/** Wraps `text` at `columnCount` as a phone does: Chinese at any character, English between words. */
export function wrapText(text: string, columnCount: number) {
  const tokenPattern = /\p{Script=Han}/u.test(text) ? /./gu : /\S+ ?/g;
  const measure = (row: string) => row.trimEnd().replace(/\p{Script=Han}/gu, '..').length;
  return text
    .split('\n')
    .flatMap((paragraph) => {
      const rows = [''];
      for (const token of paragraph.match(tokenPattern) ?? []) {
        if (measure(rows.at(-1) + token) > columnCount) rows.push(token);
        else rows[rows.length - 1] += token;
      }
      return rows.map((row) => row.trim());
    })
    .join('\n');
}
