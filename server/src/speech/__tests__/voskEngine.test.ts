import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';

import { WebSocketServer } from 'ws';

import { createSpeechEngine } from '../createSpeechEngine';
import { EngineBusyError } from '../SpeechEngine';
import { buildSilence, sendFrames, startServer, waitUntil } from './transcribeHarness';

const PCM = buildSilence(0.1);

/** Follows asr_server.py: no reply to the config, one reply to each other message, a close after the EOF. */
async function startFakeVosk(t, replies) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const received = [];
  server.on('connection', (socket) => {
    socket.on('message', (data, isBinary) => {
      const message = isBinary ? data : String(data);
      received.push(message);
      if (!isBinary && message.includes('config')) return;
      if (replies.length > 0) socket.send(JSON.stringify(replies.shift()));
      else socket.close();
      if (message === '{"eof" : 1}') socket.close();
    });
  });
  await once(server, 'listening');
  const engine = await createSpeechEngine({
    voskUrl: `ws://127.0.0.1:${server.address().port}`,
    decoderCount: 1,
  });
  t.after(() => engine.close().then(() => server.close()));
  return { engine, server, received };
}

describe('the Vosk engine', () => {
  it('sends the sample rate, the audio and the exact EOF message', async (t) => {
    const { engine, received } = await startFakeVosk(t, [{ partial: '' }, { text: '' }]);
    const session = engine.openSession();

    await session.acceptAudio(PCM);
    await session.finish();

    assert.deepEqual(received, ['{"config":{"sample_rate":16000}}', PCM, '{"eof" : 1}']);
  });

  it('joins the segments that Vosk ends at pauses', async (t) => {
    const replies = [{ partial: 'call' }, { text: 'call mom', result: [] }, { text: '' }, { partial: 'at' }];
    const { engine } = await startFakeVosk(t, [...replies, { text: 'at six' }]);

    const { messages } = await sendFrames(await startServer(t, engine), [buildSilence(1.2), 'end']);

    assert.deepEqual(messages, [
      { partial: 'call' },
      { partial: 'call mom' },
      { partial: 'call mom' },
      { partial: 'call mom at' },
      { final: 'call mom at six' },
    ]);
  });

  it('rejects when the server closes without a reply', async (t) => {
    const { engine } = await startFakeVosk(t, []);

    await assert.rejects(engine.openSession().acceptAudio(PCM), /closed the connection/);
  });

  it('rejects a reply of another protocol', async (t) => {
    const { engine } = await startFakeVosk(t, [{ alternatives: [] }]);

    await assert.rejects(engine.openSession().acceptAudio(PCM), { name: 'ZodError' });
  });

  it('closes the client with 1011 when the server is unreachable', async (t) => {
    const { engine, server } = await startFakeVosk(t, []);
    await new Promise((resolve) => server.close(resolve));

    const { code } = await sendFrames(await startServer(t, engine), [PCM]);

    assert.equal(code, 1011);
  });

  it('refuses a session beyond the limit until one is released', async (t) => {
    const { engine } = await startFakeVosk(t, [{ text: 'tea' }]);
    const session = engine.openSession();
    assert.throws(() => engine.openSession(), EngineBusyError);

    session.release();

    assert.equal(await engine.openSession().finish(), 'tea');
  });

  it('disconnects from the server on release', async (t) => {
    const { engine, server } = await startFakeVosk(t, [{ partial: '' }]);
    const session = engine.openSession();
    await session.acceptAudio(PCM);
    assert.equal(server.clients.size, 1);

    session.release();

    await waitUntil(() => server.clients.size === 0);
  });
});
