import type { RecognitionResponse } from '@snapdue/common/recognition';
import { extractItems } from '../extraction/extractItems';
import type { CaptureContext } from '../extraction/Scene';
import type { TaskRunner } from '../ocr/ocrTasks';
import { readPage } from '../ocr/readPage';

export async function recognizePhoto(
  runTask: TaskRunner,
  image: Uint8Array,
  context: CaptureContext,
): Promise<RecognitionResponse> {
  return extractItems(await readPage(runTask, image), context).response;
}
