import type { TextLine, TextPage } from '../../ocr/TextLine';
import { repairConfusions } from '../dates/repairConfusions';
import { findLabelledName, getFontSize, listHeadings, tidyName } from '../text/headings';
import { parseKeywordList } from '../text/keywordList';
import { hasKeyword } from '../text/keywords';
import { listLinesBelow } from '../text/layout';
import { DRUG_NAME_STEMS, LABEL_BOILERPLATE } from './keywords';

export interface DrugName {
  name: string;
  isUncertain: boolean;
}

export const DRUG_NAME = new RegExp(`[a-z]{2}(?:${DRUG_NAME_STEMS.join('|')})(?![a-z])|\\baspirin`, 'i');

const NAME_LABELS = parseKeywordList('drug name, 药品名称, 通用名称, 药名, 品名');
// "Amoxicillin 500 mg"
const NAME_WITH_STRENGTH =
  /^[^a-z]*?([a-z][a-z &-]{3,32}?\.? ?\d[\d.,/]* ?(?:mg|mcg|micrograms?|iu|units|%)(?:\/ ?\d* ?ml)?)/i;
// "阿莫西林胶囊", "Cetirizine Tablets"
const NAME_WITH_FORM =
  /^[^\p{L}]*(\p{Script=Han}{2,12}(?:片|胶囊|膠囊|颗粒|口服液|滴眼液|软膏|乳膏|糖浆|丸|散|锭|錠)|[a-z][a-z &-]{3,32} (?:tablets|capsules|syrup|drops|ointment|cream|inhaler))/iu;
// "1. Tab. " in "1. Tab. Dolo 650"
const FORM_PREFIX = /^[^a-z]*(?:tab|cap|syp|rx)\b\.?:? ?/i;
// "Calpol" in "Syp Calpol 4 ml TDS"
const NAME_AFTER_FORM = /^(?:\d[.)] ?)?(?:tab|cap|syp)\b\.? ?([a-z][a-z-]{3,20})/i;
// "CAPSULES 500mg" or "20 mg tablets", below the name that it belongs to
const FORM_OR_STRENGTH_FIRST = /^(?:tablets?|capsules?|oral|micrograms?|\d[\d.]* ?m(?:g|cg))\b/i;
// "EVH142", "Reg. No. 1412/35"
const LOT_CODE = /^[A-Z]+\d{3}|\bno\b.*\d/i;
const MIN_CONFIDENCE = 0.8;
const MIN_CERTAIN_CONFIDENCE = 0.94;

/** Returns the medicine that a line of a label or prescription names. */
function parseDrugName(lineText: string): string | undefined {
  const text = lineText
    .replace(/\d[Oo]+(?=m[gc])/gi, (digits) => repairConfusions(digits))
    .replace(FORM_PREFIX, '');
  const name =
    (NAME_WITH_STRENGTH.exec(text) ?? NAME_WITH_FORM.exec(text))?.[1] ??
    text.split(' ').find((word) => DRUG_NAME.test(word)) ??
    NAME_AFTER_FORM.exec(lineText)?.[1];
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

/** Flags a name that is faintly read, since one wrong letter can name another drug. */
export function readDrugName({ text, confidence }: TextLine): DrugName | undefined {
  const name = parseDrugName(text);
  return name === undefined ? undefined : { name, isUncertain: confidence < MIN_CERTAIN_CONFIDENCE };
}

export function findDrugName(page: TextPage): DrugName | undefined {
  const labelledName = findLabelledName(page, NAME_LABELS);
  if (labelledName !== undefined) return { name: labelledName, isUncertain: false };
  const [drugName] = page.lines
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .sort((first, second) => getFontSize(second) - getFontSize(first))
    .flatMap((line) => readDrugName({ ...line, text: appendWrappedForm(page, line) }) ?? []);
  if (drugName) return drugName;
  const heading = listHeadings(page, LABEL_BOILERPLATE).find(({ text }) => !LOT_CODE.test(text));
  return heading && { name: tidyName(heading.text), isUncertain: true };
}
