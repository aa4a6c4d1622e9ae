import type { FastifyInstance } from 'fastify';
import type { SpeechEngine } from '../speech/SpeechEngine';

/** `GET /health`. The server listens only after its engines have loaded, so any answer means ready. */
export async function healthRoute(
  app: FastifyInstance,
  { speechEngine }: { speechEngine: SpeechEngine },
): Promise<void> {
  app.get('/health', { config: { rateLimit: false }, logLevel: 'silent' }, () => ({
    status: 'ok',
    speechEngine: speechEngine.name,
  }));
}
