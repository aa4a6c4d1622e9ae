import type { TextPage } from '../../ocr/TextLine';
import { isProse } from '../text/formatText';
import { findLabelledName, isName, tidyName } from '../text/headings';
import { parseKeywordList } from '../text/keywordList';
import { hasKeyword } from '../text/keywords';
import { findLabelledValue } from '../text/labelledValues';
import { getPageText } from '../text/layout';
import { VENUE_KEYWORDS } from './keywords';

const SEAT_LABELS = parseKeywordList('seat, seats, seat no, seat number, berth, 座位, 座位号, 座号');
const VENUE_LABELS = parseKeywordList('venue, location, 地点, 场馆');
// "B32", "14A", "7"
const SHORT_CODE = /^(?:[A-Z]{0,2} ?\d{1,3}[A-Z]?|[A-Z]{1,2})(?![A-Za-z\d:/.])/;
// "05车12A号", "5排10座"
const CHINESE_SEAT = /\d{1,2} ?[车車] ?\d{1,3}[A-F]? ?[号號]|\d{1,2} ?排 ?\d{1,2} ?[座号號]/g;
// "at Riverside Dental Clinic"
const NAME_IN_SENTENCE = /(?:[A-Z][\w'&]+ ){1,4}[A-Z][a-z]+|(?<=[【[在])[^】\],。在]{2,16}(?:院|所|中心|馆)/g;

export function findShortCode(page: TextPage, labels: readonly string[]): string | undefined {
  return findLabelledValue(page, labels, (text) => SHORT_CODE.exec(text)?.[0]);
}

export function findSeat(page: TextPage): string | undefined {
  const chineseSeats = getPageText(page).match(CHINESE_SEAT);
  return chineseSeats ? [...new Set(chineseSeats)].join(' ') : findShortCode(page, SEAT_LABELS);
}

export function findVenue(page: TextPage): string | undefined {
  const venue = page.lines
    .flatMap(({ text }) => (isProse(text) ? (text.match(NAME_IN_SENTENCE) ?? []) : text))
    .find((text) => hasKeyword(text, VENUE_KEYWORDS) && isName(text));
  return findLabelledName(page, VENUE_LABELS) ?? (venue && tidyName(venue.replace(/^.*:/, '')));
}
