import { on, once } from 'node:events';

import { SAMPLE_RATE_HZ } from '@snapdue/common/transcription';
import { WebSocket } from 'ws';
import { z } from 'zod';

import { EngineBusyError, type SpeechEngine, type SpeechSession } from './SpeechEngine';

const CONFIG_MESSAGE = JSON.stringify({ config: { sample_rate: SAMPLE_RATE_HZ } });
// The Vosk server compares this message as a string, so its spaces are significant.
const EOF_MESSAGE = '{"eof" : 1}';

const replySchema = z.union([z.object({ text: z.string() }), z.object({ partial: z.string() })]);

/** Streams each session to a Vosk server (alphacep/vosk-server) over its own WebSocket. */
export function createVoskEngine(url: string, maxSessionCount: number): SpeechEngine {
  const sockets = new Set<WebSocket>();

  function releaseSocket(socket: WebSocket): void {
    sockets.delete(socket);
    socket.terminate();
  }

  return {
    name: 'vosk',
    openSession() {
      if (sockets.size >= maxSessionCount) throw new EngineBusyError(maxSessionCount);
      const socket = new WebSocket(url);
      sockets.add(socket);
      return { ...createRecognizer(socket), release: () => releaseSocket(socket) };
    },
    async close() {
      sockets.forEach(releaseSocket);
    },
  };
}

function createRecognizer(socket: WebSocket): Omit<SpeechSession, 'release'> {
  const replies = on(socket, 'message', { close: ['close'] });
  const configured = once(socket, 'open').then(() => socket.send(CONFIG_MESSAGE));
  // A failure reaches the caller through its next request, and must not crash the process before then.
  configured.catch(() => {});
  socket.on('error', () => {});

  // Vosk ends a segment at each pause, and its partial results then restart from an empty string.
  const segments: string[] = [];

  async function requestTranscript(message: Uint8Array | string): Promise<string> {
    await configured;
    socket.send(message);
    const { done, value } = await replies.next();
    if (done) throw new Error('the Vosk server closed the connection before it replied');

    const reply = replySchema.parse(JSON.parse(String(value[0])));
    if ('text' in reply) segments.push(reply.text);
    return [...segments, 'partial' in reply ? reply.partial : ''].filter(Boolean).join(' ');
  }

  return { acceptAudio: requestTranscript, finish: () => requestTranscript(EOF_MESSAGE) };
}
