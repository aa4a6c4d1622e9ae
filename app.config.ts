import type { ConfigContext } from 'expo/config';
import { z } from 'zod';

import englishPrompts from './assets/locales/en.json';

// Release builds of both platforms refuse cleartext HTTP.
const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Adds the default permission prompts to app.json, and stops a release build that could never reach its backend. */
export default function getConfig({ config }: ConfigContext): ConfigContext['config'] {
  // Expo sets NODE_ENV when it bundles for release. EAS_BUILD stops a cloud build before it compiles.
  const isReleaseBuild = process.env.NODE_ENV === 'production' || process.env.EAS_BUILD === 'true';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (isReleaseBuild && !httpsUrlSchema.safeParse(apiUrl).success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, got ${JSON.stringify(apiUrl)}`,
    );
  }
  return {
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...englishPrompts.ios } },
  };
}
