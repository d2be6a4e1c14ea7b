import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Button, TextField} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useLanguage} from '../../context/languageContext';
import {accountApi} from '../../features/auth/accountApi';
import {useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {normalizeText} from '../../utils/text';
import {resetPasswordSchema} from './auth.validation';
import {AuthForm} from './components/AuthForm';
import {LoginField, PasswordField} from './components/credentialFields';

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {showToast} = useFeedback();
  const requestResetEmail = useCommand(accountApi.endpoints.requestResetEmail);
  const resetPassword = useCommand(accountApi.endpoints.resetPassword);
  const form = useValidatedForm({
    schema: resetPasswordSchema,
    defaultValues: {login: route.params.login, code: '', newPassword: ''},
    errorFields: {invalidLogin: 'login'},
    onSubmit: request => resetPassword(request),
  });
  const {control, getValues, setError} = form;
  const sendEmail = useAction(async () => {
    const login = getValues('login');
    if (normalizeText(login).includes('@')) {
      await requestResetEmail({login, language});
      showToast(t('staff.reset.emailSent'));
    } else {
      setError('login', {message: 'emailLoginRequired'});
    }
  });
  return (
    <AuthForm
      form={form}
      title={t('staff.reset.link')}
      submitLabel={t('staff.reset.submit')}>
      <LoginField control={control} name="login" />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('staff.reset.sendEmail')}
        onPress={sendEmail.run}
        isBusy={sendEmail.isRunning}
      />
      <TextField
        control={control}
        name="code"
        label={t('staff.reset.code')}
        hint={t('staff.reset.codeHint')}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('staff.account.newPassword')}
        isNew
      />
    </AuthForm>
  );
}
