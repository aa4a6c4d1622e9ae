import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../ApiError';
import type { PhotoRecognizer } from '../recognition/createPhotoRecognizer';
import { readUpload } from './readUpload';

/** `POST /recognize`. */
export async function recognizeRoute(
  app: FastifyInstance,
  { photoRecognizer }: { photoRecognizer: PhotoRecognizer },
): Promise<void> {
  app.removeAllContentTypeParsers();
  await app.register(multipart);

  app.post('/recognize', async (request, reply) => {
    const disconnection = new AbortController();
    reply.raw.once('close', () =>
      disconnection.abort(new ApiError('invalid_request', 'The client disconnected')),
    );

    const { image, context } = await readUpload(request);
    return photoRecognizer.recognize(image, context, disconnection.signal);
  });
}
