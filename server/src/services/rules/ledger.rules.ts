import {ApiError} from '../../errors.js';
import type {EntityRecord} from '../../schemas/entities/index.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {type ConsistencyRule, assertConsistent} from './rule.js';

type LedgerEntry = EntityRecord<'ledgerEntry'>;

/** How each kind moves a balance and the cash. The other kinds are checked against their document. */
const SHAPE_CHECKS: Partial<
  Record<LedgerEntry['kind'], (entry: LedgerEntry) => boolean>
> = {
  receipt: ({partyType, amount, cashAmount}) =>
    partyType === 'customer' && amount < 0 && cashAmount === -amount,
  payment: ({partyType, partyId, amount, cashAmount}) =>
    partyType === 'supplier' &&
    partyId !== null &&
    amount < 0 &&
    cashAmount === amount,
  payout: ({partyType, amount, cashAmount}) =>
    partyType !== null &&
    amount > 0 &&
    cashAmount === (partyType === 'customer' ? -amount : amount),
  writeOff: ({partyId, amount, cashAmount}) =>
    partyId !== null && amount < 0 && cashAmount === 0,
  openingBalance: ({partyId, cashAmount}) =>
    partyId !== null && cashAmount === 0,
  openingCash: ({partyType, amount, cashAmount}) =>
    partyType === null && amount === 0 && cashAmount > 0,
  income: ({partyType, amount, cashAmount}) =>
    partyType === null && amount === 0 && cashAmount > 0,
  expense: ({partyType, amount, cashAmount}) =>
    partyType === null && amount === 0 && cashAmount < 0,
};

const FIELDS_SHARED_WITH_REVERSAL = [
  'kind',
  'partyType',
  'partyId',
  'paymentMethod',
  'documentId',
  'billId',
] as const;

function listOriginalEntries(staged: StagedMutation): LedgerEntry[] {
  return staged.listCreated('ledgerEntry').filter(entry => !entry.reversesId);
}

function checkEntryShapes(staged: StagedMutation): void {
  for (const entry of listOriginalEntries(staged)) {
    assertConsistent(
      SHAPE_CHECKS[entry.kind]?.(entry) ?? true,
      `ledgerEntry ${entry.id} of kind ${entry.kind} cannot have partyType ${entry.partyType}, partyId ${entry.partyId}, amount ${entry.amount} and cashAmount ${entry.cashAmount}`,
    );
  }
}

/** An entry that depends on the party's balance must lock the party, unless the same mutation creates it. */
function checkPartyLocks(staged: StagedMutation): void {
  const entries = listOriginalEntries(staged).filter(
    ({kind, documentId}) =>
      kind === 'openingBalance' ||
      kind === 'writeOff' ||
      (kind === 'payout' && !documentId),
  );
  if (entries.length === 0) {
    return;
  }
  const lockedKeys = new Set(
    staged.changes
      .filter(change => change.isLocked || !change.before)
      .map(change => `${change.entity} ${change.after.id}`),
  );
  for (const {id, kind, partyType, partyId} of entries) {
    const partyKey = `${partyType} ${partyId}`;
    assertConsistent(
      lockedKeys.has(partyKey),
      `ledgerEntry ${id} of kind ${kind} requires a lock on ${partyKey}`,
    );
  }
}

async function checkReversals(staged: StagedMutation): Promise<void> {
  const reversedIds = new Set<string>();
  for (const reversal of staged.listCreated('ledgerEntry')) {
    if (!reversal.reversesId) {
      continue;
    }
    const original = await staged.findRecord(
      'ledgerEntry',
      reversal.reversesId,
    );
    assertConsistent(
      original?.reversesId === null &&
        !reversedIds.has(original.id) &&
        reversal.amount === -original.amount &&
        reversal.cashAmount === -original.cashAmount &&
        FIELDS_SHARED_WITH_REVERSAL.every(
          field => reversal[field] === original[field],
        ),
      `ledgerEntry ${reversal.id} must be the only negation of the original entry ${reversal.reversesId}`,
    );
    reversedIds.add(original.id);
  }
  if (
    reversedIds.size > 0 &&
    (await staged.queryTable('ledgerEntry', rows =>
      rows.whereIn('reversesId', [...reversedIds]).first('id'),
    ))
  ) {
    throw new ApiError('conflict', 'a ledgerEntry is already reversed');
  }
}

export const ledgerRules: ConsistencyRule[] = [
  checkEntryShapes,
  checkPartyLocks,
  checkReversals,
];
