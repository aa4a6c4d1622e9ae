import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '../src/services/createDeviceServices';
import type { Services } from '../src/services/Services';
import { createBrowserServices } from './browser/createBrowserServices';
import { readDevSettings } from './devSettings';
import { createFakeRecognizer } from './fakes/createFakeRecognizer';
import { createFakeTranscriber } from './fakes/createFakeTranscriber';
import { buildSampleRecords } from './sampleRecords';
import { seedStorage } from './seedStorage';

export async function createDevServices(): Promise<Services> {
  const settings = readDevSettings();
  // The backend runs on the computer that serves the bundle.
  const backendHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
  const backendUrl = `http://${backendHost}:${settings.backendPort}`;

  const services = createDeviceServices(backendUrl);
  if (Platform.OS === 'web') Object.assign(services, await createBrowserServices(backendUrl));
  if (settings.recognizer) services.recognizer = createFakeRecognizer(settings.recognizer);
  if (settings.transcriber)
    services.transcriber = createFakeTranscriber(settings.transcriber, settings.transcript);
  if (settings.sampleData) await seedStorage(services.storage, buildSampleRecords(new Date()));
  return services;
}
