import type {ApiResponse} from '../../models';
import {ENTITY_NAMES, entityTables} from '../database/entities';
import {sumOrZero} from '../database/expressions';
import {defineLocalValue} from '../database/localState';
import {ledgerEntryTable} from '../database/schema/ledger';
import {auditEntryTable} from '../database/schema/local';
import {stockMoveTable} from '../database/schema/stock';
import type {Reader} from '../database/transaction';
import {AppError} from '../domain/errors';
import type {CommandContext} from '../services/context';
import {sumBy} from '../utils/collections';
import type {SyncContext} from './syncContext';
import {countUnsentEntries, pullState} from './syncState';

type BackupSummary = ApiResponse<'getBackupSummary'>;

export const BACKUP_STEPS = ['upload', 'verification'] as const;
export type BackupStep = (typeof BACKUP_STEPS)[number];

export interface VerifiedBackup {
  verifiedAt: number;
  recordCount: number;
  mediaCount: number;
}

export interface BackupOptions extends Pick<
  SyncContext,
  'workspace' | 'client'
> {
  /** Sends the outbox and the media queue, and pulls. */
  syncNow(): Promise<void>;
  onStep?(step: BackupStep): void;
}

/** Another phone's write between the pull and the summary makes them incomparable. */
const MAX_ATTEMPTS = 5;

export const lastBackup = defineLocalValue<VerifiedBackup | null>(
  'lastBackup',
  null,
);

async function matchesSummary(
  {db}: Reader,
  {rowCounts, sums}: BackupSummary,
): Promise<boolean> {
  const tables = {...entityTables, auditEntry: auditEntryTable};
  for (const name of [...ENTITY_NAMES, 'auditEntry'] as const) {
    if ((await db.$count(tables[name])) !== (rowCounts[name] ?? 0)) {
      return false;
    }
  }
  const [stock] = await db
    .select({quantity: sumOrZero(stockMoveTable.quantity)})
    .from(stockMoveTable);
  const [ledger] = await db
    .select({
      amount: sumOrZero(ledgerEntryTable.amount),
      cashAmount: sumOrZero(ledgerEntryTable.cashAmount),
    })
    .from(ledgerEntryTable);
  return (
    stock.quantity === sums.stockQuantity &&
    ledger.amount === sums.ledgerAmount &&
    ledger.cashAmount === sums.ledgerCashAmount
  );
}

/** Returns false when the phone is not at the position of `summary`. Throws `backupMismatch` when it is, and differs. */
async function verifyBackup(
  context: CommandContext,
  summary: BackupSummary,
): Promise<boolean> {
  if (
    (await pullState.read(context)).cursor !== summary.cursor ||
    (await countUnsentEntries(context)) > 0
  ) {
    return false;
  }
  if (!(await matchesSummary(context, summary))) {
    throw new AppError('backupMismatch');
  }
  await lastBackup.write(context, {
    verifiedAt: context.now,
    recordCount: sumBy(Object.values(summary.rowCounts), rowCount => rowCount),
    mediaCount: summary.mediaKeys.length,
  });
  return true;
}

/** Sends everything that is queued, and compares the phone's counts and sums with the server's. */
export async function runBackup({
  workspace,
  client,
  syncNow,
  onStep,
}: BackupOptions): Promise<void> {
  onStep?.('upload');
  await syncNow();
  onStep?.('verification');
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    const summary = await client.requestJson('get', '/backup/summary');
    if (await workspace.runCommand(verifyBackup, summary)) {
      return;
    }
    await syncNow();
  }
  throw new AppError('unavailable');
}
