/** Thrown by a route to answer `{error: {code, message}}`. The app shows the message to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const invalidInput = (message: string) => new HttpError(400, 'invalid_input', message);

export const notSignedIn = () => new HttpError(401, 'not_signed_in', 'Sign in to continue.');

export const notFound = (message = 'There is nothing at this address.') =>
  new HttpError(404, 'not_found', message);

export function tooManyRequests(waitMs: number): HttpError {
  const minutes = Math.ceil(waitMs / 60_000);
  return new HttpError(
    429,
    'too_many_requests',
    `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`,
    { 'retry-after': String(Math.ceil(waitMs / 1000)) },
  );
}
