import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';

import {
  buildSilence,
  connectClient,
  sendFrames,
  startServer,
  waitUntil,
} from '../../speech/__tests__/transcribeHarness';
import { EngineBusyError } from '../../speech/SpeechEngine';
import { createUnavailableEngine } from '../../speech/unavailableEngine';

/** An engine of one decoder, whose transcript is the count of bytes received. */
function createFakeEngine(sessionOverrides = {}) {
  const engine = {
    name: 'pocketsphinx',
    openSessionCount: 0,
    batches: [],
    close: async () => {},
    openSession() {
      if (engine.openSessionCount > 0) throw new EngineBusyError(1);
      engine.openSessionCount += 1;
      const getTranscript = () => `${Buffer.concat(engine.batches).length} bytes`;
      return {
        acceptAudio: async (pcm) => engine.batches.push(Buffer.from(pcm)) && getTranscript(),
        finish: async () => getTranscript(),
        release: () => (engine.openSessionCount -= 1),
        ...sessionOverrides,
      };
    },
  };
  return engine;
}

describe('WS /transcribe', () => {
  it('sends a partial while the client is still speaking', async (t) => {
    const { socket, messages } = await connectClient(await startServer(t, createFakeEngine()));

    socket.send(buildSilence(0.1));
    await once(socket, 'message');

    assert.deepEqual(messages, [{ partial: '3200 bytes' }]);
  });

  it('sends one final after "end", then closes normally', async (t) => {
    const engine = createFakeEngine();

    const { messages, code } = await sendFrames(await startServer(t, engine), [buildSilence(0.1), 'end']);

    assert.deepEqual(messages, [{ partial: '3200 bytes' }, { final: '3200 bytes' }]);
    assert.equal(code, 1000);
    assert.equal(engine.openSessionCount, 0);
  });

  it('passes every byte to the engine in order, whatever the frame sizes', async (t) => {
    const engine = createFakeEngine();
    const frames = [2, 0, 640, 65_536, 3198, 4].map((length, index) => Buffer.alloc(length, index));

    await sendFrames(await startServer(t, engine), [...frames, 'end']);

    assert.deepEqual(Buffer.concat(engine.batches), Buffer.concat(frames));
  });

  it('sends a final for "end" without audio', async (t) => {
    const { messages } = await sendFrames(await startServer(t, createFakeEngine()), ['end']);

    assert.deepEqual(messages, [{ final: '0 bytes' }]);
  });

  it('ignores frames that follow "end"', async (t) => {
    const url = await startServer(t, createFakeEngine());

    const { messages } = await sendFrames(url, ['end', buildSilence(0.1), 'end']);

    assert.deepEqual(messages, [{ final: '0 bytes' }]);
  });

  it('accepts exactly 60 s of audio', async (t) => {
    const url = await startServer(t, createFakeEngine());

    const { messages } = await sendFrames(url, [...Array(60).fill(buildSilence(1)), 'end']);

    assert.deepEqual(messages.at(-1), { final: '1920000 bytes' });
  });
});

describe('WS /transcribe limits', () => {
  const violations = [
    ['audio exceeds 60 s', [...Array(60).fill(buildSilence(1)), Buffer.alloc(2)]],
    ['frame exceeds 65536 bytes, got 65538', [Buffer.alloc(65_538)]],
    ['frame length must be even, got 3', [Buffer.alloc(3)]],
    ['text frame must be "end"', ['stop']],
  ];
  for (const [expectedReason, frames] of violations) {
    it(`closes with 1008 and frees the decoder: ${expectedReason}`, async (t) => {
      const engine = createFakeEngine();

      const { code, reason } = await sendFrames(await startServer(t, engine), frames);

      assert.deepEqual([code, reason, engine.openSessionCount], [1008, expectedReason, 0]);
    });
  }

  it('closes with 1009 and frees the decoder on a frame larger than a whole recording', async (t) => {
    const engine = createFakeEngine();
    const { socket, closed } = await connectClient(await startServer(t, engine));
    socket.on('error', () => {});

    socket.send(buildSilence(61));

    assert.equal((await closed).code, 1009);
    await waitUntil(() => engine.openSessionCount === 0);
  });

  it('closes with 1013 while every decoder is in use', async (t) => {
    const url = await startServer(t, createFakeEngine());
    await connectClient(url);

    const { code, reason } = await sendFrames(url, []);

    assert.deepEqual([code, reason], [1013, 'all 1 speech decoders are in use']);
  });

  it('accepts a rate-limited client, then closes with 1013', async (t) => {
    const url = await startServer(t, createFakeEngine(), { RATE_LIMIT_PER_MINUTE: '1' });

    const results = [await sendFrames(url, ['end']), await sendFrames(url, ['end'])];

    assert.equal(results[0].code, 1000);
    assert.deepEqual(results[1], { code: 1013, reason: 'rate limit exceeded', messages: [] });
  });
});

describe('WS /transcribe failures', () => {
  it('frees the decoder when the client disconnects during a pending engine call', async (t) => {
    const acceptAudio = t.mock.fn(() => new Promise(() => {}));
    const engine = createFakeEngine({ acceptAudio });
    const { socket } = await connectClient(await startServer(t, engine));
    socket.send(buildSilence(1));
    await waitUntil(() => acceptAudio.mock.callCount() === 1);

    socket.terminate();

    await waitUntil(() => engine.openSessionCount === 0);
    assert.equal(acceptAudio.mock.callCount(), 1);
  });

  for (const method of ['acceptAudio', 'finish']) {
    it(`closes with 1011 and frees the decoder when ${method} fails`, async (t) => {
      const engine = createFakeEngine({ [method]: () => Promise.reject(new Error('crash')) });

      const { code, reason } = await sendFrames(await startServer(t, engine), [buildSilence(0.1), 'end']);

      assert.deepEqual([code, reason, engine.openSessionCount], [1011, 'speech engine failed', 0]);
    });
  }

  it('closes with 1011 when no engine is installed', async (t) => {
    const { code, reason } = await sendFrames(await startServer(t, createUnavailableEngine('missing')), []);

    assert.deepEqual([code, reason], [1011, 'speech engine is not installed']);
  });
});

describe('WS /transcribe origins', () => {
  const env = { ALLOWED_ORIGINS: 'https://preview.example' };
  const acceptedHeaders = {
    'a listed origin': { origin: 'https://preview.example' },
    "the server's own origin, as React Native sends it": {
      origin: 'http://lan.example:8787',
      host: 'lan.example:8787',
    },
    'its own origin with an explicit default port': {
      origin: 'https://api.example:443',
      host: 'api.example',
    },
  };
  for (const [description, headers] of Object.entries(acceptedHeaders)) {
    it(`accepts ${description}`, async (t) => {
      const { code } = await sendFrames(await startServer(t, createFakeEngine(), env), ['end'], { headers });

      assert.equal(code, 1000);
    });
  }

  for (const origin of ['https://other.example', 'http://127.0.0.1:1', 'null']) {
    it(`refuses the origin ${origin} with 403`, async (t) => {
      const url = await startServer(t, createFakeEngine(), env);

      await assert.rejects(connectClient(url, { origin }), /403/);
    });
  }
});
