import type { TextLine, TextPage } from '../../ocr/TextLine';
import { hasChinese } from '../text/formatText';
import { findKeywords, hasKeyword } from '../text/keywords';
import { findLabelledValues } from '../text/labelledValues';
import { getPageText } from '../text/layout';
import { findCarrier } from './carriers';
import { isShelfCode, isShortShelfCode, readCode, readIdentifier, readUnusualCode } from './codeSyntax';
import {
  CARD_NUMBER_LABELS,
  COLLECTION_WORDS,
  GENERIC_CODE_LABELS,
  LOGIN_WORDS,
  MISSED_DELIVERY_PHRASES,
  OTHER_DOCUMENT_WORDS,
  OTHER_NUMBER_LABELS,
  PARCEL_WORDS,
  SPECIFIC_CODE_LABELS,
} from './keywords';
import type { Message } from './messages';

/** What shows that a string is a pickup code, from the strongest evidence to the weakest. */
export type CodeEvidence = 'label' | 'context' | 'doubtful' | 'shape';

export interface FoundCode {
  code: string;
  message: Message;
  evidence: CodeEvidence;
}

type CodeReader = (text: string) => string | undefined;

const CODE_LABELS = [...SPECIFIC_CODE_LABELS, ...GENERIC_CODE_LABELS];
const ALL_LABELS = [...CODE_LABELS, ...CARD_NUMBER_LABELS, ...OTHER_NUMBER_LABELS];

const MAX_CONNECTOR_LENGTH = 80;
const MAX_CODE_LIST_LENGTH = 200;
const PUNCTUATION = `[\\s:;#=,.*>"'“”「」『』【】《》<()[\\]-]`;
const ASIDE = '\\([^()\\d]{1,20}\\)|(?:for|to) [^.:\\n]{1,50}?(?: is|:)';
// " for locker 12 is: "
const CONNECTOR = new RegExp(
  `^(?:${ASIDE}|${PUNCTUATION}|is|s\\b|are|number|no\\b|below|[为為是码]){0,10}`,
  'i',
);
// "、" in "1-2-3011、1-2-3012"
const LIST_SEPARATOR = /^ ?(?:[,、;/和及&]|and)? ?/;
// "482913 is your " before "pickup code"
const CODE_BEFORE_LABEL =
  /(?<![\w-])([A-Z\d-]{4,12}) ?(?:(?:is|as) (?:your|the) (?:\w{1,15} ){0,2}|[是为][您你]的)$/;
// "AB123456789GB", "1Z999AA10123456784"
const TRACKING_NUMBER = /^(?:[A-Z]{2} ?\d[\d ]{7}|1Z|[A-Z\d]{15})/;
const HYPHENATED_TOKEN = /(?<![A-Za-z\d*-])[A-Z\d]{1,3}(?:-[A-Za-z\d]{1,5}){1,3}(?![A-Za-z\d:-]|[号室栋])/g;
const SIGNATURE = /【[^【】\d]{2,10}】/g;

function markAsDoubtful(found: FoundCode): FoundCode {
  return { ...found, evidence: 'doubtful' };
}

function isSameShape(first: string, second: string): boolean {
  const isHyphenated = [first, second].every((code) => isShelfCode(code) || isShortShelfCode(code));
  return isHyphenated || first.replace(/\d/g, '0') === second.replace(/\d/g, '0');
}

function readCodeList(text: string, read: CodeReader): string[] {
  const code = read(text);
  if (!code) return [];
  const followingCodes = readCodeList(text.slice(code.length).replace(LIST_SEPARATOR, ''), read);
  return followingCodes[0] && isSameShape(code, followingCodes[0]) ? [code, ...followingCodes] : [code];
}

function readCodesAroundLabel(text: string, start: number, end: number, read: CodeReader): string[] {
  const following = text.slice(end, end + MAX_CODE_LIST_LENGTH);
  const connector = CONNECTOR.exec(following)?.[0] ?? '';
  const value = following.slice(connector.length);
  // In a table, the row after a label starts with the value of another column.
  const isOtherColumn = connector.includes('\n') && /^[^\n]*\t/.test(value);
  const codes = isOtherColumn ? [] : readCodeList(value, read);
  if (codes.length > 0) return codes;
  const preceding = text.slice(Math.max(0, start - MAX_CONNECTOR_LENGTH), start);
  return readCodeList(CODE_BEFORE_LABEL.exec(preceding)?.[1] ?? '', read);
}

function readWholeText(text: string, read: CodeReader): string | undefined {
  const value = text.replace(/^[^\p{L}\d]{1,3}/u, '');
  const code = read(value);
  return code && /^[ .]?(?:复制|copy)?$/i.test(value.slice(code.length)) ? code : undefined;
}

function findLabelledCodes(
  page: TextPage,
  messages: Message[],
  labels: readonly string[],
  read: CodeReader = readCode,
): FoundCode[] {
  const listLabels = (text: string): ReturnType<typeof findKeywords> =>
    findKeywords(text, ALL_LABELS).filter(({ keyword }) => labels.includes(keyword));
  const lines = page.lines.filter(({ text }) => !hasKeyword(text, OTHER_NUMBER_LABELS));
  const cells = findLabelledValues({ ...page, lines }, labels, (text) => readWholeText(text, read));
  return messages.flatMap((message) => {
    const inlineCodes = listLabels(message.text).flatMap(({ start, end }) =>
      readCodesAroundLabel(message.text, start, end, read),
    );
    // A cell that holds the first part of a wrapped code is not a second code.
    const cellCodes = cells
      .filter(({ line, value }) => message.lines.includes(line) && !inlineCodes.join().includes(value))
      .map(({ value }) => value);
    return [...inlineCodes, ...cellCodes].map((code) => ({ code, message, evidence: 'label' }));
  });
}

