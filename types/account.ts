import { z } from 'zod';
import { UNIT_SYSTEMS } from '@/config/choices';
import { timeSchema } from './records';

export const PASSWORD_MIN_CHARS = 8;
const PASSWORD_MAX_CHARS = 256;
export const LINK_LIFETIME_MINUTES = 15;

const NOT_AN_ADDRESS = 'Enter an address such as name@example.com.';

/** What a browser's email field takes, if its domain has a dot. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address.')
  .max(254, 'Use at most 254 characters.')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: NOT_AN_ADDRESS, abort: true }))
  .refine((address) => /@.*\./.test(address), NOT_AN_ADDRESS);

const password = z
  .string()
  .max(PASSWORD_MAX_CHARS, `Use at most ${PASSWORD_MAX_CHARS} characters.`);
export const knownPasswordSchema = password.min(1, 'Enter your password.');
export const newPasswordSchema = password.min(
  PASSWORD_MIN_CHARS,
  `Use at least ${PASSWORD_MIN_CHARS} characters.`,
);

export const userSchema = z.object({
  id: z.guid(),
  email: z.string(),
  createdAt: timeSchema,
  /** A plan that has run out keeps its name, with `planExpiresAt` in the past. */
  plan: z.enum(['free', 'premium', 'duo']),
  planExpiresAt: timeSchema.nullable(),
  /** Set when the plan is inherited from someone else's Duo. */
  duoOwnerId: z.guid().nullable(),
  duoOwnerEmail: z.string().nullable(),
  /** Whom this user has invited to their own Duo plan. */
  duoPartner: z.object({ email: z.string(), hasJoined: z.boolean() }).nullable(),
  /** A Duo invitation waits for this address to be proved. */
  hasDuoInvitation: z.boolean(),
  frenchAddon: z.boolean(),
  frenchAddonExpiresAt: timeSchema.nullable(),
  units: z.enum(UNIT_SYSTEMS),
  isEmailProved: z.boolean(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: knownPasswordSchema });
export type Credentials = z.infer<typeof signInSchema>;

export const addressSchema = z.object({ email: emailSchema });
export const linkCodeSchema = z.object({ code: z.string().trim().min(1).max(200) });

export const accountChangeSchema = z.object({
  units: z.enum(UNIT_SYSTEMS).optional(),
  password: newPasswordSchema.optional(),
  /** Not needed just after signing in with a link. */
  currentPassword: knownPasswordSchema.optional(),
});
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const productIdSchema = z.enum(['premium', 'duo', 'frenchAddon']);
export type ProductId = z.infer<typeof productIdSchema>;

export const receiptSchema = z.object({
  provider: z.string().min(1).max(40),
  receipt: z.string().min(1).max(100_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const userReplySchema = z.object({ user: userSchema });
export const sessionReplySchema = z.object({
  token: z.string(),
  user: userSchema,
  isNewAccount: z.boolean(),
});
export type SessionReply = z.infer<typeof sessionReplySchema>;
