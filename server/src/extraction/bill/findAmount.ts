import type { TextPage } from '../../ocr/TextLine';
import { findDates } from '../dates/findDates';
import { maskSpans } from '../dates/matchFormats';
import { assignLabels, filterByRole } from '../text/assignLabels';
import { getPageText } from '../text/layout';
import { inferCurrencySign } from './inferCurrencySign';
import { AMOUNT_LABELS } from './keywords';

interface Amount {
  /** As printed, with the currency sign when it is legible or certain: "$1,204.75". */
  text: string;
  value: number;
  isLabelledDue: boolean;
}

const CURRENCY = '(?<currency>[$£€¥₹]|Rs\\.? ?)';
const NUMBER = '(?<number>(?:\\d{1,3}(?:,\\d{2,3}){1,3}|\\d{1,8})(?<cents>\\.\\d{2})?)';
// "$1,204.75", "86.40", "128元"
const MONEY = new RegExp(
  `(?:${CURRENCY} ?)?(?<![\\d.,])${NUMBER}(?![\\d%]|\\.\\d| ?kwh)(?<yuan> ?元)?`,
  'gi',
);

/** Finds the amount due, else the largest total. */
export function findAmount(page: TextPage, locale: string): Amount | undefined {
  const inferredSign = inferCurrencySign(getPageText(page), locale);
  const tokens = page.lines.flatMap((line) => {
    const dates = findDates(line.text).filter(({ certainty }) => certainty === 'certain');
    return [...maskSpans(line.text, dates).matchAll(MONEY)].flatMap(({ 0: text, index, groups = {} }) => {
      const { currency = '', number = '', cents, yuan } = groups;
      if (!currency && !cents && !yuan) return [];
      const amount = {
        text: yuan ? `${number}元` : (currency || inferredSign) + number,
        value: Number(number.replaceAll(',', '')),
      };
      return { line, start: index, end: index + text.length, amount };
    });
  });
  const labelledTokens = assignLabels(page, AMOUNT_LABELS, tokens);
  const [due] = filterByRole(labelledTokens, 'due');
  const maxValue = Math.max(...tokens.map(({ amount }) => amount.value));
  // "Amount" also heads the column of line items, whose first row is not the total.
  const [total] = filterByRole(labelledTokens, 'total')
    .filter(({ keyword, amount }) => keyword !== 'amount' || amount.value === maxValue)
    .sort((first, second) => second.amount.value - first.amount.value);
  const token = due ?? total ?? (tokens.length === 1 ? tokens[0] : undefined);
  return token && { ...token.amount, isLabelledDue: token === due };
}
