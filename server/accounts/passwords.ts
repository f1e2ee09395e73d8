import { addMinutes } from 'date-fns/addMinutes';
import type { ServerContext } from '@/server/context';
import { HttpError, notSignedIn } from '@/server/errors';
import { LINK_LIFETIME_MINUTES, type Credentials, type SessionReply } from '@/types/account';
import { refundAttempt, spendAttempt } from './attempts';
import { hashPassword, isPasswordRight } from './secrets';
import { openSession, type SessionRow } from './sessions';

export async function signUp(
  { db, now }: ServerContext,
  { email, password }: Credentials,
): Promise<SessionReply> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (tx) => {
    const created = await tx
      .insertInto('users')
      .values({ email, password_hash: passwordHash, created_at: now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) {
      throw new HttpError(
        409,
        'email_taken',
        'This address already has an account. Sign in, or ask for a sign-in link.',
      );
    }
    return { ...(await openSession(tx, created.id, 'password', now())), isNewAccount: true };
  });
}

export async function signIn(
  context: ServerContext,
  credentials: Credentials,
  clientIp: string,
): Promise<SessionReply> {
  const refusal = new HttpError(401, 'wrong_credentials', 'The email or the password is wrong.');
  const user = await findByPassword(context, credentials, clientIp);
  if (!user) throw refusal;
  return context.db.transaction().execute(async (tx) => {
    // The password may have been replaced while it was being checked.
    const unchanged = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('password_hash', '=', user.password_hash)
      .forShare()
      .executeTakeFirst();
    if (!unchanged) throw refusal;
    return { ...(await openSession(tx, user.id, 'password', context.now())), isNewAccount: false };
  });
}

/** Signs every other device out. A session just opened by a link needs no current password. */
export async function changePassword(
  context: ServerContext,
  session: SessionRow,
  change: { password: string; currentPassword?: string },
  clientIp: string,
): Promise<void> {
  const { db, now } = context;
  const thisUser = db
    .selectFrom('users')
    .select(['email', 'password_hash'])
    .where('id', '=', session.user_id);
  const { email, password_hash } = await thisUser.executeTakeFirstOrThrow(notSignedIn);
  const isFreshFromLink =
    session.opened_with === 'link' && now() < addMinutes(session.created_at, LINK_LIFETIME_MINUTES);
  if (password_hash !== null && !isFreshFromLink) {
    const password = change.currentPassword;
    if (!password || !(await findByPassword(context, { email, password }, clientIp))) {
      throw new HttpError(400, 'wrong_password', 'The current password is wrong.');
    }
  }

  const passwordHash = await hashPassword(change.password);
  await db.transaction().execute(async (tx) => {
    await tx
      .updateTable('users')
      .set({ password_hash: passwordHash })
      .where('id', '=', session.user_id)
      .execute();
    const ended = await tx
      .deleteFrom('sessions')
      .where('user_id', '=', session.user_id)
      .returningAll()
      .execute();
    // The address's owner may have ended this session while the hash was being made.
    if (!ended.some(({ token_hash }) => token_hash === session.token_hash)) throw notSignedIn();
    await tx.insertInto('sessions').values(session).execute();
  });
}

async function findByPassword(
  context: ServerContext,
  { email, password }: Credentials,
  clientIp: string,
) {
  const fromClient = `${email} ${clientIp}`;
  await spendAttempt(context, 'password', fromClient);
  await spendAttempt(context, 'passwordFromAnywhere', email);
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isPasswordRight(password, user?.password_hash ?? null))) return undefined;
  await refundAttempt(context, 'password', fromClient);
  await refundAttempt(context, 'passwordFromAnywhere', email);
  return user;
}
