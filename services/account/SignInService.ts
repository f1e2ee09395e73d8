import { request } from '@/services/api/ApiService';
import {
  beginSession,
  currentSession,
  endSession,
  suspendSession,
} from '@/services/api/SessionService';
import { eraseLibraryOf } from '@/services/library/LibraryService';
import { useAccountStore } from '@/stores/accountStore';
import { useLinkHistoryStore } from '@/stores/signInLinkStore';
import { sessionReplySchema, type Credentials, type SessionReply } from '@/types/account';
import { keepLastKnown, refreshAccount, settleUnits } from './ProfileService';

async function enterWithPassword(path: string, body: Credentials): Promise<void> {
  await enter(
    await request(path, { method: 'POST', body, reply: sessionReplySchema, isAnonymous: true }),
  );
}

export const signIn = (credentials: Credentials) => enterWithPassword('/auth/signin', credentials);

export const signUp = (credentials: Credentials) => enterWithPassword('/auth/signup', credentials);

/** Takes up a session that the server has opened, in place of any other. */
export async function enter(reply: SessionReply): Promise<void> {
  const { user, hasUnsentUnits } = useAccountStore.getState();
  const replaced = currentSession();
  await beginSession(reply);
  if (replaced) revokeToken(replaced.token);
  useLinkHistoryStore.setState({ requestedFor: null, signedInAtMs: null });
  // A new account starts with the units that its owner used as a guest.
  useAccountStore.setState({
    hasUnsentUnits: reply.isNewAccount || (hasUnsentUnits && user?.id === reply.user.id),
  });
  settleUnits();
  void refreshAccount();
}

/** Does not wait: offline, forgetting the token is all that can be done. */
export function revokeToken(token: string): void {
  request('/auth/signout', { method: 'POST', token }).catch(keepLastKnown);
}

/** The account's library stays on the device, hidden, with whatever has not been sent. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (session) revokeToken(session.token);
  await endSession();
}

export async function deleteAccount(userId: string): Promise<void> {
  const deletion = request('/me', { method: 'DELETE', asUserId: userId });
  // Otherwise sync would be the first to hear that the account is gone, and ask for a sign-in.
  const resume = suspendSession();
  try {
    await deletion;
  } catch (error) {
    resume();
    void refreshAccount();
    throw error;
  }
  await endSession().finally(() => eraseLibraryOf(userId));
}
