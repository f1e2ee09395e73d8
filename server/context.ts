import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Db, Listen } from './database/types';
import type { SendMail } from './mail';
import type { Settings } from './settings';

/** Fastify, with zod schemas validating and typing each route. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface ServerContext {
  settings: Settings;
  db: Db;
  listen: Listen;
  /** The only clock that the server's rules read. */
  now(): Date;
  /** Null where the operator has set up no mail. */
  sendMail: SendMail | null;
  /** Where users reach this server. Never taken from a request's headers. */
  publicUrl(): string;
  /** Aborted when shutdown begins, so that held requests can answer. */
  closing: AbortSignal;
}
