import type { TextLine, TextPage } from '../../ocr/TextLine';
import { joinTexts } from '../text/formatText';
import { findLabelledName, listHeadings, tidyName } from '../text/headings';
import { hasKeyword } from '../text/keywords';
import { getPageText, listLinesBelow } from '../text/layout';
import { BILL_BOILERPLATE, COMPANY_KEYWORDS, PAYEE_LABELS, RECIPIENT_LABELS } from './keywords';

// "【国家电网】", the sender of a Chinese text message
const MESSAGE_SENDER = /^[【[]([^】\]\n]{2,16})[】\]]/m;
// The end of "Northern Water Bill"
const DOCUMENT_NAME = / (?:tax )?(?:invoice|bill|statement)$/i;
// The start of "国网滨江供电公司电费通知单", or a notice's signature
const CHINESE_COMPANY = /^\p{Script=Han}{2,16}?(?:公司|集团|银行|中心)/mu;
/** The letterhead, as a fraction of the height from the first line to the last. */
const LETTERHEAD_HEIGHT = 0.25;

function listLetterheadNames(page: TextPage): TextLine[] {
  const tops = page.lines.map(({ box }) => box.top);
  const maxTop = Math.min(...tops) + (Math.max(...tops) - Math.min(...tops)) * LETTERHEAD_HEIGHT;
  const recipientLines = page.lines
    .filter(({ text }) => hasKeyword(text, RECIPIENT_LABELS) || /^to:?$/i.test(text))
    .flatMap(({ box }) =>
      listLinesBelow(page, {
        ...box,
        top: box.top - box.height * 2,
        height: box.height * 2,
        width: box.width + box.height * 6,
      }),
    );
  const lines = page.lines.filter(
    (line) => line.box.top <= maxTop && !recipientLines.includes(line) && !/^\d|:/.test(line.text),
  );
  const names = lines.map((line) => ({ ...line, text: line.text.replace(DOCUMENT_NAME, '') }));
  return listHeadings({ ...page, lines: names }, BILL_BOILERPLATE);
}

export function findPayee(page: TextPage): string | undefined {
  const statedName = findLabelledName(page, PAYEE_LABELS) ?? MESSAGE_SENDER.exec(getPageText(page))?.[1];
  if (statedName !== undefined) return statedName;
  const names = listLetterheadNames(page);
  const companyLine = names.find(({ text }) => hasKeyword(text, COMPANY_KEYWORDS));
  if (!companyLine)
    return CHINESE_COMPANY.exec(getPageText(page))?.[0] ?? (names[0] && tidyName(names[0].text));
  // A long name wraps before its last words: "Finch & Sons" above "Plumbing Ltd".
  const firstLine = names.find(({ box }) => listLinesBelow(page, box)[0]?.text === companyLine.text);
  return tidyName(joinTexts([firstLine?.text ?? '', companyLine.text]));
}
