import { Button, ButtonRow, grow } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Page';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useAccountForm } from '@/hooks/useAccountForm';
import { invitePartner, removePartner } from '@/services/account/ProfileService';
import { confirm, notify, notifyFailure } from '@/stores/feedbackStore';
import { text } from '@/style/theme';
import { addressSchema, type User } from '@/types/account';
import { EmailField } from './CredentialFields';

interface DuoSectionProps {
  partner: User['duoPartner'];
}

export function DuoSection({ partner }: DuoSectionProps) {
  return (
    <Section title="Duo partner">{partner ? <Partner {...partner} /> : <InvitationForm />}</Section>
  );
}

function InvitationForm() {
  const form = useAccountForm({ email: '' });
  const invite = () => form.submit(addressSchema, invitePartner);
  return (
    <>
      <Text style={text.note}>
        One other person gets Premium on their own account. Your libraries stay separate.
      </Text>
      <EmailField
        label="Partner’s email"
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={invite}
        {...form.field('email')}
      />
      {form.failure && <Strip tone="danger" message={form.failure} />}
      <Button label="Send invitation" isBusy={form.isRunning(invitePartner)} onPress={invite} />
    </>
  );
}

function Partner({ email, hasJoined }: NonNullable<User['duoPartner']>) {
  const resend = () =>
    invitePartner({ email }).then(
      () => notify('Invitation sent again.'),
      (error) => notifyFailure('The invitation was not sent.', error),
    );

  async function remove() {
    const isSure = await confirm({
      title: 'Remove your partner?',
      message: `${email} loses your plan, and keeps all that they saved.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isSure) await removePartner().catch((error) => notifyFailure('Not removed.', error));
  }

  return (
    <>
      <ListRow
        icon={hasJoined ? 'people' : 'schedule-send'}
        title={email}
        subtitle={hasJoined ? 'Shares your plan' : 'Invited. They join by signing in with a link.'}
      />
      <ButtonRow>
        {!hasJoined && (
          <Button label="Send again" variant="secondary" style={grow} onPress={resend} />
        )}
        <Button label="Remove partner" variant="dangerQuiet" style={grow} onPress={remove} />
      </ButtonRow>
    </>
  );
}
