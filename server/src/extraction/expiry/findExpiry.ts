import { endOfMonth, parseISO, type Duration } from 'date-fns';
import type { TextPage } from '../../ocr/TextLine';
import { addToDate, formatLocalDate, getDaysAfterCapture } from '../dates/localDates';
import { readDates, type PageDate } from '../dates/readPage';
import type { DateExpectation } from '../dates/resolveDate';
import type { CaptureContext } from '../Scene';
import { filterByRole, isLabelDistant, type Labelling } from '../text/assignLabels';
import { findKeywords } from '../text/keywords';
import { getPageText, joinPhrases } from '../text/layout';
import type { PackageClass } from './classifyPackage';
import { findShelfLives } from './findShelfLife';
import { EXPIRY_LABELS } from './keywords';

export type ExpiryKind = 'useBy' | 'bestBefore' | 'expires' | 'sellBy';
type Role = ExpiryKind | 'produced' | 'ignored';

export interface Expiry {
  date: string;
  kind: ExpiryKind;
  /** `distantLabel` is a stamp whose label is elsewhere on the packet, as in "Best before: see lid". */
  source: 'label' | 'shelfLife' | 'distantLabel' | 'stamp';
  hasDay: boolean;
  isUncertain: boolean;
}

/** In order of precedence. */
const EXPIRY_KINDS: ExpiryKind[] = ['useBy', 'expires', 'bestBefore', 'sellBy'];
/** What is left of a damaged "best before" label; also everyday words, so they need a date right after them. */
const LABEL_FRAGMENTS = ['best', 'before'];
const MONTH_END_LABELS = ['best before end', 'bbe', 'b.b.e'];
const PRODUCTION_INITIAL = /^[MP](?=[:. ]{0,2}\d\d)/m;
const EXPIRY_INITIAL = /^E(?=[:. ]{0,2}\d\d)/m;
/** The end of the prescription, which need not be the medicine's own expiry. */
const REFILL_LABEL = 'refills expire';
const MAX_SHELF_DAYS = 6 * 365;
const MAX_EXPIRED_DAYS = 180;
const MAX_UNFLAGGED_EXPIRED_DAYS = 14;
/** A production date without a day is read as its month's last day, which may be after the capture. */
const MAX_PRODUCTION_LEAD_DAYS = 31;
/** Lower-case words, weekdays and 12-hour times occur in posters and messages, and not in inkjet stamps. */
const WRITTEN_DATE = /[A-Za-z][a-z]{3}|\d ?[ap]m\b|\d ?[AP]M\b|DAY\b|[周週]|星期|[上下]午|\p{Script=Han}{4}/u;

function getExpectation(
  { role, keyword }: Labelling<Role>,
  packageClass: PackageClass,
  hasShelfLife: boolean,
): DateExpectation {
  const isMonthEnd =
    packageClass === 'medicine' ||
    (packageClass === 'unknown' && role === 'expires') ||
    MONTH_END_LABELS.includes(keyword ?? '');
  const monthOnly = isMonthEnd ? 'preferred' : 'accepted';
  if (role === 'produced' && hasShelfLife)
    return { minDays: -MAX_SHELF_DAYS, maxDays: MAX_PRODUCTION_LEAD_DAYS, monthOnly };
  // Beside a shelf life, an unlabelled stamp is usually the production date.
  const unlabelledMinDays = hasShelfLife ? -MAX_SHELF_DAYS : 0;
  const labelledMinDays = role === 'produced' ? -MAX_SHELF_DAYS : -MAX_EXPIRED_DAYS;
  return { minDays: role ? labelledMinDays : unlabelledMinDays, maxDays: MAX_SHELF_DAYS, monthOnly };
}

function getLatest(dates: PageDate<Role>[]): PageDate<Role> | undefined {
  return dates.toSorted((first, second) => second.date.localeCompare(first.date))[0];
}

function findLabelledExpiry(dates: PageDate<Role>[], context: CaptureContext): Expiry | undefined {
  const labelledDates = EXPIRY_KINDS.flatMap((kind) =>
    filterByRole(dates, kind).map((date) => ({ ...date, kind })),
  ).filter(({ keyword = '', labelCost }) => !LABEL_FRAGMENTS.includes(keyword) || labelCost < 1);
  const labelled = labelledDates.find(({ isPlausible }) => isPlausible) ?? labelledDates[0];
  if (!labelled) return undefined;
  // Stamps are often offset from their preprinted labels, but an expiry is never before production.
  const later = getLatest(
    dates.filter(
      ({ role, date, isPlausible, certainty }) =>
        date > labelled.date &&
        (role === 'produced' ||
          (!role &&
            isPlausible &&
            certainty !== 'possible' &&
            getDaysAfterCapture(labelled.date, context) <= 0)),
    ),
  );
  const { date, hasDay } = later ?? labelled;
  return {
    date,
    hasDay,
    kind: labelled.kind,
    source: 'label',
    isUncertain:
      later !== undefined ||
      labelled.isUncertain ||
      labelled.keyword === REFILL_LABEL ||
      isLabelDistant(labelled) ||
      getDaysAfterCapture(date, context) < -MAX_UNFLAGGED_EXPIRED_DAYS,
  };
}

