import { FOOD_NAMES, PACKAGING_KEYWORDS } from '../food/keywords';
import { DRUG_NAME } from '../medicine/findDrugName';
import { MEDICINE_KEYWORDS } from '../medicine/keywords';
import { countKeywords, hasKeyword } from '../text/keywords';
import { NON_PERISHABLE_KEYWORDS } from './keywords';

/** Words that are as common on medicines: "sodium", "eye cream", "take with water". */
const SHARED_WORD_WEIGHT = 0.5;
// "EXP 03/2027", "EXP.MAR.27": food is rarely dated with this word and without a day.
const MONTH_ONLY_EXPIRY =
  /exp[a-z. :]{0,11}(?:\d{1,2}[/ .-]20\d\d|\d\d\/\d\d|20\d\d[/.-]\d\d|(?<=[a-z]{3}[ .-]?)20\d\d)(?![/.-]?\d)/i;

export interface PackageClass {
  category: 'food' | 'medicine' | 'nonPerishable';
  hasVocabulary: boolean;
}

/** Tells from a page's vocabulary what it is that expires. Food is the default. */
export function classifyPackage(pageText: string): PackageClass {
  const foodEvidence =
    countKeywords(pageText, PACKAGING_KEYWORDS) + countKeywords(pageText, FOOD_NAMES) * SHARED_WORD_WEIGHT;
  const medicineEvidence = countKeywords(pageText, MEDICINE_KEYWORDS) + Number(DRUG_NAME.test(pageText));
  if (hasKeyword(pageText, NON_PERISHABLE_KEYWORDS) && Math.max(foodEvidence, medicineEvidence) < 2) {
    return { category: 'nonPerishable', hasVocabulary: true };
  }
  const hasVocabulary = foodEvidence + medicineEvidence > 0;
  const isMedicine = hasVocabulary ? medicineEvidence >= foodEvidence : MONTH_ONLY_EXPIRY.test(pageText);
  return { category: isMedicine ? 'medicine' : 'food', hasVocabulary };
}
