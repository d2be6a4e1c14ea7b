import {ApiError} from '../../errors.js';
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
    const {partyId, sourceId, refundAmount} = requireLock(
      staged,
      'goodsReturn',
      returnId,
    ).after;
    const entries = payouts.filter(entry => entry.documentId === returnId);
    assertConsistent(
      entries.every(
        entry => entry.partyId === partyId && entry.billId === sourceId,
      ),
      `payouts of goodsReturn ${returnId} must have partyId ${partyId} and billId ${sourceId}`,
    );
    const storedEntries: {amount: number}[] = await staged.queryTable(
      'ledgerEntry',
      rows =>
        rows.where({kind: 'payout', documentId: returnId}).select('amount'),
    );
    const limit = refundAmount - sumBy(storedEntries, entry => entry.amount);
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
