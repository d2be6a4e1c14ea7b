import {type SQL, and, between, eq, isNotNull, ne, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import {isAnyOf} from '../expressions';
import {type Parameter, prepareStatement} from '../preparedStatement';
import {
  dailyCashTable,
  ledgerEntryTable,
  similarPaymentTable,
} from '../schema/ledger';
import type {CacheDefinition} from './definition';
import {deleteRows} from './deleteRows';

/** Payments that are more days apart than this are not similar. */
const SIMILAR_DAY_COUNT = 2;

const insertDailyCash = prepareStatement((db, dates: Parameter<string[]>) => {
  const {businessDate, cashAmount, kind, reversesId} = ledgerEntryTable;
  const paymentMethod = sql`coalesce(${ledgerEntryTable.paymentMethod}, 'other')`;
  const isOpening = sql`${kind} = 'openingCash'`;
  const isInflow = sql`(${cashAmount} > 0) = (${reversesId} is null)`;
  const sumCash = (condition: SQL): SQL =>
    sql`sum(iif(${condition}, ${cashAmount}, 0))`;
  return db.insert(dailyCashTable).select(
    db
      .select({
        businessDate,
        paymentMethod: paymentMethod.as('method'),
        openingCash: sumCash(isOpening).as('opening_cash'),
        inflow: sumCash(sql`not ${isOpening} and ${isInflow}`).as('inflow'),
        outflow: sql`-${sumCash(sql`not ${isOpening} and not ${isInflow}`)}`.as(
          'outflow',
        ),
      })
      .from(ledgerEntryTable)
      .where(and(isAnyOf(businessDate, dates), ne(cashAmount, 0)))
      .groupBy(businessDate, paymentMethod),
  );
});

const deleteSimilarPayments = prepareStatement(
  (db, dates: Parameter<string[]>) =>
    db
      .delete(similarPaymentTable)
      .where(
        or(
          isAnyOf(similarPaymentTable.earlierDate, dates),
          isAnyOf(similarPaymentTable.laterDate, dates),
        ),
      ),
);

/** Only receipts and payments have a `deviceCode`, so no other entry is paired. */
const insertSimilarPayments = prepareStatement(
  (db, dates: Parameter<string[]>) => {
    const entry = ledgerEntryTable;
    const other = alias(ledgerEntryTable, 'other');
    const shiftDate = (dayCount: number): SQL =>
      sql`date(${entry.businessDate}, ${`${dayCount} days`})`;
    return db
      .insert(similarPaymentTable)
      .select(
        db
          .select({
            firstEntryId: sql`min(${entry.id}, ${other.id})`.as('first_id'),
            secondEntryId: sql`max(${entry.id}, ${other.id})`.as('second_id'),
            earlierDate:
              sql`min(${entry.businessDate}, ${other.businessDate})`.as(
                'earlier_date',
              ),
            laterDate:
              sql`max(${entry.businessDate}, ${other.businessDate})`.as(
                'later_date',
              ),
          })
          .from(entry)
          .crossJoin(other)
          .where(
            and(
              isAnyOf(entry.businessDate, dates),
              isNotNull(entry.deviceCode),
              eq(other.partyId, entry.partyId),
              between(
                other.businessDate,
                shiftDate(-SIMILAR_DAY_COUNT),
                shiftDate(SIMILAR_DAY_COUNT),
              ),
              eq(other.amount, entry.amount),
              ne(other.deviceCode, entry.deviceCode),
            ),
          ),
      )
      .onConflictDoNothing();
  },
);

export const cashCache: CacheDefinition = {
  name: 'cash',
  revision: 1,
  tables: [dailyCashTable, similarPaymentTable],
  keyColumns: [ledgerEntryTable.businessDate],
  async refresh(transaction, dates) {
    await deleteRows(transaction, dailyCashTable.businessDate, dates);
    await insertDailyCash(transaction, dates);
    await deleteSimilarPayments(transaction, dates);
    await insertSimilarPayments(transaction, dates);
  },
};
