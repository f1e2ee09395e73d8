import { useState } from 'react';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Page';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { requestLink } from '@/services/account/SignInLinkService';
import { openScreen } from '@/services/navigation';
import { useAccountStore } from '@/stores/accountStore';
import { notifyFailure } from '@/stores/feedbackStore';
import { text } from '@/style/theme';
import type { User } from '@/types/account';
import { dateText } from '@/utils/display';
import { LinkSentDialog } from './LinkSentDialog';

const openSignIn = () => openScreen('SignIn');

export function GuestSection() {
  return (
    <Section title="You are a guest">
      <Text style={text.note}>
        What you save stays on this device. With an account it is backed up, and routes planned on a
        computer appear on your phone.
      </Text>
      <Button label="Sign in or create account" onPress={openSignIn} />
    </Section>
  );
}

interface IdentitySectionProps {
  user: User;
}

export function IdentitySection({ user }: IdentitySectionProps) {
  const needsSignIn = useAccountStore((account) => account.needsSignIn);
  const [isLinkSent, setIsLinkSent] = useState(false);
  const sendLink = () =>
    requestLink(user).then(
      () => setIsLinkSent(true),
      (error) => notifyFailure('The link was not sent.', error),
    );

  return (
    <Section>
      <ListRow
        icon="account-circle"
        title={user.email}
        subtitle={`Member since ${dateText(user.createdAt)}`}
      />
      {needsSignIn ? (
        <Strip
          tone="warning"
          message="Your session has ended. Your library is safe on this device."
          action={{ label: 'Sign in', onPress: openSignIn }}
        />
      ) : (
        <SyncStatusRow />
      )}
      {!needsSignIn && !user.isEmailProved && (
        <Strip
          tone="info"
          icon="mail-outline"
          message={
            user.hasDuoInvitation
              ? 'You are invited to a Duo plan. Confirm your address to join.'
              : 'Your address is unconfirmed.'
          }
          action={{ label: 'Send link', onPress: sendLink }}
        />
      )}
      {isLinkSent && <LinkSentDialog email={user.email} onClose={() => setIsLinkSent(false)} />}
    </Section>
  );
}
