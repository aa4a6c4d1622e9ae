import { toTitleCase } from '../text/formatText';
import { splitBefore } from '../text/splitBefore';
import { pairTokens, type ScheduleEntry } from './pairTokens';
import { isSplitShift, type ScheduleToken } from './scheduleTokens';
import { formatTimeRange } from './timeRanges';
import { ALL_DAYS, DAY_NAMES } from './weekdays';

interface OpeningHours {
  /** "Mon–Fri 09:00–18:30; Sat 10:00–14:00; Sun closed". With seasons, "Summer: … | Winter: …". */
  text: string;
  isUncertain: boolean;
}

function formatRanges({ ranges }: ScheduleEntry): string {
  const sortedRanges = ranges.toSorted((first, second) => first.start - second.start);
  return sortedRanges.map(formatTimeRange).join(', ') || 'closed';
}

/** Combines two entries for one day: shifts add up, and otherwise the entry for fewer days is the exception. */
function combineEntries(first: ScheduleEntry, second: ScheduleEntry): ScheduleEntry {
  if (isSplitShift(first.ranges, second.ranges))
    return { ...first, ranges: [...first.ranges, ...second.ranges] };
  if (first.days.length !== second.days.length)
    return first.days.length < second.days.length ? first : second;
  return { ...first, isInferred: formatRanges(first) !== formatRanges(second) };
}

function buildWeek(tokens: ScheduleToken[]): OpeningHours | undefined {
  const entries = pairTokens(tokens.filter((token) => token.type !== 'season'));
  const week = ALL_DAYS.flatMap((day) => {
    const dayEntries = entries.filter(({ days }) => days.includes(day));
    return dayEntries.length > 0 ? [{ day, entry: dayEntries.reduce(combineEntries) }] : [];
  });
  if (week.every(({ entry }) => entry.ranges.length === 0)) return undefined;

  const runs = splitBefore(week, ({ day, entry }, run) =>
    run
      .slice(-1)
      .some((previous) => previous.day !== day - 1 || formatRanges(previous.entry) !== formatRanges(entry)),
  );
  const parts = runs.map((run) => {
    const names = run.map(({ day }) => DAY_NAMES[day]);
    const hours = run.slice(0, 1).map(({ entry }) => formatRanges(entry));
    return `${[...new Set([names[0], names.at(-1)])].join('–')} ${hours.join('')}`;
  });
  return {
    text: parts.join('; '),
    isUncertain: week.some(
      ({ entry }) => entry.isInferred || entry.ranges.some(({ isAmbiguous }) => isAmbiguous),
    ),
  };
}

function splitSeasons(tokens: ScheduleToken[]): ScheduleToken[][] {
  const isLabelAfterHours = tokens.findLast(({ type }) => type !== 'days')?.type === 'season';
  return splitBefore(tokens, (token, run) => {
    const isComplete = ['season', 'hours'].every((type) => run.some((member) => member.type === type));
    return isComplete && (token.type === 'season') !== isLabelAfterHours;
  });
}

/** Builds the stored form of the opening hours that `tokens` describe. */
export function buildOpeningHours(tokens: ScheduleToken[]): OpeningHours | undefined {
  const seasons = splitSeasons(tokens).flatMap((seasonTokens) => {
    const week = buildWeek(seasonTokens);
    const labels = seasonTokens.flatMap((token) => (token.type === 'season' ? toTitleCase(token.label) : []));
    return week ? [{ ...week, label: labels.join(' ') }] : [];
  });
  if (seasons.length < 2 || seasons.some(({ label }) => label === '')) return buildWeek(tokens);
  return {
    text: seasons.map(({ label, text }) => `${label}: ${text}`).join(' | '),
    isUncertain: seasons.some(({ isUncertain }) => isUncertain),
  };
}
