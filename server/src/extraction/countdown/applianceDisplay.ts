import type { TextPage } from '../../ocr/TextLine';
import { WEEKDAY_PATTERN } from '../dates/calendarNames';
import { findDates } from '../dates/findDates';
import type { CaptureContext, SceneMatch } from '../Scene';
import { getLanguage } from '../text/formatText';
import { countKeywords, hasKeyword } from '../text/keywords';
import { getPageText } from '../text/layout';
import { identifyAppliance, type Appliance, type LeadingUnitSec } from './appliances';
import type { DisplayValue } from './displayValues';
import { listDisplays, type Display } from './findDisplay';
import { CONTROL_WORDS, OTHER_DISPLAY_WORDS, PACKET_WORDS } from './keywords';

interface Panel {
  text: string;
  appliance: Appliance | undefined;
  /** How many words of an appliance or of its keys the page has. */
  wordCount: number;
  /** Minutes after midnight at capture. */
  captureMinutes: number;
}

interface Reading {
  durationSec: number;
  isUncertain: boolean;
}

type Pair = Extract<DisplayValue, { type: 'pair' }>;

const SCORES = { labelled: 0.8, panel: 0.65, bare: 0.25 };
const MIN_CERTAIN_CONFIDENCE = 0.8;
const HALF_DAY_MINUTES = 12 * 60;
const MAX_CLOCK_DRIFT_MINUTES = 5;
/** No programme runs longer, so a later "time" without a label is a time of day. */
const MAX_PROGRAMME_HOURS = 6;
const MAX_CLOCK_HOUR = 23;

const HOURS_AND_MINUTES = /\bh(?:ou)?rs?\b|\bh ?[:./]? ?m(?:in|m)?\b|^h$|\d ?h$|小时|时\s?分/im;
const MINUTES_AND_SECONDS = /(?<!\d ?)\bsec(?:ond)?s?\b|\bmm? ?[:./] ?ss?\b|^m\ns$|^s\nm$|(?<!\d)秒/im;
const MINUTES = /(?<!\d ?)\bmin(?:ute)?s?\b|^分钟?$/im;
const HOURS = /(?<!\d ?)\bh(?:ou)?rs?\b|^小时$/im;
// "09:58 min"
const TRAILING_MINUTES = /(?<=\d) ?min$/i;
const CLOCK_CONTEXT = new RegExp(`^(?:[ap]\\.?m\\.?$|[上下]午|${WEEKDAY_PATTERN}(?![a-z]))`, 'im');

function getMinutesUntil({ leading, trailing }: Pair, { captureMinutes }: Panel): number {
  return (leading * 60 + trailing - captureMinutes + 2 * HALF_DAY_MINUTES) % HALF_DAY_MINUTES;
}

function findLeadingUnit(
  { leading }: Pair,
  { line, nearbyText }: Display,
  panel: Panel,
): LeadingUnitSec | undefined {
  const unitText = `${line.text}\n${nearbyText.replace(/^.*\d.*$/gm, '')}`;
  const [hasHours, hasSeconds] = [HOURS_AND_MINUTES, MINUTES_AND_SECONDS].map((units) =>
    units.test(unitText),
  );
  if (hasHours !== hasSeconds) return hasHours ? 3600 : 60;
  return leading > MAX_CLOCK_HOUR ? 60 : panel.appliance?.leadingUnitSec;
}

function isClock(pair: Pair, display: Display, panel: Panel): boolean {
  if (pair.leading > MAX_CLOCK_HOUR || TRAILING_MINUTES.test(display.line.text)) return false;
  const minutesUntil = getMinutesUntil(pair, panel);
  const showsCaptureTime = Math.min(minutesUntil, HALF_DAY_MINUTES - minutesUntil) <= MAX_CLOCK_DRIFT_MINUTES;
  if (showsCaptureTime || CLOCK_CONTEXT.test(display.nearbyText)) return true;
  if (findLeadingUnit(pair, display, panel) !== 60) return pair.leading > MAX_PROGRAMME_HOURS;
  return pair.leading > (panel.appliance?.maxLeadingMinutes ?? MAX_CLOCK_HOUR);
}

