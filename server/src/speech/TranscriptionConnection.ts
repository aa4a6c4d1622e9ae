import {
  CLOSE_CODES,
  END_OF_AUDIO_MESSAGE,
  MAX_AUDIO_SEC,
  MAX_FRAME_BYTES,
  SAMPLE_RATE_HZ,
  type TranscriptMessage,
} from '@snapdue/common/transcription';
import type { WebSocket } from 'ws';

import type { SpeechSession } from './SpeechEngine';

const BYTES_PER_SAMPLE = 2;
const BYTES_PER_SEC = SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;
export const MAX_AUDIO_BYTES = MAX_AUDIO_SEC * BYTES_PER_SEC;

// Each batch yields one partial. The minimum bounds the engine calls that small frames cause, and the
// maximum keeps partials frequent while a backlog is decoded.
const MIN_BATCH_BYTES = 0.1 * BYTES_PER_SEC;
const MAX_BATCH_BYTES = 0.3 * BYTES_PER_SEC;

const IDLE_TIMEOUT_SEC = 10;
// Without this limit, a client that sends one sample every few seconds would hold a decoder for days.
const CONNECTION_TIMEOUT_SEC = 2 * MAX_AUDIO_SEC;

/** Relays one client's audio to a speech session within the limits, and releases the session on every exit. */
export class TranscriptionConnection {
  private readonly audio = Buffer.alloc(MAX_AUDIO_BYTES);
  private receivedByteCount = 0;
  private decodedByteCount = 0;
  private state: 'receiving' | 'finishing' | 'closed' = 'receiving';
  private isDecoding = false;
  private idleTimer?: ReturnType<typeof setTimeout>;
  private connectionTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly socket: WebSocket,
    private readonly session: SpeechSession,
    private readonly onEngineError: (error: unknown) => void,
  ) {}

  start(): void {
    this.socket.on('message', (data: Buffer, isBinary) => this.handleFrame(data, isBinary));
    this.socket.on('close', () => this.release());
    this.restartIdleTimer();
    this.connectionTimer = setTimeout(
      () => this.refuse(`connection exceeds ${CONNECTION_TIMEOUT_SEC} s`),
      CONNECTION_TIMEOUT_SEC * 1000,
    );
  }

  private handleFrame(data: Buffer, isBinary: boolean): void {
    // A microphone can deliver one more buffer after it is stopped, which must not cost the final text.
    if (this.state !== 'receiving') return;

    const violation = isBinary ? this.findAudioViolation(data) : findTextViolation(data);
    if (violation) return this.refuse(violation);

    if (isBinary) {
      this.receivedByteCount += data.copy(this.audio, this.receivedByteCount);
      this.restartIdleTimer();
    } else {
      this.state = 'finishing';
      clearTimeout(this.idleTimer);
    }
    if (!this.isDecoding) this.decodeBacklog().catch((error) => this.handleEngineError(error));
  }

  private findAudioViolation({ length }: Buffer): string | undefined {
    if (length > MAX_FRAME_BYTES) return `frame exceeds ${MAX_FRAME_BYTES} bytes, got ${length}`;
    if (length % BYTES_PER_SAMPLE !== 0) return `frame length must be even, got ${length}`;
    if (this.receivedByteCount + length > MAX_AUDIO_BYTES) return `audio exceeds ${MAX_AUDIO_SEC} s`;
    return undefined;
  }

  private async decodeBacklog(): Promise<void> {
    this.isDecoding = true;
    for (let batch = this.takeBatch(); batch; batch = this.takeBatch()) {
      this.send({ partial: await this.session.acceptAudio(batch) });
    }
    if (this.state === 'finishing') {
      this.send({ final: await this.session.finish() });
      this.close(CLOSE_CODES.normal);
    }
    this.isDecoding = false;
  }

  private takeBatch(): Buffer | undefined {
    const backlogByteCount = this.receivedByteCount - this.decodedByteCount;
    const minByteCount = this.state === 'finishing' ? BYTES_PER_SAMPLE : MIN_BATCH_BYTES;
    if (this.state === 'closed' || backlogByteCount < minByteCount) return undefined;

    const offset = this.decodedByteCount;
    this.decodedByteCount += Math.min(backlogByteCount, MAX_BATCH_BYTES);
    return this.audio.subarray(offset, this.decodedByteCount);
  }

  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.refuse(`idle for ${IDLE_TIMEOUT_SEC} s`), IDLE_TIMEOUT_SEC * 1000);
  }

  private send(message: TranscriptMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  private handleEngineError(error: unknown): void {
    // Releasing a session can reject its pending call, which is not an engine failure.
    if (this.state === 'closed') return;
    this.release();
    this.onEngineError(error);
  }

  private refuse(reason: string): void {
    this.close(CLOSE_CODES.limitOrBadFrame, reason);
  }

  private close(code: number, reason?: string): void {
    // The 'close' event waits for the client's reply, which an unreachable client never sends.
    this.release();
    this.socket.close(code, reason);
  }

  private release(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    clearTimeout(this.idleTimer);
    clearTimeout(this.connectionTimer);
    this.session.release();
  }
}

function findTextViolation(data: Buffer): string | undefined {
  return data.toString() === END_OF_AUDIO_MESSAGE
    ? undefined
    : `text frame must be "${END_OF_AUDIO_MESSAGE}"`;
}
