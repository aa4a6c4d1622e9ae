import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { isRunning } from '../../__tests__/isRunning';
import { EngineBusyError } from '../SpeechEngine';
import { createSphinxEngine } from '../sphinx/sphinxEngine';
import { waitUntil } from './transcribeHarness';

async function createEngine(
  t,
  decoderCount,
  { workerFileName = 'fakeDecoderWorker.ts', callTimeoutMs } = {},
) {
  const engine = await createSphinxEngine(decoderCount, {
    workerUrl: new URL(workerFileName, import.meta.url),
    callTimeoutMs,
  });
  t.after(() => engine.close());
  return engine;
}

async function finishSession(session) {
  const [pid, byteCount] = (await session.finish()).split(' ').map(Number);
  session.release();
  return { pid, byteCount };
}

describe('the decoder pool', () => {
  it('gives simultaneous sessions separate child processes', async (t) => {
    const engine = await createEngine(t, 2);

    const results = await Promise.all([engine.openSession(), engine.openSession()].map(finishSession));

    assert.equal(new Set([process.pid, ...results.map(({ pid }) => pid)]).size, 3);
  });

  it('refuses a session while every decoder is in use', async (t) => {
    const engine = await createEngine(t, 1);
    engine.openSession();

    assert.throws(() => engine.openSession(), EngineBusyError);
  });

  it('keeps the audio of an abandoned session out of the next', async (t) => {
    const engine = await createEngine(t, 1);
    const abandonedSession = engine.openSession();
    const pendingCall = abandonedSession.acceptAudio(Buffer.alloc(8));
    abandonedSession.release();

    const { byteCount } = await finishSession(engine.openSession());

    await pendingCall;
    assert.equal(byteCount, 0);
  });

  it('fails the session whose process crashes, and serves the next', async (t) => {
    const engine = await createEngine(t, 1);
    const session = engine.openSession();

    await assert.rejects(session.acceptAudio(Buffer.alloc(0)));
    session.release();

    assert.equal((await finishSession(engine.openSession())).byteCount, 0);
  });

  it('fails only the session whose process hangs, and kills that process', async (t) => {
    const engine = await createEngine(t, 1, { callTimeoutMs: 2000 });
    const hungSession = engine.openSession();
    const pid = parseInt(await hungSession.finish());
    process.kill(pid, 'SIGSTOP');
    const hungCall = assert.rejects(hungSession.acceptAudio(Buffer.alloc(8)), /did not answer/);
    hungSession.release();

    const result = await finishSession(engine.openSession());

    await hungCall;
    assert.notEqual(result.pid, pid);
    assert.equal(isRunning(pid), false);
  });

  it('fails a session whose process died between calls, as its audio is lost', async (t) => {
    const session = (await createEngine(t, 1)).openSession();
    const pid = parseInt(await session.finish());

    process.kill(pid, 'SIGKILL');
    await waitUntil(() => !isRunning(pid));

    await assert.rejects(session.finish());
  });

  it('replaces a process that died while idle without failing a session', async (t) => {
    const engine = await createEngine(t, 1);
    const { pid } = await finishSession(engine.openSession());
    process.kill(pid, 'SIGKILL');
    await waitUntil(() => !isRunning(pid));

    const result = await finishSession(engine.openSession());

    assert.notEqual(result.pid, pid);
  });

  it('stops its processes on close', async (t) => {
    const engine = await createEngine(t, 1);
    const { pid } = await finishSession(engine.openSession());

    await engine.close();

    assert.equal(isRunning(pid), false);
  });

  it('names the missing packages in one line when the library does not load', async (t) => {
    const engine = await createEngine(t, 1, { workerFileName: 'missingLibraryWorker.ts' });

    assert.equal(engine.name, 'none');
    assert.match(
      engine.unavailableReason,
      /^.*libpocketsphinx3 and pocketsphinx-en-us.*Failed to load shared library.*$/,
    );
  });
});
