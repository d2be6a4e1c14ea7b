import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {act, screen, waitFor} from '@testing-library/react-native';
import {jwtDecode} from 'jwt-decode';
import {
  launchApp,
  openAppAs,
  pressLabel,
  pressText,
  quitApp,
  submitSignIn,
} from '../support/app';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {
  addCustomer,
  addOrder,
  addProduct,
  getStockTotal,
} from '../support/records';
import {openSetting, runOnInstallation} from './screenSupport';
import {
  addSalesReturn,
  expectSyncToFail,
  readOutbox,
  updateMember,
} from './support';

let owner;
let productId;
let customerId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  productId = await addProduct(owner);
  customerId = await addCustomer(owner);
});

async function getServerStock() {
  await owner.syncChanges();
  return getStockTotal(owner, productId);
}

const waitForServerStock = quantity =>
  waitFor(async () => expect(await getServerStock()).toBe(quantity));

it("shows a rejected return with the other phone's work, and retries it in one tap", async () => {
  await addOrder(owner, {productId, customerId, quantity: 50});
  const installation = await openAppAs(owner);
  await quitApp();
  await runOnInstallation(installation, owner, workspace =>
    addSalesReturn(workspace, 10),
  );
  await addSalesReturn(owner, 20);
  await owner.syncChanges();

  await launchApp(installation);
  await pressLabel(/^Alerts/);
  await pressText('Changes that were not accepted');
  expect(
    await screen.findByText(
      /^The other phone: Recorded a return · Mei · phone A1/,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('Twill 8012 10 m')).toBeOnTheScreen();
  await pressText('Retry');

  expect(
    await screen.findByText('All your changes were accepted'),
  ).toBeOnTheScreen();
  await waitForServerStock(80);
});

it("lets the owner accept a deactivated salesperson's order in the audit log", async () => {
  const salesperson = await createStaffPhone(owner, 'sales');
  await addOrder(salesperson, {productId, customerId, quantity: 30});
  await updateMember(owner, salesperson, {active: false});
  await expectSyncToFail(salesperson, 'unauthenticated');
  await openAppAs(owner);

  await openSetting('Audit log');
  await pressText('Not accepted');
  await pressText('Accept');

  expect(await screen.findByText('Sent again')).toBeOnTheScreen();
  await waitForServerStock(70);
});

it('says that a backup needs network', async () => {
  const {connectivity} = await openAppAs(owner);
  await openSetting('Backup and restore');
  await act(async () => connectivity.setOnline(false));

  await pressText('Back up now');

  expect(await screen.findByText(/needs network/)).toBeOnTheScreen();
  expect(screen.getByText('Not verified yet')).toBeOnTheScreen();
});

it('returns to the books after a restore', async () => {
  await openAppAs(owner);
  await openSetting('Backup and restore');

  await pressText('Restore from server');
  await screen.findByText('Download the books again?');
  await pressText('Restore');
  await screen.findByText('The books are restored');

  await pressLabel('Stock');
  expect(await screen.findByText('Twill 8012')).toBeOnTheScreen();
});

it("switches to the new role's tabs when the owner changes it", async () => {
  const member = await createStaffPhone(owner, 'sales');
  await openAppAs(member);
  expect(screen.getByLabelText('Sales')).toBeOnTheScreen();

  await updateMember(owner, member, {role: 'plant'});

  await waitFor(() => {
    expect(screen.getByLabelText('More')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sales')).not.toBeOnTheScreen();
  });
});

it('refreshes once after a 401, and returns to Sign in with the outbox intact', async () => {
  const installation = await openAppAs(owner);
  await quitApp();
  await runOnInstallation(installation, owner, workspace =>
    addOrder(workspace, {productId, customerId, quantity: 30}),
  );
  const {deviceId} = jwtDecode(
    (await installation.tokenStorage.loadTokens()).accessToken,
  );
  await owner.client.requestJson('delete', '/devices/{id}', {
    path: {id: deviceId},
  });
  const paths = [];
  const recordPath = ({request}) => paths.push(request.path);

  subscribe('undici:request:create', recordPath);
  await launchApp(installation);
  await screen.findByLabelText('Password');
  unsubscribe('undici:request:create', recordPath);

  expect(paths.filter(path => path === '/auth/refresh')).toHaveLength(1);
  expect(
    await runOnInstallation(installation, owner, readOutbox),
  ).toMatchObject([{state: 'pending'}]);
  await submitSignIn(owner.account);
  await waitForServerStock(70);
});
