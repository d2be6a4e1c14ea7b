import {ApiError} from '../../errors.js';
import type {EntityRecord} from '../../schemas/entities/index.js';
import type {Session} from '../session.service.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {type ConsistencyRule, sumBy} from './rule.js';

type LedgerEntry = EntityRecord<'ledgerEntry'>;

/** Each bill counts net of its reversals, because a return reverses a write-off and posts the rest again. */
async function checkWriteOffCap(
  staged: StagedMutation,
  {role, shopId}: Session,
): Promise<void> {
  const entries = staged
    .listCreated('ledgerEntry')
    .filter(entry => entry.kind === 'writeOff');
  if (role === 'owner' || entries.length === 0) {
    return;
  }
  const billIds = [...new Set(entries.map(entry => entry.billId))];
  const amount = sumBy(billIds, billId =>
    Math.max(
      0,
      sumBy(entries, entry => (entry.billId === billId ? -entry.amount : 0)),
    ),
  );
  const writeOffCap =
    (await staged.findRecord('shop', shopId))?.writeOffCap ?? 0;
  if (amount > writeOffCap) {
    throw new ApiError(
      'writeOffExceedsCap',
      `role ${role} may write off ${writeOffCap}, received ${amount}`,
      {writeOffCap},
    );
  }
}

/** The only entry that staff may reverse is a write-off on the source of the return that they post. */
function checkStaffReversals(staged: StagedMutation, {role}: Session): void {
  if (role === 'owner') {
    return;
  }
  const reversals = staged
    .listCreated('ledgerEntry')
    .filter(entry => entry.reversesId);
  for (const {kind, billId, reversesId} of reversals) {
    const isReturnedBill = staged
      .listCreated('goodsReturn')
      .some(({sourceId}) => sourceId === billId);
    if (kind !== 'writeOff' || !isReturnedBill) {
      throw new ApiError(
        'forbidden',
        `role ${role} may not reverse ledgerEntry ${reversesId}`,
        {entity: 'ledgerEntry', field: 'reversesId'},
      );
    }
  }
}

/**
 * A phone that credits a bill with a write-off locks the party. A credit without that lock has not seen the write-off,
 * and could turn it into credit. A plant manager's phone never holds one, so only the owner can credit that bill.
 */
async function checkCreditsOnWrittenOffBills(
  staged: StagedMutation,
  {role}: Session,
): Promise<void> {
  const credits = staged
    .listCreated('ledgerEntry')
    .filter(
      ({kind, partyId, amount, reversesId}) =>
        (kind === 'return' || kind === 'priceCorrection') &&
        partyId !== null &&
        amount < 0 &&
        !reversesId,
    );
  for (const {id, partyId, billId} of credits) {
    const isPartyLocked = staged.changes.some(
      ({isLocked, after}) => isLocked && after.id === partyId,
    );
    const writeOffs = await staged.queryTable<LedgerEntry[]>(
      'ledgerEntry',
      rows => rows.where({partyId, billId, kind: 'writeOff'}),
    );
    if (!isPartyLocked && sumBy(writeOffs, entry => entry.amount) !== 0) {
      throw new ApiError(
        role === 'plant' ? 'feeWrittenOff' : 'conflict',
        `ledgerEntry ${id} credits the written-off bill ${billId} without a lock on party ${partyId}`,
      );
    }
  }
}

/** A write-off on a reversed bill would become the party's credit. Of the two, the one that arrives second conflicts. */
async function checkWriteOffsOnReversedBills(
  staged: StagedMutation,
): Promise<void> {
  const createdEntries = staged.listCreated('ledgerEntry');
  const billKeys = createdEntries.flatMap(
    ({kind, reversesId, partyId, billId}) =>
      partyId && billId && (reversesId || kind === 'writeOff')
        ? [[partyId, billId]]
        : [],
  );
  if (billKeys.length === 0) {
    return;
  }
  const storedEntries = await staged.queryTable<LedgerEntry[]>(
    'ledgerEntry',
    rows => rows.whereIn(['partyId', 'billId'], billKeys),
  );
  const entries = [...storedEntries, ...createdEntries];
  const reversedIds = new Set(entries.map(entry => entry.reversesId));
  const reversedBillIds = new Set(
    entries
      .filter(entry => entry.dueDate && reversedIds.has(entry.id))
      .map(entry => entry.billId),
  );
  const writeOff = entries.find(
    ({id, kind, reversesId, billId}) =>
      kind === 'writeOff' &&
      !reversesId &&
      !reversedIds.has(id) &&
      reversedBillIds.has(billId),
  );
  if (writeOff) {
    throw new ApiError(
      'conflict',
      `write-off ${writeOff.id} applies to the reversed bill ${writeOff.billId}`,
    );
  }
}

export const writeOffRules: ConsistencyRule[] = [
  checkStaffReversals,
  checkWriteOffCap,
  checkCreditsOnWrittenOffBills,
  checkWriteOffsOnReversedBills,
];
