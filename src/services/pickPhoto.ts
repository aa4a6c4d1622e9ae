import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system picker runs outside the app, so it needs no permission. */
export async function pickPhoto(): Promise<string | undefined> {
  const result = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return result.assets?.[0]?.uri;
}
