import {screen, waitFor} from '@testing-library/react-native';
import {signInPhone} from '../../dev/headlessPhone';
import {
  fillField,
  launchApp,
  openAppAs,
  pressLabel,
  pressText,
  quitApp,
  submitSignIn,
  toggleSwitch,
} from '../support/app';
import {
  TEST_SERVER_URL,
  createAccount,
  createOwnerPhone,
  createStaffPhone,
} from '../support/phones';

const NEW_PASSWORD = 'another password';

async function openSetting(phone, link) {
  await openAppAs(phone);
  await pressLabel('More');
  await pressText('Settings');
  await pressText(link);
}

/** Reads the code that the screen shows, and continues on a new installation. */
async function takeCodeToNewPhone(pattern = /^\d{6,}$/) {
  const code = (await screen.findByText(pattern)).props.children;
  await quitApp();
  await launchApp();
  return code;
}

async function resetPassword(login, code) {
  await pressText('Forgot password');
  await fillField('Code', code);
  await fillField('Phone number or e-mail', login);
  await fillField('New password', NEW_PASSWORD);
  await pressText('Set password');
}

async function confirmDialog(title, label) {
  await screen.findByText(title);
  await pressText(label);
}

it('lets an invited salesperson join with the code', async () => {
  const {login, password} = createAccount();
  await openSetting(await createOwnerPhone(), 'Staff');
  await pressLabel('Invite staff');
  await fillField('Phone number or e-mail', login);
  await pressText('Create code');
  const code = await takeCodeToNewPhone();

  await pressText('Join a shop');
  await fillField('Invite code', code);
  await fillField('Phone number or e-mail', login);
  await fillField('Your name', 'Lan');
  await fillField('Password', password);
  await pressText('Join');

  await pressLabel('More');
  expect(await screen.findByText('Lan · Salesperson')).toBeOnTheScreen();
});

it("changes a member's role", async () => {
  const owner = await createOwnerPhone();
  await createStaffPhone(owner, 'sales');
  await openSetting(owner, 'Staff');
  await pressText('Jun');
  await pressText('Plant manager');
  await pressText('Change role');
  expect(
    await screen.findByRole('radio', {name: 'Plant manager', checked: true}),
  ).toBeOnTheScreen();
});

it('refuses to demote the last owner', async () => {
  await openSetting(await createOwnerPhone(), 'Staff');
  await pressText('Mei · you');
  await pressText('Salesperson');
  await pressText('Change role');
  expect(await screen.findByText(/A shop needs an owner/)).toBeOnTheScreen();
});

it('tells a deactivated member why they cannot sign in', async () => {
  const owner = await createOwnerPhone();
  const {account} = await createStaffPhone(owner, 'sales');
  await openSetting(owner, 'Staff');
  await pressText('Jun');
  await pressText('Deactivate');
  await confirmDialog('Deactivate Jun?', 'Deactivate');
  await screen.findByText('Reactivate');
  await quitApp();

  await launchApp();
  await submitSignIn(account);
  expect(
    await screen.findByText(/has deactivated this account/),
  ).toBeOnTheScreen();
});

it('stops a revoked phone from syncing', async () => {
  const lostPhone = await createOwnerPhone();
  await openSetting(lostPhone, 'Staff');
  await pressText('Sign out');
  await confirmDialog('Sign out Mei · Phone?', 'Sign out');
  await waitFor(() =>
    expect(screen.queryByText('Mei · Phone') === null).toBe(true),
  );
  await expect(lostPhone.syncChanges()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it("resets a member's password with the owner's code", async () => {
  const owner = await createOwnerPhone();
  const {account} = await createStaffPhone(owner, 'plant');
  await openSetting(owner, 'Staff');
  await pressText('Jun');
  await pressText('Reset password');
  await resetPassword(account.login, await takeCodeToNewPhone());
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it("resets the owner's password with the recovery code", async () => {
  const owner = await createOwnerPhone();
  await openSetting(owner, 'My account');
  await pressText('Recovery code');
  await fillField('Password', owner.account.password);
  await pressText('Create code');
  await resetPassword(
    owner.account.login,
    await takeCodeToNewPhone(/^(\w{4,5}-)+\w+$/),
  );
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('changes the password', async () => {
  const owner = await createOwnerPhone();
  await openSetting(owner, 'My account');
  await pressText('Change password');
  await fillField('Current password', owner.account.password);
  await fillField('New password', NEW_PASSWORD);
  await pressText('Save');
  await screen.findByText('Password changed');
  const phone = await signInPhone(TEST_SERVER_URL, {
    ...owner.account,
    password: NEW_PASSWORD,
  });
  expect(phone.session.userId).toBe(owner.session.userId);
});

it('deletes the shop with its only owner', async () => {
  const owner = await createOwnerPhone();
  await openSetting(owner, 'My account');
  await pressText('Delete account');
  await fillField('Password', owner.account.password);
  await toggleSwitch('Delete Test Fabrics for good', true);
  await pressText('Delete account');
  await screen.findByText('Sign in');
  await expect(
    signInPhone(TEST_SERVER_URL, owner.account),
  ).rejects.toMatchObject({code: 'invalidCredentials'});
});
