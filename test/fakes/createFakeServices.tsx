import { View } from 'react-native';
import { createFakeBackupFiles } from './createFakeBackupFiles';
import { createFakeLocator } from './createFakeLocator';
import { createFakeMicrophone } from './createFakeMicrophone';
import { createFakePhotoFiles } from './createFakePhotoFiles';
import { createFakeRecognizer } from './createFakeRecognizer';
import { createFakeStorage } from './createFakeStorage';
import { createFakeTranscriber } from './createFakeTranscriber';
import { CameraView } from './fakeCamera';

let idCount = 0;

/** A value that the app watches and a test sets. */
function createSignal(initialValue) {
  const listeners = new Set<(value) => void>();
  let value = initialValue;
  return {
    watch(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
    set(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** A test picks with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function FakeDateTimePicker({ mode, onChange }) {
  return <View testID={`${mode}-picker`} onChange={onChange} />;
}

export function createFakeServices(overrides = {}) {
  const network = createSignal(true);
  const foreground = createSignal(true);
  return {
    storage: createFakeStorage(),
    photoFiles: createFakePhotoFiles(),
    backupFiles: createFakeBackupFiles(),
    recognizer: createFakeRecognizer(),
    transcriber: createFakeTranscriber(),
    microphone: createFakeMicrophone(),
    locator: createFakeLocator(),
    feedback: { playHaptic: jest.fn(), playChime: jest.fn() },
    CameraView,
    DateTimePicker: FakeDateTimePicker,
    pickPhoto: jest.fn(async () => 'file:///cache/ImagePicker/picked.jpg'),
    watchNetwork: network.watch,
    setOnline: network.set,
    watchForeground: foreground.watch,
    setForeground: foreground.set,
    getRegion: () => ({ languageTag: 'en-GB', firstWeekdayIndex: 1, uses24HourClock: true }),
    applyNativeTheme: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    copyText: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(),
    reloadApp: jest.fn(),
    createId: () => `id-${++idCount}`,
    ...overrides,
  };
}
