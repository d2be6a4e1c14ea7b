import type {EntityRecord} from '../../schemas/entities/index.js';
import {sumBy} from '../rules/rule.js';
import {groupBy} from './groupBy.js';

export type Count = Pick<
  EntityRecord<'stocktakeLine'>,
  'id' | 'rollId' | 'countedAt'
> & {
  /** What the moves up to `countedAt` must sum to. */
  targetQuantity: number;
};
export type Move = Pick<
  EntityRecord<'stockMove'>,
  'rollId' | 'lineId' | 'quantity' | 'occurredAt'
>;
export type RollQuantity = Pick<Move, 'rollId' | 'quantity'>;

function sumQuantities(items: RollQuantity[]): number {
  return sumBy(items, item => item.quantity);
}

/**
 * Splits the `correction` of a batch total so that no roll is negative and the rolls do not exceed the batch. What the
 * count took from a roll before was a guess, so the roll gets it back where the batch now allows.
 */
function splitBatchCorrection(
  count: Count,
  moves: Move[],
  correction: number,
): RollQuantity[] {
  const rolls = [...groupBy(moves, move => move.rollId)]
    .filter(([rollId]) => rollId !== null)
    .map(([rollId, rollMoves]) => {
      const previousQuantity = sumQuantities(rollMoves);
      const otherMoves = rollMoves.filter(move => move.lineId !== count.id);
      return {
        rollId,
        previousQuantity,
        quantity: Math.max(0, sumQuantities(otherMoves)),
      };
    });
  let excess =
    sumQuantities(rolls) - Math.max(0, sumQuantities(moves) + correction);
  const getIncrease = (roll: (typeof rolls)[number]): number =>
    roll.quantity - roll.previousQuantity;
  const rollCorrections: RollQuantity[] = [];
  for (const roll of rolls.toSorted(
    (first, second) => getIncrease(second) - getIncrease(first),
  )) {
    const cutQuantity = Math.min(roll.quantity, Math.max(0, excess));
    excess -= cutQuantity;
    rollCorrections.push({
      rollId: roll.rollId,
      quantity: getIncrease(roll) - cutQuantity,
    });
  }
  return [
    ...rollCorrections,
    {rollId: null, quantity: correction - sumQuantities(rollCorrections)},
  ].filter(({quantity}) => quantity !== 0);
}

/** Returns the moves that make `count` true, given all `moves` of its batch. */
export function planCorrection(count: Count, moves: Move[]): Move[] {
  const {id, rollId, countedAt, targetQuantity} = count;
  const earlierMoves = moves.filter(
    move => move.occurredAt <= countedAt && (!rollId || move.rollId === rollId),
  );
  const quantity = targetQuantity - sumQuantities(earlierMoves);
  if (quantity === 0) {
    return [];
  }
  const parts = rollId
    ? [{rollId, quantity}]
    : splitBatchCorrection(count, moves, quantity);
  return parts.map(part => ({...part, lineId: id, occurredAt: countedAt}));
}
