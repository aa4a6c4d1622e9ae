import type { TextPage } from '../../ocr/TextLine';
import { findDates } from '../dates/findDates';
import { findTimes } from '../dates/findTimes';
import { maskSpans } from '../dates/matchFormats';
import { tidyName } from '../text/headings';
import { findKeywords, hasKeyword } from '../text/keywords';
import { findLabelledValue } from '../text/labelledValues';
import { groupRows, removeProse } from '../text/layout';
import { CAPTION_KEYWORDS, DESTINATION_LABELS, NON_AIRPORT_CODES, ORIGIN_LABELS } from './keywords';

type Route = [origin: string, destination: string];

const LATIN_NAME = "[A-Z][A-Za-z.']{1,20}(?: [A-Z][A-Za-z.']{1,20}){0,3}";
const CHINESE_NAME = '\\p{Script=Han}{2,8}';
const STOP_NAME = `(?:${LATIN_NAME}|${CHINESE_NAME})`;
const FILLER = '(?: ?\\([A-Z]{3}\\)|, [A-Z]{2})?[ _]{0,12}';
const LEADING_STOP_NAME = new RegExp(`^[ _]*(${STOP_NAME})`, 'u');

const JOINED_ROUTES = [
  // "London Euston to Manchester", "台中 13:36 → 南港"
  new RegExp(`(${STOP_NAME})${FILLER}(?:→|->|>|✈| to | TO |至)[ _]{0,12}(${STOP_NAME})`, 'u'),
  // "台北 06:30 左營 08:40"
  new RegExp(`^(${CHINESE_NAME}) ?_+ ?(${CHINESE_NAME}) ?_+$`, 'u'),
  // "北京南站 G123 上海虹桥站"
  new RegExp(`(${CHINESE_NAME})(?: ?站)? ?[GDCZTKSY]?\\d(?: ?\\d){0,3}次? ?(${CHINESE_NAME})(?: ?站)?$`, 'u'),
];
// "北京-上海", "Leeds - York"
const DASHED_ROUTE = new RegExp(`(${STOP_NAME})(?: - |(?<![a-z])-+)(${STOP_NAME})`, 'u');
const AIRPORT_CODE = /^[A-Z]{3}$|(?<=\()[A-Z]{3}(?=\))/g;

function maskDatesAndTimes(text: string): string {
  const matches = [...findDates(text), ...findTimes(text)];
  return maskSpans(
    text,
    matches.filter(({ certainty }) => certainty === 'certain'),
  );
}

function isAirportCode(text: string): boolean {
  return /^[A-Z]{3}$/.test(text) && !NON_AIRPORT_CODES.includes(text);
}

/** Keeps the case of an airport code, alone or after its city: "LISBON LIS". */
function tidyStopName(name: string): string {
  const lastWord = name.split(' ').at(-1) ?? '';
  return isAirportCode(lastWord)
    ? `${tidyName(name.slice(0, -lastWord.length))} ${lastWord}`.trim()
    : tidyName(name);
}

function toRoute(names: (string | undefined)[]): Route | undefined {
  const [origin, destination] = names.map((name) => name && tidyStopName(name));
  return origin && destination && origin !== destination ? [origin, destination] : undefined;
}

function parseStopName(text: string): string | undefined {
  // A bilingual caption repeats the label before the value: "目的地 TO 福州".
  const [caption, nextCaption] = findKeywords(text, CAPTION_KEYWORDS);
  const value =
    caption?.start === 0 && !nextCaption && /^(?:to|from) /i.test(text) ? text.slice(caption.end) : text;
  const name = LEADING_STOP_NAME.exec(maskDatesAndTimes(value))?.[1]?.replace(/ (?:TO|To)\b.*/, '');
  return name && name.length > 1 && !hasKeyword(name, CAPTION_KEYWORDS) ? name : undefined;
}

function findLabelledRoute(page: TextPage): Route | undefined {
  const captionPage = removeProse(page);
  return toRoute(
    [ORIGIN_LABELS, DESTINATION_LABELS].map((labels) =>
      findLabelledValue(captionPage, labels, parseStopName),
    ),
  );
}

function matchRoute(rowTexts: string[], patterns: RegExp[]): Route | undefined {
  return rowTexts
    .flatMap((text) => patterns.map((pattern) => pattern.exec(text)?.slice(1) ?? []))
    .map((names) => names.map((name) => name.replace(/^(?:FROM|From) /, '')))
    .filter((names) => !names.some((name) => hasKeyword(name, CAPTION_KEYWORDS)))
    .map(toRoute)
    .find((route) => route !== undefined);
}

export function findRoute(page: TextPage): Route | undefined {
  const rowTexts = groupRows(page.lines).map(({ text }) => maskDatesAndTimes(text));
  const airportCodes = page.lines.flatMap(({ text }) => text.match(AIRPORT_CODE) ?? []).filter(isAirportCode);
  return (
    findLabelledRoute(page) ??
    matchRoute(rowTexts, JOINED_ROUTES) ??
    toRoute([...new Set(airportCodes)]) ??
    matchRoute(rowTexts, [DASHED_ROUTE])
  );
}
