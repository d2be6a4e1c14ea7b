// Each function subtracts what it takes from the batches and rolls that it receives.
import {findSmallestCovering} from './batchSuggestion';
import type {Quantity} from './numbers';
import type {LineRoll} from './rolls';
import type {BatchStock, RollStock} from './stockLine';

/** A listed roll, or the share of an unlisted quantity that one batch supplies. */
export interface Withdrawal {
  batch: BatchStock | undefined;
  moves: LineRoll[];
  isShort: boolean;
}

function withdrawFromRoll(
  batch: BatchStock,
  roll: RollStock,
  quantity: Quantity,
): Withdrawal {
  roll.quantity -= quantity;
  batch.quantity -= quantity;
  return {
    batch,
    moves: [{rollId: roll.id, quantity}],
    isShort: roll.quantity < 0 || batch.quantity < 0,
  };
}

/** Takes whole rolls in order until one roll covers the rest, and cuts the smallest that does. */
function withdrawFromBatch(
  batch: BatchStock | undefined,
  quantity: Quantity,
): Withdrawal {
  const moves: LineRoll[] = [];
  let remainingQuantity = quantity;
  while (remainingQuantity > 0) {
    const rolls =
      batch?.rolls.filter(candidate => candidate.quantity > 0) ?? [];
    const roll = findSmallestCovering(rolls, remainingQuantity) ?? rolls.at(0);
    const movedQuantity = Math.min(
      roll?.quantity ?? Infinity,
      remainingQuantity,
    );
    moves.push({rollId: roll?.id ?? null, quantity: movedQuantity});
    remainingQuantity -= movedQuantity;
    if (roll) {
      roll.quantity -= movedQuantity;
    }
  }
  if (batch) {
    batch.quantity -= quantity;
  }
  return {batch, moves, isShort: !batch || batch.quantity < 0};
}

/** Takes the picked roll, or a tracked roll of the typed length, or that length from the first batch that has it. */
export function withdrawListedRoll(
  batches: BatchStock[],
  overflowBatch: BatchStock | undefined,
  {rollId, quantity}: LineRoll,
): Withdrawal {
  for (const batch of batches) {
    const roll = batch.rolls.find(candidate =>
      rollId ? candidate.id === rollId : candidate.quantity === quantity,
    );
    if (roll) {
      return withdrawFromRoll(batch, roll, quantity);
    }
  }
  const withdrawal = withdrawFromBatch(
    batches.find(batch => batch.quantity >= quantity) ?? overflowBatch,
    quantity,
  );
  const isPickedRollMissing = rollId !== null;
  return {...withdrawal, isShort: withdrawal.isShort || isPickedRollMissing};
}

export function withdrawQuantity(
  batches: BatchStock[],
  overflowBatch: BatchStock | undefined,
  quantity: Quantity,
): Withdrawal[] {
  const withdrawals: Withdrawal[] = [];
  let remainingQuantity = quantity;
  for (const batch of batches) {
    const batchQuantity = Math.min(batch.quantity, remainingQuantity);
    if (batchQuantity > 0) {
      withdrawals.push(withdrawFromBatch(batch, batchQuantity));
      remainingQuantity -= batchQuantity;
    }
  }
  return remainingQuantity > 0
    ? [...withdrawals, withdrawFromBatch(overflowBatch, remainingQuantity)]
    : withdrawals;
}
