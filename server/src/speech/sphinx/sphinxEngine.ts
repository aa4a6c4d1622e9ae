import { WorkerProcess } from '../../worker/WorkerProcess';
import { EngineBusyError, type SpeechEngine, type SpeechSession } from '../SpeechEngine';
import { createUnavailableEngine } from '../unavailableEngine';

const WORKER_URL = new URL('decoderWorker.ts', import.meta.url);
// A slow start on a busy host must not turn voice off until the next restart.
const LOAD_TIMEOUT_MS = 300_000;
// The app waits this long for the final text, so a hung decoder is replaced before the user's next attempt.
const CALL_TIMEOUT_MS = 10_000;
const RESET_REQUEST = { name: 'reset', args: [] };

/** Runs `decoderCount` PocketSphinx decoders, each in a child process that serves one session at a time. */
export async function createSphinxEngine(
  decoderCount: number,
  { workerUrl = WORKER_URL, callTimeoutMs = CALL_TIMEOUT_MS } = {},
): Promise<SpeechEngine> {
  const workers = new Set<WorkerProcess>();
  let isClosed = false;
  /** Each resolves when its process has loaded or reset its decoder. */
  const freeDecoders = Array.from({ length: decoderCount }, startDecoder);

  async function startDecoder(): Promise<WorkerProcess> {
    if (isClosed) throw new Error('the speech engine is closed');
    const worker = new WorkerProcess(workerUrl);
    workers.add(worker);
    void worker.exited.then(() => workers.delete(worker));
    try {
      await worker.ready;
      await worker.run(RESET_REQUEST, LOAD_TIMEOUT_MS);
      return worker;
    } catch (error) {
      worker.kill();
      throw error;
    }
  }

  async function resetOrReplaceDecoder(worker: WorkerProcess): Promise<WorkerProcess> {
    try {
      await worker.run(RESET_REQUEST, callTimeoutMs);
      return worker;
    } catch {
      worker.kill();
      return startDecoder();
    }
  }

  function openSession(): SpeechSession {
    const freeDecoder = freeDecoders.shift();
    if (!freeDecoder) throw new EngineBusyError(decoderCount);
    // A process is replaced only between sessions, since a new one would lack the audio so far.
    const decoder = freeDecoder.then((worker) => (worker.isIdle ? worker : startDecoder()), startDecoder);
    let callsSettled: Promise<unknown> = Promise.allSettled([decoder]);

    function callDecoder(name: string, ...args: unknown[]): Promise<string> {
      const transcript = decoder.then((worker) => worker.run({ name, args }, callTimeoutMs)).then(String);
      callsSettled = Promise.allSettled([transcript]);
      return transcript;
    }

    return {
      acceptAudio: (pcm) => callDecoder('acceptAudio', pcm),
      finish: () => callDecoder('finish'),
      release() {
        const nextDecoder = callsSettled.then(() => decoder).then(resetOrReplaceDecoder);
        // After a failure, the next session starts another process and reports its error.
        nextDecoder.catch(() => undefined);
        freeDecoders.push(nextDecoder);
      },
    };
  }

  async function close(): Promise<void> {
    isClosed = true;
    for (const worker of workers) worker.kill();
    await Promise.all([...workers].map(({ exited }) => exited));
  }

  try {
    await Promise.all(freeDecoders);
    return { name: 'pocketsphinx', openSession, close };
  } catch (error) {
    await close();
    const [cause] = String(error).split('\n');
    return createUnavailableEngine(
      `Voice is unavailable: install libpocketsphinx3 and pocketsphinx-en-us, or set VOSK_URL (${cause})`,
    );
  }
}
