import {eq} from 'drizzle-orm';
import {
  type ProcessingCost,
  outputCostTable,
  processingCostTable,
  stockLossTable,
} from '../../database/schema/costCaches';
import {coalesceToZero} from '../../database/expressions';
import {AppError} from '../../domain/errors';
import {
  type Money,
  type Quantity,
  type UnitPrice,
  calculateUnitPrice,
} from '../../domain/numbers';
import {sumQuantities} from '../../domain/stockAllocation';
import {sumBy} from '../../utils/collections';
import {type QueryContext, requirePermission} from '../context';

/** inputValue + fee + extras = outputValue + valueAtProcessor + lostValue. */
export interface ProcessingCostDetails extends ProcessingCost {
  outputValue: Money;
  outputQuantity: Quantity;
  lostValue: Money;
  /** Null while the order has no output. */
  unitCost: UnitPrice | null;
  isProvisional: boolean;
}

export async function getProcessingCost(
  context: QueryContext,
  orderId: string,
): Promise<ProcessingCostDetails> {
  requirePermission(context, 'viewCost');
  const {db} = context;
  const row = await db
    .select({
      cost: processingCostTable,
      lostValue: coalesceToZero(stockLossTable.lostValue),
    })
    .from(processingCostTable)
    .leftJoin(
      stockLossTable,
      eq(stockLossTable.sourceId, processingCostTable.orderId),
    )
    .where(eq(processingCostTable.orderId, orderId))
    .get();
  if (!row) {
    throw new AppError('notFound', {entity: 'processingOrder', id: orderId});
  }
  const outputs = await db
    .select()
    .from(outputCostTable)
    .where(eq(outputCostTable.orderId, orderId));
  const outputValue = sumBy(outputs, output => output.value);
  const outputQuantity = sumQuantities(outputs);
  return {
    ...row.cost,
    outputValue,
    outputQuantity,
    lostValue: row.lostValue,
    unitCost:
      outputQuantity > 0
        ? calculateUnitPrice(outputValue, outputQuantity)
        : null,
    isProvisional: outputs.some(output => output.isProvisional),
  };
}
