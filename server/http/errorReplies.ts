import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError, invalidInput } from '@/server/errors';

/** Every failure leaves as `{error: {code, message}}`, and an unexpected one gives nothing away. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const known = recognise(error);
  const hasClientLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (!known && !hasClientLeft) request.log.error({ err: error }, 'Request failed');
  const { statusCode, code, message, headers } =
    known ?? new HttpError(500, 'server_error', 'The server could not do this. Try again later.');
  void reply
    .code(statusCode)
    .headers({ ...headers, 'cache-control': 'no-store' })
    .type('application/json')
    .send({ error: { code, message } });
}

function recognise(error: FastifyError): HttpError | null {
  if (error instanceof HttpError) return error;
  const fault = error.validation?.[0];
  if (fault) {
    const field = fault.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return invalidInput(`${field}: ${fault.message}`);
  }
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return null;
  if (statusCode === 400) return invalidInput(message);
  const code = (STATUS_CODES[statusCode] ?? 'refused').toLowerCase().replaceAll(' ', '_');
  return new HttpError(statusCode, code, message);
}
