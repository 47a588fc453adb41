/** Fastify sends `statusCode`, `headers` and `message` to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

const OVERLOAD_RETRY_AFTER_SECONDS = 2;

export const createOverloadError = (message: string): HttpError =>
  new HttpError(429, message, {
    'retry-after': String(OVERLOAD_RETRY_AFTER_SECONDS),
  });
