import type { Db } from '@/server/database/types';
import { HttpError, notSignedIn } from '@/server/errors';
import type { Purchase } from './verifiers';

/** An account holds one plan, so Premium and Duo replace each other. The add-on stands beside it. */
export function recordPurchase(db: Db, userId: string, provider: string, purchase: Purchase) {
  const { product, externalId, status, periodEnd } = purchase;
  return db.transaction().execute(async (tx) => {
    await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notSignedIn);

    const replaced = await tx
      .deleteFrom('subscriptions')
      .where('user_id', '=', userId)
      .where('product', 'in', product === 'frenchAddon' ? [product] : ['premium', 'duo'])
      .returningAll()
      .executeTakeFirst();
    // Restoring an old receipt must not cut a newer subscription short.
    const isSuperseded =
      replaced && replaced.external_id !== externalId && replaced.period_end > periodEnd;
    const kept = isSuperseded
      ? replaced
      : {
          user_id: userId,
          product,
          provider,
          external_id: externalId,
          status,
          period_end: periodEnd,
        };

    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('subscriptions')
      .values(kept)
      .onConflict((conflict) => conflict.columns(['provider', 'external_id']).doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) {
      throw new HttpError(409, 'receipt_taken', 'This purchase belongs to another account.');
    }
    if (kept.product === 'premium') {
      await tx.deleteFrom('duo_invitations').where('owner_id', '=', userId).execute();
    }
  });
}
