import { z } from 'zod';
import type { Api, ServerContext } from '@/server/context';
import {
  addressSchema,
  linkCodeSchema,
  sessionReplySchema,
  signInSchema,
  signUpSchema,
} from '@/types/account';
import { signIn, signUp } from './passwords';
import { sessionOf, signedIn } from './sessions';
import { mailLink, redeemLink } from './signInLinks';

const SWEEP_EVERY_MS = 60 * 60_000;

/** Each of these costs a password hash or a mail. */
const config = { rateLimit: { max: 600, timeWindow: '1 minute' } };

export async function authRoutes(app: Api, context: ServerContext): Promise<void> {
  const { db, now } = context;
  const response = { 200: sessionReplySchema };

  app.post(
    '/auth/signup',
    { config, schema: { summary: 'Create an account', body: signUpSchema, response } },
    ({ body }) => signUp(context, body),
  );

  app.post(
    '/auth/signin',
    { config, schema: { summary: 'Sign in with a password', body: signInSchema, response } },
    ({ body, ip }) => signIn(context, body, ip),
  );

  app.post(
    '/auth/magic-link',
    {
      config,
      schema: {
        summary: 'Mail a sign-in link, or sign in with its code',
        body: z.union([linkCodeSchema, addressSchema], 'Send a valid email or a code.'),
        response: { ...response, 202: z.object({}) },
      },
    },
    async (request, reply) => {
      if ('code' in request.body) return redeemLink(context, request, request.body.code);
      await mailLink(context, request, request.body.email);
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/signout',
    { onRequest: signedIn(context), schema: { summary: 'End this session' } },
    async (request, reply) => {
      await db
        .deleteFrom('sessions')
        .where('token_hash', '=', sessionOf(request).token_hash)
        .execute();
      return reply.code(204).send();
    },
  );

  async function sweepExpired(): Promise<void> {
    await db.deleteFrom('sign_in_links').where('expires_at', '<=', now()).execute();
    await db.deleteFrom('attempts').where('resets_at', '<=', now()).execute();
  }
  await sweepExpired();
  const sweeper = setInterval(
    () => sweepExpired().catch((error) => app.log.warn(error)),
    SWEEP_EVERY_MS,
  );
  app.addHook('onClose', async () => clearInterval(sweeper));
}
