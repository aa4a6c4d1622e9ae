const STATUS_CODES = {
  invalid_request: 400,
  image_missing: 400,
  image_empty: 400,
  image_corrupt: 400,
  invalid_locale: 400,
  invalid_captured_at: 400,
  not_websocket: 400,
  origin_not_allowed: 403,
  not_found: 404,
  file_too_large: 413,
  too_many_pixels: 413,
  too_many_parts: 413,
  not_multipart: 415,
  unsupported_image_type: 415,
  rate_limited: 429,
  internal_error: 500,
  busy: 503,
} as const;

type ErrorCode = keyof typeof STATUS_CODES;

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.statusCode = STATUS_CODES[code];
  }
}
