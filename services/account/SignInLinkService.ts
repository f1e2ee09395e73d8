import { ApiError, request } from '@/services/api/ApiService';
import { openScreen } from '@/services/navigation';
import { useAccountStore } from '@/stores/accountStore';
import { ask, confirm, notify } from '@/stores/feedbackStore';
import {
  useLinkHistoryStore,
  useLinkProgressStore,
  usePasswordDialogStore,
} from '@/stores/signInLinkStore';
import { LINK_LIFETIME_MINUTES, sessionReplySchema } from '@/types/account';
import { messageOf } from '@/utils/errors';
import { enter, revokeToken } from './SignInService';

export function codeInLink(link: string): string | null {
  return /\/sign-in\/?#code=([\w-]+)/.exec(link)?.[1] ?? null;
}

export async function requestLink({ email }: { email: string }): Promise<void> {
  await request('/auth/magic-link', { method: 'POST', body: { email }, isAnonymous: true });
  useLinkHistoryStore.setState({ requestedFor: email });
}

/** For a while after a link, a new password can be set without the old one. */
export function isFreshFromLink(): boolean {
  const { signedInAtMs } = useLinkHistoryStore.getState();
  return signedInAtMs !== null && Date.now() - signedInAtMs < LINK_LIFETIME_MINUTES * 60_000;
}

export async function redeemLink(code: string): Promise<void> {
  // Sent with the present session, which shows the server that the password's owner has the mailbox.
  const reply = await request('/auth/magic-link', {
    method: 'POST',
    body: { code },
    reply: sessionReplySchema,
  });
  useLinkHistoryStore.setState({ spentCode: code });
  const { email, hasPassword } = reply.user;
  if (!(await isWanted(email))) return revokeToken(reply.token);

  await enter(reply);
  useLinkHistoryStore.setState({ signedInAtMs: Date.now() });
  notify(`Signed in as ${email}${hasPassword ? '' : ', with no password set'}.`, {
    label: hasPassword ? 'New password' : 'Set password',
    onPress: () => {
      openScreen('Tabs', { screen: 'Account' });
      usePasswordDialogStore.setState({ isOpen: true });
    },
  });
}

/** A stranger's link would otherwise move a guest's tracks into the stranger's account. */
async function isWanted(email: string): Promise<boolean> {
  const expected = [
    useLinkHistoryStore.getState().requestedFor,
    useAccountStore.getState().user?.email,
  ];
  return (
    expected.includes(email) ||
    confirm({
      title: 'Sign in with this link?',
      message: `It opens the account of ${email}. Anything saved here as a guest moves into that account.`,
      confirmLabel: 'Sign in',
    })
  );
}

/** Handles a link that opened the app. Links of other kinds are left to their own listeners. */
export async function receiveLink(link: string): Promise<void> {
  const code = codeInLink(link);
  if (!code || code === useLinkHistoryStore.getState().spentCode) return;
  if (useLinkProgressStore.getState().isRedeeming) return;

  useLinkProgressStore.setState({ isRedeeming: true });
  try {
    await redeemLink(code).finally(() => useLinkProgressStore.setState({ isRedeeming: false }));
  } catch (error) {
    const problem = { title: 'The link did not sign you in', message: messageOf(error) };
    if (error instanceof ApiError && error.isTemporary) {
      if (await confirm({ ...problem, confirmLabel: 'Try again' })) await receiveLink(link);
    } else {
      await ask({ ...problem, choices: [{ answer: 'ok', label: 'OK' }] });
    }
  }
}
