const BUFFER_DURATION_MS = 100;

/** `isGranted` is the current permission, and `grantsOnRequest` is the user's answer to the prompt. */
export function createFakeMicrophone({
  isGranted = true,
  grantsOnRequest = true,
  sampleRateHz = 16_000,
} = {}) {
  const samples = new Int16Array((sampleRateHz * BUFFER_DURATION_MS) / 1000).fill(2000);
  const microphone = {
    isGranted,
    isRecording: false,
    hasPermission: async () => microphone.isGranted,
    requestPermission: jest.fn(async () => (microphone.isGranted ||= grantsOnRequest)),
    record: jest.fn(
      (onAudio, signal) =>
        new Promise((resolve) => {
          microphone.isRecording = true;
          const timer = setInterval(() => onAudio(samples, sampleRateHz), BUFFER_DURATION_MS);
          signal.addEventListener('abort', () => {
            clearInterval(timer);
            microphone.isRecording = false;
            resolve(undefined);
          });
        }),
    ),
  };
  return microphone;
}
