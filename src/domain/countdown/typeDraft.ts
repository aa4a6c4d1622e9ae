import { durationSecSchema } from '@snapdue/common/fields';
import type { CountdownType } from '../records';

export const MAX_TYPE_NAME_LENGTH = 24;

export type TypeDraft = Pick<CountdownType, 'name' | 'emoji' | 'quickDurationsSec'>;

export const NEW_TYPE_DRAFT: TypeDraft = { name: '', emoji: '🥚', quickDurationsSec: [300] };

const FLAG = String.raw`\p{Regional_Indicator}{2}`;
const PICTOGRAPH = String.raw`\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier})?`;
// 👩🏽‍🍳
const EMOJI_PATTERN = new RegExp(String.raw`${FLAG}|${PICTOGRAPH}(?:\u200D${PICTOGRAPH})*`, 'gu');

export function findLastEmoji(text: string): string | undefined {
  return text.match(EMOJI_PATTERN)?.at(-1);
}

export function isValidDuration(durationSec: number): boolean {
  return durationSecSchema.safeParse(durationSec).success;
}

/** Returns undefined when the name is empty or a duration is out of range. */
export function buildCountdownType(
  id: string,
  draft: TypeDraft,
  edited?: CountdownType,
): CountdownType | undefined {
  const name = draft.name.trim();
  if (!name || !draft.quickDurationsSec.every(isValidDuration)) return undefined;
  const quickDurationsSec = [...new Set(draft.quickDurationsSec)].sort((first, second) => first - second);
  return { ...(edited ?? { id, builtIn: false, useCount: 0 }), name, emoji: draft.emoji, quickDurationsSec };
}
