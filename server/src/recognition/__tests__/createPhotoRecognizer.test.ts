import assert from 'node:assert/strict';
import { once } from 'node:events';
import { it } from 'node:test';
import { createPhotoRecognizer } from '../createPhotoRecognizer';

// Its tasks never finish, and reject when their job aborts.
const stalledPool = {
  openJob: (signal) => () => once(signal, 'abort').then(() => Promise.reject(signal.reason)),
};

function startRecognition(recognizer) {
  const client = new AbortController();
  const context = { locale: 'en-GB', capturedAt: '2027-03-10T10:00' };
  const result = recognizer.recognize(Buffer.alloc(1), context, client.signal);
  const disconnect = () => {
    client.abort(new Error('client disconnected'));
    return assert.rejects(result, /client disconnected/);
  };
  return { result, disconnect };
}

it('refuses a photo with busy while the queue is full', async () => {
  const recognizer = createPhotoRecognizer(stalledPool, { maxPendingCount: 1 });
  const first = startRecognition(recognizer);

  await assert.rejects(startRecognition(recognizer).result, { code: 'busy', message: /queue of 1 photos/ });

  await first.disconnect();
});

it("gives a disconnected client's slot to the next photo", async () => {
  const recognizer = createPhotoRecognizer(stalledPool, { maxPendingCount: 1, timeoutMs: 20 });
  await startRecognition(recognizer).disconnect();

  await assert.rejects(startRecognition(recognizer).result, ({ message }) => !message.includes('queue'));
});

it('refuses a photo with busy when its timeout passes', async () => {
  const recognizer = createPhotoRecognizer(stalledPool, { maxPendingCount: 1, timeoutMs: 20 });

  await assert.rejects(startRecognition(recognizer).result, { code: 'busy', message: /within 20 ms/ });
});
