import { fileURLToPath } from 'node:url';

import workerpool, { type Pool } from 'workerpool';

import { EngineBusyError, type SpeechEngine, type SpeechSession } from '../SpeechEngine';
import { createUnavailableEngine } from '../unavailableEngine';

const WORKER_URL = new URL('decoderWorker.ts', import.meta.url);
const CALL_TIMEOUT_MS = 60_000;

/** Runs `decoderCount` PocketSphinx decoders, each in a child process that serves one session at a time. */
export async function createSphinxEngine(
  decoderCount: number,
  workerUrl = WORKER_URL,
): Promise<SpeechEngine> {
  const workers = Array.from({ length: decoderCount }, () => createWorker(workerUrl));
  const idleWorkers = [...workers];

  async function close(): Promise<void> {
    idleWorkers.length = 0;
    await Promise.all(workers.splice(0).map((worker) => worker.terminate(true)));
  }

  function openSession(): SpeechSession {
    const worker = idleWorkers.shift();
    if (!worker) throw new EngineBusyError(decoderCount);
    // If the process died while idle, this call fails in place of the session's first one.
    resetInBackground(worker);
    return {
      acceptAudio: (pcm) => callWorker(worker, 'acceptAudio', [pcm]),
      finish: () => callWorker(worker, 'finish'),
      release() {
        // After `close`, a call would start a process that nothing terminates.
        if (!workers.includes(worker)) return;
        resetInBackground(worker);
        idleWorkers.push(worker);
      },
    };
  }

  try {
    // No timeout applies here: a slow start on a busy host must not turn voice off until the next restart.
    await Promise.all(workers.map((worker) => worker.exec('reset')));
    return { name: 'pocketsphinx', openSession, close };
  } catch (error) {
    await close();
    const [cause] = String(error).split('\n');
    return createUnavailableEngine(
      `Voice is unavailable: install libpocketsphinx3 and pocketsphinx-en-us, or set VOSK_URL (${cause})`,
    );
  }
}

// A decoder holds state between calls, so each has a pool of one process. The pool runs calls in order,
// and replaces the process at the next call after a crash or a timeout.
function createWorker(workerUrl: URL): Pool {
  return workerpool.pool(fileURLToPath(workerUrl), {
    maxWorkers: 1,
    workerType: 'process',
    forkOpts: { execArgv: ['--import', 'tsx'], serialization: 'advanced' },
  });
}

async function callWorker<Result>(worker: Pool, method: string, params: unknown[] = []): Promise<Result> {
  return worker.exec(method, params).timeout(CALL_TIMEOUT_MS);
}

function resetInBackground(worker: Pool): void {
  // A failure that persists is reported by the next session's call.
  callWorker(worker, 'reset').catch(() => {});
}
