import { isInFront, watchInFront } from '@/platform/lifecycle';
import { watchLinks } from '@/platform/signInLinks';
import { loadSession } from '@/services/api/SessionService';
import { useAccountStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { fetchServerFacts, keepLastKnown, refreshAccount } from './ProfileService';
import { receiveLink } from './SignInLinkService';

/** Resolves without waiting for the network: the saved plan is enough to start with. */
export async function startAccount(): Promise<void> {
  await resumeSession();
  refresh();
  watchInFront((inFront) => inFront && void resumeSession().then(refresh));
  useConnectionStore.subscribe((now, before) => now.isOnline && !before.isOnline && refresh());
  await watchLinks((link) => void receiveLink(link));
}

async function resumeSession(): Promise<void> {
  try {
    await loadSession();
  } catch {
    // Behind a lock screen the keychain refuses, and is asked again when the app comes to the front.
    if (isInFront()) useAccountStore.setState(({ user }) => ({ needsSignIn: user !== null }));
  }
}

function refresh(): void {
  fetchServerFacts().catch(keepLastKnown);
  void refreshAccount();
}
