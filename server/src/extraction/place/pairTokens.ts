import { isSplitShift, type DaysToken, type HoursToken } from './scheduleTokens';
import type { TimeRange } from './timeRanges';
import { ALL_DAYS } from './weekdays';

export interface ScheduleEntry {
  days: number[];
  ranges: TimeRange[];
  /** True when the layout does not show that these days and hours belong together. */
  isInferred?: boolean;
}

type Token = DaysToken | HoursToken;

/** Perspective shifts one column of a table against the other, so its cells pair by order and not by row. */
function pairByOrder(tokens: Token[]): ScheduleEntry[] | undefined {
  const dayTokens = tokens.filter((token) => token.type === 'days');
  const hourTokens = tokens.filter((token) => token.type === 'hours');
  if (dayTokens.length !== hourTokens.length) return undefined;
  const isAlternating = tokens.every((token, index) => token.type !== tokens[index - 1]?.type);
  const hasHeaderRow = tokens.slice(0, dayTokens.length).every(({ type }) => type === 'days');
  const sharedRowCount = hourTokens.filter(({ rowIndex }) =>
    dayTokens.some((token) => token.rowIndex === rowIndex),
  ).length;
  const isTable = sharedRowCount >= Math.max(3, hourTokens.length / 2);
  if (!isAlternating && !hasHeaderRow && !isTable) return undefined;
  return hourTokens.map(({ ranges }, index) => ({ days: dayTokens[index]?.days ?? [], ranges }));
}

/** Finds the days of "9-5 Mon-Fri" and "closed Sundays", unless they have hours of their own. */
function findTrailingDays(tokens: Token[], index: number): DaysToken | undefined {
  const [first, ...others] = tokens.filter(
    ({ rowIndex }, position) => position > index && rowIndex === tokens[index]?.rowIndex,
  );
  const isEachPaired = others.filter(({ type }) => type === 'hours').length * 2 <= others.length;
  return first?.type === 'days' && isEachPaired ? first : undefined;
}

function pairWithoutDays({ ranges }: HoursToken, previous: ScheduleEntry | undefined): ScheduleEntry[] {
  if (ranges.length === 0) return [];
  if (!previous || previous.ranges.length === 0) return [{ days: ALL_DAYS, ranges }];
  if (isSplitShift(previous.ranges, ranges)) return [{ days: previous.days, ranges }];
  // A table row whose day was not read is the day after the previous row's.
  const days =
    previous.days.length === 1 ? previous.days.map((day) => (day + 1) % ALL_DAYS.length) : previous.days;
  return [{ days, ranges, isInferred: true }];
}

function pairInSequence(tokens: Token[]): ScheduleEntry[] {
  const entries: ScheduleEntry[] = [];
  const trailingTokens = new Set<Token>();
  let pendingTokens: DaysToken[] = [];
  for (const [index, token] of tokens.entries()) {
    if (token.type === 'days') {
      if (!trailingTokens.has(token)) pendingTokens.push(token);
      continue;
    }
    const isAfterDays = pendingTokens.at(-1)?.rowIndex === token.rowIndex;
    const trailingToken = isAfterDays ? undefined : findTrailingDays(tokens, index);
    if (trailingToken) trailingTokens.add(trailingToken);
    const dayTokens = trailingToken ? [trailingToken] : pendingTokens;
    const days = dayTokens.flatMap((dayToken) => dayToken.days);
    if (dayTokens.length > 0) entries.push({ days, ranges: token.ranges, isInferred: dayTokens.length > 1 });
    else entries.push(...pairWithoutDays(token, entries.at(-1)));
    pendingTokens = [];
  }
  return entries;
}

/** Pairs each run of hours with its days. Hours printed without any days apply to the whole week. */
export function pairTokens(tokens: Token[]): ScheduleEntry[] {
  return pairByOrder(tokens) ?? pairInSequence(tokens);
}
