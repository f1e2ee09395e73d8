import { sql } from 'kysely';
import type { ServerContext } from '@/server/context';
import { tooManyRequests } from '@/server/errors';
import { hashToken } from './secrets';

const WINDOW_MS = 15 * 60_000;

/** Attempts allowed in a window. They are counted in the database, so all instances share them. */
const ALLOWED = {
  /** Per address and client, so that a stranger's guesses do not lock the owner out. */
  password: 10,
  passwordFromAnywhere: 100,
  mailToAddress: 5,
  mailFromClient: 100,
  invitation: 5,
};
type Kind = keyof typeof ALLOWED;

const keyOf = (kind: Kind, subject: string) => `${kind}:${hashToken(subject)}`;

/** Counts one attempt before it is made, and answers 429 once there have been too many. */
export async function spendAttempt(context: ServerContext, kind: Kind, subject: string) {
  const now = context.now();
  const isOver = sql`attempts.resets_at <= ${now}`;
  const { count, resets_at } = await context.db
    .insertInto('attempts')
    .values({ key: keyOf(kind, subject), count: 1, resets_at: new Date(now.getTime() + WINDOW_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else attempts.count + 1 end`,
        resets_at: sql`case when ${isOver} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (count > ALLOWED[kind]) throw tooManyRequests(resets_at.getTime() - now.getTime());
}

/** Gives back an attempt that turned out to be honest. */
export async function refundAttempt({ db }: ServerContext, kind: Kind, subject: string) {
  await db
    .updateTable('attempts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('key', '=', keyOf(kind, subject))
    .execute();
}
