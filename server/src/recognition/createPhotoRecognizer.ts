import type { RecognitionResponse } from '@snapdue/common/recognition';
import { ApiError } from '../ApiError';
import { extractItems, type Extraction } from '../extraction/extractItems';
import type { CaptureContext } from '../extraction/Scene';
import type { ProcessPool } from '../ocr/pool/ProcessPool';
import { readPages } from '../ocr/readPages';
import type { TextPage } from '../ocr/TextLine';
import { isSupported, selectExtraction } from './selectExtraction';

export interface PhotoRecognizer {
  /** Rejects with `signal.reason`, and drops the remaining work, when `signal` aborts. */
  recognize(image: Uint8Array, context: CaptureContext, signal: AbortSignal): Promise<RecognitionResponse>;
  close(): Promise<void>;
}

// A full queue takes about half of TIMEOUT_MS to clear.
const PENDING_PHOTOS_PER_PROCESS = 6;
// The app abandons a request after 30 s, upload included.
const TIMEOUT_MS = 25_000;

/** Successive passes often yield equal pages, and one extraction takes tens of milliseconds. */
function createCachedExtractor(context: CaptureContext): (page: TextPage) => Extraction {
  const extractions = new Map<string, Extraction>();
  return (page) => {
    const key = JSON.stringify(page);
    const extraction = extractions.get(key) ?? extractItems(page, context);
    extractions.set(key, extraction);
    return extraction;
  };
}

/** Admits photos to `pool`, and refuses with `busy` those that could not be answered in time. */
export function createPhotoRecognizer(
  pool: ProcessPool,
  { maxPendingCount = PENDING_PHOTOS_PER_PROCESS * pool.maxProcessCount, timeoutMs = TIMEOUT_MS } = {},
): PhotoRecognizer {
  let pendingCount = 0;

  return {
    async recognize(image, context, signal) {
      signal.throwIfAborted();
      if (pendingCount >= maxPendingCount)
        throw new ApiError('busy', `The queue of ${maxPendingCount} photos is full`);

      const job = new AbortController();
      signal.addEventListener('abort', () => job.abort(signal.reason));
      const timer = setTimeout(
        () => job.abort(new ApiError('busy', `The photo was not read within ${timeoutMs} ms`)),
        timeoutMs,
      );
      pendingCount++;
      try {
        const extract = createCachedExtractor(context);
        const pages = readPages(pool.openJob(job.signal), image, (page) => {
          const extraction = extract(page);
          return isSupported(extraction) ? extraction.response : undefined;
        });
        return (await selectExtraction(pages, extract)).response;
      } finally {
        pendingCount--;
        clearTimeout(timer);
        // After one task fails, the photo's other tasks are still queued.
        job.abort();
      }
    },
    close: () => pool.close(),
  };
}
