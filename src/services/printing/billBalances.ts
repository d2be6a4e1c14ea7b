import {and, eq, sql} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {type LedgerEntry, ledgerEntryTable} from '../../database/schema/ledger';
import type {SalesOrder} from '../../database/schema/sales';
import {AppError} from '../../domain/errors';
import type {Money} from '../../domain/numbers';
import {sumBy} from '../../utils/collections';
import {listBillEntries} from '../sales/billEntries';
import {type PrintedField, listFields} from './documentModel';
import type {PrintContext} from './documentParts';

/** Sums the entries that precede `sale` in the customer's ledger. `deposit` is the credit among them that names its bill. */
async function sumEarlierEntries(
  {db}: PrintContext,
  customerId: string,
  sale: LedgerEntry,
): Promise<{balance: Money; deposit: Money}> {
  const {partyId, billId, amount, businessDate, createdAt} = ledgerEntryTable;
  const isEarlier = sql`(${businessDate}, ${createdAt}) < (${sale.businessDate}, ${sale.createdAt})`;
  const [{balance}] = await db
    .select({balance: sumOrZero(amount)})
    .from(ledgerEntryTable)
    .where(and(eq(partyId, customerId), isEarlier));
  const [{deposit}] = await db
    .select({
      deposit: sumOrZero(sql`iif(${partyId} = ${customerId}, -${amount}, 0)`),
    })
    .from(ledgerEntryTable)
    .where(and(sql`${billId} = ${sale.billId}`, isEarlier));
  return {balance, deposit};
}

/** The customer's account at the moment of `order`. Later orders and payments do not change it. */
export async function listBillBalances(
  context: PrintContext,
  order: SalesOrder,
): Promise<PrintedField[]> {
  const {
    t,
    formatter: {formatAmount},
  } = context;
  const entries = await listBillEntries(context, order);
  const sale = entries.find(entry => entry.kind === 'sale');
  if (!sale) {
    throw new AppError('notFound', {entity: 'ledgerEntry'});
  }
  const paidAmount = sumBy(
    entries.filter(
      entry => entry.kind === 'receipt' && entry.createdAt === sale.createdAt,
    ),
    entry => -entry.amount,
  );
  const paidField = {
    label: t('documents.balances.paid'),
    value: formatAmount(-paidAmount),
  };
  if (order.customerId === null) {
    return [{...paidField, value: formatAmount(paidAmount)}];
  }
  const {balance, deposit} = await sumEarlierEntries(
    context,
    order.customerId,
    sale,
  );
  return listFields(
    {
      label: t('documents.balances.previous'),
      value: formatAmount(balance + deposit),
    },
    {label: t('documents.balances.bill'), value: formatAmount(order.total)},
    deposit !== 0 && {
      label: t('documents.balances.deposit'),
      value: formatAmount(-deposit),
    },
    paidAmount !== 0 && paidField,
    {
      label: t('documents.balances.new'),
      value: formatAmount(balance + order.total - paidAmount),
      isEmphasized: true,
    },
  );
}
