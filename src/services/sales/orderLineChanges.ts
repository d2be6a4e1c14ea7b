import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation} from '../../database/changes';
import {splitProportionally} from '../../domain/numbers';
import {
  calculateBilledQuantity,
  calculateSalesLineAmount,
  countLineRolls,
} from '../../domain/salesOrder';
import type {CommandContext} from '../context';
import type {DocumentReference} from '../documents';
import {type BatchAllocation, buildStockMoves} from '../stock/stockPostings';
import type {SalesOrderInput} from './orderInput';

/** A line that takes from several batches is stored as one line per batch, and they share its figures. */
export function buildLineChanges(
  context: CommandContext,
  reference: DocumentReference,
  input: SalesOrderInput,
  partsByLine: BatchAllocation[][],
): Change[] {
  const lineAmounts = input.lines.map(calculateSalesLineAmount);
  const lineDiscounts = splitProportionally(input.discount, lineAmounts);
  let lineNumber = 0;
  return input.lines.flatMap((line, lineIndex) => {
    const {
      productId,
      unit,
      unitPrice,
      rollDeduction,
      billingBasisPoints,
      isSample,
    } = line;
    const parts = partsByLine[lineIndex];
    const splitByQuantity = (total: number): number[] =>
      splitProportionally(
        total,
        parts.map(part => part.quantity),
      );
    const amounts = splitByQuantity(lineAmounts[lineIndex]);
    const discounts = splitProportionally(lineDiscounts[lineIndex], amounts);
    const billedQuantities = splitByQuantity(calculateBilledQuantity(line));
    const billingAdjustments = splitByQuantity(line.billingAdjustment ?? 0);
    const rollCounts = splitByQuantity(countLineRolls(line));

    return parts.flatMap(({moves, ...part}, index) => {
      const lineId = createId();
      return [
        buildCreation('salesLine', {
          ...part,
          id: lineId,
          orderId: input.id,
          lineNumber: ++lineNumber,
          productId,
          unit,
          unitPrice,
          rollDeduction,
          billingBasisPoints,
          isSample,
          rollCount:
            line.rollCount && line.rolls.length === 0
              ? rollCounts[index]
              : part.rolls.length,
          billingAdjustment: billingAdjustments[index],
          billedQuantity: billedQuantities[index],
          amount: amounts[index],
          netAmount: amounts[index] - discounts[index],
        }),
        ...buildStockMoves(
          context,
          {...reference, lineId},
          {productId, batchId: part.batchId, moves},
          -1,
        ),
      ];
    });
  });
}
