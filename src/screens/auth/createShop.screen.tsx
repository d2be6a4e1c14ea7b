import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CurrencyInput, TextField, useField} from '../../components';
import {useRuntime} from '../../context/runtimeContext';
import {authApi} from '../../features/auth/authApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {createShopSchema} from './auth.validation';
import {AuthForm} from './components/AuthForm';
import {LoginField, PasswordField} from './components/credentialFields';

export function CreateShopScreen(): ReactElement {
  const {t} = useTranslation();
  const {deviceLocale} = useRuntime().dependencies;
  const signUp = useCommand(authApi.endpoints.signUp);
  const form = useValidatedForm({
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
  const {control} = form;
  const [currencyField] = useField({control, name: 'currency'});
  return (
    <AuthForm
      form={form}
      title={t('auth.newShop')}
      submitLabel={t('auth.createShop')}>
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
    </AuthForm>
  );
}
