import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { createDeviceMicrophone } from '../microphone';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

let streams;

/** As in the native class, `stop` does nothing until `start` has resolved. */
function createMockStream() {
  let resolveStart;
  let rejectStart;
  const started = new Promise((resolve, reject) => {
    resolveStart = resolve;
    rejectStart = reject;
  });
  const stream = {
    isStreaming: false,
    start: () => started,
    stop: () => (stream.isStreaming = false),
    release: jest.fn(),
    addListener(eventName, listener) {
      stream[eventName] = listener;
      return { remove: () => (stream[eventName] = undefined) };
    },
    rejectStart,
    resolveStart() {
      stream.isStreaming = true;
      resolveStart();
    },
  };
  streams.push(stream);
  return stream;
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startRecording(microphone = createDeviceMicrophone()) {
  const controller = new AbortController();
  const onAudio = jest.fn();
  const recording = microphone.record(onAudio, controller.signal);
  await flushPromises();
  return { microphone, controller, onAudio, recording, stream: streams.at(-1) };
}

beforeEach(() => {
  jest.resetAllMocks();
  streams = [];
  AudioModule.AudioStream.mockImplementation(createMockStream);
});

describe('record', () => {
  it('requests 16 kHz mono int16', async () => {
    await startRecording();

    expect(AudioModule.AudioStream).toHaveBeenCalledWith({
      sampleRate: 16_000,
      channels: 1,
      encoding: 'int16',
    });
  });

  it('delivers each buffer with the rate that the device chose', async () => {
    const { stream, onAudio } = await startRecording();
    stream.resolveStart();

    stream.audioStreamBuffer({ data: Int16Array.of(5, -5).buffer, sampleRate: 48_000 });

    expect(onAudio).toHaveBeenCalledWith(Int16Array.of(5, -5), 48_000);
  });

  it('stops and releases the stream on abort', async () => {
    const { stream, controller, recording } = await startRecording();
    stream.resolveStart();
    await flushPromises();

    controller.abort();
    await recording;

    expect(stream.isStreaming).toBe(false);
    expect(stream.release).toHaveBeenCalled();
  });

  it('stops a stream that finishes starting after the abort', async () => {
    const { stream, controller, recording } = await startRecording();
    controller.abort();
    await flushPromises();

    stream.resolveStart();
    await recording;

    expect(stream.isStreaming).toBe(false);
  });

  it('drops a buffer that arrives after the abort', async () => {
    const { stream, controller, onAudio } = await startRecording();
    controller.abort();

    stream.audioStreamBuffer({ data: Int16Array.of(5).buffer, sampleRate: 16_000 });

    expect(onAudio).not.toHaveBeenCalled();
  });

  it('takes the audio session out of measurement mode afterwards', async () => {
    const { stream, controller, recording } = await startRecording();
    stream.resolveStart();

    controller.abort();
    await recording;

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('starts a second stream only after the first has stopped', async () => {
    const { microphone, stream, controller } = await startRecording();
    controller.abort();
    await startRecording(microphone);
    expect(streams).toHaveLength(1);

    stream.resolveStart();
    await flushPromises();

    expect(streams).toHaveLength(2);
  });

  it('rejects when the stream cannot start, and records the next time', async () => {
    const { microphone, stream, recording } = await startRecording();

    stream.rejectStart(new Error('microphone in use'));
    await expect(recording).rejects.toThrow('microphone in use');
    await startRecording(microphone);

    expect(streams).toHaveLength(2);
  });
});

it('is idle only once the recording has ended', async () => {
  const { microphone, stream, controller } = await startRecording();
  const onIdle = jest.fn();
  stream.resolveStart();
  microphone.waitUntilIdle().then(onIdle);
  await flushPromises();
  expect(onIdle).not.toHaveBeenCalled();

  controller.abort();
  await flushPromises();

  expect(onIdle).toHaveBeenCalled();
});

describe('requestPermission', () => {
  it('does not prompt when permission is granted', async () => {
    getRecordingPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await createDeviceMicrophone().requestPermission()).toBe(true);
    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([true, false])('resolves with the answer %s to the prompt', async (granted) => {
    getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    requestRecordingPermissionsAsync.mockResolvedValue({ granted });

    expect(await createDeviceMicrophone().requestPermission()).toBe(granted);
  });
});
