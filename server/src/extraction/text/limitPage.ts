import type { TextPage } from '../../ocr/TextLine';

/** Several screens of text. */
const MAX_CHARACTER_COUNT = 4000;

/** Drops the lines past `MAX_CHARACTER_COUNT`, which bounds the work of scenes that read a page as one text. */
export function limitPage(page: TextPage): TextPage {
  let characterCount = 0;
  const lines = page.lines.filter(({ text }) => {
    characterCount += text.length;
    return characterCount <= MAX_CHARACTER_COUNT;
  });
  return { ...page, lines };
}
