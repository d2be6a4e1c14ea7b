import {and, desc, eq, gt, lt, min, ne, or, sql} from 'drizzle-orm';
import {entityTables} from '../../database/entities';
import {
  coalesceToZero,
  matchesSearch,
  sumOrZero,
} from '../../database/expressions';
import {getRecord} from '../../database/records';
import {openBillTable, partyBalanceTable} from '../../database/schema/caches';
import type {BusinessDate} from '../../domain/dates';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import type {Money} from '../../domain/numbers';
import {sumBy} from '../../utils/collections';
import {type Page, type QueryContext, requirePermission} from '../context';
import {type PartyFilter, getPartyBalance} from '../parties/party.service';
import {type PartyCredit, getPartyCredit} from './advance.service';
import type {PartyKey} from './ledgerPostings';
import {type OpenBill, listOpenBills} from './openBills.service';

export interface AccountFilter extends PartyFilter {
  /** Counts only the bills that are past their due date. */
  isOverdueOnly?: boolean;
}

export interface AccountSummary {
  partyId: string;
  name: string;
  balance: Money;
  openAmount: Money;
  overdueAmount: Money;
  earliestDueDate: BusinessDate | null;
}

export interface PartyAccount extends PartyKey, PartyCredit {
  name: string;
  balance: Money;
  /** Differs from a positive `balance` only by `deposit`. */
  openAmount: Money;
  overdueAmount: Money;
  openBills: OpenBill[];
}

/** Lists the parties with a debt or an advance, earliest due first. A search also finds settled parties. */
export function listPartyAccounts(
  context: QueryContext,
  {partyType, search, isOverdueOnly, limit, offset}: AccountFilter & Page,
): Promise<AccountSummary[]> {
  requirePermission(context, LEDGER_PERMISSIONS[partyType]);
  const {db, today} = context;
  const partyTable = entityTables[partyType];
  const isOverdue = lt(openBillTable.dueDate, today);
  const debts = db
    .select({
      partyId: openBillTable.partyId,
      amount: sumOrZero(openBillTable.openAmount).as('debt_amount'),
      overdueAmount: sumOrZero(
        sql`iif(${isOverdue}, ${openBillTable.openAmount}, 0)`,
      ).as('overdue_amount'),
      earliestDueDate: min(openBillTable.dueDate).as('earliest_due_date'),
    })
    .from(openBillTable)
    .where(
      and(
        eq(openBillTable.partyType, partyType),
        isOverdueOnly ? isOverdue : undefined,
      ),
    )
    .groupBy(openBillTable.partyId)
    .as('debts');
  const hasDebt = gt(debts.amount, 0);
  return db
    .select({
      partyId: partyTable.id,
      name: partyTable.name,
      balance: coalesceToZero(partyBalanceTable.balance),
      openAmount: coalesceToZero(debts.amount),
      overdueAmount: coalesceToZero(debts.overdueAmount),
      earliestDueDate: debts.earliestDueDate,
    })
    .from(partyTable)
    .leftJoin(partyBalanceTable, eq(partyBalanceTable.partyId, partyTable.id))
    .leftJoin(debts, eq(debts.partyId, partyTable.id))
    .where(
      and(
        matchesSearch(partyType, partyTable.id, search) ??
          or(hasDebt, ne(partyBalanceTable.balance, 0)),
        isOverdueOnly ? hasDebt : undefined,
      ),
    )
    .orderBy(
      sql`${debts.earliestDueDate} nulls last`,
      desc(debts.amount),
      partyTable.name,
      partyTable.id,
    )
    .limit(limit)
    .offset(offset);
}

export async function getPartyAccount(
  context: QueryContext,
  {partyType, partyId}: PartyKey,
): Promise<PartyAccount> {
  requirePermission(context, LEDGER_PERMISSIONS[partyType]);
  const {name} = await getRecord(context, partyType, partyId);
  const openBills = await listOpenBills(context, partyId);
  const overdueBills = openBills.filter(bill => bill.dueDate < context.today);
  return {
    partyType,
    partyId,
    name,
    balance: await getPartyBalance(context, partyId),
    ...(await getPartyCredit(context, partyId)),
    openAmount: sumBy(openBills, bill => bill.openAmount),
    overdueAmount: sumBy(overdueBills, bill => bill.openAmount),
    openBills,
  };
}
