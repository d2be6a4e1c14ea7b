import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Button, CurrencyInput, TextField, useField} from '../../components';
import {useRuntime} from '../../context/runtimeContext';
import {authApi} from '../../features/auth/authApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {createShopSchema} from './auth.validation';
import {AuthLayout} from './components/AuthLayout';
import {LoginField, PasswordField} from './components/credentialFields';

export function CreateShopScreen({
  navigation,
}: ScreenProps<'CreateShop'>): ReactElement {
  const {t} = useTranslation();
  const {deviceLocale} = useRuntime().dependencies;
  const signUp = useCommand(authApi.endpoints.signUp);
  const {control, submission} = useValidatedForm({
    schema: createShopSchema,
    defaultValues: {
      shopName: '',
      name: '',
      login: '',
      password: '',
      currency: deviceLocale.currency,
      timeZone: deviceLocale.timeZone,
    },
    errorFields: {invalidLogin: 'login', loginTaken: 'login'},
    onSubmit: ({shopName, currency, timeZone, ...account}) =>
      signUp({...account, shop: {name: shopName, currency, timeZone}}),
  });
  const [currencyField] = useField({control, name: 'currency'});
  return (
    <AuthLayout
      footer={
        <Button
          label={t('auth.createShop')}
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
        name="shopName"
        label={t('auth.shopName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="name"
        label={t('auth.yourName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <LoginField control={control} name="login" />
      <PasswordField control={control} name="password" isNew />
      <CurrencyInput {...currencyField} />
      <TextField
        control={control}
        name="timeZone"
        label={t('settings.timeZone')}
        autoCorrect={false}
      />
    </AuthLayout>
  );
}
