import {reminderTable} from '../../src/database/schema/reminders';
import {getNotificationTime} from '../../src/domain/reminders';
import {updateCustomer} from '../../src/services/parties/customer.service';
import {
  countDueReminders,
  listDueDays,
  listReminders,
} from '../../src/services/reminders/reminder.service';
import {
  dismissReminders,
  listEmailScheduleChanges,
  scheduleReminderEmails,
} from '../../src/services/reminders/reminderRecords.service';
import {createLedger, createOfflineLedger} from '../finance/support';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addCustomer} from '../support/records';

const EMAIL_FIELDS = {email: 'lin@example.com', remindByEmail: true};
// With 30 due days, on 31 March.
const DUE_TODAY = {businessDate: '2027-03-01'};
const DUE_ON_2_APRIL = {businessDate: '2027-03-03'};

function listFiltered(workspace, filter) {
  return workspace.runQuery(listReminders, {filter, limit: 10, offset: 0});
}

function listRecords(workspace) {
  return workspace.database.read(({db}) => db.select().from(reminderTable));
}

async function scheduleEmails(workspace, language = 'en') {
  await workspace.runCommand(scheduleReminderEmails, language);
  return listRecords(workspace);
}

describe('the reminder list', () => {
  it('separates what is due from what is upcoming', async () => {
    const {workspace, addBill} = await createOfflineLedger();
    await addBill(1000, DUE_TODAY);
    await addBill(500, DUE_ON_2_APRIL);

    expect(await listFiltered(workspace, 'due')).toMatchObject([
      {name: 'Lin', amount: 100_000, isEmailed: false},
    ]);
    expect(await listFiltered(workspace, 'upcoming')).toMatchObject([
      {amount: 50_000},
    ]);
  });

  it('omits a bill whose remainder was written off', async () => {
    const {workspace, addBill, addReceipt} = await createOfflineLedger();
    await addBill(7444.2, DUE_TODAY);

    await addReceipt(7400, {writeOffAmount: 4420});

    expect(await workspace.runQuery(countDueReminders)).toBe(0);
    expect(await workspace.runQuery(listDueDays)).toEqual([]);
  });

  it('omits a customer whose reminders are off', async () => {
    const {workspace, addBill} = await createOfflineLedger({remind: false});

    await addBill(1000, DUE_TODAY);

    expect(await workspace.runQuery(countDueReminders)).toBe(0);
    expect(await workspace.runQuery(listDueDays)).toEqual([]);
  });

  it('moves a dismissed customer to the dismissed list', async () => {
    const {workspace, customerId, addBill} = await createOfflineLedger();
    await addBill(1000, DUE_TODAY);

    await workspace.runCommand(dismissReminders, customerId);

    expect(await workspace.runQuery(countDueReminders)).toBe(0);
    expect(await listFiltered(workspace, 'dismissed')).toHaveLength(1);
  });

  it('lists a dismissed customer again when the next bill falls due', async () => {
    const {workspace, customerId, addBill, setToday} =
      await createOfflineLedger();
    await addBill(1000, DUE_TODAY);
    await addBill(500, DUE_ON_2_APRIL);
    await workspace.runCommand(dismissReminders, customerId);

    setToday('2027-04-02');

    expect(await listFiltered(workspace, 'due')).toMatchObject([
      {amount: 150_000},
    ]);
  });
});

describe('notifications', () => {
  it('groups the customers of one due date', async () => {
    const {workspace, addBill} = await createOfflineLedger();
    await addBill(1000, DUE_ON_2_APRIL);
    await addBill(200, DUE_ON_2_APRIL);
    await addBill(500, {
      ...DUE_ON_2_APRIL,
      customerId: await addCustomer(workspace, {name: 'Wang'}),
    });

    expect(await workspace.runQuery(listDueDays)).toMatchObject([
      {dueDate: '2027-04-02', amount: 170_000, customerCount: 2},
    ]);
  });

  it.each([
    ['2027-04-02', 'Asia/Shanghai', '2027-04-02T09:00+08:00'],
    ['2027-03-28', 'Europe/London', '2027-03-28T09:00+01:00'],
  ])('is delivered on %s in %s at %s', (dueDate, timeZone, expectedTime) => {
    expect(getNotificationTime(dueDate, timeZone)).toBe(
      Date.parse(expectedTime),
    );
  });
});

describe('the e-mail schedule', () => {
  it('writes nothing for a customer who has not opted in', async () => {
    const {workspace, addBill} = await createOfflineLedger();
    await addBill(1000, DUE_TODAY);

    expect(await scheduleEmails(workspace)).toEqual([]);
  });

  it('writes nothing for a bill that is due in more than 14 days', async () => {
    const {workspace, addBill} = await createOfflineLedger(EMAIL_FIELDS);
    await addBill(1000, {businessDate: '2027-03-16'});

    expect(await scheduleEmails(workspace)).toEqual([]);
  });

  it('has nothing left to change after it is written', async () => {
    const {workspace, addBill} = await createOfflineLedger(EMAIL_FIELDS);
    await addBill(1000, DUE_ON_2_APRIL);

    expect(await scheduleEmails(workspace, 'zh')).toMatchObject([
      {dueDate: '2027-04-02', amount: 100_000, language: 'zh'},
    ]);
    expect(await workspace.runQuery(listEmailScheduleChanges, 'en')).toEqual(
      [],
    );
  });

  it.each([
    [300, 70_000],
    [1000, 0],
  ])('follows a payment of %d', async (paidAmount, amount) => {
    const {workspace, addBill, addReceipt} =
      await createOfflineLedger(EMAIL_FIELDS);
    await addBill(1000, DUE_ON_2_APRIL);
    await scheduleEmails(workspace);

    await addReceipt(paidAmount);

    expect(await scheduleEmails(workspace)).toMatchObject([{amount}]);
  });

  it('is cleared when the customer opts out', async () => {
    const {workspace, customerId, addBill} =
      await createOfflineLedger(EMAIL_FIELDS);
    await addBill(1000, DUE_ON_2_APRIL);
    await scheduleEmails(workspace);

    await workspace.runCommand(updateCustomer, {
      id: customerId,
      remindByEmail: false,
    });

    expect(await scheduleEmails(workspace)).toMatchObject([{amount: 0}]);
  });

  it('merges the records of two phones, and keeps a dismissal', async () => {
    const owner = await createOwnerPhone();
    const {customerId, addBill} = await createLedger(owner, {
      ...EMAIL_FIELDS,
      dueDays: 0,
    });
    await addBill(1000);
    const sales = await createStaffPhone(owner, 'sales');
    await scheduleEmails(sales);
    await sales.runCommand(dismissReminders, customerId);
    await scheduleEmails(owner);

    await sales.syncChanges();
    await owner.syncChanges();

    expect(await listRecords(owner)).toMatchObject([{state: 'dismissed'}]);
  });
});
