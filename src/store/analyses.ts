import { RecognitionError } from '../api/Recognizer';
import { analysisSchema, type Analysis, type AnalysisFailure } from '../domain/analysis';
import { parseRecognition } from '../domain/draft/parseRecognition';
import { toLocalDate, toLocalTime } from '../domain/localDate';
import type { Stores } from './createStores';
import { addDraft } from './drafts';

const RECOGNITION_TIMEOUT_MS = 30_000;

export function findAnalysis(stores: Stores, id: string | undefined): Analysis | undefined {
  return stores.analyses.getState().records.find((analysis) => analysis.id === id);
}

/** Returns the outcome as changes to the analysis, and adds a draft for each proposed item. */
function applyResult(stores: Stores, id: string, rawJson: string): Partial<Analysis> {
  const result = parseRecognition(rawJson);
  if ('failure' in result) {
    const resultKind = result.failure === 'nothingFound' ? 'none' : undefined;
    return { status: 'failed', error: result.failure, resultKind, rawJson };
  }
  for (const item of result.items) addDraft(stores, item, { reviewId: id, analysisId: id });
  return {
    status: 'done',
    resultKind: result.items[0].kind,
    omittedItemCount: result.omittedItemCount,
    rawJson,
  };
}

async function requestRecognition(
  stores: Stores,
  analysis: Analysis,
  locale: string,
  signal: AbortSignal,
): Promise<string> {
  const { id } = analysis;
  const { update } = stores.analyses.getState();
  const { photoFiles, recognizer } = stores.services;

  const imageUri = analysis.preparedPhotoUri ?? (await photoFiles.prepareCapture(analysis.photoUri));
  update(id, { preparedPhotoUri: imageUri });
  if (signal.aborted) throw new RecognitionError('cancelled');

  update(id, { status: 'running' });
  const capturedAt = new Date(analysis.startedAt);
  return recognizer.recognize({
    imageUri,
    locale,
    capturedAt: `${toLocalDate(capturedAt)}T${toLocalTime(capturedAt)}`,
    signal,
    onUploadProgress: (uploadFraction) => update(id, { uploadFraction }),
  });
}

function abortAnalysis(stores: Stores, id: string, failure: AnalysisFailure): void {
  stores.analysisRequests.get(id)?.abort();
  stores.analysisRequests.delete(id);
  stores.analyses.getState().update(id, { status: 'failed', error: failure });
}

export function cancelAnalysis(stores: Stores, id: string): void {
  abortAnalysis(stores, id, 'cancelled');
  stores.analyses.getState().update(id, { isOutcomeSeen: true });
}

/** Sends the photo once. Only the user repeats a request that failed. */
export async function runAnalysis(stores: Stores, analysis: Analysis, locale: string): Promise<void> {
  const { id } = analysis;
  if (stores.analysisRequests.has(id)) return;
  const { update } = stores.analyses.getState();
  const request = new AbortController();
  stores.analysisRequests.set(id, request);
  update(id, {
    status: 'queued',
    uploadFraction: 0,
    error: undefined,
    resultKind: undefined,
    isOutcomeSeen: false,
  });

  // The HTTP client's own timeout only measures idle time on iOS.
  const timer = setTimeout(() => abortAnalysis(stores, id, 'timeout'), RECOGNITION_TIMEOUT_MS);
  request.signal.addEventListener('abort', () => clearTimeout(timer));
  try {
    const rawJson = await requestRecognition(stores, analysis, locale, request.signal);
    if (!request.signal.aborted) update(id, applyResult(stores, id, rawJson));
  } catch (error) {
    const failure = error instanceof RecognitionError ? error.failure : 'unreadablePhoto';
    if (!request.signal.aborted) update(id, { status: 'failed', error: failure });
  } finally {
    clearTimeout(timer);
    if (!request.signal.aborted) stores.analysisRequests.delete(id);
  }
}

/** Returns the new analysis's id at once. The result arrives in the store. */
export function startAnalysis(
  stores: Stores,
  capture: Pick<Analysis, 'photoUri' | 'photoSource'>,
  locale: string,
): string {
  const analysis = analysisSchema.parse({
    ...capture,
    id: stores.services.createId(),
    sessionId: stores.sessionId,
    startedAt: new Date().toISOString(),
  });
  const { put, update } = stores.analyses.getState();
  put(analysis);
  void runAnalysis(stores, analysis, locale);
  void stores.location
    .getState()
    .findFix()
    .then((captureFix) => update(analysis.id, { captureFix }));
  return analysis.id;
}
