import { Platform } from 'react-native';
import { z } from 'zod';
import { FAKE_RECOGNIZER_MODES } from './fakes/createFakeRecognizer';

const devSettingsSchema = z.object({
  backendPort: z.coerce.number().default(8787),
  recognizer: z.enum(FAKE_RECOGNIZER_MODES).optional(),
  sampleData: z.stringbool().default(false),
});

/** Reads the environment. In the browser, a query parameter of the same name overrides it. */
export function readDevSettings(): z.infer<typeof devSettingsSchema> {
  const query = Platform.OS === 'web' ? Object.fromEntries(new URLSearchParams(location.search)) : {};
  return devSettingsSchema.parse({
    backendPort: process.env.EXPO_PUBLIC_BACKEND_PORT,
    recognizer: process.env.EXPO_PUBLIC_RECOGNIZER,
    sampleData: process.env.EXPO_PUBLIC_SAMPLE_DATA,
    ...query,
  });
}
