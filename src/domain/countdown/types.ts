import { BUILT_IN_TYPE_IDS, type BuiltInTypeId } from '@snapdue/common/fields';
import type { CountdownType } from '../records';

/** The type of a countdown that has none. It is not in the grid or in Habits. */
export const GENERAL_TYPE_ID = 'general';
export const GENERAL_EMOJI = '⏱️';

const MAX_HABIT_COUNT = 3;
const MIN_HABIT_USE_COUNT = 2;

const BUILT_IN_PRESETS: Record<BuiltInTypeId, { emoji: string; minutes: number[]; defaultMinutes: number }> =
  {
    noodles: { emoji: '🍜', minutes: [2, 3, 4, 5], defaultMinutes: 3 },
    meditation: { emoji: '🧘', minutes: [5, 10, 15, 20], defaultMinutes: 10 },
    tea: { emoji: '🍵', minutes: [2, 3, 4, 5], defaultMinutes: 3 },
    laundry: { emoji: '🧺', minutes: [30, 45, 60, 120], defaultMinutes: 60 },
    rice: { emoji: '🍚', minutes: [12, 20, 30, 45], defaultMinutes: 20 },
    focus: { emoji: '🎯', minutes: [15, 25, 45, 60], defaultMinutes: 25 },
    nap: { emoji: '😴', minutes: [10, 20, 30, 45], defaultMinutes: 20 },
  };

export function isBuiltInTypeId(id: string): id is BuiltInTypeId {
  return BUILT_IN_TYPE_IDS.some((builtInId) => builtInId === id);
}

/** The built-in types, then the user's. Only the usage of a built-in type is read from storage. */
export function listCountdownTypes(storedTypes: readonly CountdownType[]): CountdownType[] {
  const builtInTypes = BUILT_IN_TYPE_IDS.map((id) => {
    const { emoji, minutes, defaultMinutes } = BUILT_IN_PRESETS[id];
    const stored = storedTypes.find((type) => type.id === id);
    return {
      id,
      name: id,
      emoji,
      quickDurationsSec: minutes.map((count) => count * 60),
      builtIn: true,
      useCount: stored?.useCount ?? 0,
      lastDurationSec: stored?.lastDurationSec ?? defaultMinutes * 60,
    };
  });
  return [...builtInTypes, ...storedTypes.filter((type) => !isBuiltInTypeId(type.id))];
}

export function getDefaultDurationSec(type: CountdownType): number {
  return type.lastDurationSec ?? Math.min(...type.quickDurationsSec);
}

export function listHabits(types: readonly CountdownType[]): CountdownType[] {
  return types
    .filter((type) => type.useCount >= MIN_HABIT_USE_COUNT)
    .sort((first, second) => second.useCount - first.useCount)
    .slice(0, MAX_HABIT_COUNT);
}
