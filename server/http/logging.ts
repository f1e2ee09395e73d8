import type { FastifyError, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '@/server/settings';

export function loggerOptions(settings: Settings, stream?: { write(line: string): void }) {
  return {
    level: settings.logLevel,
    stream,
    serializers: {
      // A database error's other fields quote the row that it is about.
      err: ({ name, message, code, stack = '' }: FastifyError) => ({
        type: name,
        message,
        code,
        stack,
      }),
      req: (request: FastifyRequest) => ({ method: request.method }),
    },
  } satisfies FastifyServerOptions['logger'];
}

/** Logs the route's pattern, never the URL: queries and tile numbers say where someone is. */
export async function logReply(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { method, routeOptions } = request;
  request.log.info({
    method,
    route: routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
}
