import { Platform } from 'react-native';
import { z } from 'zod';
import { FAKE_RECOGNIZER_MODES } from './fakes/createFakeRecognizer';
import { FAKE_TRANSCRIBER_MODES } from './fakes/createFakeTranscriber';

const devSettingsSchema = z.object({
  backendPort: z.coerce.number().default(8787),
  recognizer: z.enum(FAKE_RECOGNIZER_MODES).optional(),
  transcriber: z.enum(FAKE_TRANSCRIBER_MODES).optional(),
  /** What the fake transcriber returns. */
  transcript: z.string().optional(),
  sampleData: z.stringbool().default(false),
});

/** Reads the environment. In the browser, a query parameter of the same name overrides it. */
export function readDevSettings(): z.infer<typeof devSettingsSchema> {
  const query = Platform.OS === 'web' ? Object.fromEntries(new URLSearchParams(location.search)) : {};
  return devSettingsSchema.parse({
    backendPort: process.env.EXPO_PUBLIC_BACKEND_PORT,
    recognizer: process.env.EXPO_PUBLIC_RECOGNIZER,
    transcriber: process.env.EXPO_PUBLIC_TRANSCRIBER,
    transcript: process.env.EXPO_PUBLIC_TRANSCRIPT,
    sampleData: process.env.EXPO_PUBLIC_SAMPLE_DATA,
    ...query,
  });
}
