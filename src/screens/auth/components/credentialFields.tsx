import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type FieldBinding,
  type InputProps,
  TextField,
} from '../../../components';
import {useDisclosure} from '../../../hooks/useDisclosure';

type CredentialFieldProps<Values extends FieldValues, Output> = FieldBinding<
  Values,
  Output
> &
  Pick<InputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

export function LoginField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={t('auth.login')}
      keyboardType="email-address"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  label,
  isNew,
  ...props
}: CredentialFieldProps<Values, Output> & {
  label?: string;
  isNew?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const visibility = useDisclosure();
  return (
    <TextField
      {...props}
      label={label ?? t('auth.password')}
      hint={isNew ? t('auth.passwordHint') : undefined}
      secureTextEntry={!visibility.isOpen}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      action={{
        label: t(visibility.isOpen ? 'auth.hidePassword' : 'auth.showPassword'),
        onPress: visibility.toggle,
      }}
    />
  );
}
