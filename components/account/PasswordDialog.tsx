import { useState } from 'react';
import { z } from 'zod';
import { Button, grow } from '@/components/ui/Button';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useAccountForm } from '@/hooks/useAccountForm';
import { setPassword } from '@/services/account/ProfileService';
import { isFreshFromLink } from '@/services/account/SignInLinkService';
import { notify } from '@/stores/feedbackStore';
import { text } from '@/style/theme';
import { knownPasswordSchema, newPasswordSchema } from '@/types/account';
import { PasswordField } from './CredentialFields';

const newOnlySchema = z.object({ password: newPasswordSchema });
const oldAndNewSchema = newOnlySchema.extend({ currentPassword: knownPasswordSchema });

interface PasswordDialogProps {
  hasPassword: boolean;
  onClose: () => void;
}

export function PasswordDialog({ hasPassword, onClose }: PasswordDialogProps) {
  const [needsCurrent] = useState(() => hasPassword && !isFreshFromLink());
  const form = useAccountForm({ currentPassword: '', password: '' });

  async function save() {
    if (!(await form.submit(needsCurrent ? oldAndNewSchema : newOnlySchema, setPassword))) return;
    notify('Password saved.');
    onClose();
  }

  return (
    <DialogFrame
      title={hasPassword ? 'Change password' : 'Set a password'}
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Cancel" variant="secondary" style={grow} onPress={onClose} />
          <Button
            label="Save password"
            style={grow}
            isBusy={form.isRunning(setPassword)}
            onPress={save}
          />
        </>
      }
    >
      {needsCurrent && (
        <PasswordField
          label="Current password"
          hint="Forgot it? Sign out, then sign in with a link."
          {...form.field('currentPassword')}
        />
      )}
      <PasswordField
        label="New password"
        isNew
        onSubmitEditing={save}
        {...form.field('password')}
      />
      <Text style={text.note}>Your other devices will ask you to sign in again.</Text>
      {form.failure && <Strip tone="danger" message={form.failure} />}
    </DialogFrame>
  );
}
