import type { TextLine, TextPage } from '../../ocr/TextLine';
import { hasKeyword } from '../text/keywords';
import { isSameRow, listLinesBelow } from '../text/layout';
import { AMOUNT_LABELS, PAID_CAPTION, PAID_STATUS } from './keywords';

const MIN_STAMP_HEIGHT_RATIO = 1.5;

/** A caption shares its row with other cells, or is above an amount or the next row of the totals. */
function isCaption(page: TextPage, line: TextLine): boolean {
  const isPeer = ({ box }: TextLine): boolean => line.box.height < box.height * MIN_STAMP_HEIGHT_RATIO;
  const cells = page.lines.filter((other) => other !== line && isSameRow(other.box, line.box));
  if (cells.some(({ text }) => /status/i.test(text))) return false;
  const [lineBelow] = listLinesBelow(page, line.box).filter(isPeer);
  const textBelow = lineBelow?.text ?? '';
  return (
    cells.some(isPeer) || /^\W*\d+\.\d\d$/.test(textBelow) || hasKeyword(textBelow, AMOUNT_LABELS.keywords)
  );
}

/** Whether a stamp or a status says that the bill is settled. A column that is headed "Paid" does not. */
export function isMarkedPaid(page: TextPage): boolean {
  return page.lines.some(
    (line) => PAID_STATUS.test(line.text) && !(PAID_CAPTION.test(line.text) && isCaption(page, line)),
  );
}
