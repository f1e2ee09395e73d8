import type { TestAccount } from './standInTypes';

/** What a signed-in app has stored: `account` among its settings, `session` among its secrets. */
export function savedSession({ user, token }: Pick<TestAccount, 'user' | 'token'>) {
  return {
    account: JSON.stringify({ state: { user }, version: 0 }),
    session: JSON.stringify({ userId: user.id, token }),
  };
}
