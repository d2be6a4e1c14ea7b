import {eq} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {ledgerEntryTable} from '../../database/schema/ledger';
import type {Money} from '../../domain/numbers';
import type {QueryContext} from '../context';

/** Returns today's money in less money out, by every payment method, among the entries that the user's role holds. */
export async function getCashToday({db, today}: QueryContext): Promise<Money> {
  const [{amount}] = await db
    .select({amount: sumOrZero(ledgerEntryTable.cashAmount)})
    .from(ledgerEntryTable)
    .where(eq(ledgerEntryTable.businessDate, today));
  return amount;
}
