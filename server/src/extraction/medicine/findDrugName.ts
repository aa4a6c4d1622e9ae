import type { TextLine, TextPage } from '../../ocr/TextLine';
import { repairConfusions } from '../dates/repairConfusions';
import { findLabelledName, getFontSize, listHeadings, tidyName } from '../text/headings';
import { parseKeywordList } from '../text/keywordList';
import { hasKeyword } from '../text/keywords';
import { listLinesBelow } from '../text/layout';
import { DRUG_NAME_STEMS, LABEL_BOILERPLATE } from './keywords';

export const DRUG_NAME = new RegExp(`[a-z]{2}(?:${DRUG_NAME_STEMS.join('|')})(?![a-z])|\\baspirin`, 'i');

const NAME_LABELS = parseKeywordList('drug name, 药品名称, 通用名称, 药名, 品名');
// "Amoxicillin 500 mg"
const NAME_WITH_STRENGTH =
  /^[^a-z]*?([a-z][a-z &-]{3,32}?\.? ?\d[\d.,/]* ?(?:mg|mcg|micrograms?|iu|units|%)(?:\/ ?\d* ?ml)?)/i;
// "阿莫西林胶囊", "Cetirizine Tablets"
const NAME_WITH_FORM =
  /^[^\p{L}]*(\p{Script=Han}{2,12}(?:片|胶囊|膠囊|颗粒|口服液|滴眼液|软膏|乳膏|糖浆|丸|散|锭|錠)|[a-z][a-z &-]{3,32} (?:tablets|capsules|syrup|drops|ointment|cream|inhaler))/iu;
const FORM_PREFIX = /^[^a-z]*(?:tab|cap|syp|rx)\b\.?:? ?/i;
// "CAPSULES 500mg" or "20 mg tablets", below the name that it belongs to
const FORM_OR_STRENGTH_FIRST = /^(?:tablets?|capsules?|oral|micrograms?|\d[\d.]* ?m(?:g|cg))\b/i;
const MIN_CONFIDENCE = 0.8;

/** Returns the medicine that a line of a label or prescription names. */
export function parseDrugName(lineText: string): string | undefined {
  const text = lineText
    .replace(/\d[Oo]+(?=m[gc])/gi, (digits) => repairConfusions(digits))
    .replace(FORM_PREFIX, '');
  const name =
    (NAME_WITH_STRENGTH.exec(text) ?? NAME_WITH_FORM.exec(text))?.[1] ??
    text.split(' ').find((word) => DRUG_NAME.test(word));
  if (name === undefined || FORM_OR_STRENGTH_FIRST.test(name) || hasKeyword(name, LABEL_BOILERPLATE))
    return undefined;
  return tidyName(
    name.replace(/(?<=\d ?)(?:MG|MCG|ML)/g, (unit) => unit.toLowerCase()).replace(/\b[A-Z]{4,}\b/g, tidyName),
  );
}

function appendWrappedForm(page: TextPage, { text, box }: TextLine): string {
  const nextText = listLinesBelow(page, box)[0]?.text ?? '';
  return FORM_OR_STRENGTH_FIRST.test(nextText) ? `${text} ${nextText}` : text;
}

export function findDrugName(page: TextPage): { name: string; isUncertain: boolean } | undefined {
  const name =
    findLabelledName(page, NAME_LABELS) ??
    page.lines
      .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
      .sort((first, second) => getFontSize(second) - getFontSize(first))
      .map((line) => parseDrugName(appendWrappedForm(page, line)))
      .find((drugName) => drugName !== undefined);
  if (name !== undefined) return { name, isUncertain: false };
  const [heading] = listHeadings(page, LABEL_BOILERPLATE);
  return heading && { name: tidyName(heading.text), isUncertain: true };
}