function listStandaloneCodes(page: TextPage, messages: Message[]): (FoundCode & { line: TextLine })[] {
  const otherNumbers = findLabelledValues(page, OTHER_NUMBER_LABELS, (text) =>
    readIdentifier(text.replace(CONNECTOR, '')),
  ).map(({ line }) => line);
  return messages.flatMap((message) =>
    message.lines.flatMap((line) => {
      const code = otherNumbers.includes(line) ? undefined : readWholeText(line.text, readCode);
      return code ? [{ code, message, line, evidence: 'context' as const }] : [];
    }),
  );
}

function findShelfCodes(messages: Message[], isCode: (token: string) => boolean): FoundCode[] {
  return messages.flatMap((message) =>
    (message.text.match(HYPHENATED_TOKEN) ?? [])
      .filter((token) => isCode(token) && readCode(token) === token)
      .map((code) => ({ code, message, evidence: 'context' })),
  );
}

function isAboutParcel(text: string): boolean {
  return hasKeyword(text, PARCEL_WORDS) || findCarrier(text) !== undefined;
}

function isAboutCollection(text: string): boolean {
  // A sender's signature, such as 【菜鸟驿站】, also heads its login codes.
  const body = text.replace(SIGNATURE, '');
  return isAboutParcel(text) && (hasKeyword(body, COLLECTION_WORDS) || /[凭憑].{4,50}取/s.test(body));
}

/** A thread mixes parcel notices with login codes, so the page's context is not enough for these. */
function acceptsGenericLabel({ text }: Message): boolean {
  const isLogin = text
    .split(/\. |。/)
    .some((sentence) => /\d{4}/.test(sentence) && hasKeyword(sentence, LOGIN_WORDS));
  return !isLogin && (!text.includes('验证码') || isAboutCollection(text));
}

/** Finds a code that a sentence such as "Enter this code at the locker" refers to. */
function findDisplayedCode(page: TextPage, messages: Message[]): FoundCode[] {
  const isReferred = findKeywords(getPageText(page), ALL_LABELS).some(({ keyword }) =>
    CODE_LABELS.includes(keyword),
  );
  const candidates = listStandaloneCodes(page, messages.filter(acceptsGenericLabel))
    .filter(({ code }) => isReferred && /^(?:\d{4,8}|\d{3} \d{3}|[A-Z\d]{6,8})$/.test(code))
    .sort((first, second) => second.line.box.height - first.line.box.height);
  return candidates.slice(0, 1).map((found) => (candidates.length > 1 ? markAsDoubtful(found) : found));
}

function findCardNumbers(page: TextPage, messages: Message[]): FoundCode[] {
  const readCardNumber: CodeReader = (text) =>
    TRACKING_NUMBER.test(text) ? undefined : readIdentifier(text);
  return findLabelledCodes(page, messages, CARD_NUMBER_LABELS, readCardNumber)
    .filter(({ code }) => code.length >= 4)
    .slice(0, 1)
    .map(markAsDoubtful);
}

/** Finds the pickup codes of a page by the strongest evidence that yields any, in reading order. */
export function findCodes(ocrPage: TextPage, messages: Message[]): FoundCode[] {
  const page = { ...ocrPage, lines: messages.flatMap(({ lines }) => lines) };
  const text = messages.map((message) => message.text).join('\n');
  // One message of a thread may be a bill; its neighbours then supply their own context.
  const contextTexts = hasKeyword(text, OTHER_DOCUMENT_WORDS)
    ? messages
        .map((message) => message.text)
        .filter((part) => hasChinese(part) && !hasKeyword(part, OTHER_DOCUMENT_WORDS))
    : [text];
  const isCollection = contextTexts.some(isAboutCollection);
  const isStation = hasChinese(text) && contextTexts.some(isAboutParcel);

  const specificCodes = findLabelledCodes(page, messages, SPECIFIC_CODE_LABELS);
  const remainingMessages = messages.filter(
    (message) =>
      acceptsGenericLabel(message) &&
      !specificCodes.some((found) => found.message === message) &&
      (specificCodes.length === 0 || (hasChinese(message.text) && isAboutCollection(message.text))),
  );
  const genericCodes = isCollection ? findLabelledCodes(page, remainingMessages, GENERIC_CODE_LABELS) : [];

  const strategies = [
    () => [...specificCodes, ...genericCodes],
    () => (isStation || isCollection ? findShelfCodes(messages, isShelfCode) : []),
    () =>
      isStation || isCollection
        ? listStandaloneCodes(page, messages).filter(({ code }) => isShortShelfCode(code))
        : [],
    () => (isCollection ? findDisplayedCode(page, messages) : []),
    () => findLabelledCodes(page, messages, SPECIFIC_CODE_LABELS, readUnusualCode).map(markAsDoubtful),
    () => (isCollection && hasKeyword(text, MISSED_DELIVERY_PHRASES) ? findCardNumbers(page, messages) : []),
    () => (isCollection && isStation ? findShelfCodes(messages, isShortShelfCode) : []).map(markAsDoubtful),
    () =>
      listStandaloneCodes(page, messages)
        .filter(({ code }) => isShelfCode(code) && (hasChinese(text) || page.lines.length <= 2))
        .map((found): FoundCode => ({ ...found, evidence: 'shape' })),
  ];
  for (const findByStrategy of strategies) {
    const codes = findByStrategy();
    if (codes.length > 0)
      return codes.sort(
        (first, second) => messages.indexOf(first.message) - messages.indexOf(second.message),
      );
  }
  return [];
}