function readPair(pair: Pair, display: Display, panel: Panel): Reading | undefined {
  if (display.label === 'endTime')
    return { durationSec: getMinutesUntil(pair, panel) * 60, isUncertain: true };
  if (!display.label && isClock(pair, display, panel)) return undefined;
  if (!pair.hasColon) {
    const isSetting =
      /^\d+$/.test(display.line.text) && (pair.trailing === 0 || panel.appliance?.showsTemperature);
    if (isSetting || !(display.label ?? (display.isProminent && panel.appliance))) return undefined;
  }
  const settledUnitSec = findLeadingUnit(pair, display, panel);
  // Washers and dryers, the commonest case, print one digit for the hours; timers pad their minutes to two.
  const unitSec = settledUnitSec ?? (/\d\d ?:/.test(display.line.text) ? 60 : 3600);
  return {
    durationSec: pair.leading * unitSec + (pair.trailing * unitSec) / 60,
    isUncertain: settledUnitSec === undefined || !pair.hasColon,
  };
}

function readValue(display: Display, panel: Panel): Reading | undefined {
  const { value, label, isProminent, nearbyText } = display;
  if (value.type === 'pair') return readPair(value, display, panel);
  // Dials and keys print durations and numbers too, so these need a label or large digits.
  if (label !== 'remaining' && !(isProminent && panel.appliance)) return undefined;
  if (value.type === 'duration') return { durationSec: value.durationSec, isUncertain: false };
  const hasMinutes = MINUTES.test(nearbyText);
  const hasHours = HOURS.test(nearbyText);
  const hasUnit = hasMinutes !== hasHours;
  if (!hasUnit && /^°/m.test(nearbyText)) return undefined;
  // A lone digit is often what remains of a display that was read in part.
  const isUncertain = !/\d ?\d/.test(display.line.text) || (!hasUnit && !(label && isProminent));
  return { durationSec: value.value * (hasHours && !hasMinutes ? 3600 : 60), isUncertain };
}

function scoreDisplay({ value, label, isProminent, line }: Display, panel: Panel): number | undefined {
  const isTime = value.type === 'pair' && value.hasColon;
  if (label === 'remaining' && panel.wordCount > 0) return SCORES.labelled;
  if (hasKeyword(panel.text, OTHER_DISPLAY_WORDS) && panel.wordCount < 3) return undefined;
  if (label === 'remaining') return isProminent || isTime ? SCORES.bare : undefined;
  if (panel.appliance && panel.wordCount >= (isProminent && (isTime || value.type === 'duration') ? 1 : 2))
    return SCORES.panel;
  const hasDate = panel.text
    .split('\n')
    .some((text) => findDates(text).some(({ certainty }) => certainty !== 'possible'));
  const hasWord = /\p{L}{2}/u.test(line.text.replace(TRAILING_MINUTES, ''));
  const isBareTime = isTime && !hasWord && !label && !hasDate && !CLOCK_CONTEXT.test(panel.text);
  return isBareTime && (isProminent || panel.wordCount >= 2) ? SCORES.bare : undefined;
}

/** Reads the remaining time from the display of a running appliance or timer. */
export function readApplianceDisplay(
  page: TextPage,
  { locale, capturedAt }: CaptureContext,
): SceneMatch | undefined {
  const text = getPageText(page);
  if (hasKeyword(text, PACKET_WORDS) && countKeywords(text, CONTROL_WORDS) < 2) return undefined;
  const { appliance, wordCount = 0 } = identifyAppliance(text) ?? {};
  const panel: Panel = {
    text,
    appliance,
    wordCount: wordCount + countKeywords(text, CONTROL_WORDS),
    captureMinutes: Number(capturedAt.slice(11, 13)) * 60 + Number(capturedAt.slice(14, 16)),
  };

  for (const display of listDisplays(page)) {
    const reading = readValue(display, panel);
    const score = reading && reading.durationSec > 0 ? scoreDisplay(display, panel) : undefined;
    if (!reading || score === undefined) continue;
    const fields = {
      durationSec: reading.durationSec,
      label: appliance?.label[getLanguage(locale)],
      typeId: appliance?.typeId,
      isAlreadyRunning: true,
    };
    const isUncertain = reading.isUncertain || display.line.confidence < MIN_CERTAIN_CONFIDENCE;
    return {
      items: [{ kind: 'countdown', fields, uncertainFields: isUncertain ? ['durationSec'] : [] }],
      score,
    };
  }
  return undefined;
}
