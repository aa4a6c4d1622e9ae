import type { TextPage } from '../../ocr/TextLine';
import { findSeat, findShortCode } from '../admission/details';
import { findStart, isUpcoming } from '../admission/findStart';
import { buildReminder, formatNote } from '../buildReminder';
import type { CaptureContext, SceneMatch } from '../Scene';
import { getLanguage } from '../text/formatText';
import { countKeywords } from '../text/keywords';
import { findLabelledValue } from '../text/labelledValues';
import { getPageText } from '../text/layout';
import { findRoute } from '../travel/findRoute';
import {
  CARRIAGE_LABELS,
  GATE_LABELS,
  JOURNEY_KEYWORDS,
  MODE_KEYWORDS,
  NUMBER_LABELS,
  PLATFORM_LABELS,
  type TravelMode,
} from '../travel/keywords';

const MODE_NAMES = {
  en: { flight: 'Flight', train: 'Train', coach: 'Coach', ferry: 'Ferry', unknown: 'Trip' },
  zh: { flight: '航班', train: '列车', coach: '客车', ferry: '轮渡', unknown: '行程' },
};
const CAPTIONS = {
  en: { boarding: 'Boarding', gate: 'Gate', platform: 'Platform', carriage: 'Coach', seat: 'Seat' },
  zh: { boarding: '登机', gate: '登机口', platform: '站台', carriage: '车厢', seat: '座位' },
};

// "BA 117", "3U8881", "826"
const LABELLED_NUMBER = /^(?:[A-Z]{1,3} ?|[A-Z]\d |\d[A-Z] ?)?\d{1,5}(?![\d:/.A-Za-z-])/;
// "G1234次", "K1 068"
const CHINESE_TRAIN_NUMBER = /(?<![A-Za-z\d])[GDCZTK]\d(?: ?\d){0,3}(?=次| ?\p{Script=Han}{2,6}站|$)/mu;
// "MU 5101"
const FLIGHT_NUMBER = /(?<![A-Za-z\d])(?:[A-Z]{2} ?|[3-9][A-Z])\d{2,4}(?![A-Za-z\d:/.])/;
// "南站", "08:00开", "05车12A号"
const CHINESE_TICKET_PRINT =
  /\p{Script=Han} ?站(?!\p{Script=Han})|:\d\d ?[开開](?!\p{Script=Han})|\d[车車] ?\d{1,3}[A-F]?[号號]/gu;
const UNLABELLED_NUMBERS: Partial<Record<TravelMode, RegExp>> = {
  flight: FLIGHT_NUMBER,
  train: CHINESE_TRAIN_NUMBER,
};

function detectMode(pageText: string): { mode: TravelMode; keywordCount: number } | undefined {
  const isChineseTrain = /\p{Script=Han}/u.test(pageText) && CHINESE_TRAIN_NUMBER.test(pageText);
  const trainEvidence = Number(isChineseTrain) + (pageText.match(CHINESE_TICKET_PRINT)?.length ?? 0);
  return MODE_KEYWORDS.map(([mode, keywords]) => ({
    mode,
    keywordCount: countKeywords(pageText, keywords) + (mode === 'train' ? trainEvidence : 0),
  }))
    .sort((first, second) => second.keywordCount - first.keywordCount)
    .find(({ keywordCount }) => keywordCount > 0);
}

function findServiceNumber(page: TextPage, mode: TravelMode | undefined): string | undefined {
  const number =
    findLabelledValue(page, NUMBER_LABELS, (text) => LABELLED_NUMBER.exec(text)?.[0]) ??
    (mode && UNLABELLED_NUMBERS[mode]?.exec(getPageText(page))?.[0]);
  return number?.replace(' ', '');
}

/** Boarding passes, and train, coach and ferry tickets. */
export default function extractTravel(page: TextPage, context: CaptureContext): SceneMatch | undefined {
  const pageText = getPageText(page);
  const { mode, keywordCount: modeKeywordCount = 0 } = detectMode(pageText) ?? {};
  const keywordCount = modeKeywordCount + countKeywords(pageText, JOURNEY_KEYWORDS);
  const start = keywordCount > 0 ? findStart(page, context) : undefined;
  if (!start) return undefined;
  const route = findRoute(page);
  const number = findServiceNumber(page, mode);
  const seat = findSeat(page);
  const evidenceCount = keywordCount + [route, number, seat].filter(Boolean).length;
  const isCurrent = start.hasPrintedDate && isUpcoming(start, context);
  if (evidenceCount < (isCurrent ? 2 : 4) || (!mode && !route)) return undefined;
  // A timetable or a station sign has travel vocabulary and times too.
  if (!start.hasPrintedDate && !seat) return undefined;

  const language = getLanguage(context.locale);
  const captions = CAPTIONS[language];
  const gateCaption = language === 'zh' && mode !== 'flight' ? '检票口' : captions.gate;
  const item = buildReminder(
    {
      title: [MODE_NAMES[language][mode ?? 'unknown'], number, route?.join(' → ')].filter(Boolean).join(' '),
      date: start.date,
      time: start.time,
      category: 'travel',
      note: formatNote([
        [captions.boarding, start.entryTime],
        [gateCaption, findShortCode(page, GATE_LABELS)],
        [captions.platform, findShortCode(page, PLATFORM_LABELS)],
        [captions.carriage, mode === 'train' ? findShortCode(page, CARRIAGE_LABELS) : undefined],
        [captions.seat, seat],
      ]),
    },
    { date: start.isDateUncertain, time: start.isTimeUncertain },
  );
  if (evidenceCount >= 4 && (modeKeywordCount >= 2 || route || number)) return { items: [item], score: 0.92 };
  return { items: [item], score: mode && evidenceCount >= 3 ? 0.68 : 0.5 };
}
