import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type FieldBinding, TextField} from '../../../components';
import {useDisclosure} from '../../../hooks/useDisclosure';

export function LoginField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      {...binding}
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
  ...binding
}: FieldBinding<Values, Output> & {
  label?: string;
  isNew?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const visibility = useDisclosure();
  return (
    <TextField
      {...binding}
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
