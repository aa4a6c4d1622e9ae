import { CLOSE_CODES, MAX_FRAME_BYTES } from '@snapdue/common/transcription';
import { createWebSocketTranscriber } from '../createWebSocketTranscriber';

const OriginalWebSocket = globalThis.WebSocket;

afterEach(() => {
  globalThis.WebSocket = OriginalWebSocket;
});

/** Behaves as on Android: while connecting, `send` throws and `close` does nothing. */
function createMockSocket() {
  const socket = {
    state: 'connecting',
    frames: [],
    send(frame) {
      if (socket.state === 'connecting') throw new Error('INVALID_STATE_ERR');
      socket.frames.push(typeof frame === 'string' ? frame : [...new Uint8Array(frame)]);
    },
    close() {
      if (socket.state === 'open') socket.state = 'closed';
    },
    connect() {
      socket.state = 'open';
      socket.onopen();
    },
    receive: (message) => socket.onmessage({ data: JSON.stringify(message) }),
  };
  return socket;
}

function openTranscription(baseUrl = 'https://api.example.com') {
  const socket = createMockSocket();
  globalThis.WebSocket = jest.fn(() => socket);
  const events = [];
  const transcription = createWebSocketTranscriber(baseUrl).open({
    onPartial: (partial) => events.push({ partial }),
    onFinal: (final) => events.push({ final }),
    onFailure: (failure) => events.push({ failure }),
  });
  return { socket, events, transcription };
}

it.each([
  ['https://api.example.com', 'wss://api.example.com/transcribe'],
  ['https://example.com/api/', 'wss://example.com/api/transcribe'],
  ['http://localhost:8787', 'ws://localhost:8787/transcribe'],
])('connects the backend %s at %s', (baseUrl, expectedUrl) => {
  openTranscription(baseUrl);

  expect(WebSocket).toHaveBeenCalledWith(expectedUrl);
});

it('queues little-endian audio and "end" in order until the socket opens', () => {
  const { socket, transcription } = openTranscription();
  transcription.sendAudio(Int16Array.of(0x0102));
  transcription.sendAudio(Int16Array.of(-1));
  transcription.endAudio();

  socket.connect();

  expect(socket.frames).toEqual([[2, 1], [255, 255], 'end']);
});

it('sends only the samples of a view, not its whole buffer', () => {
  const { socket, transcription } = openTranscription();
  socket.connect();

  transcription.sendAudio(Int16Array.of(1, 2, 3).subarray(1, 2));

  expect(socket.frames).toEqual([[2, 0]]);
});

it('splits audio that exceeds the frame limit', () => {
  const { socket, transcription } = openTranscription();
  socket.connect();

  transcription.sendAudio(new Int16Array(MAX_FRAME_BYTES / 2 + 1));

  expect(socket.frames.map(({ length }) => length)).toEqual([MAX_FRAME_BYTES, 2]);
});

it('reports partials and the final text, and no failure for the close that follows', () => {
  const { socket, events } = openTranscription();
  socket.connect();

  socket.receive({ partial: 'tea' });
  socket.receive({ final: 'tea three minutes' });
  socket.onclose({ code: CLOSE_CODES.normal });

  expect(events).toEqual([{ partial: 'tea' }, { final: 'tea three minutes' }]);
});

it.each([
  [CLOSE_CODES.busy, 'busy'],
  [CLOSE_CODES.engineUnavailable, 'unavailable'],
  [CLOSE_CODES.limitOrBadFrame, 'dropped'],
  [CLOSE_CODES.normal, 'dropped'],
  [1006, 'dropped'],
])('reports close code %i before the final text as %s, and does not reconnect', (code, failure) => {
  const { socket, events } = openTranscription();
  socket.connect();

  socket.onclose({ code });

  expect(events).toEqual([{ failure }]);
  expect(WebSocket).toHaveBeenCalledTimes(1);
});

it('reports a socket that never opened as unreachable', () => {
  const { socket, events } = openTranscription();

  socket.onclose({ code: 1006 });

  expect(events).toEqual([{ failure: 'unreachable' }]);
});

it.each(['<html>', '{"final":3}'])('closes and fails on the invalid message %s', (data) => {
  const { socket, events } = openTranscription();
  socket.connect();

  socket.onmessage({ data });

  expect(events).toEqual([{ failure: 'unavailable' }]);
  expect(socket.state).toBe('closed');
});

it('reports nothing after close', () => {
  const { socket, events, transcription } = openTranscription();
  socket.connect();

  transcription.close();
  socket.receive({ final: 'tea three minutes' });
  socket.onclose({ code: 1006 });

  expect(events).toEqual([]);
});

it('closes a socket that opens after close, without sending the queued audio', () => {
  const { socket, transcription } = openTranscription();
  transcription.sendAudio(Int16Array.of(1));
  transcription.close();

  socket.connect();

  expect(socket).toMatchObject({ state: 'closed', frames: [] });
});
