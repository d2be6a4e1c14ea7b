import {type SQL, and, eq, gt, inArray, lte, ne} from 'drizzle-orm';
import {v5 as deriveId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation, buildUpdate} from '../../database/changes';
import {
  MAX_MUTATION_CHANGES,
  commitMutation,
} from '../../database/commitMutation';
import {sumOrZero} from '../../database/expressions';
import {openBillTable} from '../../database/schema/caches';
import {customerTable} from '../../database/schema/parties';
import {type Reminder, reminderTable} from '../../database/schema/reminders';
import {addDays} from '../../domain/dates';
import type {Language} from '../../i18n/messages';
import {splitIntoChunks} from '../../utils/collections';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';

type DueAmount = Pick<Reminder, 'customerId' | 'dueDate' | 'amount'>;

/** An e-mail is scheduled this many days ahead, so a bill that is paid earlier writes no record. */
const EMAIL_LEAD_DAY_COUNT = 14;
const REMINDER_NAMESPACE = 'c4a9e7d0-5b12-4f83-a6e1-0d7f3b928c45';
const IS_UNSENT = and(
  eq(reminderTable.state, 'scheduled'),
  gt(reminderTable.amount, 0),
);

/** Every phone derives the same id, so their records merge and the server sends one e-mail. */
function getReminderId({customerId, dueDate}: DueAmount): string {
  return deriveId(customerId + dueDate, REMINDER_NAMESPACE);
}

/** Sums the open bills that match `condition` by customer and due date, earliest first, each with its stored reminder. */
function listDueAmounts(
  {db}: QueryContext,
  condition: SQL | undefined,
): Promise<(DueAmount & {reminder: Reminder | null})[]> {
  const {partyType, partyId, dueDate, openAmount} = openBillTable;
  return db
    .select({
      customerId: partyId,
      dueDate,
      amount: sumOrZero(openAmount),
      reminder: reminderTable,
    })
    .from(openBillTable)
    .leftJoin(
      reminderTable,
      and(
        eq(reminderTable.customerId, partyId),
        eq(reminderTable.dueDate, dueDate),
      ),
    )
    .where(and(eq(partyType, 'customer'), condition))
    .groupBy(partyId, dueDate)
    .orderBy(dueDate);
}

/** No change writes `state`, so none can undo a dismissal or a sending that this phone has not seen. */
export async function listEmailScheduleChanges(
  context: QueryContext,
  language: Language,
): Promise<Change[]> {
  const {db, today} = context;
  const recipientIds = db
    .select({id: customerTable.id})
    .from(customerTable)
    .where(
      and(
        eq(customerTable.remind, true),
        eq(customerTable.remindByEmail, true),
        ne(customerTable.email, ''),
      ),
    );
  const dueAmounts = await listDueAmounts(
    context,
    and(
      inArray(openBillTable.partyId, recipientIds),
      lte(openBillTable.dueDate, addDays(today, EMAIL_LEAD_DAY_COUNT)),
    ),
  );
  const neededIds = new Set(dueAmounts.map(({reminder}) => reminder?.id));
  const unsentReminders = await db
    .select()
    .from(reminderTable)
    .where(IS_UNSENT);
  const changes = unsentReminders
    .filter(reminder => !neededIds.has(reminder.id))
    .map(reminder => buildUpdate('reminder', reminder, {amount: 0}));
  for (const {reminder, ...due} of dueAmounts) {
    if (!reminder) {
      changes.push(
        buildCreation('reminder', {...due, id: getReminderId(due), language}),
      );
    } else if (
      reminder.state === 'scheduled' &&
      reminder.amount !== due.amount
    ) {
      changes.push(buildUpdate('reminder', reminder, {amount: due.amount}));
    }
  }
  return changes;
}

/** Makes the unsent reminders of the customers who get e-mail equal what they have open. */
export async function scheduleReminderEmails(
  context: CommandContext,
  language: Language,
): Promise<void> {
  requirePermission(context, 'sell');
  const changes = await listEmailScheduleChanges(context, language);
  for (const chunk of splitIntoChunks(changes, MAX_MUTATION_CHANGES)) {
    await commitMutation(context, 'scheduleReminderEmails', chunk);
  }
}

/** Stops reminding, also by e-mail, of what `customerId` has due up to today. */
export async function dismissReminders(
  context: CommandContext,
  customerId: string,
): Promise<void> {
  requirePermission(context, 'sell');
  const dueAmounts = await listDueAmounts(
    context,
    and(
      eq(openBillTable.partyId, customerId),
      lte(openBillTable.dueDate, context.today),
    ),
  );
  await commitMutation(
    context,
    'dismissReminders',
    dueAmounts.map(({reminder, ...due}) =>
      reminder
        ? buildUpdate('reminder', reminder, {state: 'dismissed'})
        : buildCreation('reminder', {
            ...due,
            id: getReminderId(due),
            state: 'dismissed',
          }),
    ),
  );
}
