const HAN_CHARACTER = /\p{Script=Han}/u;

export function hasChinese(text: string): boolean {
  return HAN_CHARACTER.test(text);
}

/** The language in which titles and notes are written for a BCP 47 `locale`. */
export function getLanguage(locale: string): 'en' | 'zh' {
  return /^zh\b/i.test(locale) ? 'zh' : 'en';
}

export function getRegion(locale: string): string | undefined {
  return /-([a-z]{2})(?:-|$)/i.exec(locale)?.[1]?.toUpperCase();
}

/** Joins wrapped lines: with a space, except next to a Chinese character or after a hyphen. */
export function joinTexts(texts: string[]): string {
  return texts.reduce((joined, text) => {
    const isUnspaced = joined === '' || joined.endsWith('-') || hasChinese(joined.slice(-1) + text.charAt(0));
    return isUnspaced ? joined + text : `${joined} ${text}`;
  }, '');
}

/** Shortens `text` to `maxLength` UTF-16 code units, ending it with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const withoutSplitSurrogate = text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${withoutSplitSurrogate.trimEnd()}…`;
}

/** Capitalizes text that is printed in upper case. Mixed-case text and words without a vowel are kept. */
export function toTitleCase(text: string): string {
  if (/[a-z]{3}/.test(text)) return text;
  return text.replace(/(?<![A-Za-z\d])[A-Z][A-Z']+(?![A-Za-z\d&])/g, (word) =>
    /[AEIOUY]/.test(word) ? word.charAt(0) + word.slice(1).toLowerCase() : word,
  );
}

/** Tells a sentence from a label, a heading or a table row. */
export function isProse(text: string): boolean {
  const lowerCaseWordCount = text.match(/(?<![A-Za-z])[a-z]{2,}/g)?.length ?? 0;
  const chineseCharacterCount = text.match(/\p{Script=Han}/gu)?.length ?? 0;
  return lowerCaseWordCount >= 3 || (chineseCharacterCount >= 8 && /[,。!】您请請]/.test(text));
}
