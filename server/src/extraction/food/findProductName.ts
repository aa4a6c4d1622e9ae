import type { TextLine, TextPage } from '../../ocr/TextLine';
import { EXPIRY_LABELS } from '../expiry/keywords';
import { findLabelledName, listHeadings, tidyName } from '../text/headings';
import { parseKeywordList } from '../text/keywordList';
import { hasKeyword } from '../text/keywords';
import { joinWrappedLines } from '../text/layout';
import { FOOD_NAMES, PACKAGING_KEYWORDS } from './keywords';

const NAME_LABELS = parseKeywordList('product name, 产品名称, 食品名称, 商品名称, 品名');
const SMALL_PRINT_KEYWORDS = [
  ...PACKAGING_KEYWORDS.filter((keyword) => !['organic', 'fat', '口味'].includes(keyword)),
  ...EXPIRY_LABELS.keywords,
  ...parseKeywordList(
    'contains, may contain, store, distributed, see, price, total fat, saturated, trans fat, 公司, 地址, 单价, 总价, 重量',
  ),
];
// "500g" and what follows it
const QUANTITY = / ?\d[\d.]* ?(?:k?g|ml|l|oz|lb|克|毫升)(?![a-z]).*/i;
const MAX_NAME_LENGTH = 40;
/** Artwork, and text in a script that the OCR model lacks, is read as letters with less confidence. */
const MIN_BRAND_CONFIDENCE = 0.95;

function isBrand({ text, confidence }: TextLine): boolean {
  return confidence >= MIN_BRAND_CONFIDENCE && !/[\d:]/.test(text);
}

/** Prefers the largest heading that names a food; the largest heading alone is often only the brand. */
export function findProductName(page: TextPage): { name: string; isUncertain: boolean } | undefined {
  const labelledName = findLabelledName(page, NAME_LABELS);
  if (labelledName) return { name: labelledName, isUncertain: false };
  const headings = listHeadings(page, SMALL_PRINT_KEYWORDS).filter(
    ({ text }) => !/,.*,|^[A-Z]*\d\w*$/.test(text),
  );
  const foodHeading = headings.find(({ text }) => hasKeyword(text, FOOD_NAMES));
  const heading = foodHeading ?? headings.find(isBrand);
  if (!heading) return undefined;
  const block = joinWrappedLines(page.lines.filter((line) => headings.includes(line))).find(({ lines }) =>
    lines.includes(heading),
  );
  const isLatinBlock = block && block.text.length <= MAX_NAME_LENGTH && /^[\x20-\x7e]+$/.test(block.text);
  const name = tidyName((isLatinBlock ? block : heading).text.replace(QUANTITY, ''));
  return name === '' ? undefined : { name, isUncertain: !foodHeading };
}
