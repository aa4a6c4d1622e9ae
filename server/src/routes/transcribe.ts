import type {} from '@fastify/rate-limit';
import type { WebsocketPluginOptions } from '@fastify/websocket';
import { CLOSE_CODES } from '@snapdue/common/transcription';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';

import { ApiError } from '../ApiError';
import { EngineBusyError, type SpeechEngine } from '../speech/SpeechEngine';
import { MAX_AUDIO_BYTES, TranscriptionConnection } from '../speech/TranscriptionConnection';

/** `ws` refuses a larger frame unread, with 1009. A smaller one over the frame limit gets 1008 and a reason. */
export const WEBSOCKET_OPTIONS: WebsocketPluginOptions = { options: { maxPayload: MAX_AUDIO_BYTES } };

interface TranscribeOptions {
  speechEngine: SpeechEngine;
  allowedOrigins: readonly string[];
}

/** `WS /transcribe`. Requires the websocket and rate-limit plugins. */
export async function transcribeRoute(
  app: FastifyInstance,
  { speechEngine, allowedOrigins }: TranscribeOptions,
): Promise<void> {
  const checkRateLimit = app.createRateLimit();
  const rateLimitedRequests = new WeakSet<FastifyRequest>();

  app.addHook('preHandler', async (request) => {
    if (!request.ws) throw new ApiError('not_websocket', '/transcribe needs an Upgrade: websocket header');
    if (!isOriginAllowed(request, allowedOrigins)) {
      throw new ApiError('origin_not_allowed', 'The Origin header is not in ALLOWED_ORIGINS');
    }
    const limit = await checkRateLimit(request);
    if (!limit.isAllowed && limit.isExceeded) rateLimitedRequests.add(request);
  });

  // React Native cannot read the status of a refused upgrade, so a refusal is a close code.
  app.get('/transcribe', { websocket: true, config: { rateLimit: false } }, (socket, request) => {
    if (rateLimitedRequests.has(request)) return socket.close(CLOSE_CODES.busy, 'rate limit exceeded');
    if (speechEngine.name === 'none') {
      return socket.close(CLOSE_CODES.engineUnavailable, 'speech engine is not installed');
    }

    const onEngineError = (error: unknown): void => closeOnEngineError(socket, request, error);
    try {
      new TranscriptionConnection(socket, speechEngine.openSession(), onEngineError).start();
    } catch (error) {
      onEngineError(error);
    }
  });
}

function closeOnEngineError(socket: WebSocket, request: FastifyRequest, error: unknown): void {
  if (error instanceof EngineBusyError) return socket.close(CLOSE_CODES.busy, error.message);
  request.log.error({ err: error }, 'speech engine failed');
  socket.close(CLOSE_CODES.engineUnavailable, 'speech engine failed');
}

// Browsers do not apply CORS to WebSockets. React Native sends the target URL's own origin, which on
// Android keeps an explicit default port, so both sides are normalised before they are compared.
function isOriginAllowed(
  { headers: { origin }, host }: FastifyRequest,
  allowedOrigins: readonly string[],
): boolean {
  if (origin === undefined || allowedOrigins.includes(origin)) return true;
  const originUrl = URL.parse(origin);
  return originUrl !== null && originUrl.host === URL.parse(`${originUrl.protocol}//${host}`)?.host;
}
