import type { TextPage } from '../../ocr/TextLine';
import { addToDate, getCaptureDate } from '../dates/localDates';
import { readDates } from '../dates/readPage';
import type { DateExpectation } from '../dates/resolveDate';
import type { CaptureContext } from '../Scene';
import { filterByRole, isLabelDistant } from '../text/assignLabels';
import { getPageText, joinPhrases } from '../text/layout';
import { DATE_LABELS } from './keywords';

interface DueDate {
  date: string;
  source: 'label' | 'terms' | 'unlabelled';
  isUncertain: boolean;
}

const DUE_EXPECTATION: DateExpectation = { minDays: -90, maxDays: 400, monthOnly: 'rejected' };
const ISSUE_EXPECTATION: DateExpectation = { minDays: -400, maxDays: 1, monthOnly: 'rejected' };
// "Net 30", "payment is due within 15 days", "Terms: 14 days", "30天内付款"
const PAYMENT_TERMS =
  /\bnet ?(\d{1,3})(?![\d.,])|(?:due|pay|payment|payable|terms)\D{0,24}?(\d{1,3}) ?days|(\d{1,3})[天日][内內](?:付|缴|繳|交|支付)/i;
// "Pay $112.08 by ", a label that its amount interrupts
const PAY_AMOUNT_BY = /\bpay\D{0,16}\d[\d.,]* ?(?:by|before) ?$/i;
const DUE_ON_RECEIPT = /(?:due|payable) ?(?:on|upon) ?receipt/i;

/** Finds the labelled due date, else the issue date plus the payment terms, else the only upcoming date. */
export function findDueDate(page: TextPage, context: CaptureContext): DueDate | undefined {
  const dates = readDates(page, context, DATE_LABELS, ({ role }) =>
    role === 'issued' || role === 'generic' ? ISSUE_EXPECTATION : DUE_EXPECTATION,
  ).filter(({ certainty, hasYear, labelCost }) => certainty !== 'possible' || hasYear || labelCost < 1);
  const captureDate = getCaptureDate(context);
  const [issued] = [...filterByRole(dates, 'issued'), ...filterByRole(dates, 'generic')];
  const dueDates = [
    ...filterByRole(dates, 'due'),
    ...dates
      .filter(({ line, start }) => PAY_AMOUNT_BY.test(line.text.slice(0, start)))
      .map((date) => ({ ...date, labelCost: 0 })),
  ];
  const candidates = [
    ...dueDates,
    ...filterByRole(dates, 'collected').filter(({ date }) => date >= captureDate),
  ];
  // A bill may also show an overdue balance or the instalments that have been paid.
  const due = candidates.find(({ date, isPlausible }) => isPlausible && date >= captureDate) ?? candidates[0];
  if (due) {
    const isBeforeIssue = issued?.role === 'issued' && due.date < issued.date;
    const hasRival = dueDates.some(({ date }) => date >= captureDate && date < due.date);
    return {
      date: due.date,
      source: 'label',
      isUncertain: due.isUncertain || isLabelDistant(due) || isBeforeIssue || hasRival,
    };
  }

  const pageText = getPageText(joinPhrases(page));
  const termDays = PAYMENT_TERMS.exec(pageText)?.slice(1).find(Boolean);
  const termStart = issued ?? dates.find(({ role, certainty }) => !role && certainty === 'certain');
  if (termStart && termDays) {
    const date = addToDate(termStart.date, { days: Number(termDays) });
    return { date, source: 'terms', isUncertain: termStart.isUncertain || !issued };
  }
  if (DUE_ON_RECEIPT.test(pageText)) return { date: captureDate, source: 'terms', isUncertain: true };
  const upcoming = dates.find(
    ({ date, role, certainty }) =>
      date > captureDate && certainty === 'certain' && (!role || role === 'generic'),
  );
  return upcoming && { date: upcoming.date, source: 'unlabelled', isUncertain: true };
}
