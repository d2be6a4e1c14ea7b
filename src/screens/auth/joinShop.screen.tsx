import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Button, TextField} from '../../components';
import {authApi} from '../../features/auth/authApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {joinShopSchema} from './auth.validation';
import {AuthLayout} from './components/AuthLayout';
import {LoginField, PasswordField} from './components/credentialFields';

export function JoinShopScreen({
  navigation,
}: ScreenProps<'JoinShop'>): ReactElement {
  const {t} = useTranslation();
  const signUp = useCommand(authApi.endpoints.signUp);
  const {control, submission} = useValidatedForm({
    schema: joinShopSchema,
    defaultValues: {inviteCode: '', name: '', login: '', password: ''},
    errorFields: {invalidLogin: 'login'},
    onSubmit: request => signUp(request),
  });
  return (
    <AuthLayout
      footer={
        <Button
          label={t('staff.join.submit')}
          onPress={submission.run}
          isBusy={submission.isRunning}
        />
      }
      links={
        <Button
          variant="link"
          label={t('auth.goToSignIn')}
          onPress={navigation.goBack}
        />
      }>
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
    </AuthLayout>
  );
}
