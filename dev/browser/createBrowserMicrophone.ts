import {
  createDeviceMicrophone,
  waitForAbort,
  type AudioListener,
  type Microphone,
} from '../../src/services/microphone';

const PROCESSOR_NAME = 'pcm-capture';

// Runs on the audio thread. Like the phone, it delivers int16 buffers of 100 ms.
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = new Int16Array(sampleRate / 10);
  sampleCount = 0;

  process([[channel = []]]) {
    for (const sample of channel) {
      this.samples[this.sampleCount++] = Math.max(-1, Math.min(1, sample)) * 0x7fff;
      if (this.sampleCount < this.samples.length) continue;
      this.port.postMessage(this.samples);
      this.sampleCount = 0;
    }
    return true;
  }
});`;

// The phone's stream is unprocessed too.
const CONSTRAINTS = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

async function record(onAudio: AudioListener, signal: AbortSignal): Promise<void> {
  const context = new AudioContext();
  let stream: MediaStream | undefined;
  try {
    await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`);
    const processor = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 });
    processor.port.onmessage = ({ data }) => {
      if (!signal.aborted) onAudio(data, context.sampleRate);
    };
    stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    context.createMediaStreamSource(stream).connect(processor);
    await waitForAbort(signal);
  } finally {
    stream?.getTracks().forEach((track) => track.stop());
    await context.close();
  }
}

/** expo-audio has permissions in a browser, but no AudioStream. */
export function createBrowserMicrophone(): Microphone {
  return { ...createDeviceMicrophone(), record };
}
