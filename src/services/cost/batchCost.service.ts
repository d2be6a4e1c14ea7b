import {eq} from 'drizzle-orm';
import {
  batchCostTable,
  outputCostTable,
} from '../../database/schema/costCaches';
import {type CostEntry, costEntryTable} from '../../database/schema/stock';
import {getRecord} from '../../database/records';
import type {CostBasis} from '../../domain/batchCost';
import {AppError} from '../../domain/errors';
import type {Money, Quantity, UnitPrice} from '../../domain/numbers';
import {type QueryContext, requirePermission} from '../context';
import {
  type ProcessingCostDetails,
  getProcessingCost,
} from './processingCost.service';

/** The share of a processing order's cost that a batch carries. */
export interface ProcessingShare {
  documentNumber: string;
  quantity: Quantity;
  value: Money;
  orderCost: ProcessingCostDetails;
}

export interface BatchCost {
  basis: CostBasis;
  unitCost: UnitPrice;
  /** The value of the quantity on hand. */
  value: Money;
  entries: CostEntry[];
  processingShares: ProcessingShare[];
}

async function listProcessingShares(
  context: QueryContext,
  batchId: string,
): Promise<ProcessingShare[]> {
  const outputs = await context.db
    .select()
    .from(outputCostTable)
    .where(eq(outputCostTable.batchId, batchId))
    .orderBy(outputCostTable.orderId);
  const shares: ProcessingShare[] = [];
  for (const {orderId, quantity, value} of outputs) {
    const {documentNumber} = await getRecord(
      context,
      'processingOrder',
      orderId,
    );
    shares.push({
      documentNumber,
      quantity,
      value,
      orderCost: await getProcessingCost(context, orderId),
    });
  }
  return shares;
}

/** Returns a batch's cost, with the cost entries and the processing orders that it arose from. */
export async function getBatchCost(
  context: QueryContext,
  batchId: string,
): Promise<BatchCost> {
  requirePermission(context, 'viewCost');
  const {db} = context;
  const cost = await db
    .select({
      basis: batchCostTable.basis,
      unitCost: batchCostTable.unitCost,
      value: batchCostTable.value,
    })
    .from(batchCostTable)
    .where(eq(batchCostTable.batchId, batchId))
    .get();
  if (!cost) {
    throw new AppError('notFound', {entity: 'batch', id: batchId});
  }
  return {
    ...cost,
    entries: await db
      .select()
      .from(costEntryTable)
      .where(eq(costEntryTable.batchId, batchId))
      .orderBy(costEntryTable.businessDate, costEntryTable.id),
    processingShares: await listProcessingShares(context, batchId),
  };
}
