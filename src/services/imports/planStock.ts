import {eq} from 'drizzle-orm';
import type {Change} from '../../../models';
import {buildCreation} from '../../database/changes';
import type {Product} from '../../database/schema/catalogue';
import {
  type Batch,
  batchTable,
  rollTable,
  stockMoveTable,
} from '../../database/schema/stock';
import {calculateLineAmount} from '../../domain/numbers';
import {groupBy} from '../../utils/collections';
import {isStorableNumber} from '../../utils/decimal';
import type {CommandContext, QueryContext} from '../context';
import {buildOpeningCost} from '../stock/openingStock.service';
import {buildStockMoves} from '../stock/stockPostings';
import {
  type ImportRow,
  type RowPlan,
  buildExclusiveCreation,
  buildKey,
  deriveRecordId,
} from './importPlan';

export type ProductValues = Omit<ImportRow<'products'>, 'rowNumber'>;
export type StockedProduct = Pick<Product, 'id' | 'name' | 'unit' | 'cost'>;
type BatchIdentity = Pick<Batch, 'colour' | 'batchNumber'>;

function getBatchKey({colour, batchNumber}: BatchIdentity): string {
  return buildKey(colour, batchNumber);
}

/** Whether the two can be the same cloth, because they differ only where one of them is blank. */
function isOverlapping(first: BatchIdentity, second: BatchIdentity): boolean {
  return (['colour', 'batchNumber'] as const).every(
    field =>
      !first[field] ||
      !second[field] ||
      buildKey(first[field]) === buildKey(second[field]),
  );
}

function buildStockChanges(
  context: CommandContext,
  {colour, batchNumber, rollNumber, openingStock, cost}: ProductValues,
  {
    product,
    batchId,
    isNewBatch,
  }: {product: StockedProduct; batchId: string; isNewBatch: boolean},
): Change[] {
  const productId = product.id;
  const reference = {
    documentType: 'openingStock',
    documentId: batchId,
    businessDate: context.today,
  } as const;
  const batch = {
    id: batchId,
    productId,
    colour,
    batchNumber,
    source: 'adjustment',
    receivedDate: context.today,
  } as const;
  const roll =
    rollNumber === null
      ? null
      : {
          id: deriveRecordId(batchId, 'roll', String(rollNumber)),
          batchId,
          rollNumber,
        };
  const moves = [{rollId: roll?.id ?? null, quantity: openingStock}];
  return [
    ...(isNewBatch ? [buildExclusiveCreation('batch', batch)] : []),
    ...(roll ? [buildCreation('roll', roll)] : []),
    ...buildStockMoves(context, reference, {productId, batchId, moves}, 1),
    ...buildOpeningCost(reference, openingStock, cost ?? product.cost),
  ];
}

/** Returns the function that plans the opening stock of each row, in order. Sold-out batches count as existing. */
export async function createStockPlanner({
  db,
}: QueryContext): Promise<
  (values: ProductValues, product: StockedProduct) => RowPlan
> {
  const batchesByProduct = groupBy(
    await db.select().from(batchTable),
    batch => batch.productId,
  );
  // A part is an imported roll, or the cloth of a batch that is on no roll.
  const importedParts = await db
    .select({batchId: batchTable.id, rollNumber: rollTable.rollNumber})
    .from(batchTable)
    .innerJoin(stockMoveTable, eq(stockMoveTable.documentId, batchTable.id))
    .leftJoin(rollTable, eq(rollTable.id, stockMoveTable.rollId))
    .where(eq(batchTable.source, 'adjustment'));
  const partsByBatch = groupBy(importedParts, part => part.batchId);
  const plannedBatchIds = new Set<string>();

  return (values, product) => {
    const batchKey = getBatchKey(values);
    const batchId = deriveRecordId(product.id, 'batch', batchKey);
    const batches = batchesByProduct.get(product.id) ?? [];
    const sameBatches = batches.filter(
      batch => batch.id === batchId || getBatchKey(batch) === batchKey,
    );
    const parts = partsByBatch.get(batchId) ?? [];
    if (
      sameBatches.some(({id}) => id !== batchId) ||
      parts.some(part => part.rollNumber === values.rollNumber)
    ) {
      return {status: 'existing', existingName: product.name};
    }
    const differingField = (['unit', 'name'] as const).find(
      field => buildKey(values[field]) !== buildKey(product[field]),
    );
    const failure = {status: 'invalid', value: product.name} as const;
    if (differingField) {
      return {...failure, code: 'differentProduct', field: differingField};
    }
    // A batch that was imported roll by roll takes further rolls, such as those of corrected rows.
    const isFurtherRoll =
      values.rollNumber !== null &&
      parts.some(part => part.rollNumber !== null);
    if (
      !isFurtherRoll &&
      batches.some(
        batch => batch.id === batchId || isOverlapping(batch, values),
      )
    ) {
      return {...failure, code: 'overlappingStock', field: 'openingStock'};
    }
    if (
      !isStorableNumber(
        calculateLineAmount(
          values.openingStock,
          values.cost ?? product.cost ?? 0,
        ),
      )
    ) {
      return {...failure, code: 'outOfRange', field: 'openingStock'};
    }
    const isNewBatch =
      sameBatches.length === 0 && !plannedBatchIds.has(batchId);
    plannedBatchIds.add(batchId);
    return {
      status: 'ready',
      buildChanges: context =>
        buildStockChanges(context, values, {product, batchId, isNewBatch}),
    };
  };
}
