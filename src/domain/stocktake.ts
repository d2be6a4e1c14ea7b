import {sumBy} from '../utils/collections';
import {findSmallestCovering} from './batchSuggestion';
import type {ErrorDescription} from './errors';
import type {Quantity} from './numbers';
import type {LineRoll} from './rolls';
import {sumQuantities} from './stockAllocation';

export const STOCKTAKE_MODES = ['blind', 'open'] as const;
export const STOCKTAKE_STATES = [
  'counting',
  'review',
  'posted',
  'cancelled',
] as const;

/** A null field does not limit the scope. */
export interface StocktakeScope {
  category: string | null;
  productIds: string[] | null;
}

export function isInScope(
  {category, productIds}: StocktakeScope,
  product: {id: string; category: string},
): boolean {
  return (
    (category === null || category === product.category) &&
    (productIds === null || productIds.includes(product.id))
  );
}

/** Returns what the counted `lines` of one batch come to. */
export function sumCounts(
  lines: {countedQuantity: Quantity | null}[],
): Quantity {
  return sumBy(lines, line => line.countedQuantity ?? 0);
}

/** Replaces an error that names a quantity on hand within `hiddenScopes`. Such an error has `productId` and `category` in its details. */
export function maskStockError(
  error: ErrorDescription,
  hiddenScopes: StocktakeScope[],
): ErrorDescription {
  const {product, productId, category} = error.details;
  const isHidden =
    typeof productId === 'string' &&
    typeof category === 'string' &&
    hiddenScopes.some(scope => isInScope(scope, {id: productId, category}));
  return isHidden
    ? {code: 'insufficientHiddenStock', details: {product}}
    : error;
}

/**
 * Splits the `correction` of a batch total into signed moves, after which no roll is negative and the rolls do not exceed
 * the batch. A shortage comes from untracked cloth first, and a surplus becomes untracked cloth.
 */
export function splitBatchCorrection(
  batch: {quantity: Quantity; rolls: LineRoll[]},
  correction: Quantity,
): LineRoll[] {
  const rolls = batch.rolls.map(({rollId, quantity}) => ({
    rollId,
    previousQuantity: quantity,
    quantity: Math.max(0, quantity),
  }));
  let excess = sumQuantities(rolls) - Math.max(0, batch.quantity + correction);
  for (const nextRoll of rolls) {
    if (excess > 0) {
      const roll = findSmallestCovering(rolls, excess) ?? nextRoll;
      const cutQuantity = Math.min(roll.quantity, excess);
      roll.quantity -= cutQuantity;
      excess -= cutQuantity;
    }
  }
  const rollMoves = rolls.map(({rollId, quantity, previousQuantity}) => ({
    rollId,
    quantity: quantity - previousQuantity,
  }));
  return [
    ...rollMoves,
    {rollId: null, quantity: correction - sumQuantities(rollMoves)},
  ].filter(move => move.quantity !== 0);
}
