import {randomInt} from 'node:crypto';
import {fireEventAsync, screen} from '@testing-library/react-native';
import {signUpPhone} from '../../dev/headlessPhone';
import {
  fillField,
  installApp,
  launchApp,
  openAppAs,
  pressLabel,
  pressText,
  quitApp,
  submitSignIn,
} from '../support/app';
import {
  TEST_SERVER_URL,
  createAccount,
  createOwnerPhone,
} from '../support/phones';

it('shows a wrong password beside its field', async () => {
  const {account} = await createOwnerPhone();
  await launchApp();
  await submitSignIn({...account, password: 'wrong password'});
  expect(
    await screen.findByText('The login or the password is wrong.'),
  ).toBeOnTheScreen();
});

it('shows a taken login beside its field', async () => {
  const {account} = await createOwnerPhone();
  await launchApp();
  await pressText('New here? Create a shop');
  await fillField('Shop name', 'Second shop');
  await fillField('Your name', 'Mei');
  await fillField('Phone number or e-mail', account.login);
  await fillField('Password', account.password);
  await pressText('Create shop');
  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

it('signs in from the keyboard', async () => {
  const {account} = await createOwnerPhone();
  await launchApp();
  await fillField('Phone number or e-mail', account.login);
  await fillField('Password', account.password);
  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('hides the error toast when the corrected form is submitted', async () => {
  await launchApp();
  await pressText('Sign in');
  await screen.findByText('Check the fields marked in red.');
  await submitSignIn(createAccount());
  expect(screen.queryByText('Check the fields marked in red.')).toBeNull();
});

it('asks before Back discards a half-typed new shop', async () => {
  await launchApp();
  await pressText('New here? Create a shop');
  await fillField('Shop name', 'Jinfeng');
  await pressLabel('Back');
  expect(
    await screen.findByText('Discard what you entered?'),
  ).toBeOnTheScreen();
});

it('offers a new shop the import of its lists', async () => {
  await openAppAs(await createOwnerPhone());
  await pressText('Import your lists from Excel');
  expect(await screen.findByText('Choose Excel or CSV file')).toBeOnTheScreen();
});

it('accepts an e-mail address in any letter case', async () => {
  const {account} = await createOwnerPhone();
  await launchApp();
  await submitSignIn({...account, login: ` ${account.login.toUpperCase()} `});
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('accepts a phone number with any spacing', async () => {
  const digits = randomInt(1000, 10_000);
  const account = {...createAccount(), login: `1385550${digits}`};
  await signUpPhone(TEST_SERVER_URL, account, {
    name: 'Shop',
    currency: 'CNY',
    timeZone: 'UTC',
  });
  await launchApp();
  await submitSignIn({...account, login: `138 5550-${digits}`});
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('opens the shop after a restart without network', async () => {
  const dependencies = await openAppAs(await createOwnerPhone());
  await quitApp();
  dependencies.connectivity.setOnline(false);
  await launchApp(dependencies);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('asks for a sign-in when the tokens outlive the database', async () => {
  const {tokenStorage} = await openAppAs(await createOwnerPhone());
  await quitApp();
  await launchApp(installApp({tokenStorage}));
  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});

it('returns to Sign in after signing out', async () => {
  await openAppAs(await createOwnerPhone());
  await pressLabel('More');
  await pressText('Settings');
  await pressText('Sign out');
  await screen.findByText('Sign out of this phone?');
  await pressText('Sign out');
  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});
