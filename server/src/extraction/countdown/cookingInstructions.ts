import { findDurationPhrases, type DurationPhrase } from '@snapdue/common/durationPhrases';
import type { TextPage } from '../../ocr/TextLine';
import type { CaptureContext, SceneMatch } from '../Scene';
import { getLanguage } from '../text/formatText';
import { countKeywords, findKeywords, hasKeyword } from '../text/keywords';
import { getPageText, groupRows, joinWrappedLines } from '../text/layout';
import { normalizeDurations } from './durations';
import {
  CONTROL_WORDS,
  COOKING_VERBS,
  NOODLE_WORDS,
  OTHER_STEP_VERBS,
  PACKET_WORDS,
  PASTA_WORDS,
  RICE_WORDS,
  TEA_WORDS,
  WAITING_VERBS,
} from './keywords';

type StepKind = 'cooking' | 'waiting' | 'other' | 'unnamed';

interface Step extends DurationPhrase {
  kind: StepKind;
}

// Below a labelled date: a packet that shows both is more often photographed for its date.
const SCORE = 0.5;
const MIN_STEP_SEC = 10;
const MAX_STEP_SEC = 10 * 3600;
const MAX_VERB_DISTANCE = 90;
const MAX_TRAILING_VERB_DISTANCE = 12;
const STEP_VERBS = [...COOKING_VERBS, ...WAITING_VERBS, ...OTHER_STEP_VERBS];

const DISHES = [
  { keywords: NOODLE_WORDS, typeId: 'noodles', label: { en: 'Noodles', zh: '泡面' } },
  { keywords: PASTA_WORDS, typeId: undefined, label: { en: 'Pasta', zh: '煮面' } },
  { keywords: TEA_WORDS, typeId: 'tea', label: { en: 'Tea', zh: '泡茶' } },
  { keywords: RICE_WORDS, typeId: 'rice', label: { en: 'Rice', zh: '煮饭' } },
];
const GENERIC_LABEL = { en: 'Cooking', zh: '烹饪' };

function classifyStep(text: string, { start, end }: DurationPhrase, previousEnd: number): StepKind {
  const precedingText = text.slice(Math.max(previousEnd, start - MAX_VERB_DISTANCE), start);
  const sentenceStart = Math.max(precedingText.lastIndexOf('. '), precedingText.lastIndexOf('。'));
  // A method's name carries over to its later sentences, as in "Oven. Place on a tray for 25 minutes".
  const verb =
    findKeywords(precedingText, STEP_VERBS).findLast(
      (match) => match.start > sentenceStart || COOKING_VERBS.includes(match.keyword),
    ) ?? findKeywords(text.slice(end, end + MAX_TRAILING_VERB_DISTANCE), STEP_VERBS)[0];
  if (/^ ?(?:内|before|of )/i.test(text.slice(end, end + 8))) return 'other';
  if (!verb) return 'unnamed';
  if (COOKING_VERBS.includes(verb.keyword)) return 'cooking';
  if (!WAITING_VERBS.includes(verb.keyword)) return 'other';
  // "Microwave with the lid on for 2 minutes" is still cooking.
  const isCoveredCooking =
    ['cover', 'lid', '盖'].includes(verb.keyword) && hasKeyword(precedingText, COOKING_VERBS);
  return isCoveredCooking ? 'cooking' : 'waiting';
}

function findSteps(paragraph: string): Step[] {
  const text = normalizeDurations(paragraph);
  return findDurationPhrases(text)
    .map((phrase, index, phrases) => ({
      ...phrase,
      kind: classifyStep(text, phrase, phrases[index - 1]?.end ?? 0),
    }))
    .filter(({ durationSec }) => durationSec >= MIN_STEP_SEC && durationSec <= MAX_STEP_SEC);
}

/** Reads the cooking time from the instructions on a packet. A range gives its lower bound, flagged. */
export function readCookingInstructions(page: TextPage, { locale }: CaptureContext): SceneMatch | undefined {
  const text = getPageText(page);
  const hasPacketWord = hasKeyword(text, PACKET_WORDS);
  // The keys of an idle appliance read like instructions: "Cook", "Add 30 sec".
  if (!hasPacketWord && countKeywords(text, CONTROL_WORDS) >= 2) return undefined;

  const dish = DISHES.find(({ keywords }) => hasKeyword(text, keywords));
  // Paragraphs keep side-by-side methods apart; rows join the cells of a table and of a large numeral.
  const readings = [joinWrappedLines(page.lines), groupRows(page.lines)].map((groups) =>
    groups.flatMap((group) => findSteps(group.text)),
  );
  readings.push(findSteps(page.lines.map((line) => line.text).join(' ')));
  const kinds: StepKind[] = dish || hasPacketWord ? ['cooking', 'waiting', 'unnamed'] : ['cooking'];
  const [step, ...otherSteps] =
    kinds
      .flatMap((kind) => readings.map((steps) => steps.filter((candidate) => candidate.kind === kind)))
      .find((steps) => steps.length > 0) ?? [];
  if (!step || (step.kind === 'unnamed' && !dish && !hasKeyword(text, COOKING_VERBS))) return undefined;

  const { durationSec } = step;
  // A second row of a table, such as another wattage, has no verb of its own.
  const alternatives = [...otherSteps, ...(readings.at(-1) ?? []).filter(({ kind }) => kind === 'unnamed')];
  const isUncertain = step.isApproximate || alternatives.some((other) => other.durationSec !== durationSec);
  const label = (dish?.label ?? GENERIC_LABEL)[getLanguage(locale)];
  return {
    items: [
      {
        kind: 'countdown',
        fields: { durationSec, label, typeId: dish?.typeId },
        uncertainFields: isUncertain ? ['durationSec'] : [],
      },
    ],
    score: SCORE,
  };
}
