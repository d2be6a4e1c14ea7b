import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Button} from '../../components';
import {authApi} from '../../features/auth/authApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {signInSchema} from './auth.validation';
import {AuthLayout} from './components/AuthLayout';
import {LoginField, PasswordField} from './components/credentialFields';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const {control, submission} = useValidatedForm({
    schema: signInSchema,
    defaultValues: {login: '', password: ''},
    errorFields: {
      invalidLogin: 'login',
      memberInactive: 'login',
      invalidCredentials: 'password',
      rateLimited: 'password',
    },
    onSubmit: useCommand(authApi.endpoints.signIn),
  });
  return (
    <AuthLayout
      footer={
        <Button
          label={t('auth.signIn')}
          onPress={submission.run}
          isBusy={submission.isRunning}
        />
      }
      links={
        <Button
          variant="link"
          label={t('auth.goToCreateShop')}
          onPress={() => navigation.navigate('CreateShop')}
        />
      }>
      <LoginField control={control} name="login" />
      <PasswordField control={control} name="password" />
    </AuthLayout>
  );
}
