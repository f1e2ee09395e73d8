import type { FastifyRequest } from 'fastify';
import { ownsProduct } from '@/core/plans/products';
import type { Api, ServerContext } from '@/server/context';
import { HttpError, invalidInput } from '@/server/errors';
import { accountChangeSchema, addressSchema, userReplySchema } from '@/types/account';
import { spendAttempt } from './attempts';
import { allowLetter, invitationLetter } from './letters';
import { changePassword } from './passwords';
import { sessionOf, signedIn, userIdOf } from './sessions';
import { loadUser } from './users';

export async function meRoutes(app: Api, context: ServerContext): Promise<void> {
  const { db, now } = context;
  const onRequest = signedIn(context);
  const response = { 200: userReplySchema };
  const describe = async (request: FastifyRequest) => ({
    user: await loadUser(db, userIdOf(request), now()),
  });

  app.get(
    '/me',
    { onRequest, schema: { summary: 'The account and its plan', response } },
    describe,
  );

  app.patch(
    '/me',
    {
      onRequest,
      schema: { summary: 'Change units or password', body: accountChangeSchema, response },
    },
    async (request) => {
      const { units, password, currentPassword } = request.body;
      if (password) {
        await changePassword(
          context,
          sessionOf(request),
          { password, currentPassword },
          request.ip,
        );
      }
      if (units) {
        await db.updateTable('users').set({ units }).where('id', '=', userIdOf(request)).execute();
      }
      return describe(request);
    },
  );

  app.delete(
    '/me',
    { onRequest, schema: { summary: 'Delete the account and all that it holds' } },
    async (request, reply) => {
      await db.transaction().execute(async (tx) => {
        const user = await loadUser(tx, userIdOf(request), now());
        await tx.deleteFrom('users').where('id', '=', user.id).execute();
        await tx.deleteFrom('sign_in_links').where('email', '=', user.email).execute();
        // An invitation is for the address's owner, which an unproved account may not be.
        if (!user.isEmailProved) return;
        await tx.deleteFrom('duo_invitations').where('email', '=', user.email).execute();
      });
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/duo-partner',
    { onRequest, schema: { summary: 'Invite the Duo partner', body: addressSchema, response } },
    async (request) => {
      await invitePartner(context, request, request.body.email);
      return describe(request);
    },
  );

  app.delete(
    '/me/duo-partner',
    { onRequest, schema: { summary: 'Remove the Duo partner', response } },
    async (request) => {
      await db.deleteFrom('duo_invitations').where('owner_id', '=', userIdOf(request)).execute();
      return describe(request);
    },
  );
}

/** Inviting the same address again sends the mail again. */
async function invitePartner(context: ServerContext, request: FastifyRequest, email: string) {
  const { db, now } = context;
  const owner = await loadUser(db, userIdOf(request), now());
  const seatTaken = new HttpError(
    409,
    'partner_exists',
    'Duo has one partner. Remove yours first.',
  );
  if (!ownsProduct(owner, 'duo', now().getTime())) {
    throw new HttpError(403, 'plan_required', 'Inviting a partner needs a Duo plan of your own.');
  }
  if (email === owner.email) throw invalidInput('Enter your partner’s address, not your own.');
  if (owner.duoPartner && owner.duoPartner.email !== email) throw seatTaken;

  const send = await allowLetter(context, request, email);
  await spendAttempt(context, 'invitation', owner.id);
  await send(invitationLetter(context.publicUrl(), email, owner.email));
  const seated = await db
    .insertInto('duo_invitations')
    .values({ owner_id: owner.id, email })
    .onConflict((conflict) => conflict.column('owner_id').doUpdateSet({ owner_id: owner.id }))
    .returning('email')
    .executeTakeFirstOrThrow();
  if (seated.email !== email) throw seatTaken;
}
