import type { RecognizedItem } from '@snapdue/common/recognition';
import type { TextLine, TextPage } from '../../ocr/TextLine';
import { buildReminder } from '../buildReminder';
import { addToDate, getNextDateAtTime } from '../dates/localDates';
import { classifyPackage, countPharmacyEvidence } from '../expiry/classifyPackage';
import { findDrugName, readDrugName, type DrugName } from '../medicine/findDrugName';
import { AS_REQUIRED_KEYWORDS } from '../medicine/keywords';
import { findDirectionsStarts, parseDirections, type Schedule } from '../medicine/parseDirections';
import type { CaptureContext, SceneMatch } from '../Scene';
import { getLanguage, joinTexts } from '../text/formatText';
import { getFontSize } from '../text/headings';
import { hasKeyword } from '../text/keywords';
import { getHorizontalOverlap, getPageText, groupRows, type TextGroup } from '../text/layout';
import { splitBefore } from '../text/splitBefore';

interface Prescription {
  drug: DrugName | undefined;
  directions: string;
  schedule: Schedule;
}

const TITLE_FORMATS = {
  en: (name = 'medicine'): string => `Take ${name}`,
  zh: (name?: string): string => (name ? `用药：${name}` : '用药'),
};
const DIRECTIONS_CONTINUATION = /day|daily|hours|week|morning|night|bedtime|food|meal|\d天|[饭餐]/i;
const ADVICE = /^(?:take this|please|keep|do not|warning|space|may )/i;
const DOSE_CONTINUATION =
  'daily|once|twice|three|four|every|each|orally|at|with|before|after|in the|(?:a|per) day|[btq]i?ds?\\b|\\d';
// "500 mg", "tablet twice"; not "Take one tablet home"
const STRENGTH_OR_DOSE = new RegExp(
  `\\d ?(?:mg|mcg|iu)|(?:tab|cap)(?:let|sule)?s?\\W{0,3}(?:to be taken\\s)?(?:${DOSE_CONTINUATION})`,
  'i',
);
const MAX_DRUG_COUNT = 6;
const MAX_DIRECTIONS_LINE_COUNT = 3;

function isMedicineLabel(pageText: string): boolean {
  return (
    classifyPackage(pageText) === 'medicine' &&
    (countPharmacyEvidence(pageText) > 0 || STRENGTH_OR_DOSE.test(pageText))
  );
}

function hasDirections({ text }: TextLine): boolean {
  return findDirectionsStarts(text).length > 0;
}

function joinRows(rows: TextLine[]): string {
  return joinTexts(rows.map(({ text }) => text));
}

/** Follows the directions down their column, leaving out the label's addresses and warnings. */
function quoteDirections(rows: TextGroup[]): string {
  const lines = rows.flatMap((row) => row.lines);
  const firstLine = lines.find((line) => hasDirections(line) && !/^directions:?$/i.test(line.text));
  if (!firstLine) return '';
  const followingLines = lines
    .filter(({ box }) => box.top > firstLine.box.top && getHorizontalOverlap(box, firstLine.box) > 0)
    .slice(0, MAX_DIRECTIONS_LINE_COUNT - 1);
  const endIndex = followingLines.findIndex(
    (line) => ADVICE.test(line.text) || !(hasDirections(line) || DIRECTIONS_CONTINUATION.test(line.text)),
  );
  return joinRows([firstLine, ...followingLines.slice(0, endIndex < 0 ? undefined : endIndex)]);
}

function readPrescription(rows: TextGroup[], drug: Prescription['drug']): Prescription[] {
  const schedule = parseDirections(joinRows(rows));
  return schedule ? [{ drug, schedule, directions: quoteDirections(rows) }] : [];
}

/** A doctor's prescription lists several drugs, each followed by its directions; a label has one. */
function findPrescriptions(page: TextPage): Prescription[] {
  const rows = groupRows(page.lines.filter((line) => getFontSize(line) === line.box.height));
  const sections = splitBefore(rows, (row) => readDrugName(row) !== undefined)
    .map((sectionRows) => ({ rows: sectionRows, drug: sectionRows[0] && readDrugName(sectionRows[0]) }))
    .filter(
      (section) =>
        section.rows.some(hasDirections) || hasKeyword(joinRows(section.rows), AS_REQUIRED_KEYWORDS),
    );
  const names = new Set(sections.flatMap(({ drug }) => drug?.name ?? []));
  if (names.size < 2) return readPrescription(rows, findDrugName(page));
  return sections
    .slice(0, MAX_DRUG_COUNT)
    .flatMap(({ rows: sectionRows, drug }) => (drug ? readPrescription(sectionRows, drug) : []));
}

/** Each dose starts at its next occurrence and runs for the whole course, so no dose is lost or added. */
function buildDoseReminders(
  { drug, directions, schedule }: Prescription,
  context: CaptureContext,
): RecognizedItem[] {
  const title = TITLE_FORMATS[getLanguage(context.locale)](drug?.name);
  return schedule.times.map((time) => {
    const date = getNextDateAtTime(time, context);
    const repeatUntil = schedule.course && addToDate(addToDate(date, schedule.course), { days: -1 });
    return buildReminder(
      {
        title,
        date,
        time,
        category: 'medicine',
        repeat: schedule.repeat,
        repeatUntil,
        note: directions || undefined,
      },
      {
        title: drug?.isUncertain,
        time: !schedule.hasPrintedTimes,
        date: schedule.repeat === 'weekly',
        repeatUntil: schedule.hasLaterStage,
      },
    );
  });
}

/** Dosing directions on a pharmacy label, a prescription or a medicine box. */
export default function extractPrescription(page: TextPage, context: CaptureContext): SceneMatch | undefined {
  if (!isMedicineLabel(getPageText(page))) return undefined;
  const [firstItem, ...otherItems] = findPrescriptions(page).flatMap((prescription) =>
    buildDoseReminders(prescription, context),
  );
  return firstItem && { items: [firstItem, ...otherItems], score: 0.93 };
}
