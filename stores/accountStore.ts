import { create } from 'zustand';
import type { User } from '@/types/account';
import { createPersistedStore } from './persisted';

interface Account {
  /** The last that the server said, kept so that the plan holds offline. Null for a guest. */
  user: User | null;
  /** The server no longer accepts the session. The user stays, and so does their library. */
  needsSignIn: boolean;
  /** The units were changed here and the server has not heard yet. */
  hasUnsentUnits: boolean;
}

export const useAccountStore = createPersistedStore<Account>('account', {
  user: null,
  needsSignIn: false,
  hasUnsentUnits: false,
});

export interface Session {
  userId: string;
  token: string;
}

/** Null unless requests can be made as the user. At rest the token is in the secure store only. */
export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));
