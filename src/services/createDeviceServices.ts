import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { CameraView } from 'expo-camera';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Appearance, Linking } from 'react-native';
import { createHttpRecognizer } from '../api/createHttpRecognizer';
import { createWebSocketTranscriber } from '../api/createWebSocketTranscriber';
import { deviceBackupFiles } from './backup/deviceBackupFiles';
import { DateTimePicker } from './DateTimePicker';
import { devicePhotoFiles } from './devicePhotoFiles';
import { createDeviceFeedback } from './feedback';
import { keepScreenAwake } from './keepScreenAwake';
import { deviceLocator } from './locator';
import { createDeviceMicrophone } from './microphone';
import { pickPhoto } from './pickPhoto';
import { getRegion } from './region';
import type { Services } from './Services';
import { watchForeground } from './watchForeground';
import { watchNetwork } from './watchNetwork';

export function createDeviceServices(backendUrl: string): Services {
  const microphone = createDeviceMicrophone();
  const feedback = createDeviceFeedback();
  return {
    storage: AsyncStorage,
    photoFiles: devicePhotoFiles,
    backupFiles: deviceBackupFiles,
    recognizer: createHttpRecognizer(backendUrl),
    transcriber: createWebSocketTranscriber(backendUrl),
    microphone,
    locator: deviceLocator,
    // The chime switches the iOS audio session to playback, which would cut off a recording.
    feedback: { ...feedback, playChime: () => microphone.waitUntilIdle().then(feedback.playChime) },
    CameraView,
    DateTimePicker,
    pickPhoto,
    watchNetwork,
    watchForeground,
    getRegion,
    keepScreenAwake,
    applyNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    copyText: async (text) => {
      await setStringAsync(text);
    },
    openSystemSettings: () => Linking.openSettings(),
    reloadApp: () => reloadAppAsync(),
    createId: randomUUID,
  };
}
