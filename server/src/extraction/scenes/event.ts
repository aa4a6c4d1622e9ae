import type { TextPage } from '../../ocr/TextLine';
import { findSeat, findShortCode, findVenue } from '../admission/details';
import { assumeAfternoon, findStart, isUpcoming } from '../admission/findStart';
import {
  EVENT_KEYWORDS,
  EVENT_TITLE_LABELS,
  RECORD_KEYWORDS,
  TICKET_BOILERPLATE,
} from '../admission/keywords';
import { buildReminder, formatNote } from '../buildReminder';
import { getCaptureDate } from '../dates/localDates';
import type { CaptureContext, SceneMatch } from '../Scene';
import { getLanguage } from '../text/formatText';
import { findLabelledName, listHeadings, tidyName } from '../text/headings';
import { parseKeywordList } from '../text/keywordList';
import { countKeywords, hasKeyword } from '../text/keywords';
import { getPageText } from '../text/layout';

const TEXTS = {
  en: { event: 'Event', doors: 'Doors', screen: 'Screen', section: 'Section', row: 'Row', seat: 'Seat' },
  zh: { event: '活动', doors: '入场', screen: '影厅', section: '区域', row: '排', seat: '座位' },
};
const SCREEN_LABELS = parseKeywordList('screen, auditorium');
const SECTION_LABELS = parseKeywordList('section, sec, block');
const ROW_LABELS = ['row'];
const EARLIEST_MORNING_HOUR = 10;

function findTitle(page: TextPage, venue: string | undefined): string | undefined {
  return (
    findLabelledName(page, EVENT_TITLE_LABELS) ??
    listHeadings(page, TICKET_BOILERPLATE)
      .map(({ text }) => tidyName(text))
      .find((name) => name !== venue)
  );
}

/** Cinema, concert and sports tickets, and any poster or invitation with an upcoming date and time. */
export default function extractEvent(page: TextPage, context: CaptureContext): SceneMatch | undefined {
  const printedStart = findStart(page, context);
  if (!printedStart?.hasPrintedDate) return undefined;
  const start = assumeAfternoon(printedStart, EARLIEST_MORNING_HOUR);
  const pageText = getPageText(page);
  const keywordCount = countKeywords(pageText, EVENT_KEYWORDS);
  const isTicket = keywordCount >= (start.time && isUpcoming(start, context) ? 2 : 3);
  const isAnnouncement =
    start.time !== undefined &&
    start.date > getCaptureDate(context) &&
    !start.isDateUncertain &&
    !hasKeyword(pageText, RECORD_KEYWORDS);
  if (!isTicket && !isAnnouncement) return undefined;

  const texts = TEXTS[getLanguage(context.locale)];
  const venue = findVenue(page);
  const title = findTitle(page, venue);
  const note = formatNote([
    [texts.doors, start.entryTime],
    [texts.screen, findShortCode(page, SCREEN_LABELS) ?? /\d+[号號][厅廳]/.exec(pageText)?.[0]],
    [texts.section, findShortCode(page, SECTION_LABELS)],
    [texts.row, findShortCode(page, ROW_LABELS)],
    [texts.seat, findSeat(page)],
  ]);
  const item = buildReminder(
    {
      title: title ?? venue ?? texts.event,
      date: start.date,
      time: start.time,
      category: 'general',
      placeName: venue,
      note,
    },
    { title: !title || !isTicket, date: start.isDateUncertain, time: start.isTimeUncertain },
  );
  if (!isTicket) return { items: [item], score: 0.15 };
  return { items: [item], score: start.time && keywordCount >= 3 ? 0.9 : 0.7 };
}
