import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { describe, it } from 'node:test';

import { TranscriptionConnection } from '../TranscriptionConnection';

/** The socket never completes a close, like that of a phone that lost its signal. */
function startConnection(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const closes = [];
  const socket = Object.assign(new EventEmitter(), { send() {}, close: (...args) => closes.push(args) });
  const session = { acceptAudio: async () => '', finish: () => new Promise(() => {}), release: t.mock.fn() };
  new TranscriptionConnection(socket, session, assert.ifError).start();
  return { socket, session, closes };
}

describe('TranscriptionConnection timeouts', () => {
  it('closes after 10 s without a frame, and frees the decoder at once', (t) => {
    const { session, closes } = startConnection(t);

    t.mock.timers.tick(10_000);

    assert.deepEqual(closes, [[1008, 'idle for 10 s']]);
    assert.equal(session.release.mock.callCount(), 1);
  });

  it('closes after 120 s a connection that is never idle', (t) => {
    const { socket, closes } = startConnection(t);

    for (let elapsedSec = 0; elapsedSec < 120; elapsedSec += 8) {
      socket.emit('message', Buffer.alloc(2), true);
      t.mock.timers.tick(8000);
    }

    assert.deepEqual(closes, [[1008, 'connection exceeds 120 s']]);
  });

  it('does not count the wait for the final text as idle time', (t) => {
    const { socket, closes } = startConnection(t);

    socket.emit('message', Buffer.from('end'), false);
    t.mock.timers.tick(30_000);

    assert.deepEqual(closes, []);
  });
});
