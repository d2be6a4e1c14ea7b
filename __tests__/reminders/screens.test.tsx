import {screen, waitFor} from '@testing-library/react-native';
import {reminderTable} from '../../src/database/schema/reminders';
import {createLedger} from '../finance/support';
import {installApp, openAppAs, pressLabel, pressText} from '../support/app';
import {typeOrder} from '../support/orderForm';
import {createOwnerPhone} from '../support/phones';

/** Opens the app by a press on a notification, while Lin has 1,000.00 due today. */
async function launchFromNotification(permission = 'granted') {
  const {workspace, addBill} = await createLedger(await createOwnerPhone(), {
    dueDays: 0,
  });
  await addBill(1000);
  const dependencies = installApp();
  const {notifications} = dependencies.capabilities;
  notifications.permission = permission;
  notifications.emitPress({id: 'reminder', data: {}});
  await openAppAs(workspace, dependencies);
  await screen.findByText('Due today');
  return dependencies.capabilities;
}

it('cancels the notification when the bill is paid', async () => {
  const {notifications} = await launchFromNotification();
  expect(notifications.scheduled).toMatchObject([
    {body: 'Lin is due to pay ¥1,000.00.'},
  ]);

  await pressText('Due today');
  await pressText('Record payment');
  await pressText('Full amount');
  await pressText('Save payment');

  await waitFor(() => expect(notifications.scheduled).toEqual([]));
});

it('cancels the notifications at sign-out', async () => {
  const {notifications} = await launchFromNotification();
  await pressLabel('Back');
  await pressLabel('More');
  await pressText('Settings');

  await pressText('Sign out');
  await screen.findByText('Sign out of this phone?');
  await pressText('Sign out');

  await waitFor(() => expect(notifications.scheduled).toEqual([]));
});

it('shares a polite message without the notification permission', async () => {
  const {sharing} = await launchFromNotification('denied');

  await pressText('Message');

  await waitFor(() =>
    expect(sharing.sharedTexts[0]).toContain(
      'Hello Lin, this is Test Fabrics. A friendly reminder that ¥1,000.00 is open',
    ),
  );
});

it('dismisses a reminder', async () => {
  await launchFromNotification();

  await pressText('Dismiss');

  expect(await screen.findByText('Nobody to chase today')).toBeOnTheScreen();
});

it('does not ask for the permission at start-up', async () => {
  const {notifications} = await launchFromNotification('denied');

  await screen.findByText('Turn on');

  expect(notifications.permissionRequestCount).toBe(0);
});

it('asks for the permission after a sale on credit', async () => {
  const {workspace} = await createLedger(await createOwnerPhone());
  const {notifications} = (await openAppAs(workspace)).capabilities;

  await typeOrder();
  await pressText('Save');

  await waitFor(() => expect(notifications.permissionRequestCount).toBe(1));
});

it('schedules the e-mail of a customer who has opted in', async () => {
  const {workspace, addBill} = await createLedger(await createOwnerPhone(), {
    dueDays: 7,
    email: 'lin@example.com',
    remindByEmail: true,
  });
  await addBill(1000);

  await openAppAs(workspace);

  await waitFor(async () => {
    await workspace.syncChanges();
    expect(
      await workspace.database.read(({db}) => db.select().from(reminderTable)),
    ).toMatchObject([{amount: 100_000, state: 'scheduled'}]);
  });
});
