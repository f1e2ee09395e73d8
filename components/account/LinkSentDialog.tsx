import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { Button, grow } from '@/components/ui/Button';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { Field } from '@/components/ui/Field';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useAccountForm } from '@/hooks/useAccountForm';
import { codeInLink, redeemLink } from '@/services/account/SignInLinkService';
import { useSessionStore } from '@/stores/accountStore';
import { useServerStore } from '@/stores/serverStore';
import { text } from '@/style/theme';
import { LINK_LIFETIME_MINUTES } from '@/types/account';

const pastedSchema = z.object({
  link: z.string().transform(codeInLink).pipe(z.string('Paste the whole link from the mail.')),
});
const redeemPasted = ({ link: code }: { link: string }) => redeemLink(code);

interface LinkSentDialogProps {
  email: string;
  onClose: () => void;
}

/** Takes a pasted link too, since many mail apps will not open another app's links. */
export function LinkSentDialog({ email, onClose }: LinkSentDialogProps) {
  const isDemo = useServerStore((server) => server.demo);
  const form = useAccountForm({ link: '' });
  const submit = () => form.submit(pastedSchema, redeemPasted);
  const close = useEffectEvent(onClose);
  useEffect(() => useSessionStore.subscribe(({ session }) => session && close()), []);

  return (
    <DialogFrame
      title="Check your mail"
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Close" variant="secondary" style={grow} onPress={onClose} />
          <Button
            label="Use link"
            style={grow}
            isBusy={form.isRunning(redeemPasted)}
            onPress={submit}
          />
        </>
      }
    >
      <Text style={text.body}>
        We sent a link to {email}. Open it on this device within {LINK_LIFETIME_MINUTES} minutes.
      </Text>
      {isDemo && (
        <Strip
          tone="info"
          message="Unless it has a mail relay, this trial server prints mail in its terminal."
        />
      )}
      <Field
        label="Or paste the link here"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
        {...form.field('link')}
      />
      {form.failure && <Strip tone="danger" message={form.failure} />}
    </DialogFrame>
  );
}
