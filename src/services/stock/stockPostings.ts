// Builds the batch, roll and stock move changes of any document.
import {eq} from 'drizzle-orm';
import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation, buildUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import type {Product} from '../../database/schema/catalogue';
import {type Batch, rollTable} from '../../database/schema/stock';
import {AppError} from '../../domain/errors';
import {type Quantity, splitProportionally} from '../../domain/numbers';
import type {LineRoll} from '../../domain/rolls';
import {
  type AllocationPart,
  type ProductStock,
  allocateStock,
  sumQuantities,
} from '../../domain/stockAllocation';
import {
  type StockLine,
  findBackorderBatch,
  getStockQuantity,
} from '../../domain/stockLine';
import type {CommandContext} from '../context';
import {type DocumentReference, getOccurredAt} from '../documents';
import {getProductStock} from './stockLevels.service';

type LineReference = DocumentReference & {lineId?: string};
export type BatchAllocation = AllocationPart & {batchId: string};

export interface InboundPosting {
  batchId: string;
  stockQuantity: Quantity;
  /** The line's rolls, with the ids that they were given. */
  rolls: LineRoll[];
  changes: Change[];
}

/** Validates the quantities of `line`, and returns its quantity in the product's unit. */
export function requireStockQuantity(
  line: StockLine,
  product: Product,
): Quantity {
  if (!(line.quantity > 0) || line.rolls.some(roll => roll.quantity <= 0)) {
    throw new AppError('mustBePositive');
  }
  if (line.rolls.length > 0 && sumQuantities(line.rolls) !== line.quantity) {
    throw new RangeError(
      `line.rolls must sum to line.quantity ${line.quantity}, received ${sumQuantities(line.rolls)}`,
    );
  }
  const stockQuantity = getStockQuantity(line, product);
  if (stockQuantity === null || stockQuantity <= 0) {
    throw new AppError('stockQuantityRequired', {
      product: product.name,
      unit: product.unit,
    });
  }
  return stockQuantity;
}

/** Builds one stock move for each of `moves`, whose quantities are multiplied by `sign`. */
export function buildStockMoves(
  context: CommandContext,
  reference: LineReference,
  {
    productId,
    batchId,
    moves,
  }: {productId: string; batchId: string; moves: LineRoll[]},
  sign: 1 | -1,
): Change[] {
  const occurredAt = getOccurredAt(context, reference.businessDate);
  return moves.map(({rollId, quantity}) =>
    buildCreation('stockMove', {
      id: createId(),
      ...reference,
      productId,
      batchId,
      rollId,
      quantity: sign * quantity,
      occurredAt,
    }),
  );
}

/** It is its own mutation, because later documents use the batch even if this document is rejected. */
async function createBackorderBatch(
  context: CommandContext,
  {productId, colour}: StockLine,
): Promise<string> {
  const id = createId();
  await commitMutation(context, 'createBatch', [
    buildCreation('batch', {
      id,
      productId,
      colour,
      source: 'adjustment',
      receivedDate: context.today,
    }),
  ]);
  return id;
}

/** Chooses the batches and rolls of each outbound line. Throws `insufficientStock` unless `allowNegativeStock`. */
export async function allocateOutboundLines(
  context: CommandContext,
  lines: StockLine[],
  {
    stocks,
    allowNegativeStock,
  }: {stocks: ProductStock<Product>[]; allowNegativeStock: boolean},
): Promise<BatchAllocation[][]> {
  const products = Object.fromEntries(
    stocks.map(({product}) => [product.id, product]),
  );
  const backorderBatchIds: Record<string, string> = {};
  const partsByLine: BatchAllocation[][] = [];
  for (const [index, {parts, isShort, availableQuantity}] of allocateStock(
    lines,
    stocks,
  ).entries()) {
    const line = lines[index];
    const product = products[line.productId];
    const requested = requireStockQuantity(line, product);
    if (isShort && !allowNegativeStock) {
      const code =
        requested > availableQuantity ? 'insufficientStock' : 'rollUnavailable';
      throw new AppError(code, {
        product: product.name,
        unit: product.unit,
        productId: product.id,
        category: product.category,
        requested,
        available: availableQuantity,
      });
    }
    const colourKey = line.productId + line.colour;
    if (parts.some(part => part.batchId === null)) {
      backorderBatchIds[colourKey] ??= await createBackorderBatch(
        context,
        line,
      );
    }
    partsByLine.push(
      parts.map(part => ({
        ...part,
        batchId: part.batchId ?? backorderBatchIds[colourKey],
      })),
    );
  }
  return partsByLine;
}

/**
 * Receives `line` into its `batchId`, else into the colour's backorder batch, else into a new batch. Each listed roll
 * without an id becomes a tracked roll. `earlierPostings` are those of the same document, which is not committed yet.
 */
export async function buildInboundPosting(
  context: CommandContext,
  reference: LineReference,
  line: StockLine & {source: Batch['source']},
  earlierPostings: InboundPosting[] = [],
): Promise<InboundPosting> {
  const {productId, colour, batchNumber, source} = line;
  const {product, batches} = await getProductStock(context, productId);
  const stockQuantity = requireStockQuantity(line, product);
  const backorderBatch = findBackorderBatch(
    batches.filter(
      batch => !earlierPostings.some(posting => posting.batchId === batch.id),
    ),
    colour,
    batchNumber,
  );
  const batchId = line.batchId ?? backorderBatch?.id ?? createId();

  const changes: Change[] = [];
  if (!line.batchId) {
    changes.push(
      backorderBatch
        ? buildUpdate('batch', backorderBatch, {batchNumber})
        : buildCreation('batch', {
            id: batchId,
            productId,
            colour,
            batchNumber,
            source,
            receivedDate: reference.businessDate,
          }),
    );
  }
  const earlierRolls = earlierPostings.flatMap(posting =>
    posting.batchId === batchId ? posting.rolls : [],
  );
  let rollNumber =
    earlierRolls.length +
    (await context.db.$count(rollTable, eq(rollTable.batchId, batchId)));
  const rolls = line.rolls.map(roll => {
    const rollId = roll.rollId ?? createId();
    if (!roll.rollId) {
      changes.push(
        buildCreation('roll', {id: rollId, batchId, rollNumber: ++rollNumber}),
      );
    }
    return {...roll, rollId};
  });
  const rollStockQuantities = splitProportionally(
    stockQuantity,
    rolls.map(roll => roll.quantity),
  );
  const moves =
    rolls.length > 0
      ? rolls.map(({rollId}, index) => ({
          rollId,
          quantity: rollStockQuantities[index],
        }))
      : [{rollId: null, quantity: stockQuantity}];
  return {
    batchId,
    stockQuantity,
    rolls,
    changes: [
      ...changes,
      ...buildStockMoves(context, reference, {productId, batchId, moves}, 1),
    ],
  };
}
