import {eq, ne} from 'drizzle-orm';
import {isAnyOf, sumOrZero} from '../expressions';
import {batchStockTable, rollStockTable} from '../schema/caches';
import {rollTable, stockMoveTable} from '../schema/stock';
import type {CacheDefinition} from './definition';

export const stockCache: CacheDefinition = {
  name: 'stock',
  revision: 1,
  tables: [batchStockTable, rollStockTable],
  keyColumns: [stockMoveTable.batchId, rollTable.batchId],
  async refresh({db}, batchIds) {
    const quantity = sumOrZero(stockMoveTable.quantity);
    await db
      .delete(batchStockTable)
      .where(isAnyOf(batchStockTable.batchId, batchIds));
    await db.insert(batchStockTable).select(
      db
        .select({
          batchId: stockMoveTable.batchId,
          productId: stockMoveTable.productId,
          quantity: quantity.as('quantity'),
        })
        .from(stockMoveTable)
        .where(isAnyOf(stockMoveTable.batchId, batchIds))
        .groupBy(stockMoveTable.batchId)
        .having(ne(quantity, 0)),
    );
    await db
      .delete(rollStockTable)
      .where(isAnyOf(rollStockTable.batchId, batchIds));
    await db.insert(rollStockTable).select(
      db
        .select({
          rollId: rollTable.id,
          batchId: rollTable.batchId,
          quantity: quantity.as('quantity'),
        })
        .from(rollTable)
        .innerJoin(stockMoveTable, eq(stockMoveTable.rollId, rollTable.id))
        .where(isAnyOf(rollTable.batchId, batchIds))
        .groupBy(rollTable.batchId, rollTable.id)
        .having(ne(quantity, 0)),
    );
  },
};
