import { FOOD_NAMES, PACKAGING_KEYWORDS } from '../food/keywords';
import { DRUG_NAME } from '../medicine/findDrugName';
import { AMBIGUOUS_FORMS, PHARMACY_KEYWORDS } from '../medicine/keywords';
import { countKeywords, hasKeyword } from '../text/keywords';
import { NON_PERISHABLE_KEYWORDS } from './keywords';

export type PackageClass = 'food' | 'medicine' | 'nonPerishable' | 'unknown';

/** Food names are common on medicines too: "eye cream", "take with water". */
const FOOD_NAME_WEIGHT = 0.5;

// "一次2片"
const CHINESE_DOSE = /[每一]次 ?[\d一二两三四半]{1,2} ?[片粒丸]/;

/** Counts the signs of a medicine that no other product shows. */
export function countPharmacyEvidence(pageText: string): number {
  return (
    countKeywords(pageText, PHARMACY_KEYWORDS) +
    [DRUG_NAME, CHINESE_DOSE].filter((pattern) => pattern.test(pageText)).length
  );
}

/** Tells from a page's vocabulary what it is that expires. */
export function classifyPackage(pageText: string): PackageClass {
  const foodEvidence =
    countKeywords(pageText, PACKAGING_KEYWORDS) + countKeywords(pageText, FOOD_NAMES) * FOOD_NAME_WEIGHT;
  const medicineEvidence = countPharmacyEvidence(pageText) + countKeywords(pageText, AMBIGUOUS_FORMS);
  const evidence = Math.max(foodEvidence, medicineEvidence);
  if (evidence < 2 && hasKeyword(pageText, NON_PERISHABLE_KEYWORDS)) return 'nonPerishable';
  if (evidence === 0) return 'unknown';
  return medicineEvidence >= foodEvidence ? 'medicine' : 'food';
}
