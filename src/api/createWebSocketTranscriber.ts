import {
  CLOSE_CODES,
  END_OF_AUDIO_MESSAGE,
  MAX_FRAME_BYTES,
  transcriptMessageSchema,
} from '@snapdue/common/transcription';
import { parseJson } from '../domain/parseJson';
import type { Transcriber, Transcription, TranscriptionFailure, TranscriptionListener } from './Transcriber';

const MAX_FRAME_SAMPLE_COUNT = MAX_FRAME_BYTES / Int16Array.BYTES_PER_ELEMENT;

const REFUSALS = new Map<number, TranscriptionFailure>([
  [CLOSE_CODES.busy, 'busy'],
  [CLOSE_CODES.engineUnavailable, 'unavailable'],
]);

function openTranscription(url: string, listener: TranscriptionListener): Transcription {
  const socket = new WebSocket(url);
  // `send` throws while the socket is connecting.
  const queuedFrames: (ArrayBuffer | string)[] = [];
  let hasOpened = false;
  let isClosed = false;

  function send(frame: ArrayBuffer | string): void {
    if (isClosed) return;
    if (hasOpened) socket.send(frame);
    else queuedFrames.push(frame);
  }

  function close(): void {
    isClosed = true;
    socket.close();
  }

  socket.onopen = () => {
    hasOpened = true;
    // Android ignores `close` while connecting, and the open socket would hold one of the server's decoders.
    if (isClosed) socket.close();
    queuedFrames.splice(0).forEach(send);
  };
  socket.onmessage = ({ data }) => {
    if (isClosed) return;
    const message = transcriptMessageSchema.safeParse(parseJson(data)).data;
    if (message && 'partial' in message) return listener.onPartial(message.partial);
    close();
    if (message) listener.onFinal(message.final);
    else listener.onFailure('unavailable');
  };
  socket.onclose = ({ code }) => {
    if (isClosed) return;
    isClosed = true;
    listener.onFailure(REFUSALS.get(code) ?? (hasOpened ? 'dropped' : 'unreachable'));
  };

  return {
    sendAudio(samples) {
      for (let index = 0; index < samples.length; index += MAX_FRAME_SAMPLE_COUNT) {
        send(samples.slice(index, index + MAX_FRAME_SAMPLE_COUNT).buffer);
      }
    },
    endAudio: () => send(END_OF_AUDIO_MESSAGE),
    close,
  };
}

/** `baseUrl` is the backend's HTTP or HTTPS address. */
export function createWebSocketTranscriber(baseUrl: string): Transcriber {
  const url = `${baseUrl.replace(/^http/i, 'ws').replace(/\/$/, '')}/transcribe`;
  return { open: (listener) => openTranscription(url, listener) };
}
