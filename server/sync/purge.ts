import { sql } from 'kysely';
import { DELETED_KEPT_MS } from '@/config/sync';
import type { ServerContext } from '@/server/context';
import type { Db } from '@/server/database/types';

const PURGE_EVERY_MS = 3600_000;

/** Purges every hour. The function returned purges at once if the last run is older than that. */
export function schedulePurge({ db, now, closing }: ServerContext, warn: (error: Error) => void) {
  let purgedMs = -Infinity;
  async function purge(): Promise<void> {
    purgedMs = now().getTime();
    await purgeDeleted(db, purgedMs).catch(warn);
  }
  const timer = setInterval(purge, PURGE_EVERY_MS).unref();
  closing.addEventListener('abort', () => clearInterval(timer));
  return async function purgeIfDue(): Promise<void> {
    if (Math.abs(now().getTime() - purgedMs) > PURGE_EVERY_MS) await purge();
  };
}

/**
 * Drops the content of old deletions. The id and time stay, so that a device which was away for
 * longer still hears of the deletion and cannot undo it with an older copy.
 */
async function purgeDeleted(db: Db, nowMs: number): Promise<void> {
  const isDue = sql<boolean>`is_deleted and body is not null
    and records.written_ms < ${nowMs - DELETED_KEPT_MS}`;
  const accounts = await db
    .selectFrom('records')
    .select('user_id')
    .distinct()
    .where(isDue)
    .execute();
  for (const { user_id } of accounts) {
    await db.transaction().execute(async (tx) => {
      // The feed is locked first, as writers do, or the two could deadlock.
      await sql`select from feeds where user_id = ${user_id} for no key update`.execute(tx);
      await sql`update records set body = null, bytes = 0
        where user_id = ${user_id} and ${isDue}`.execute(tx);
      await sql`update feeds
        set record_bytes = (select coalesce(sum(bytes), 0) from records where user_id = ${user_id})
        where user_id = ${user_id}`.execute(tx);
    });
  }
}
