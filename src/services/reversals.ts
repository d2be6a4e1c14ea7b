import {and, eq, isNull} from 'drizzle-orm';
import {v5 as deriveId} from 'uuid';
import type {Change} from '../../models';
import {buildCreation} from '../database/changes';
import {isAnyOf} from '../database/expressions';
import {type LedgerEntry, ledgerEntryTable} from '../database/schema/ledger';
import {stockMoveTable} from '../database/schema/stock';
import type {CommandContext} from './context';
import {IS_EFFECTIVE_ENTRY} from './finance/entryConditions';
import {buildLedgerEntry} from './finance/ledgerPostings';

const REVERSAL_NAMESPACE = '7c1f0a52-3d9e-4b68-9a41-5e2b8c6d0f37';

/** Every phone derives the same id, so the server refuses a second reversal of `originalId` as a conflict. */
export function getReversalId(originalId: string): string {
  return deriveId(originalId, REVERSAL_NAMESPACE);
}

/**
 * Builds the entry that negates `entry`, dated today. An opening entry is negated on its own date: otherwise it and
 * its replacement would both count on every day before today.
 */
export function buildLedgerReversal(
  context: CommandContext,
  entry: LedgerEntry,
  reason: string,
): Change {
  const isOpening =
    entry.kind === 'openingBalance' || entry.kind === 'openingCash';
  return buildLedgerEntry(context, {
    ...entry,
    id: getReversalId(entry.id),
    reversesId: entry.id,
    amount: -entry.amount,
    cashAmount: -entry.cashAmount,
    dueDate: null,
    note: reason,
    deviceCode: null,
    businessDate: isOpening ? entry.businessDate : context.today,
  });
}

export function listEffectiveWriteOffs(
  context: CommandContext,
  billIds: string[],
): Promise<LedgerEntry[]> {
  return context.db
    .select()
    .from(ledgerEntryTable)
    .where(
      and(
        isAnyOf(ledgerEntryTable.billId, billIds),
        eq(ledgerEntryTable.kind, 'writeOff'),
        IS_EFFECTIVE_ENTRY,
      ),
    );
}

/** Builds the reversals of `entries`, and of the write-offs on the bills that they opened, which would otherwise become credit. */
export async function buildEntryReversals(
  context: CommandContext,
  entries: LedgerEntry[],
  reason: string,
): Promise<Change[]> {
  const billIds = entries.flatMap(({billId, dueDate}) =>
    billId && dueDate ? billId : [],
  );
  const writeOffs = await listEffectiveWriteOffs(context, billIds);
  return [...entries, ...writeOffs].map(entry =>
    buildLedgerReversal(context, entry, reason),
  );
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
    ...(await buildEntryReversals(context, entries, reason)),
  ];
}
