import {
  type SQL,
  and,
  countDistinct,
  eq,
  gt,
  gte,
  lte,
  not,
  sql,
} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {openBillTable} from '../../database/schema/caches';
import {ledgerEntryTable} from '../../database/schema/ledger';
import {customerTable} from '../../database/schema/parties';
import type {BusinessDate} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import type {Page, QueryContext} from '../context';

export const REMINDER_FILTERS = ['due', 'upcoming', 'dismissed'] as const;
export type ReminderFilter = (typeof REMINDER_FILTERS)[number];

/** A customer's open bills that are due, or with the filter `upcoming`, those that are not due yet. */
export interface CustomerReminder {
  customerId: string;
  name: string;
  phone: string;
  amount: Money;
  earliestDueDate: BusinessDate;
  latestDueDate: BusinessDate;
  /** Whether the server e-mailed the customer about one of these due dates. */
  isEmailed: boolean;
}

export interface DueDay {
  dueDate: BusinessDate;
  amount: Money;
  customerCount: number;
  /** The name of one of the customers. */
  customerName: string;
}

/** Both phone systems accept this many pending notifications. */
const MAX_DUE_DAY_COUNT = 50;

const {partyId, partyType, dueDate, openAmount} = openBillTable;
const earliestDueDate = sql<BusinessDate>`min(${dueDate})`;
const latestDueDate = sql<BusinessDate>`max(${dueDate})`;
const IS_REMINDED_BILL = and(
  eq(partyType, 'customer'),
  eq(customerTable.id, partyId),
  eq(customerTable.remind, true),
);

/** The customer's last due date whose reminder has `state`, or an empty text, which precedes every date. */
function selectLastDueDate(state: 'sent' | 'dismissed'): SQL {
  return sql`(select coalesce(max(due_date), '') from reminder where customer_id = ${partyId} and +state = ${state})`;
}

/** A dismissal covers every due date up to its own, so the customer is listed again when a later bill falls due. */
const IS_DISMISSED = lte(latestDueDate, selectLastDueDate('dismissed'));

export function listReminders(
  {db, today}: QueryContext,
  {filter, limit, offset}: {filter: ReminderFilter} & Page,
): Promise<CustomerReminder[]> {
  return db
    .select({
      customerId: partyId,
      name: customerTable.name,
      phone: customerTable.phone,
      amount: sumOrZero(openAmount),
      earliestDueDate,
      latestDueDate,
      isEmailed: lte(earliestDueDate, selectLastDueDate('sent')).mapWith(
        Boolean,
      ),
    })
    .from(openBillTable)
    .innerJoin(customerTable, IS_REMINDED_BILL)
    .where(filter === 'upcoming' ? gt(dueDate, today) : lte(dueDate, today))
    .groupBy(partyId)
    .having(filter === 'dismissed' ? IS_DISMISSED : not(IS_DISMISSED))
    .orderBy(earliestDueDate, partyId)
    .limit(limit)
    .offset(offset);
}

/** Counts the customers that `listReminders` lists as `due`. */
export function countDueReminders({db, today}: QueryContext): Promise<number> {
  return db.$count(
    db
      .select({partyId})
      .from(openBillTable)
      .innerJoin(customerTable, IS_REMINDED_BILL)
      .where(lte(dueDate, today))
      .groupBy(partyId)
      .having(not(IS_DISMISSED))
      .as('due_customers'),
  );
}

/** Lists the next days, from today, on which an open bill falls due. Each gets one notification. */
export function listDueDays({db, today}: QueryContext): Promise<DueDay[]> {
  return db
    .select({
      dueDate,
      amount: sumOrZero(openAmount),
      customerCount: countDistinct(partyId),
      customerName: sql<string>`min(${customerTable.name})`,
    })
    .from(openBillTable)
    .innerJoin(customerTable, IS_REMINDED_BILL)
    .where(
      and(gte(dueDate, today), gt(dueDate, selectLastDueDate('dismissed'))),
    )
    .groupBy(dueDate)
    .orderBy(dueDate)
    .limit(MAX_DUE_DAY_COUNT);
}

/** Whether the user has made a sale today, after the instant `since`, that will need a reminder. */
export async function hasNewCreditSale(
  {db, today, session}: QueryContext,
  since: number,
): Promise<boolean> {
  const sale = await db
    .select({id: ledgerEntryTable.id})
    .from(ledgerEntryTable)
    .crossJoin(openBillTable)
    .innerJoin(customerTable, IS_REMINDED_BILL)
    .where(
      and(
        eq(ledgerEntryTable.businessDate, today),
        eq(ledgerEntryTable.kind, 'sale'),
        eq(ledgerEntryTable.createdBy, session.userId),
        gt(ledgerEntryTable.createdAt, since),
        eq(openBillTable.billId, ledgerEntryTable.billId),
      ),
    )
    .limit(1)
    .get();
  return sale !== undefined;
}
