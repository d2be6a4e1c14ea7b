import {and, eq, isNull} from 'drizzle-orm';
import {v5 as deriveId} from 'uuid';
import type {Change} from '../../models';
import {buildCreation} from '../database/changes';
import {type LedgerEntry, ledgerEntryTable} from '../database/schema/ledger';
import {stockMoveTable} from '../database/schema/stock';
import type {CommandContext} from './context';
import {buildLedgerEntry} from './finance/ledgerPostings';

const REVERSAL_NAMESPACE = '7c1f0a52-3d9e-4b68-9a41-5e2b8c6d0f37';

/** Every phone derives the same id, so the server refuses a second reversal of `originalId` as a conflict. */
export function getReversalId(originalId: string): string {
  return deriveId(originalId, REVERSAL_NAMESPACE);
}

/** Builds the entry that negates `entry`, dated today. */
export function buildLedgerReversal(
  context: CommandContext,
  entry: LedgerEntry,
  reason: string,
): Change {
  return buildLedgerEntry(context, {
    ...entry,
    id: getReversalId(entry.id),
    reversesId: entry.id,
    amount: -entry.amount,
    cashAmount: -entry.cashAmount,
    dueDate: null,
    note: reason,
    businessDate: context.today,
  });
}

/** Builds the reversals, dated today, of every stock move and ledger entry that `documentId` posted. */
export async function buildDocumentReversals(
  context: CommandContext,
  documentId: string,
  reason: string,
): Promise<Change[]> {
  const {db, today, now} = context;
  const moves = await db
    .select()
    .from(stockMoveTable)
    .where(
      and(
        eq(stockMoveTable.documentId, documentId),
        isNull(stockMoveTable.reversesId),
      ),
    );
  const entries = await db
    .select()
    .from(ledgerEntryTable)
    .where(
      and(
        eq(ledgerEntryTable.documentId, documentId),
        isNull(ledgerEntryTable.reversesId),
      ),
    );
  return [
    ...moves.map(move =>
      buildCreation('stockMove', {
        ...move,
        id: getReversalId(move.id),
        reversesId: move.id,
        quantity: -move.quantity,
        businessDate: today,
        occurredAt: now,
      }),
    ),
    ...entries.map(entry => buildLedgerReversal(context, entry, reason)),
  ];
}
