import {type SQL, and, eq, ne, sql} from 'drizzle-orm';
import {getRecord} from '../../database/records';
import {rollStockTable} from '../../database/schema/caches';
import {type Product, productTable} from '../../database/schema/catalogue';
import {type Batch, batchTable, rollTable} from '../../database/schema/stock';
import {stocktakeLineTable} from '../../database/schema/stocktakes';
import type {Quantity} from '../../domain/numbers';
import type {Page, QueryContext} from '../context';
import {type CountProgress, getCountProgress} from './countSheet.service';
import {
  expectedQuantity,
  hasLaterCount,
  isCountedIn,
} from './varianceExpressions';

export interface CountResult {
  id: string;
  product: Product;
  batch: Batch;
  rollNumber: number | null;
  expectedQuantity: Quantity;
  countedQuantity: Quantity;
  isSuperseded: boolean;
}

export interface VarianceSummary extends CountProgress {
  varianceCount: number;
  /** The rolls in stock that were left blank in the batches counted by roll. */
  uncountedRollCount: number;
}

const hasVariance = ne(stocktakeLineTable.countedQuantity, expectedQuantity);

async function buildSupersededExpression(
  context: QueryContext,
  stocktakeId: string,
): Promise<SQL<boolean>> {
  const {state} = await getRecord(context, 'stocktake', stocktakeId);
  return state === 'posted'
    ? sql`${stocktakeLineTable.isSuperseded}`.mapWith(Boolean)
    : hasLaterCount;
}

export async function listCountResults(
  context: QueryContext,
  {
    stocktakeId,
    isVarianceOnly,
    limit,
    offset,
  }: {stocktakeId: string; isVarianceOnly: boolean} & Page,
): Promise<CountResult[]> {
  return context.db
    .select({
      id: stocktakeLineTable.id,
      product: productTable,
      batch: batchTable,
      rollNumber: rollTable.rollNumber,
      expectedQuantity,
      countedQuantity: sql<Quantity>`${stocktakeLineTable.countedQuantity}`,
      isSuperseded: await buildSupersededExpression(context, stocktakeId),
    })
    .from(stocktakeLineTable)
    .innerJoin(batchTable, eq(batchTable.id, stocktakeLineTable.batchId))
    .innerJoin(productTable, eq(productTable.id, batchTable.productId))
    .leftJoin(rollTable, eq(rollTable.id, stocktakeLineTable.rollId))
    .where(
      and(isCountedIn(stocktakeId), isVarianceOnly ? hasVariance : undefined),
    )
    .orderBy(stocktakeLineTable.batchId, rollTable.rollNumber)
    .limit(limit)
    .offset(offset);
}

export async function getVarianceSummary(
  context: QueryContext,
  stocktakeId: string,
): Promise<VarianceSummary> {
  const {db} = context;
  const isSuperseded = await buildSupersededExpression(context, stocktakeId);
  const isRollCount = sql`${isCountedIn(stocktakeId)} and stocktake_line.roll_id is not null`;
  return {
    ...(await getCountProgress(context, stocktakeId)),
    varianceCount: await db.$count(
      stocktakeLineTable,
      and(isCountedIn(stocktakeId), hasVariance, sql`not ${isSuperseded}`),
    ),
    uncountedRollCount: await db.$count(
      rollStockTable,
      sql`batch_id in (select batch_id from stocktake_line where ${isRollCount})
        and roll_id not in (select roll_id from stocktake_line where ${isRollCount})`,
    ),
  };
}
