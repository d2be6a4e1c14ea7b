import PostalMime from 'postal-mime';
import {beforeEach, describe, expect, it} from 'vitest';
import {sendReminderEmailsJob} from '../src/jobs/sendReminderEmails.job.js';
import {createSmtpMailer} from '../src/mailer.js';
import {
  listRecipients,
  sendReminderEmail,
} from '../src/services/reminders/reminderEmail.service.js';
import {buildChange} from './support/changes.js';
import {startSmtpServer} from './support/smtpServer.js';
import {signUpOwner, useTestServer} from './support/testServer.js';

const CUSTOMER_NAME = "<b>O'Neil & 林</b>";
const DUE_DATE = '2026-04-02';

const server = useTestServer();
// The job serves every shop, so no test may leave it a reminder.
beforeEach(async () => {
  await server.context.database('reminder').delete();
});

/** Creates a customer who owes 7,444.20 with a scheduled reminder, and a job context that sends to a local SMTP server. */
async function createShop({customerFields, reminderFields, failureCount} = {}) {
  const smtp = await startSmtpServer({failureCount});
  const context = {
    ...server.context,
    mailer: createSmtpMailer({...server.context.config, SMTP_URL: smtp.url}),
  };
  const owner = await signUpOwner(server);
  const customer = buildChange('customer', {
    name: CUSTOMER_NAME,
    email: 'lin@example.com',
    remindByEmail: true,
    ...customerFields,
  });
  const buildEntry = fields =>
    buildChange('ledgerEntry', {
      partyType: 'customer',
      partyId: customer.id,
      businessDate: DUE_DATE,
      createdBy: owner.userId,
      createdAt: Date.now(),
      ...fields,
    });
  const buildReminder = fields =>
    buildChange('reminder', {
      customerId: customer.id,
      dueDate: DUE_DATE,
      amount: 744_420,
      ...fields,
    });
  const reminder = buildReminder(reminderFields);
  const result = await owner.pushChanges('importRecords', [
    customer,
    buildEntry({kind: 'openingBalance', amount: 744_420}),
    reminder,
  ]);
  expect(result.status).toBe(200);
  return {
    owner,
    context,
    reminder,
    buildReminder,
    addReceipt: amount =>
      owner.pushChanges('recordReceipt', [
        buildEntry({kind: 'receipt', amount: -amount, cashAmount: amount}),
      ]),
    runJob: () => sendReminderEmailsJob.run(context, {}),
    listEmails: () =>
      Promise.all(smtp.messages.map(({source}) => PostalMime.parse(source))),
  };
}

describe('a reminder e-mail', () => {
  it('shows the name as typed, the amount and the due date, in plain text', async () => {
    const {runJob, listEmails} = await createShop();
    await runJob();
    const [email] = await listEmails();
    expect(email).toMatchObject({
      to: [{address: 'lin@example.com'}],
      subject: 'Payment reminder from Jinfeng Fabrics',
    });
    expect(email.text).toContain(`Dear ${CUSTOMER_NAME},`);
    expect(email.text).toContain(
      '¥7,444.20 is open on your account, due by 2 April 2026',
    );
    expect(email.html).toBeUndefined();
  });

  it("is in the reminder's language", async () => {
    const {runJob, listEmails} = await createShop({
      reminderFields: {language: 'zh'},
    });
    await runJob();
    expect((await listEmails())[0].text).toContain(
      `${CUSTOMER_NAME}，您好：\n\n温馨提醒：截至2026年4月2日到期的货款还有 ¥7,444.20 未结`,
    );
  });

  it('is sent once, also by overlapping runs', async () => {
    const {runJob, listEmails} = await createShop();
    await Promise.all([runJob(), runJob()]);
    await runJob();
    expect(await listEmails()).toHaveLength(1);
  });

  it('reaches the phones as sent', async () => {
    const {owner, runJob} = await createShop();
    const {cursor} = await owner.pull();
    await runJob();
    expect((await owner.pull(cursor)).records.reminder).toMatchObject([
      {state: 'sent'},
    ]);
  });

  it('cannot be scheduled again by a push', async () => {
    const {owner, reminder, runJob} = await createShop();
    await runJob();
    const result = await owner.pushChanges('scheduleReminderEmails', [
      {...reminder, fields: {state: 'scheduled'}},
    ]);
    expect(result.error.code).toBe('inconsistentMutation');
  });

  it('covers all due dates of a customer', async () => {
    const {owner, buildReminder, runJob, listEmails} = await createShop({
      reminderFields: {amount: 100_000},
    });
    await owner.pushChanges('scheduleReminderEmails', [
      buildReminder({dueDate: '2026-03-01', amount: 50_000}),
    ]);
    await runJob();
    expect(await listEmails()).toMatchObject([
      {text: expect.stringContaining('¥1,500.00')},
    ]);
  });

  it("is capped by the customer's balance", async () => {
    const {addReceipt, runJob, listEmails} = await createShop();
    await addReceipt(740_000);
    await runJob();
    expect((await listEmails())[0].text).toContain('¥44.20');
  });

  it('is not sent once the customer has paid', async () => {
    const {addReceipt, runJob, listEmails} = await createShop();
    await addReceipt(744_420);
    await runJob();
    expect(await listEmails()).toEqual([]);
  });

  it.each([
    {customerFields: {remindByEmail: false}},
    {customerFields: {remind: false}},
    {customerFields: {email: 'lin@example.com, wang@example.com'}},
    {reminderFields: {state: 'dismissed'}},
    {reminderFields: {dueDate: '2999-01-01'}},
  ])('is not sent with %j', async options => {
    const {runJob, listEmails} = await createShop(options);
    await runJob();
    expect(await listEmails()).toEqual([]);
  });

  it.each([
    ['08:59', 0],
    ['09:00', 1],
  ])(
    "at %s on the due date in the shop's time zone is sent %i times",
    async (time, expectedCount) => {
      const {context, listEmails} = await createShop();
      const now = Date.parse(`${DUE_DATE}T${time}+08:00`);
      const [recipient] = await listRecipients(context.database, now);
      await sendReminderEmail(context, context.mailer, recipient, now);
      expect(await listEmails()).toHaveLength(expectedCount);
    },
  );

  it('fails the job while SMTP refuses it, and is sent by the retry', async () => {
    const {runJob, listEmails} = await createShop({failureCount: 1});
    await expect(runJob()).rejects.toThrow('1 reminder e-mails failed');
    await runJob();
    expect(await listEmails()).toHaveLength(1);
  });
});
