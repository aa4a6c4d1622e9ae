import type { TextPage } from '../../ocr/TextLine';
import { listFeatures } from '../place/features';
import {
  DOCUMENT_WORDS,
  FEATURE_HEADINGS,
  HOURS_HEADINGS,
  OPENING_WORDS,
  RESTRICTION_WORDS,
  SECONDARY_HOURS_HEADINGS,
} from '../place/keywords';
import { buildOpeningHours } from '../place/openingHours';
import { findPlaceName } from '../place/placeName';
import { readScheduleTokens, type ScheduleToken } from '../place/scheduleTokens';
import type { SceneMatch } from '../Scene';
import { hasChinese } from '../text/formatText';
import { countKeywords, hasKeyword } from '../text/keywords';
import { getPageText, groupRows } from '../text/layout';
import { limitPage } from '../text/limitPage';

const SCORES = {
  headedHours: 0.85,
  weekTable: 0.7,
  openingWord: 0.45,
  amenities: 0.4,
  dayRange: 0.35,
  bareRange: 0.2,
};
const MIN_CERTAIN_CONFIDENCE = 0.8;
const MIN_WEEK_DAY_COUNT = 4;
const MAX_SHORT_SIGN_LINE_COUNT = 4;
const MIN_BUSINESS_DAY_MINUTES = 6 * 60;
/** A sign has few lines; a leaflet or an article that mentions amenities has many. */
const MAX_LINES_PER_FEATURE = 4;
// "Free parking" is no restriction, and "4-6 hours" is no heading.
const HARMLESS_PHRASE = /(?:free|customer) parking|(?<=\d) ?hours/gi;
// "9:30", "5pm", "8点", "24 hours"
const UNMISTAKABLE_TIME = /\d[:.]\d\d|\d ?[ap]\.?m|\d[点點]|24|全天/i;

function readOwnHoursTokens(page: TextPage): ScheduleToken[] {
  const rowTexts = groupRows(page.lines).map(({ lines }) => lines.map(({ text }) => text).join('\t'));
  const tokens = readScheduleTokens(rowTexts.join('\n'));
  const firstHoursRow = tokens.find(({ type }) => type === 'hours')?.rowIndex ?? 0;
  const secondaryRow = rowTexts.findIndex(
    (text, index) => index > firstHoursRow && hasKeyword(text, SECONDARY_HOURS_HEADINGS),
  );
  return tokens.filter(({ rowIndex }) => secondaryRow < 0 || rowIndex < secondaryRow);
}

function spansBusinessDay(token: ScheduleToken): boolean {
  return (
    token.type === 'hours' &&
    token.ranges.some(({ start, end = start }) => end - start >= MIN_BUSINESS_DAY_MINUTES)
  );
}

function scoreHours(text: string, tokens: ScheduleToken[]): number | undefined {
  const documentWordCount = countKeywords(text, DOCUMENT_WORDS);
  // Large headings wrap, and OCR boxes their words separately.
  if (hasKeyword(text.replaceAll('\n', ' '), HOURS_HEADINGS))
    return documentWordCount < 2 ? SCORES.headedHours : undefined;

  const dayTokens = tokens.filter((token) => token.type === 'days');
  const coversWeek = new Set(dayTokens.flatMap(({ days }) => days)).size >= MIN_WEEK_DAY_COUNT;
  const isWeekTable =
    coversWeek && dayTokens.length > 1 && tokens.filter(({ type }) => type === 'hours').length > 1;
  const signText = text.replace(HARMLESS_PHRASE, '');
  const hasOpeningWord = hasKeyword(signText, OPENING_WORDS);
  const contraryWordCount = documentWordCount + countKeywords(signText, RESTRICTION_WORDS);
  if (contraryWordCount > (isWeekTable && hasOpeningWord ? 1 : 0)) return undefined;
  if (isWeekTable) return SCORES.weekTable;
  if (hasOpeningWord && (coversWeek || UNMISTAKABLE_TIME.test(text))) return SCORES.openingWord;
  if (!UNMISTAKABLE_TIME.test(text)) return undefined;
  if (coversWeek) return SCORES.dayRange;
  const isShortSign = dayTokens.length === 0 && text.split('\n').length <= MAX_SHORT_SIGN_LINE_COUNT;
  return isShortSign && tokens.some(spansBusinessDay) ? SCORES.bareRange : undefined;
}

function scoreAmenities(page: TextPage, featureCount: number): number | undefined {
  const text = getPageText(page);
  const minFeatureCount = hasKeyword(text, FEATURE_HEADINGS) || page.lines.length <= 4 ? 2 : 3;
  const isSign = featureCount >= minFeatureCount && page.lines.length <= featureCount * MAX_LINES_PER_FEATURE;
  return isSign && countKeywords(text, DOCUMENT_WORDS) < 2 ? SCORES.amenities : undefined;
}

export default function extractPlace(fullPage: TextPage): SceneMatch | undefined {
  const page = limitPage(fullPage);
  const text = getPageText(page);
  const tokens = readOwnHoursTokens(page);
  const hours = buildOpeningHours(tokens);
  const title = findPlaceName(page.lines);
  const features = listFeatures(page.lines.filter((line) => line !== title?.line));

  const hoursScore = hours && scoreHours(text, tokens);
  const score = hoursScore ?? scoreAmenities(page, features.length);
  if (score === undefined) return undefined;

  const hasFaintHours = page.lines.some(
    (line) => line.confidence < MIN_CERTAIN_CONFIDENCE && UNMISTAKABLE_TIME.test(line.text),
  );
  const fields = {
    name: title?.name,
    hours: hours?.text,
    features: features.join(features.some(hasChinese) ? '、' : ', ') || undefined,
  };
  const isUncertain = hours && (hours.isUncertain || hasFaintHours || (hoursScore ?? 0) <= SCORES.bareRange);
  return { items: [{ kind: 'place', fields, uncertainFields: isUncertain ? ['hours'] : [] }], score };
}
