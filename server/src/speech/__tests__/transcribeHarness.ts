import { once } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { buildApp } from '../../buildApp';
import { parseSettings } from '../../settings';

/** Starts the real app on a free loopback port, closes it after test `t`, and returns its /transcribe URL. */
export async function startServer(t, speechEngine, env = {}) {
  const settings = parseSettings({ LOG_LEVEL: 'silent', ...env });
  const app = await buildApp(settings, { photoRecognizer: { close: async () => {} }, speechEngine });
  t.after(() => app.close());
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  return `${address.replace('http', 'ws')}/transcribe`;
}

export async function connectClient(url, options = {}) {
  const socket = new WebSocket(url, options);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = new Promise((resolve) => {
    socket.on('close', (code, reason) => resolve({ code, reason: String(reason) }));
  });
  await once(socket, 'open');
  return { socket, messages, closed };
}

/** Sends `frames`, and resolves with the messages and the close code once the server closes. */
export async function sendFrames(url, frames, options = {}) {
  const { socket, messages, closed } = await connectClient(url, options);
  for (const frame of frames) socket.send(frame);
  return { ...(await closed), messages };
}

export function buildSilence(durationSec) {
  return Buffer.alloc(durationSec * 32_000);
}

export async function waitUntil(isDone) {
  const deadline = Date.now() + 20_000;
  while (!isDone()) {
    if (Date.now() > deadline) throw new Error(`timeout while waiting for ${isDone}`);
    await yieldToEventLoop();
  }
}
