import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { ApiError } from './ApiError';
import type { PhotoRecognizer } from './recognition/createPhotoRecognizer';
import { healthRoute } from './routes/health';
import { recognizeRoute } from './routes/recognize';
import { transcribeRoute, WEBSOCKET_OPTIONS } from './routes/transcribe';
import { sendError } from './sendError';
import type { Settings } from './settings';
import type { SpeechEngine } from './speech/SpeechEngine';

interface Engines {
  photoRecognizer: PhotoRecognizer;
  speechEngine: SpeechEngine;
}

// The app abandons a request after this time, so neither an upload nor a shutdown waits longer.
const CLIENT_TIMEOUT_MS = 30_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;

/** `close` waits for open connections, so each ends after its response, or else after `timeoutMs`. */
function endConnectionsOnClose(app: FastifyInstance, timeoutMs: number): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    // Node stops enforcing requestTimeout once the server closes.
    setTimeout(() => app.server.closeAllConnections(), timeoutMs).unref();
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

/** Builds the HTTP server. Closing it finishes the requests in progress, then closes `engines`. */
export async function buildApp(
  settings: Settings,
  engines: Engines,
  clientTimeoutMs = CLIENT_TIMEOUT_MS,
): Promise<FastifyInstance> {
  const { photoRecognizer, speechEngine } = engines;
  const app = Fastify({
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: clientTimeoutMs,
    // Node applies the larger of headersTimeout and requestTimeout to the body, and checks every 30 s by default.
    http: { headersTimeout: clientTimeoutMs, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS },
    return503OnClosing: false,
    frameworkErrors: sendError,
    logger: {
      level: settings.LOG_LEVEL,
      // The default serializer logs the client's address and the raw URL.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'The routes are POST /recognize, WS /transcribe and GET /health');
  });
  endConnectionsOnClose(app, clientTimeoutMs);
  app.addHook('onClose', () => Promise.all([photoRecognizer.close(), speechEngine.close()]));

  await app.register(cors, { origin: settings.ALLOWED_ORIGINS, exposedHeaders: ['retry-after'] });
  await app.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('rate_limited', `The limit is ${max} requests per minute; retry in ${after}`),
  });
  await app.register(websocket, WEBSOCKET_OPTIONS);

  await app.register(healthRoute, { speechEngine });
  await app.register(recognizeRoute, { photoRecognizer });
  await app.register(transcribeRoute, { speechEngine, allowedOrigins: settings.ALLOWED_ORIGINS });
  return app;
}
