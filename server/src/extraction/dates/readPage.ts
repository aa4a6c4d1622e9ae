import type { TextPage } from '../../ocr/TextLine';
import type { CaptureContext } from '../Scene';
import {
  assignLabels,
  isLabelDistant,
  type Labelling,
  type LabelSet,
  type Token,
} from '../text/assignLabels';
import {
  getHorizontalOverlap,
  getPageText,
  getVerticalOverlap,
  joinPhrases,
  listLinesBelow,
} from '../text/layout';
import { MONTH_PATTERN } from './calendarNames';
import { getDateOrder } from './dateOrder';
import { findDates } from './findDates';
import { findTimes, type TimeMatch } from './findTimes';
import type { Certainty } from './matchFormats';
import { resolveDate, type DateExpectation, type ResolvedDate } from './resolveDate';

export type PageDate<Role extends string> = Token & Labelling<Role> & ResolvedDate & { certainty: Certainty };
export type PageTime<Role extends string> = Token & Labelling<Role> & TimeMatch & { isUncertain: boolean };

const PENALTIES: Record<Certainty, number> = { certain: 0, probable: 0.2, possible: 0.6 };

const MIN_RELIABLE_CONFIDENCE = 0.85;
const LONE_MONTH = new RegExp(`^${MONTH_PATTERN}(?: 20\\d{2})?$`, 'i');

function isPoorlyRead({ line }: Token): boolean {
  return line.confidence < MIN_RELIABLE_CONFIDENCE;
}

function findTokens<Match extends { start: number; end: number; certainty: Certainty }>(
  page: TextPage,
  findMatches: (text: string) => Match[],
): (Match & Token)[] {
  return page.lines.flatMap((line) =>
    findMatches(line.text).map((match) => ({ ...match, line, penalty: PENALTIES[match.certainty] })),
  );
}

/** A calendar-leaf design prints the day above or below the month's name. */
function joinStackedDates(page: TextPage): TextPage {
  const dayLines = page.lines.filter(({ text }) => /^\d{1,2}$/.test(text));
  const lines = page.lines.map((line) => {
    if (!LONE_MONTH.test(line.text)) return line;
    const dayLine = dayLines.find(
      ({ box }) =>
        getHorizontalOverlap(box, line.box) > 0 && -getVerticalOverlap(box, line.box) < line.box.height,
    );
    return dayLine ? { ...line, text: `${dayLine.text} ${line.text}` } : line;
  });
  return { ...page, lines };
}

/** A narrow column prints "PM" below its time. */
function joinStackedMeridiems(page: TextPage): TextPage {
  const lines = page.lines.map((line) => {
    const textBelow = /\d:\d\d$/.test(line.text) ? listLinesBelow(page, line.box)[0]?.text : undefined;
    return textBelow && /^[ap]\.?m\.?$/i.test(textBelow)
      ? { ...line, text: `${line.text} ${textBelow}` }
      : line;
  });
  return { ...page, lines };
}

function isSupported(token: Labelling<string> & { certainty: Certainty }): boolean {
  return token.certainty !== 'possible' || !isLabelDistant(token);
}

/** Reads the page's dates in reading order, each with the role of its label. */
export function readDates<Role extends string>(
  ocrPage: TextPage,
  { locale, capturedAt }: CaptureContext,
  labelSet: LabelSet<Role>,
  getExpectation: (label: Labelling<Role>) => DateExpectation,
): PageDate<Role>[] {
  const page = joinStackedDates(joinPhrases(ocrPage));
  const tokens = findTokens(page, findDates);
  if (tokens.length === 0) return [];
  const dateOrder = getDateOrder(getPageText(page), tokens, {
    locale,
    captureYear: Number.parseInt(capturedAt),
  });
  const resolveToken = (token: (typeof tokens)[number], label: Labelling<Role>): ResolvedDate | undefined =>
    resolveDate(token, getExpectation(label), { capturedAt, dateOrder });
  // A number that cannot be a date here, such as a price or a lot code, must not take a date's label.
  const candidates = tokens.filter(
    (token) => token.certainty !== 'possible' || resolveToken(token, { labelCost: Infinity })?.isPlausible,
  );
  return assignLabels(page, labelSet, candidates)
    .filter(isSupported)
    .flatMap((token) => {
      const resolved = resolveToken(token, token);
      return resolved
        ? { ...token, ...resolved, isUncertain: resolved.isUncertain || isPoorlyRead(token) }
        : [];
    });
}

/** Reads the page's clock times in reading order, each with the role of its label. */
export function readTimes<Role extends string>(
  ocrPage: TextPage,
  labelSet: LabelSet<Role>,
): PageTime<Role>[] {
  const page = joinStackedMeridiems(joinPhrases(ocrPage));
  return assignLabels(page, labelSet, findTokens(page, findTimes))
    .filter(isSupported)
    .map((token) => ({ ...token, isUncertain: isPoorlyRead(token) }));
}
