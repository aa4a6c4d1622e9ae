import type { CameraView, CameraViewProps } from 'expo-camera';
import type { ComponentType, RefAttributes } from 'react';
import type { Recognizer } from '../api/Recognizer';
import type { Transcriber } from '../api/Transcriber';
import type { Settings } from '../domain/settings';
import type { BackupFiles } from './backup/BackupFiles';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Feedback } from './feedback';
import type { Locator } from './locator';
import type { Microphone } from './microphone';
import type { PhotoFiles } from './PhotoFiles';
import type { Region } from './region';
import type { KeyValueStorage } from './storage/KeyValueStorage';

type Unsubscribe = () => void;

/** Everything that the app needs from the device and the backend. An entry point hands it to `Root`. */
export interface Services {
  storage: KeyValueStorage;
  photoFiles: PhotoFiles;
  backupFiles: BackupFiles;
  recognizer: Recognizer;
  transcriber: Transcriber;
  microphone: Microphone;
  locator: Locator;
  feedback: Feedback;
  CameraView: ComponentType<CameraViewProps & RefAttributes<CameraView>>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Resolves with the chosen image's URI, or undefined when the user cancels. */
  pickPhoto(): Promise<string | undefined>;
  /** Reports the current state, then each change. */
  watchNetwork(onChange: (isOnline: boolean) => void): Unsubscribe;
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
  getRegion(): Region;
  /** Applies the theme to what the system draws: keyboards, pickers and the share sheet. */
  applyNativeTheme(theme: Settings['theme']): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  copyText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Starts the app's JavaScript again, as a cold start does. */
  reloadApp(): Promise<void>;
  createId(): string;
}
