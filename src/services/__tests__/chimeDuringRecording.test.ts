import { setAudioModeAsync } from 'expo-audio';
import { createDeviceServices } from '../createDeviceServices';

const mockPlay = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('../../api/createHttpRecognizer', () => ({ createHttpRecognizer: jest.fn() }));
jest.mock('expo-audio', () => ({
  AudioModule: {
    AudioStream: jest.fn(() => ({
      start: jest.fn(),
      stop: jest.fn(),
      release: jest.fn(),
      addListener: () => ({ remove: jest.fn() }),
    })),
  },
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: mockPlay }),
  setAudioModeAsync: jest.fn(),
}));

it('defers the chime, and its change of audio session, until the recording has ended', async () => {
  const { microphone, feedback } = createDeviceServices('https://api.example.com');
  const controller = new AbortController();
  microphone.record(jest.fn(), controller.signal);
  const chime = feedback.playChime();
  await new Promise((resolve) => setTimeout(resolve));
  expect(setAudioModeAsync).not.toHaveBeenCalled();

  controller.abort();
  await chime;

  expect(mockPlay).toHaveBeenCalledTimes(1);
});
