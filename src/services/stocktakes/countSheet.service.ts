import {
  type SQL,
  type SQLWrapper,
  and,
  count,
  countDistinct,
  desc,
  eq,
  max,
  sql,
} from 'drizzle-orm';
import {
  coalesceToZero,
  isAnyOf,
  matchesSearch,
} from '../../database/expressions';
import {getRecord} from '../../database/records';
import {batchStockTable, rollStockTable} from '../../database/schema/caches';
import {type Product, productTable} from '../../database/schema/catalogue';
import {type Batch, batchTable, rollTable} from '../../database/schema/stock';
import {
  type Stocktake,
  stocktakeLineTable,
} from '../../database/schema/stocktakes';
import type {Quantity} from '../../domain/numbers';
import {parseSearchTerms} from '../../domain/search';
import type {RollStock} from '../../domain/stockLine';
import type {Page, QueryContext} from '../context';
import {getStockDetails} from '../stock/stockDetails.service';
import {isCountedIn} from './varianceExpressions';

export interface CountSheetFilter {
  stocktakeId: string;
  search: string;
  /** Leaves out the batches that were counted by this instant. A row that is counted later stays in the list. */
  uncountedAt?: number;
}

export interface CountSheetRow {
  product: Product;
  batch: Batch;
  quantity: Quantity;
  rollCount: number;
}

export interface CountProgress {
  batchCount: number;
  countedBatchCount: number;
  lastCountedAt: number;
}

function buildScopeCondition({
  category,
  productIds,
}: Stocktake): SQL | undefined {
  return and(
    category === null ? undefined : eq(productTable.category, category),
    productIds === null ? undefined : isAnyOf(productTable.id, productIds),
  );
}

function isUncounted(
  batchId: SQLWrapper,
  stocktakeId: string,
  instant: number,
): SQL {
  return sql`not exists (select 1 from stocktake_line
    where ${isCountedIn(stocktakeId)} and stocktake_line.batch_id = ${batchId} and counted_at <= ${instant})`;
}

const hasStock = sql`${batchStockTable.quantity} is not null`;

/**
 * Lists the batches to count. A search also finds emptied ones, and puts matching colours and numbers first. The rows
 * carry no count, so that entering one does not reload every page of the list.
 */
export async function listCountSheet(
  context: QueryContext,
  {stocktakeId, search, uncountedAt, limit, offset}: CountSheetFilter & Page,
): Promise<CountSheetRow[]> {
  const stocktake = await getRecord(context, 'stocktake', stocktakeId);
  const batchText = sql`lower(replace(replace(batch.colour || batch.batch_number, '-', ''), ' ', ''))`;
  const searchOrder = parseSearchTerms(search).map(
    term => sql`instr(${batchText}, ${term}) = 0`,
  );
  return context.db
    .select({
      product: productTable,
      batch: batchTable,
      quantity: coalesceToZero(batchStockTable.quantity),
      rollCount: sql<number>`(select count(*) from roll where batch_id = batch.id)`,
    })
    .from(productTable)
    .crossJoin(batchTable)
    .leftJoin(batchStockTable, eq(batchStockTable.batchId, batchTable.id))
    .where(
      and(
        eq(batchTable.productId, productTable.id),
        buildScopeCondition(stocktake),
        matchesSearch('product', productTable.id, search) ?? hasStock,
        uncountedAt === undefined
          ? undefined
          : isUncounted(batchTable.id, stocktakeId, uncountedAt),
      ),
    )
    .orderBy(
      ...(searchOrder.length > 0 ? [...searchOrder, desc(hasStock)] : []),
      productTable.name,
      // Unlike `id`, the row id is part of the name's index.
      sql`product.rowid`,
      batchTable.colour,
      batchTable.id,
    )
    .limit(limit)
    .offset(offset);
}

/** Lists every roll of a batch, because one that the books show as used up can still turn up. */
export function listCountableRolls(
  {db}: QueryContext,
  batchId: string,
): Promise<RollStock[]> {
  return db
    .select({
      id: rollTable.id,
      rollNumber: rollTable.rollNumber,
      quantity: coalesceToZero(rollStockTable.quantity),
    })
    .from(rollTable)
    .leftJoin(rollStockTable, eq(rollStockTable.rollId, rollTable.id))
    .where(eq(rollTable.batchId, batchId))
    .orderBy(rollTable.rollNumber);
}

export async function getCountableBatch(
  context: QueryContext,
  batchId: string,
): Promise<Omit<CountSheetRow, 'rollCount'> & {rolls: RollStock[]}> {
  const batch = await getRecord(context, 'batch', batchId);
  const {product, quantity} = await getStockDetails(context, {
    productId: batch.productId,
    batchId,
  });
  return {
    product,
    batch,
    quantity,
    rolls: await listCountableRolls(context, batchId),
  };
}

export async function getCountProgress(
  context: QueryContext,
  stocktakeId: string,
): Promise<CountProgress> {
  const stocktake = await getRecord(context, 'stocktake', stocktakeId);
  const [counted] = await context.db
    .select({
      countedBatchCount: countDistinct(stocktakeLineTable.batchId),
      lastCountedAt: coalesceToZero(max(stocktakeLineTable.countedAt)),
    })
    .from(stocktakeLineTable)
    .where(isCountedIn(stocktakeId));
  const scopeCondition = buildScopeCondition(stocktake);
  const [uncounted] = await context.db
    .select({batchCount: count()})
    .from(batchStockTable)
    .where(
      and(
        scopeCondition &&
          sql`product_id in (select id from product where ${scopeCondition})`,
        sql`batch_id not in (select batch_id from stocktake_line where ${isCountedIn(stocktakeId)})`,
      ),
    );
  return {
    ...counted,
    batchCount: counted.countedBatchCount + uncounted.batchCount,
  };
}
