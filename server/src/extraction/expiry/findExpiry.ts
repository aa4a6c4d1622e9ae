import { endOfMonth, parseISO } from 'date-fns';
import type { TextPage } from '../../ocr/TextLine';
import { addToDate, formatLocalDate, getDaysAfterCapture } from '../dates/localDates';
import { readDates, type PageDate } from '../dates/readPage';
import type { DateExpectation } from '../dates/resolveDate';
import type { CaptureContext } from '../Scene';
import { filterByRole, isLabelDistant, type Labelling } from '../text/assignLabels';
import { findKeywords } from '../text/keywords';
import { getPageText } from '../text/layout';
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
const MAX_SHELF_DAYS = 6 * 365;

function getExpectation({ role, keyword }: Labelling<Role>, prefersMonthOnly: boolean): DateExpectation {
  const isMonthEnd = prefersMonthOnly || keyword === 'best before end' || keyword === 'bbe';
  const monthOnly = isMonthEnd ? 'preferred' : 'accepted';
  if (role === 'produced') return { minDays: -MAX_SHELF_DAYS, maxDays: 31, monthOnly };
  return { minDays: role ? -180 : -MAX_SHELF_DAYS / 6, maxDays: MAX_SHELF_DAYS, monthOnly };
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
    isUncertain: later !== undefined || labelled.isUncertain || isLabelDistant(labelled),
  };
}

function findComputedExpiry(
  page: TextPage,
  dates: PageDate<Role>[],
  context: CaptureContext,
): Expiry | undefined {
  const [shelfLife, ...otherShelfLives] = findShelfLives(page);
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
  const stamps = dates.filter(
    ({ role, date, isPlausible, hasYear, hasDay, certainty }) =>
      role !== 'ignored' &&
      (role === 'produced' ? getDaysAfterCapture(date, context) > 31 : isPlausible) &&
      getDaysAfterCapture(date, context) > 0 &&
      (certainty === 'certain' || hasYear || !hasDay),
  );
  const stamp = getLatest(stamps.filter(({ certainty }) => certainty === 'certain')) ?? getLatest(stamps);
  if (!stamp) return undefined;
  const printedRoles = findKeywords(pageText, EXPIRY_LABELS.keywords)
    .filter(({ keyword }) => !LABEL_FRAGMENTS.includes(keyword))
    .map(({ keyword }) => EXPIRY_LABELS.roleByKeyword.get(keyword));
  const kind = EXPIRY_KINDS.find((expiryKind) => printedRoles.includes(expiryKind));
  return {
    date: stamp.date,
    hasDay: stamp.hasDay,
    kind: kind ?? 'expires',
    source: kind ? 'distantLabel' : 'stamp',
    isUncertain: stamp.isUncertain || !kind || stamps.length > 1,
  };
}

/** Finds a package's expiry: a labelled date, else production date plus shelf life, else a bare stamp. */
export function findExpiry(
  page: TextPage,
  context: CaptureContext,
  { prefersMonthOnly }: { prefersMonthOnly: boolean },
): Expiry | undefined {
  const dates = readDates(page, context, EXPIRY_LABELS, (label) => getExpectation(label, prefersMonthOnly));
  if (dates.length === 0) return undefined;
  const labelled = findLabelledExpiry(dates, context);
  const computed = findComputedExpiry(page, dates, context);
  // In "保质期 12个月 / 20270110" the label belongs to the period, and the stamp is the production date.
  const isProductionStamp =
    labelled &&
    computed &&
    getDaysAfterCapture(labelled.date, context) <= 0 &&
    !dates.some(({ role }) => role === 'produced');
  if (labelled && !isProductionStamp) return labelled;
  return computed ?? findStampedExpiry(getPageText(page), dates, context);
}
