import { readdirSync } from 'node:fs';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@snapdue/common/fields';
import {
  recognizedItemSchema,
  type RecognitionResponse,
  type RecognizedItem,
} from '@snapdue/common/recognition';
import type { TextPage } from '../ocr/TextLine';
import { normalizePage } from './normalizePage';
import type { CaptureContext, SceneExtractor, SceneMatch } from './Scene';
import { truncateText } from './text/formatText';
import { groupRows } from './text/layout';

export interface Extraction {
  response: RecognitionResponse;
  /** The winning scene's score, or 0 when `response.kind` is `none`. */
  score: number;
}

const MIN_LEGIBLE_CONFIDENCE = 0.8;
const SCENES_DIRECTORY = new URL('scenes/', import.meta.url);

async function importScene(fileName: string): Promise<SceneExtractor> {
  const sceneModule: { default: SceneExtractor } = await import(new URL(fileName, SCENES_DIRECTORY).href);
  return sceneModule.default;
}

const sceneExtractors = await Promise.all(
  readdirSync(SCENES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .sort()
    .map(importScene),
);

/** Truncates the fields that have a length limit and omits an empty `uncertainFields`. */
function tidyItem({ uncertainFields = [], ...item }: RecognizedItem): unknown {
  const fields: Record<string, unknown> = { ...item.fields };
  if (typeof fields.title === 'string') fields.title = truncateText(fields.title, MAX_TITLE_LENGTH);
  if (typeof fields.note === 'string') fields.note = truncateText(fields.note, MAX_NOTE_LENGTH);
  return {
    kind: item.kind,
    fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
    ...(uncertainFields.length > 0 && { uncertainFields: [...new Set(uncertainFields)] }),
  };
}

function toExtraction({ items, score }: SceneMatch): Extraction | undefined {
  const [firstItem, ...additionalItems] = items.flatMap(
    (item) => recognizedItemSchema.safeParse(tidyItem(item)).data ?? [],
  );
  if (!firstItem) return undefined;
  return { response: { ...firstItem, ...(additionalItems.length > 0 && { additionalItems }) }, score };
}

/** Prefills the manual form: the largest legible line as the title, and all legible text as the note. */
function describePage(page: TextPage): RecognitionResponse {
  const legibleLines = page.lines.filter(({ confidence }) => confidence >= MIN_LEGIBLE_CONFIDENCE);
  const [heading] = legibleLines
    .filter(({ text }) => /\p{L}{3}|\p{Script=Han}{2}/u.test(text))
    .sort((first, second) => second.box.height - first.box.height);
  if (!heading) return { kind: 'none', fields: {} };
  const rowTexts = groupRows(legibleLines).map(({ text }) => text);
  return {
    kind: 'none',
    fields: {
      title: truncateText(heading.text, MAX_TITLE_LENGTH),
      note: truncateText(rowTexts.join('\n'), MAX_NOTE_LENGTH),
    },
  };
}

/** Runs every extractor in `scenes/` on the page and returns the valid result with the highest score. */
export function extractItems(ocrPage: TextPage, context: CaptureContext): Extraction {
  const page = normalizePage(ocrPage);
  const [best] = sceneExtractors
    .flatMap((extractScene) => extractScene(page, context) ?? [])
    .flatMap((match) => toExtraction(match) ?? [])
    .sort((first, second) => second.score - first.score);
  return best ?? { response: describePage(page), score: 0 };
}
