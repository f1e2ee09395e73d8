import type { FastifyRequest } from 'fastify';
import { canViewLayer, type Requirement } from '@/core/plans/access';
import type { ServerContext } from '@/server/context';
import type { Db } from '@/server/database/types';
import { HttpError, notSignedIn } from '@/server/errors';
import type { SessionReply } from '@/types/account';
import type { AccountTables } from './accountTables';
import { hashToken, newToken } from './secrets';
import { loadUser } from './users';

export type SessionRow = AccountTables['sessions'];

export async function openSession(
  db: Db,
  userId: string,
  openedWith: SessionRow['opened_with'],
  now: Date,
): Promise<Omit<SessionReply, 'isNewAccount'>> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      opened_with: openedWith,
      created_at: now,
    })
    .execute();
  return { token, user: await loadUser(db, userId, now) };
}

export async function findSession(
  db: Db,
  request: FastifyRequest,
): Promise<SessionRow | undefined> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) return undefined;
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
}

/** Looks the token up afresh, and answers 401 where it is not valid. */
export async function requireSession(db: Db, request: FastifyRequest): Promise<SessionRow> {
  const session = await findSession(db, request);
  if (!session) throw notSignedIn();
  return session;
}

const sessionsOfRequests = new WeakMap<FastifyRequest, SessionRow>();

/** An `onRequest` hook, so that a stranger is refused before their body is read. */
export function signedIn({ db }: ServerContext) {
  return async function checkToken(request: FastifyRequest): Promise<void> {
    sessionsOfRequests.set(request, await requireSession(db, request));
  };
}

/** For routes behind `signedIn`. */
export function sessionOf(request: FastifyRequest): SessionRow {
  const session = sessionsOfRequests.get(request);
  if (!session) throw new Error(`${request.routeOptions.url} lacks the signedIn hook.`);
  return session;
}

export function userIdOf(request: FastifyRequest): string {
  return sessionOf(request).user_id;
}

/** Answers 401 to a guest and 403 to a user whose plan does not reach. */
export async function requireAccess(
  { db, now }: ServerContext,
  request: FastifyRequest,
  requires: Requirement,
): Promise<void> {
  if (requires === 'none') return;
  const user = await loadUser(db, (await requireSession(db, request)).user_id, now());
  if (canViewLayer(user, requires, now().getTime())) return;
  throw requires === 'paid'
    ? new HttpError(403, 'plan_required', 'This needs a Premium or Duo plan.')
    : new HttpError(403, 'addon_required', 'This needs a paid plan and the French maps add-on.');
}
