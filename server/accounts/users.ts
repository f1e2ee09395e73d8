import type { Selectable } from 'kysely';
import type { Db } from '@/server/database/types';
import { notSignedIn } from '@/server/errors';
import type { User } from '@/types/account';
import type { AccountTables } from './accountTables';

type UserRow = Selectable<AccountTables['users']>;

/** The plan is worked out on each read, so that expiry and removal need no job to take effect. */
export async function loadUser(db: Db, userId: string, now: Date): Promise<User> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!row) throw notSignedIn();

  const subscriptions = await db
    .selectFrom('subscriptions')
    .select(['product', 'period_end'])
    .where('user_id', '=', userId)
    .execute();
  const endOf = (wanted: string) =>
    subscriptions.find(({ product }) => product === wanted)?.period_end;
  const [duoEnd, addonEnd] = [endOf('duo'), endOf('frenchAddon')];
  const ownEnd = duoEnd ?? endOf('premium');

  const invitation = await findRunningInvitation(db, row, now);
  const isEmailProved = row.email_proved_at !== null;
  const ownsRunningDuo = duoEnd !== undefined && duoEnd > now;
  const outlastsOwn = invitation && !ownsRunningDuo && (!ownEnd || invitation.period_end > ownEnd);
  const inherited = outlastsOwn && isEmailProved ? invitation : undefined;

  return {
    id: row.id,
    email: row.email,
    createdAt: row.created_at.toISOString(),
    plan: inherited || duoEnd ? 'duo' : ownEnd ? 'premium' : 'free',
    planExpiresAt: (inherited?.period_end ?? ownEnd)?.toISOString() ?? null,
    duoOwnerId: inherited?.id ?? null,
    duoOwnerEmail: inherited?.email ?? null,
    duoPartner: duoEnd ? await findPartner(db, userId) : null,
    hasDuoInvitation: invitation !== undefined && !isEmailProved,
    frenchAddon: addonEnd !== undefined && addonEnd > now,
    frenchAddonExpiresAt: addonEnd?.toISOString() ?? null,
    units: row.units,
    isEmailProved,
    hasPassword: row.password_hash !== null,
  };
}

/** Of the running Duo plans that invite this address, the one that lasts longest. */
function findRunningInvitation(db: Db, { email }: UserRow, now: Date) {
  return db
    .selectFrom('duo_invitations')
    .innerJoin('users as owner', 'owner.id', 'duo_invitations.owner_id')
    .innerJoin('subscriptions', 'subscriptions.user_id', 'owner.id')
    .select(['owner.id', 'owner.email', 'subscriptions.period_end'])
    .where('duo_invitations.email', '=', email)
    .where('subscriptions.product', '=', 'duo')
    .where('subscriptions.period_end', '>', now)
    .orderBy('subscriptions.period_end', 'desc')
    .executeTakeFirst();
}

async function findPartner(db: Db, ownerId: string): Promise<User['duoPartner']> {
  const partner = await db
    .selectFrom('duo_invitations')
    .leftJoin('users', 'users.email', 'duo_invitations.email')
    .select(['duo_invitations.email', 'users.email_proved_at'])
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  return partner ? { email: partner.email, hasJoined: partner.email_proved_at !== null } : null;
}
