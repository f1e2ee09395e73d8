import { useState, type ComponentProps } from 'react';
import { TextInput } from 'react-native-paper';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/style/theme';
import { PASSWORD_MIN_CHARS } from '@/types/account';

type FieldProps = ComponentProps<typeof Field>;

export function EmailField(props: FieldProps) {
  return (
    <Field
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

interface PasswordFieldProps extends FieldProps {
  /** Lets a password manager suggest one, and states the rule. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...props }: PasswordFieldProps) {
  const [isShown, setIsShown] = useState(false);
  return (
    <Field
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? `At least ${PASSWORD_MIN_CHARS} characters.` : undefined}
      right={
        <TextInput.Icon
          icon={() => (
            <Icon name={isShown ? 'visibility-off' : 'visibility'} color={colors.textMuted} />
          )}
          accessibilityLabel={isShown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