function findComputedExpiry(
  [shelfLife, ...otherShelfLives]: Duration[],
  dates: PageDate<Role>[],
  context: CaptureContext,
): Expiry | undefined {
  const produced =
    filterByRole(dates, 'produced')[0] ??
    dates.find(
      ({ date, role, hasYear }) => role !== 'ignored' && hasYear && getDaysAfterCapture(date, context) <= 0,
    );
  if (!shelfLife || !produced) return undefined;
  const date = addToDate(produced.date, shelfLife);
  return {
    date: produced.hasDay || shelfLife.days ? date : formatLocalDate(endOfMonth(parseISO(date))),
    hasDay: produced.hasDay,
    kind: 'bestBefore',
    source: 'shelfLife',
    isUncertain:
      produced.isUncertain || otherShelfLives.some((other) => addToDate(produced.date, other) !== date),
  };
}

function findStampedExpiry(
  pageText: string,
  dates: PageDate<Role>[],
  context: CaptureContext,
): Expiry | undefined {
  const printedRoles = findKeywords(pageText, EXPIRY_LABELS.keywords)
    .filter(({ keyword }) => !LABEL_FRAGMENTS.includes(keyword))
    .map(({ keyword }) => EXPIRY_LABELS.roleByKeyword.get(keyword));
  const kind = EXPIRY_KINDS.find((expiryKind) => printedRoles.includes(expiryKind));
  const stamps = dates.filter(
    ({ role, date, isPlausible, hasYear, certainty, line }) =>
      role !== 'ignored' &&
      (kind !== undefined || !WRITTEN_DATE.test(line.text)) &&
      (role === 'produced' ? getDaysAfterCapture(date, context) > MAX_PRODUCTION_LEAD_DAYS : isPlausible) &&
      getDaysAfterCapture(date, context) > 0 &&
      (certainty === 'certain' || hasYear || /\d:\d/.test(line.text)),
  );
  const stamp = getLatest(stamps.filter(({ certainty }) => certainty === 'certain')) ?? getLatest(stamps);
  if (!stamp) return undefined;
  return {
    date: stamp.date,
    hasDay: stamp.hasDay,
    kind: kind ?? 'expires',
    source: kind ? 'distantLabel' : 'stamp',
    isUncertain: stamp.isUncertain || !kind || stamps.length > 1,
  };
}

/** A letter alone is a label only on a stamp that has both: "M 12 2026" above "E 05 2028". */
function expandInitials(ocrPage: TextPage): TextPage {
  const page = joinPhrases(ocrPage);
  const pageText = getPageText(page);
  if (!PRODUCTION_INITIAL.test(pageText) || !EXPIRY_INITIAL.test(pageText)) return ocrPage;
  const lines = page.lines.map((line) => ({
    ...line,
    text: line.text.replace(PRODUCTION_INITIAL, 'MFG').replace(EXPIRY_INITIAL, 'EXP'),
  }));
  return { ...page, lines };
}

/** Finds a package's expiry: a labelled date, else production date plus shelf life, else a bare stamp. */
export function findExpiry(
  page: TextPage,
  context: CaptureContext,
  packageClass: PackageClass,
): Expiry | undefined {
  const shelfLives = findShelfLives(joinPhrases(page));
  const dates = readDates(expandInitials(page), context, EXPIRY_LABELS, (label) =>
    getExpectation(label, packageClass, shelfLives.length > 0),
  );
  if (dates.length === 0) return undefined;
  const labelled = findLabelledExpiry(dates, context);
  const computed = findComputedExpiry(shelfLives, dates, context);
  // In "保质期 12个月 / 20270110" the label belongs to the period, and the stamp is the production date.
  const isProductionStamp =
    labelled &&
    computed &&
    getDaysAfterCapture(labelled.date, context) <= 0 &&
    !dates.some(({ role }) => role === 'produced');
  if (labelled && !isProductionStamp) return labelled;
  return computed ?? findStampedExpiry(getPageText(page), dates, context);
}
