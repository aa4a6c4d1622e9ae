import { format } from 'date-fns';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../ApiError';
import type { CaptureContext } from '../extraction/Scene';
import { validateImageHeader } from '../ocr/decodeImage';

interface Form {
  image?: Buffer;
  fields: Map<string, unknown>;
}

const MAX_FILE_MB = 15;
const LIMITS = { fileSize: MAX_FILE_MB * 1024 * 1024, files: 1, fields: 8, fieldSize: 100 };
const DEFAULT_LOCALE = 'en-US';

// 2027-03-10T10:00
const capturedAtSchema = z.iso.datetime({ local: true, precision: -1 }).regex(/\d$/);

function describeMultipartError({ code, message }: FastifyError): ApiError {
  switch (code) {
    case 'FST_INVALID_MULTIPART_CONTENT_TYPE':
      return new ApiError('not_multipart', 'Content-Type must be multipart/form-data');
    case 'FST_REQ_FILE_TOO_LARGE':
      return new ApiError('file_too_large', `image must be at most ${MAX_FILE_MB} MB`);
    case 'FST_FILES_LIMIT':
    case 'FST_FIELDS_LIMIT':
      return new ApiError(
        'too_many_parts',
        `The form takes ${LIMITS.files} file and at most ${LIMITS.fields} fields`,
      );
    default:
      return new ApiError('invalid_request', `The multipart body is malformed: ${message}`);
  }
}

async function readForm(request: FastifyRequest): Promise<Form> {
  const form: Form = { fields: new Map() };
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'file') form.image = await part.toBuffer();
      else form.fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    throw describeMultipartError(error as FastifyError);
  }
  return form;
}

function parseLocale(value: unknown = DEFAULT_LOCALE): string {
  try {
    return new Intl.Locale(z.string().parse(value)).toString();
  } catch {
    throw new ApiError(
      'invalid_locale',
      `locale must be a BCP 47 tag such as en-GB, got ${JSON.stringify(value)}`,
    );
  }
}

function parseCapturedAt(value: unknown = format(new Date(), "yyyy-MM-dd'T'HH:mm")): string {
  const result = capturedAtSchema.safeParse(value);
  if (result.success) return result.data;
  throw new ApiError(
    'invalid_captured_at',
    `capturedAt must be a local YYYY-MM-DDTHH:mm, got ${JSON.stringify(value)}`,
  );
}

/** Reads and validates the multipart form of `POST /recognize`, in memory. */
export async function readUpload(
  request: FastifyRequest,
): Promise<{ image: Buffer; context: CaptureContext }> {
  const { image, fields } = await readForm(request);
  if (!image) throw new ApiError('image_missing', 'The form needs a file part named image');
  const context = {
    locale: parseLocale(fields.get('locale')),
    capturedAt: parseCapturedAt(fields.get('capturedAt')),
  };
  await validateImageHeader(image);
  return { image, context };
}
