import type { TextPage } from '../../ocr/TextLine';
import { findAmount } from '../bill/findAmount';
import { findDueDate } from '../bill/findDueDate';
import { findPayee } from '../bill/findPayee';
import { isMarkedPaid } from '../bill/isMarkedPaid';
import { BILL_KEYWORDS, RECEIPT_HEADING } from '../bill/keywords';
import { buildReminder } from '../buildReminder';
import type { CaptureContext, SceneMatch } from '../Scene';
import { getLanguage, truncateText } from '../text/formatText';
import { countKeywords } from '../text/keywords';
import { getPageText } from '../text/layout';

const TITLE_FORMATS = {
  en: (payee = 'bill'): string => `Pay ${payee}`,
  zh: (payee?: string): string => (payee ? `缴费：${payee}` : '缴费'),
};
/** Leaves room in the title for the amount. */
const MAX_PAYEE_LENGTH = 38;

/** Utility bills, invoices, card statements and payment reminders that are not yet paid. */
export default function extractBill(page: TextPage, context: CaptureContext): SceneMatch | undefined {
  const pageText = getPageText(page);
  const keywordCount = countKeywords(pageText, BILL_KEYWORDS);
  if ((keywordCount === 0 && !/due|pay/i.test(pageText)) || isMarkedPaid(page)) return undefined;
  const due = findDueDate(page, context);
  if (!due) return undefined;
  const amount = findAmount(page, context.locale);
  if (amount?.isLabelledDue && amount.value === 0) return undefined;
  if (!amount?.isLabelledDue && RECEIPT_HEADING.test(pageText)) return undefined;
  const evidenceCount = keywordCount + Number(amount !== undefined);
  if (evidenceCount === 0) return undefined;
  if (due.source === 'unlabelled' && (evidenceCount < 3 || /receipt/i.test(pageText))) return undefined;

  const payee = findPayee(page);
  const subject = TITLE_FORMATS[getLanguage(context.locale)](payee && truncateText(payee, MAX_PAYEE_LENGTH));
  const item = buildReminder(
    { title: amount ? `${subject} ${amount.text}` : subject, date: due.date, category: 'bill' },
    { date: due.isUncertain },
  );
  if (due.source === 'unlabelled') return { items: [item], score: 0.45 };
  // Terms score below a printed due date, so that the reader goes on looking for one.
  if (due.source === 'terms') return { items: [item], score: 0.8 };
  return { items: [item], score: evidenceCount >= 2 ? 0.94 : 0.62 };
}
