import { addMinutes } from 'date-fns/addMinutes';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '@/server/context';
import type { Db } from '@/server/database/types';
import { HttpError } from '@/server/errors';
import { LINK_LIFETIME_MINUTES, type SessionReply } from '@/types/account';
import { allowLetter, signInLetter } from './letters';
import { hashToken, newToken } from './secrets';
import { findSession, openSession } from './sessions';

/** Does the same whether or not the address has an account; opening the link creates one. */
export async function mailLink(context: ServerContext, request: FastifyRequest, email: string) {
  const send = await allowLetter(context, request, email);
  const code = newToken();
  await context.db
    .insertInto('sign_in_links')
    .values({
      code_hash: hashToken(code),
      email,
      expires_at: addMinutes(context.now(), LINK_LIFETIME_MINUTES),
    })
    .execute();
  await send(signInLetter(context.publicUrl(), email, code));
}

export function redeemLink(
  { db, now }: ServerContext,
  request: FastifyRequest,
  code: string,
): Promise<SessionReply> {
  return db.transaction().execute(async (tx) => {
    const link = await tx
      .deleteFrom('sign_in_links')
      .where('code_hash', '=', hashToken(code))
      .where('expires_at', '>', now())
      .returning('email')
      .executeTakeFirst();
    if (!link) {
      throw new HttpError(
        400,
        'link_invalid',
        'This link has expired or was used. Ask for a new one.',
      );
    }

    const created_at = now();
    // The empty update returns, and locks, an account that already exists.
    const user = await tx
      .insertInto('users')
      .values({ email: link.email, email_proved_at: created_at, created_at })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: link.email }))
      .returning(['id', 'email_proved_at', 'created_at'])
      .executeTakeFirstOrThrow();

    if (user.email_proved_at === null) {
      const isRegistrant = (await findSession(tx, request))?.user_id === user.id;
      if (!isRegistrant) await evictRegistrant(tx, user.id);
      await tx
        .updateTable('users')
        .set({ email_proved_at: now() })
        .where('id', '=', user.id)
        .execute();
    }
    const isNewAccount = user.created_at.getTime() === created_at.getTime();
    return { ...(await openSession(tx, user.id, 'link', now())), isNewAccount };
  });
}

/** Anyone can register an address. Its owner takes the account with no way back in left behind. */
async function evictRegistrant(tx: Db, userId: string): Promise<void> {
  await tx.updateTable('users').set({ password_hash: null }).where('id', '=', userId).execute();
  await tx.deleteFrom('sessions').where('user_id', '=', userId).execute();
  await tx.deleteFrom('duo_invitations').where('owner_id', '=', userId).execute();
}
