import {and, eq, gt} from 'drizzle-orm';
import {isAnyOf} from '../../database/expressions';
import {
  type Parameter,
  prepareStatement,
} from '../../database/preparedStatement';
import {listRecordsById} from '../../database/records';
import {batchStockTable, rollStockTable} from '../../database/schema/caches';
import type {Product} from '../../database/schema/catalogue';
import {batchTable, rollTable} from '../../database/schema/stock';
import {AppError} from '../../domain/errors';
import type {ProductStock} from '../../domain/stockAllocation';
import {groupBy, removeDuplicates} from '../../utils/collections';
import type {QueryContext} from '../context';

const selectBatches = prepareStatement((db, productIds: Parameter<string[]>) =>
  db
    .select({
      id: batchTable.id,
      productId: batchStockTable.productId,
      colour: batchTable.colour,
      batchNumber: batchTable.batchNumber,
      receivedDate: batchTable.receivedDate,
      quantity: batchStockTable.quantity,
    })
    .from(batchStockTable)
    .innerJoin(batchTable, eq(batchTable.id, batchStockTable.batchId))
    .where(isAnyOf(batchStockTable.productId, productIds))
    .orderBy(batchTable.receivedDate, batchTable.id),
);

const selectRolls = prepareStatement((db, batchIds: Parameter<string[]>) =>
  db
    .select({
      id: rollTable.id,
      batchId: rollStockTable.batchId,
      rollNumber: rollTable.rollNumber,
      quantity: rollStockTable.quantity,
    })
    .from(rollStockTable)
    .innerJoin(rollTable, eq(rollTable.id, rollStockTable.rollId))
    .where(
      and(
        isAnyOf(rollStockTable.batchId, batchIds),
        gt(rollStockTable.quantity, 0),
      ),
    )
    .orderBy(rollTable.rollNumber),
);

/** Pairs each of `products` with its batches and rolls in stock. */
export async function attachStock(
  context: QueryContext,
  products: Product[],
): Promise<ProductStock<Product>[]> {
  const batches = await selectBatches(
    context,
    products.map(product => product.id),
  );
  const rolls = await selectRolls(
    context,
    batches.map(batch => batch.id),
  );

  const rollsByBatch = groupBy(rolls, roll => roll.batchId);
  const batchesByProduct = groupBy(batches, batch => batch.productId);
  return products.map(product => ({
    product,
    batches: (batchesByProduct.get(product.id) ?? []).map(batch => ({
      ...batch,
      rolls: rollsByBatch.get(batch.id) ?? [],
    })),
  }));
}

export async function listProductStocks(
  context: QueryContext,
  productIds: string[],
): Promise<ProductStock<Product>[]> {
  const uniqueIds = removeDuplicates(productIds);
  const products = await listRecordsById(context, 'product', uniqueIds);
  if (products.length < uniqueIds.length) {
    throw new AppError('notFound', {entity: 'product'});
  }
  return attachStock(context, products);
}

export async function getProductStock(
  context: QueryContext,
  productId: string,
): Promise<ProductStock<Product>> {
  const [stock] = await listProductStocks(context, [productId]);
  return stock;
}
