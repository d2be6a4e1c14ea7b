import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../components';
import {authApi} from '../../features/auth/authApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {joinShopSchema} from './auth.validation';
import {AuthForm} from './components/AuthForm';
import {LoginField, PasswordField} from './components/credentialFields';

export function JoinShopScreen(): ReactElement {
  const {t} = useTranslation();
  const signUp = useCommand(authApi.endpoints.signUp);
  const form = useValidatedForm({
    schema: joinShopSchema,
    defaultValues: {inviteCode: '', name: '', login: '', password: ''},
    errorFields: {invalidLogin: 'login'},
    onSubmit: request => signUp(request),
  });
  const {control} = form;
  return (
    <AuthForm
      form={form}
      title={t('staff.join.link')}
      submitLabel={t('staff.join.submit')}>
      <TextField
        control={control}
        name="inviteCode"
        label={t('staff.invite.code')}
        hint={t('staff.join.codeHint')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <LoginField control={control} name="login" />
      <TextField
        control={control}
        name="name"
        label={t('auth.yourName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <PasswordField control={control} name="password" isNew />
    </AuthForm>
  );
}
