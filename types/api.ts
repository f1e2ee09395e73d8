import { z } from 'zod';

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export const healthSchema = z.object({
  /** Purchases are granted at once and cost nothing. */
  localBilling: z.boolean(),
  /** Started by `npm start`, to try the app at a desk. */
  demo: z.boolean(),
});
export type Health = z.infer<typeof healthSchema>;
