import type { TextLine } from '../../ocr/TextLine';
import { hasChinese, toTitleCase } from '../text/formatText';
import { hasKeyword } from '../text/keywords';
import { FEATURES } from './keywords';

const MAX_ENGLISH_LENGTH = 40;
const MAX_CHINESE_LENGTH = 12;
const MAX_WORD_COUNT = 5;
const ITEM_SEPARATOR = /[,;:、。·•|*✓√■●]|\. | [-/] /;
// "No parking", "Toilets closed", "禁止停车"
const NEGATION =
  /\b(?:no|not|closed|out of order|prohibited|only|please|fee|fine)\b|禁止|严禁|请勿|不提供|暂停/i;

/** Lists the amenities on a sign as it words them: "Free Wi-Fi", "母婴室". */
export function listFeatures(lines: TextLine[]): string[] {
  const features = lines
    .flatMap(({ text }) => text.split(ITEM_SEPARATOR))
    .map((item) => item.replace(/^[^\p{L}\d]{1,4}|[\s.!]{1,4}$/gu, ''))
    .filter((item) => item.length <= (hasChinese(item) ? MAX_CHINESE_LENGTH : MAX_ENGLISH_LENGTH))
    .filter(
      (item) =>
        item.split(' ').length <= MAX_WORD_COUNT && hasKeyword(item, FEATURES) && !NEGATION.test(item),
    )
    .map((item) =>
      toTitleCase(item)
        .replace(/\bwi-?fi\b/i, 'Wi-Fi')
        .replace(/\b(?:atm|ev)\b/i, (word) => word.toUpperCase()),
    );
  return [...new Set(features)];
}
