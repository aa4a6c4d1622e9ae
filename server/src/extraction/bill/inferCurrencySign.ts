import { getRegion } from '../text/formatText';
import { parseKeywordList } from '../text/keywordList';
import { hasKeyword } from '../text/keywords';

/** The signs that the OCR alphabet lacks, each with the terms that only bills in its currency print. */
const TERMS_BY_SIGN = Object.entries({
  '£': parseKeywordList(
    'gbp, sterling, sort code, council tax, .co.uk, .gov.uk, registered in england, ofgem',
  ),
  '€': parseKeywordList('eur, euro, euros, sepa, eircode'),
  '₹': parseKeywordList('inr, rupees, gstin'),
});
// "$", "USD", "AUD"
const OTHER_CURRENCY = /[$¥元]|\b(?:USD|AUD|CAD|NZD|SGD|HKD|CHF|CNY|RMB|JPY|AED)\b/;
/** A household bill is in the currency of the country where it is read; an invoice may come from abroad. */
const HOUSEHOLD_TERMS = parseKeywordList('kwh, direct debit, standing charge, meter reading, wastewater');
const SIGN_BY_REGION: Record<string, string> = { GB: '£', IE: '€' };

/** Infers the currency sign that OCR dropped from a bill's amounts. Returns '' when the evidence is mixed. */
export function inferCurrencySign(pageText: string, locale: string): string {
  const [stated, ...others] = TERMS_BY_SIGN.filter(([, terms]) => hasKeyword(pageText, terms));
  if (others.length > 0 || OTHER_CURRENCY.test(pageText)) return '';
  if (stated) return stated[0];
  return hasKeyword(pageText, HOUSEHOLD_TERMS) ? (SIGN_BY_REGION[getRegion(locale) ?? ''] ?? '') : '';
}
