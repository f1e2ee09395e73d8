import { signedIn, userIdOf } from '@/server/accounts/sessions';
import { loadUser } from '@/server/accounts/users';
import type { Api, ServerContext } from '@/server/context';
import { HttpError } from '@/server/errors';
import { receiptSchema, userReplySchema } from '@/types/account';
import { recordPurchase } from './subscriptions';
import { createVerifiers } from './verifiers';

export async function billingRoutes(app: Api, context: ServerContext): Promise<void> {
  const { db, now } = context;
  const verifiers = createVerifiers(context.settings);

  app.post(
    '/subscriptions/verify',
    {
      onRequest: signedIn(context),
      schema: {
        summary: 'Check a receipt and grant what it paid for',
        body: receiptSchema,
        response: { 200: userReplySchema },
      },
    },
    async (request) => {
      const { provider, receipt } = request.body;
      const userId = userIdOf(request);
      const verify = verifiers.get(provider);
      if (!verify) {
        throw new HttpError(
          400,
          'billing_unavailable',
          'Purchases are unavailable on this server.',
        );
      }
      const purchase = await verify(receipt, userId, now());
      if (!purchase) throw new HttpError(400, 'receipt_refused', 'The receipt is not valid.');
      await recordPurchase(db, userId, provider, purchase);
      return { user: await loadUser(db, userId, now()) };
    },
  );
}
