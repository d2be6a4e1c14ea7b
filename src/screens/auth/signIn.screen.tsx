import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Button, FieldRow} from '../../components';
import {describeError} from '../../domain/errors';
import {authApi} from '../../features/auth/authApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {signInSchema} from './auth.validation';
import {AuthLayout} from './components/AuthLayout';
import {LoginField, PasswordField} from './components/credentialFields';
import {
  type Credentials,
  DeleteInactiveAccountButton,
} from './components/DeleteInactiveAccountButton';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const signIn = useCommand(authApi.endpoints.signIn);
  const [inactiveCredentials, setInactiveCredentials] = useState<Credentials>();
  const {control, submission, getValues, reset, setFocus} = useValidatedForm({
    schema: signInSchema,
    defaultValues: {login: '', password: ''},
    errorFields: {
      invalidLogin: 'login',
      memberInactive: 'login',
      invalidCredentials: 'password',
      rateLimited: 'password',
    },
    onSubmit: credentials =>
      signIn(credentials).catch(error => {
        setInactiveCredentials(
          describeError(error).code === 'memberInactive'
            ? credentials
            : undefined,
        );
        throw error;
      }),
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
        <>
          <Button
            variant="link"
            label={t('auth.goToCreateShop')}
            onPress={() => navigation.navigate('CreateShop')}
          />
          <FieldRow>
            <Button
              variant="link"
              label={t('staff.join.link')}
              onPress={() => navigation.navigate('JoinShop')}
            />
            <Button
              variant="link"
              label={t('staff.reset.link')}
              onPress={() =>
                navigation.navigate('ResetPassword', {
                  login: getValues('login'),
                })
              }
            />
          </FieldRow>
        </>
      }>
      <LoginField
        control={control}
        name="login"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        enterKeyHint="done"
        onSubmitEditing={() => submission.run()}
      />
      {inactiveCredentials && (
        <DeleteInactiveAccountButton
          credentials={inactiveCredentials}
          onDelete={() => {
            setInactiveCredentials(undefined);
            reset();
          }}
        />
      )}
    </AuthLayout>
  );
}
