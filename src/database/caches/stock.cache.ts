import {eq, ne} from 'drizzle-orm';
import {isAnyOf, sumOrZero} from '../expressions';
import {type Parameter, prepareStatement} from '../preparedStatement';
import {batchStockTable, rollStockTable} from '../schema/caches';
import {rollTable, stockMoveTable} from '../schema/stock';
import type {CacheDefinition} from './definition';
import {deleteRows} from './deleteRows';

const quantity = sumOrZero(stockMoveTable.quantity);

const insertBatchStock = prepareStatement((db, batchIds: Parameter<string[]>) =>
  db.insert(batchStockTable).select(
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
  ),
);

const insertRollStock = prepareStatement((db, batchIds: Parameter<string[]>) =>
  db.insert(rollStockTable).select(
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
  ),
);

export const stockCache: CacheDefinition = {
  name: 'stock',
  revision: 1,
  tables: [batchStockTable, rollStockTable],
  keyColumns: [stockMoveTable.batchId, rollTable.batchId],
  async refresh(transaction, batchIds) {
    await deleteRows(transaction, batchStockTable.batchId, batchIds);
    await insertBatchStock(transaction, batchIds);
    await deleteRows(transaction, rollStockTable.batchId, batchIds);
    await insertRollStock(transaction, batchIds);
  },
};
