import {ApiError} from '../../errors.js';
import type {EntityRecord} from '../../schemas/entities/index.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {assertConsistent, requireLock, sumBy} from './rule.js';

/** A payout that names a document refunds a return. It locks the return, and all payouts stay within its credit. */
export async function checkReturnPayouts(
  staged: StagedMutation,
): Promise<void> {
  const payouts = staged
    .listCreated('ledgerEntry')
    .filter(entry => entry.kind === 'payout');
  for (const returnId of new Set(
    payouts.flatMap(entry => entry.documentId ?? []),
  )) {
    const {partyId, refundAmount} = requireLock(
      staged,
      'goodsReturn',
      returnId,
    ).after;
    const entries = payouts.filter(entry => entry.documentId === returnId);
    const storedEntries = await staged.queryTable<
      EntityRecord<'ledgerEntry'>[]
    >('ledgerEntry', rows => rows.where({documentId: returnId}));
    const billId = storedEntries.find(entry => entry.kind === 'return')?.billId;
    assertConsistent(
      entries.every(
        entry => entry.partyId === partyId && entry.billId === billId,
      ),
      `payouts of goodsReturn ${returnId} must have partyId ${partyId} and billId ${billId}`,
    );
    const limit =
      refundAmount -
      sumBy(storedEntries, entry =>
        entry.kind === 'payout' ? entry.amount : 0,
      );
    const requested = sumBy(entries, entry => entry.amount);
    if (requested > limit) {
      throw new ApiError(
        'payoutExceedsLimit',
        `payout of ${requested} exceeds the ${limit} that is left of goodsReturn ${returnId}`,
        {requested, limit},
      );
    }
  }
}
