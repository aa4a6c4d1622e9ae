import type { RecognizedItem } from '@snapdue/common/recognition';
import type { TextPage } from '../ocr/TextLine';

export interface CaptureContext {
  /** BCP 47 language tag. */
  locale: string;
  /** The device's wall-clock time, `YYYY-MM-DDTHH:mm`. */
  capturedAt: string;
}

export interface SceneMatch {
  items: [RecognizedItem, ...RecognizedItem[]];
  /**
   * Strength of the evidence, from 0 to 1; the highest score wins. Use 0.9 for a labelled value with
   * supporting vocabulary, 0.6 for a labelled value alone, and 0.3 for an unlabelled value.
   */
  score: number;
}

/** The default export of each file in `scenes/`. Returns undefined when the page shows another scene. */
export type SceneExtractor = (page: TextPage, context: CaptureContext) => SceneMatch | undefined;
