import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { Strip } from '@/components/ui/Strip';
import { Text } from '@/components/ui/Text';
import { useAccountForm } from '@/hooks/useAccountForm';
import { requestLink } from '@/services/account/SignInLinkService';
import { signIn, signUp } from '@/services/account/SignInService';
import { text } from '@/style/theme';
import { addressSchema, signInSchema, signUpSchema } from '@/types/account';
import { EmailField, PasswordField } from './CredentialFields';
import { LinkSentDialog } from './LinkSentDialog';

const MODES = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'New account' },
] as const;

interface SignInFormProps {
  knownEmail?: string;
}

export function SignInForm({ knownEmail = '' }: SignInFormProps) {
  const [mode, setMode] = useState<'signIn' | 'signUp'>('signIn');
  const [linkSentTo, setLinkSentTo] = useState<string | null>(null);
  const form = useAccountForm({ email: knownEmail, password: '' });
  const isNew = mode === 'signUp';
  const enter = isNew ? signUp : signIn;
  const submit = () => form.submit(isNew ? signUpSchema : signInSchema, enter);

  async function sendLink() {
    const sent = await form.submit(addressSchema, requestLink);
    if (sent) setLinkSentTo(sent.email);
  }

  return (
    <Section>
      <Segments
        label="Sign in or create an account"
        options={MODES}
        value={mode}
        onChange={(chosen) => {
          form.clearErrors();
          setMode(chosen);
        }}
      />
      <EmailField label="Email" {...form.field('email')} />
      <PasswordField
        label="Password"
        isNew={isNew}
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      {form.failure && <Strip tone="danger" message={form.failure} />}
      <Button
        label={isNew ? 'Create account' : 'Sign in'}
        isBusy={form.isRunning(enter)}
        onPress={submit}
      />
      <Text style={styles.otherWay}>
        {isNew ? 'Or do without a password:' : 'Forgot your password, or never set one?'}
      </Text>
      <Button
        label="Email me a sign-in link"
        variant="secondary"
        icon="mail-outline"
        isBusy={form.isRunning(requestLink)}
        onPress={sendLink}
      />
      {linkSentTo && <LinkSentDialog email={linkSentTo} onClose={() => setLinkSentTo(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  otherWay: { ...text.note, textAlign: 'center' },
});
