// Batches and processing orders mark each other stale until no value changes. docs/cost.md gives the rules.
import {and, sql} from 'drizzle-orm';
import {isAnyOf} from '../expressions';
import {productTable} from '../schema/catalogue';
import {
  batchCostTable,
  moveValueTable,
  outputCostTable,
  processingCostTable,
  stockLossTable,
} from '../schema/costCaches';
import {ledgerEntryTable} from '../schema/ledger';
import {processingProgressTable} from '../schema/processing';
import {returnLineTable} from '../schema/returns';
import {batchTable, costEntryTable, stockMoveTable} from '../schema/stock';
import type {Reader} from '../transaction';
import {BATCH_COST_CACHE, PROCESSING_COST_CACHE, markStale} from './costGraph';
import {revalueBatches} from './costOfBatches';
import {revalueProcessingOrders} from './costOfProcessing';
import type {CacheDefinition} from './definition';
import {processingProgressCache} from './processing.cache';

/** Lists the processing orders, deleted ones included, that any of `documentIds` is or belongs to. */
async function listAffectedOrderIds(
  {connection}: Reader,
  documentIds: string[],
): Promise<string[]> {
  const rows = await connection.execute(
    `with document(id) as (select value from json_each(?))
    select order_id from processing_progress where order_id in document
    union select order_id from processing_cost where order_id in document
    union select processing_order_id from incoming_goods where id in document
    union select source_id from goods_return where id in document and +kind = 'processing'`,
    [JSON.stringify(documentIds)],
  );
  return rows.map(([orderId]) => String(orderId));
}

/** A product's cost can affect only its batches that hold no purchased or opening quantity. */
const defaultCostCache: CacheDefinition = {
  name: 'default_cost',
  revision: 1,
  tables: [],
  keyColumns: [productTable.id],
  async refresh(transaction, productIds) {
    const batches = await transaction.db
      .select({id: batchCostTable.batchId})
      .from(batchCostTable)
      .where(
        and(
          isAnyOf(batchCostTable.productId, productIds),
          sql`(select total(quantity) from cost_entry where cost_entry.batch_id = batch_cost.batch_id) <= 0`,
        ),
      );
    await markStale(
      transaction,
      BATCH_COST_CACHE,
      batches.map(batch => batch.id),
    );
  },
};

const batchCostCache: CacheDefinition = {
  name: BATCH_COST_CACHE,
  revision: 1,
  tables: [moveValueTable, batchCostTable, stockLossTable],
  keyColumns: [
    batchTable.id,
    stockMoveTable.batchId,
    costEntryTable.batchId,
    returnLineTable.batchId,
    outputCostTable.batchId,
  ],
  refresh: revalueBatches,
};

const processingCostCache: CacheDefinition = {
  name: PROCESSING_COST_CACHE,
  revision: 1,
  tables: [processingCostTable, outputCostTable],
  keyColumns: [processingProgressTable.orderId, ledgerEntryTable.documentId],
  async refresh(transaction, documentIds) {
    const orderIds = await listAffectedOrderIds(transaction, documentIds);
    if (orderIds.length > 0) {
      await revalueProcessingOrders(transaction, orderIds);
    }
  },
};

export const costCaches: CacheDefinition[] = [
  processingProgressCache,
  defaultCostCache,
  batchCostCache,
  processingCostCache,
];
