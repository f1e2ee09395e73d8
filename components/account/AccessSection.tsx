import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Page';
import { ensureNoOuting } from '@/services/account/OutingService';
import { deleteAccount, signOut } from '@/services/account/SignInService';
import { confirm, notify, notifyFailure } from '@/stores/feedbackStore';
import { usePasswordDialogStore } from '@/stores/signInLinkStore';
import type { User } from '@/types/account';
import { PasswordDialog } from './PasswordDialog';

const showPasswordDialog = (isOpen: boolean) => usePasswordDialogStore.setState({ isOpen });

async function askToSignOut() {
  if (!(await ensureNoOuting())) return;
  const isSure = await confirm({
    title: 'Sign out?',
    message:
      'Your library and plan are hidden on this device until you sign in again, which needs a connection. Changes not yet sent are kept.',
    confirmLabel: 'Sign out',
  });
  if (isSure) await signOut().catch((error) => notifyFailure('Sign-out did not finish.', error));
}

interface AccessSectionProps {
  user: User;
}

export function AccessSection({ user }: AccessSectionProps) {
  const isPasswordOpen = usePasswordDialogStore((dialog) => dialog.isOpen);
  const [isDeleting, setIsDeleting] = useState(false);

  async function askToDelete() {
    if (!(await ensureNoOuting())) return;
    const isSure = await confirm({
      title: 'Delete your account?',
      message: `This erases ${user.email} with its plan, routes, tracks, markers, polygons and files, on the server and on this device. It cannot be undone. A subscription bought in an app store must be cancelled there.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isSure) return;
    setIsDeleting(true);
    await deleteAccount(user.id).then(
      () => notify('Your account is deleted.'),
      (error) => notifyFailure('The deletion did not finish.', error),
    );
    setIsDeleting(false);
  }

  return (
    <Section>
      <Button
        label={user.hasPassword ? 'Change password' : 'Set a password'}
        variant="secondary"
        onPress={() => showPasswordDialog(true)}
      />
      <Button label="Sign out" variant="secondary" onPress={askToSignOut} />
      <Button
        label="Delete account"
        variant="dangerQuiet"
        isBusy={isDeleting}
        onPress={askToDelete}
      />
      {isPasswordOpen && (
        <PasswordDialog hasPassword={user.hasPassword} onClose={() => showPasswordDialog(false)} />
      )}
    </Section>
  );
}
