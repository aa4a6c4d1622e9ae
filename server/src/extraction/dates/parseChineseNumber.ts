const DIGITS = '零一二三四五六七八九';

export const CHINESE_NUMBER_PATTERN = '(?:\\d{1,4}|[零一二两兩三四五六七八九十]{1,3})';

/** Parses a match of `CHINESE_NUMBER_PATTERN`: digits, or Chinese numerals below 100. */
export function parseChineseNumber(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  const [head = '', units] = text.replace(/[两兩]/g, '二').split('十');
  if (units === undefined) return DIGITS.indexOf(head.slice(-1));
  return (head === '' ? 1 : DIGITS.indexOf(head)) * 10 + DIGITS.indexOf(units);
}
