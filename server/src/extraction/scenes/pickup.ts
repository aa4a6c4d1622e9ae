import type { RecognizedItemOf } from '@snapdue/common/recognition';
import type { TextPage } from '../../ocr/TextLine';
import { findCarrier } from '../pickup/carriers';
import { formatCode, hasSuspectCharacter } from '../pickup/codeSyntax';
import { findCodes, type CodeEvidence, type FoundCode } from '../pickup/findCodes';
import { COLLECTED_PHRASES } from '../pickup/keywords';
import { readMessages, type Message } from '../pickup/messages';
import { findNamedPoint, findStatedPoint } from '../pickup/pointName';
import type { SceneMatch } from '../Scene';
import { findKeywords } from '../text/keywords';
import { limitPage } from '../text/limitPage';

// A labelled code outranks the deadline and the opening hours that its notice also prints.
const SCORES: Record<CodeEvidence, number> = { label: 0.95, context: 0.88, doubtful: 0.75, shape: 0.28 };
const MIN_CERTAIN_CONFIDENCE = 0.85;
const MAX_ITEM_COUNT = 10;
// "已到达代收点" says less than the station's name elsewhere on the page.
const GENERIC_POINT =
  /^(?:(?:菜鸟|妈妈|快递)?驿站|(?:代收|自提|快递|站|网)点|(?:快递|自提|智能)柜|门店|(?:parcel )?locker|store|shop)$/i;
// "如已取件请忽略"
const CONDITION = /(?:[如若]果?您?|\b(?:if|once|after|until|when) [\w ]{0,25})$/i;
// "已取快递", the title of an app's history; a tab of that name shares its row with other tabs.
const COLLECTED_LIST_HEADING =
  /^(?:已取件?|collected |picked up )(?:快递|包裹|记录|parcels|packages)(?:\n|$)/i;

// A station signs for a parcel before its owner collects it: "已签收…请及时到东门驿站领取"
const COLLECTION_REQUEST = /请[^,。]{0,30}(?:领取|取件|取货|来取)/;

function isCollected({ text }: Message): boolean {
  if (COLLECTION_REQUEST.test(text)) return false;
  return findKeywords(text, COLLECTED_PHRASES).some(({ start, end }) => {
    const isTab = text.charAt(start - 1) === '\t' || text.charAt(end) === '\t';
    return !isTab && !CONDITION.test(text.slice(Math.max(0, start - 35), start));
  });
}

/** Reads a detail from the code's own message, or else from the messages that have no code of their own. */
function findDetail(
  { message }: FoundCode,
  codes: FoundCode[],
  messages: Message[],
  readDetail: (text: string) => string | undefined,
): string | undefined {
  const codeIndexes = [...new Set(codes.map((found) => messages.indexOf(found.message)))];
  const ownDetail = readDetail(message.text);
  if (codeIndexes.length === 1) return ownDetail ?? readDetail(messages.map(({ text }) => text).join('\n'));
  if (ownDetail) return ownDetail;

  const details = messages.map(({ text }, index) =>
    codeIndexes.includes(index) ? undefined : readDetail(text),
  );
  const index = messages.indexOf(message);
  // A list prints this detail either above each code or below it; its first entry shows which.
  const isAbove = details.slice(0, codeIndexes[0]).some(Boolean);
  return isAbove ? details.slice(0, index).findLast(Boolean) : details.slice(index).find(Boolean);
}

function isCodeUncertain({ code, message, evidence }: FoundCode): boolean {
  const codeLine = message.lines.find(({ text }) => text.includes(code));
  const isFaint = (codeLine ? [codeLine] : message.lines).some(
    ({ confidence }) => confidence < MIN_CERTAIN_CONFIDENCE,
  );
  return isFaint || hasSuspectCharacter(code) || evidence === 'shape' || evidence === 'doubtful';
}

function buildItem(found: FoundCode, codes: FoundCode[], messages: Message[]): RecognizedItemOf<'pickup'> {
  const statedPoint = findDetail(found, codes, messages, findStatedPoint);
  const isSpecific = statedPoint !== undefined && !GENERIC_POINT.test(statedPoint);
  const pointName = isSpecific
    ? statedPoint
    : (findDetail(found, codes, messages, findNamedPoint) ?? statedPoint);
  return {
    kind: 'pickup',
    fields: {
      code: formatCode(found.code),
      pointName,
      carrier: findDetail(found, codes, messages, findCarrier),
    },
    uncertainFields: isCodeUncertain(found) ? ['code'] : [],
  };
}

export default function extractPickup(fullPage: TextPage): SceneMatch | undefined {
  const page = limitPage(fullPage);
  const messages = readMessages(page);
  if (COLLECTED_LIST_HEADING.test(messages[0]?.text ?? '')) return undefined;
  const codes = findCodes(page, messages);
  const collectedMessages = messages.filter(isCollected);
  const collectedCodes = codes
    .filter(({ message }) => collectedMessages.includes(message))
    .map(({ code }) => code);
  const [first, ...others] = codes
    .filter(({ code }, index) => codes.findIndex((found) => found.code === code) === index)
    .filter(({ code }) => !collectedCodes.includes(code))
    .slice(0, MAX_ITEM_COUNT);
  if (!first) return undefined;
  return {
    items: [buildItem(first, codes, messages), ...others.map((found) => buildItem(found, codes, messages))],
    score: SCORES[first.evidence],
  };
}
