import { create as createHttpClient, isAxiosError } from 'axios';
import type { AnalysisFailure } from '../domain/analysis';
import { RecognitionError, type Recognizer } from './Recognizer';

const BUSY_STATUSES = [429, 503];

type ImagePart = Blob | { uri: string; name: string; type: string };

/** React Native's FormData streams the file that `uri` names. */
async function createFilePart(uri: string): Promise<ImagePart> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

function classifyFailure(error: unknown): AnalysisFailure {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (status === undefined) return 'unreachable';
  if (BUSY_STATUSES.includes(status)) return 'busy';
  return status < 500 ? 'refused' : 'serverError';
}

export function createHttpRecognizer(baseUrl: string, createImagePart = createFilePart): Recognizer {
  const client = createHttpClient({
    baseURL: baseUrl,
    responseType: 'text',
    // Without this, axios labels a FormData body as URL-encoded on React Native.
    headers: { 'Content-Type': 'multipart/form-data' },
  });

  return {
    async recognize({ imageUri, locale, capturedAt, signal, onUploadProgress }) {
      const form = new FormData();
      form.append('locale', locale);
      form.append('capturedAt', capturedAt);
      form.append('image', (await createImagePart(imageUri)) as Blob);
      try {
        const response = await client.post<string>('/recognize', form, {
          signal,
          onUploadProgress: (event) => onUploadProgress(event.progress ?? 0),
        });
        return response.data;
      } catch (error) {
        throw new RecognitionError(classifyFailure(error), { cause: error });
      }
    },
  };
}
