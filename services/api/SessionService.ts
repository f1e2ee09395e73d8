import { secrets } from '@/platform/secrets';
import { openScreen } from '@/services/navigation';
import { useAccountStore, useSessionStore, type Session } from '@/stores/accountStore';
import type { SessionReply } from '@/types/account';

const SESSION_KEY = 'session';

export function currentSession(): Session | null {
  return useSessionStore.getState().session;
}

/** Takes up the saved session, unless it is another user's: a keychain outlives an uninstall. */
export async function loadSession(): Promise<void> {
  if (currentSession() || !useAccountStore.getState().user) return;
  const saved = await secrets.getItem(SESSION_KEY);
  const { user, needsSignIn } = useAccountStore.getState();
  if (!user || needsSignIn || currentSession()) return;
  const session = saved === null ? null : (JSON.parse(saved) as Session);
  if (session?.userId === user.id) useSessionStore.setState({ session });
  else useAccountStore.setState({ needsSignIn: true });
}

export async function beginSession({ token, user }: SessionReply): Promise<void> {
  const session = { userId: user.id, token };
  await secrets.setItem(SESSION_KEY, JSON.stringify(session));
  // In this order no listener ever sees one account's user beside another's token.
  useSessionStore.setState({ session: null });
  useAccountStore.setState({ user, needsSignIn: false });
  useSessionStore.setState({ session });
}

export async function endSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  useAccountStore.setState({ user: null, needsSignIn: false, hasUnsentUnits: false });
  await secrets.removeItem(SESSION_KEY);
}

/** The server refused this session. A late refusal of an earlier one changes nothing. */
export function expireSession(refused: Session): void {
  if (currentSession() !== refused) return;
  useSessionStore.setState({ session: null });
  useAccountStore.setState({ needsSignIn: true });
  openScreen('SignIn');
}

/** Stops further requests as the user. Returns the way to allow them again. */
export function suspendSession(): () => void {
  const session = currentSession();
  useSessionStore.setState({ session: null });
  return () => {
    if (!currentSession() && useAccountStore.getState().user?.id === session?.userId) {
      useSessionStore.setState({ session });
    }
  };
}
