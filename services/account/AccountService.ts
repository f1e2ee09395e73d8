import { watchInFront } from '@/platform/lifecycle';
import { watchLinks } from '@/platform/signInLinks';
import { loadSession } from '@/services/api/SessionService';
import { useConnectionStore } from '@/stores/connectionStore';
import { notifyFailure } from '@/stores/feedbackStore';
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

/** A keychain that refuses does not mean signed out: it is asked again at the next chance. */
function resumeSession(): Promise<void> {
  return loadSession().catch((error) => notifyFailure('Your sign-in could not be read.', error));
}

function refresh(): void {
  fetchServerFacts().catch(keepLastKnown);
  void refreshAccount();
}
