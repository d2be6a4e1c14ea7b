import {groupBy, sumBy} from '../utils/collections';
import type {Money, Quantity} from './numbers';
import {
  type SalesLineInput,
  calculateBilledQuantity,
  calculateSalesLineAmount,
} from './salesOrder';

export type PostedLine = Required<SalesLineInput> & {
  billedQuantity: Quantity;
  amount: Money;
};

/** Returns one line with the terms that `lines` share, and the sums of their figures. */
export function mergeLines(lines: PostedLine[]): PostedLine {
  return {
    ...lines[0],
    rolls: [],
    quantity: sumBy(lines, line => line.quantity),
    rollCount: sumBy(lines, line => line.rollCount),
    billingAdjustment: sumBy(lines, line => line.billingAdjustment),
    billedQuantity: sumBy(lines, line => line.billedQuantity),
    amount: sumBy(lines, line => line.amount),
  };
}

function isConsistent(line: PostedLine): boolean {
  return (
    calculateBilledQuantity(line) === line.billedQuantity &&
    calculateSalesLineAmount(line) === line.amount
  );
}

/** Partitions `lines` into the longest consecutive groups whose merged figures are all consistent. */
function partitionLines<Line extends PostedLine>(lines: Line[]): Line[][] {
  const partitionsByStart = new Map<number, Line[][]>([[lines.length, []]]);
  for (let start = lines.length - 1; start >= 0; start--) {
    for (const [end, laterGroups] of partitionsByStart) {
      const group = lines.slice(start, end);
      if (isConsistent(mergeLines(group))) {
        partitionsByStart.set(start, [group, ...laterGroups]);
        break;
      }
    }
  }
  return partitionsByStart.get(0) ?? [lines];
}

/**
 * Groups an order's lines by product, colour and terms. An entered line is stored as one line per batch with pro rata
 * figures, so only a whole group satisfies billed quantity × price = amount.
 */
export function groupBilledLines<Line extends PostedLine>(
  lines: Line[],
): Line[][] {
  const linesByTerms = groupBy(lines, line =>
    JSON.stringify([
      line.productId,
      line.colour,
      line.unit,
      line.unitPrice,
      line.rollDeduction,
      line.billingBasisPoints,
      line.isSample,
    ]),
  );
  return [...linesByTerms.values()].flatMap(partitionLines);
}
