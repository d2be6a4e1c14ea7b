import type {Knex} from 'knex';
import * as v from 'valibot';
import type {ServerContext} from '../../context.js';
import type {Mailer} from '../../mailer.js';
import {sumBy} from '../rules/rule.js';
import {commitServerMutation} from '../sync/serverMutation.js';
import {type ReminderContent, buildReminderMessage} from './reminderMessage.js';

export interface Recipient {
  shopId: string;
  customerId: string;
  timeZone: string;
}

type DueReminder = ReminderContent & {id: string; version: string | null};

/** The hour of the due date, in the shop's time zone, from which a reminder is sent. */
const SEND_HOUR = 9;
const HOUR_MS = 3_600_000;
/** Every date begins in this time zone first. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

/** Returns the latest due date whose send hour has come at `now`. The `en-CA` locale formats it as `YYYY-MM-DD`. */
function getLatestDueDate(now: number, timeZone: string): string {
  return new Date(now - SEND_HOUR * HOUR_MS).toLocaleDateString('en-CA', {
    timeZone,
  });
}

/** Selects the unsent reminders up to `latestDueDate`, of the customers who still get e-mail. */
function selectDueReminders(
  database: Knex,
  latestDueDate: string,
): Knex.QueryBuilder {
  return database('reminder')
    .join('shop', 'shop.shopId', 'reminder.shopId')
    .join('customer', {
      'customer.shopId': 'reminder.shopId',
      'customer.id': 'reminder.customerId',
    })
    .where({
      'reminder.state': 'scheduled',
      'customer.remind': true,
      'customer.remindByEmail': true,
    })
    .where('reminder.amount', '>', 0)
    .where('reminder.dueDate', '<=', latestDueDate);
}

/** Lists the customers who may have a reminder due at `now`. `sendReminderEmail` applies each shop's own time zone. */
export async function listRecipients(
  database: Knex,
  now: number,
): Promise<Recipient[]> {
  return selectDueReminders(
    database,
    getLatestDueDate(now, EARLIEST_TIME_ZONE),
  ).distinct('reminder.shopId', 'reminder.customerId', 'shop.timeZone');
}

async function getCustomerBalance(
  database: Knex,
  {shopId, customerId}: Recipient,
): Promise<number> {
  const row = await database('ledgerEntry')
    .where({shopId, partyId: customerId})
    .sum({balance: 'amount'})
    .first<{balance: number | null}>();
  return row.balance ?? 0;
}

/**
 * Sends one e-mail for all of the recipient's due reminders, and marks them as sent. The amount is capped by the
 * customer's balance, because a payment can arrive before the phone has updated the reminder.
 */
export async function sendReminderEmail(
  {database, notifier}: ServerContext,
  mailer: Mailer,
  recipient: Recipient,
  now: number,
): Promise<void> {
  const {shopId, customerId, timeZone} = recipient;
  const isSent = await database.transaction(async transaction => {
    // Serialises overlapping runs without holding the shop's lock while SMTP answers.
    await transaction.raw(
      'select pg_advisory_xact_lock(hashtextextended(?, 0))',
      [`reminder ${shopId} ${customerId}`],
    );
    const reminders: DueReminder[] = await selectDueReminders(
      transaction,
      getLatestDueDate(now, timeZone),
    )
      .where({'reminder.shopId': shopId, customerId})
      .select(
        'reminder.id',
        'reminder.version',
        'amount',
        'dueDate',
        'language',
        'customer.email',
        'currency',
        {
          customerName: 'customer.name',
          shopName: 'shop.name',
          shopPhone: 'shop.phone',
        },
      )
      .orderBy('dueDate', 'desc');
    const [latest] = reminders;
    const amount = Math.min(
      sumBy(reminders, reminder => reminder.amount),
      await getCustomerBalance(transaction, recipient),
    );
    if (!latest || amount <= 0 || !v.RFC_EMAIL_REGEX.test(latest.email)) {
      return false;
    }
    await mailer.sendMail(buildReminderMessage({...latest, amount}));
    await commitServerMutation(
      transaction,
      {shopId, userId: null, deviceCode: null},
      'sendReminderEmail',
      reminders.map(({id, version}) => ({
        entity: 'reminder',
        id,
        fields: {state: 'sent'},
        expectedVersion: version,
      })),
    );
    return true;
  });
  if (isSent) {
    notifier.notifyChanges(shopId);
  }
}
