import { setMaxListeners } from 'node:events';
import type { AddressInfo } from 'node:net';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { authRoutes } from './accounts/authRoutes';
import { meRoutes } from './accounts/meRoutes';
import { billingRoutes } from './billing/billingRoutes';
import type { Api, ServerContext } from './context';
import { openDatabase } from './database/openDatabase';
import { tooManyRequests } from './errors';
import { replyWithError } from './http/errorReplies';
import { healthRoutes } from './http/healthRoutes';
import { allowEmptyJsonBodies } from './http/jsonBodies';
import { loggerOptions, logReply } from './http/logging';
import { publishOpenApi } from './http/openApi';
import { securityHeaders } from './http/securityHeaders';
import { webApp } from './http/webApp';
import { tileHosts } from './layers/catalogue';
import { layerRoutes } from './layers/layerRoutes';
import { createMailSender, type SendMail } from './mail';
import { outdoorRoutes } from './outdoor/outdoorRoutes';
import { regionRoutes } from './regions/regionRoutes';
import type { Settings } from './settings';
import { syncRoutes } from './sync/syncRoutes';

const FEATURES: ((app: Api, context: ServerContext) => Promise<void>)[] = [
  healthRoutes,
  authRoutes,
  meRoutes,
  billingRoutes,
  syncRoutes,
  layerRoutes,
  regionRoutes,
  outdoorRoutes,
  webApp,
];

/** Routes that take records or files raise it. */
const BODY_LIMIT_BYTES = 1024 * 1024;
/** Per client, and enough for the largest region in one minute. Costly routes set their own. */
const REQUESTS_PER_MINUTE = 60_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;
const SHUTDOWN_GRACE_MS = 5000;

export interface RunningServer {
  /** Where it listens, which a reverse proxy may hide behind `settings.publicUrl`. */
  url: string;
  context: ServerContext;
  /** Lets running requests finish, then closes the database. */
  stop(): Promise<void>;
}

/** What the server takes from the world outside, for tests to replace. */
export interface Surroundings {
  now?: () => Date;
  sendMail?: SendMail;
  logStream?: { write(line: string): void };
  beforeRoutes?: (app: Api) => void;
}

export async function startServer(
  settings: Settings,
  surroundings: Surroundings = {},
): Promise<RunningServer> {
  const app: Api = fastify({
    logger: loggerOptions(settings, surroundings.logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  const database = await openDatabase(settings, (error) => app.log.warn(error));
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);

  let url = '';
  const context: ServerContext = {
    settings,
    db: database.db,
    listen: database.listen,
    now: surroundings.now ?? (() => new Date()),
    sendMail: surroundings.sendMail ?? createMailSender(settings),
    publicUrl: () => settings.publicUrl ?? url,
    closing: closing.signal,
  };

  async function shutDown(): Promise<void> {
    closing.abort();
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close().finally(() => clearTimeout(cutOff));
    await database.close();
  }

  try {
    await addCommonBehaviour(app, context);
    surroundings.beforeRoutes?.(app);
    for (const feature of FEATURES)
      await app.register(async (scope: Api) => feature(scope, context));
    await app.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    await shutDown();
    throw error;
  }
  url = urlOf(app.server.address() as AddressInfo);

  let stopped: Promise<void> | undefined;
  return { url, context, stop: () => (stopped ??= shutDown()) };
}

async function addCommonBehaviour(app: Api, { settings, closing }: ServerContext): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  allowEmptyJsonBodies(app);
  app.addHook('onRequest', async (request, reply) => {
    // A client that has hung up already has no address to limit, and nobody to answer.
    if (!request.ip) reply.hijack().raw.destroy();
  });
  app.addHook('onResponse', logReply);
  app.addHook('onSend', async (_request, reply) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A connection kept alive would hold the shutdown up.
    if (closing.aborted) reply.header('connection', 'close');
  });
  await app.register(helmet, securityHeaders(settings, await tileHosts(settings)));
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  await publishOpenApi(app);
}

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}
