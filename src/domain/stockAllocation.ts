import {groupBy, sumBy} from '../utils/collections';
import {findSmallestCovering, suggestBatches} from './batchSuggestion';
import {type Quantity, splitProportionally} from './numbers';
import type {LineRoll} from './rolls';
import {
  type BatchStock,
  type RollStock,
  type StockLine,
  type StockProduct,
  findBackorderBatch,
  getStockQuantity,
} from './stockLine';

export interface ProductStock<Product extends StockProduct = StockProduct> {
  product: Product;
  /** The batches whose quantity is not 0, oldest first. */
  batches: BatchStock[];
  /** The batches that the customer took last, one per colour. */
  previousBatchIds?: string[];
}

/** The share of a line that one batch supplies. */
export interface AllocationPart {
  /** Null when the goods are not in stock and no backorder batch exists yet. */
  batchId: string | null;
  /** In the line's unit. */
  quantity: Quantity;
  /** In the line's unit. */
  rolls: LineRoll[];
  stockQuantity: Quantity;
  /** The positive quantities to remove, in the product's unit. */
  moves: LineRoll[];
}

export interface LineAllocation {
  parts: AllocationPart[];
  /** What the line could take after the lines before it, in the product's unit. */
  availableQuantity: Quantity;
  isShort: boolean;
}

/** A listed roll, or the share of an unlisted quantity that one batch supplies. */
interface Withdrawal {
  batch: BatchStock | undefined;
  moves: LineRoll[];
  isShort: boolean;
}

function withdrawFromRoll(
  batch: BatchStock,
  roll: RollStock,
  quantity: Quantity,
): Withdrawal {
  roll.quantity -= quantity;
  batch.quantity -= quantity;
  return {
    batch,
    moves: [{rollId: roll.id, quantity}],
    isShort: roll.quantity < 0 || batch.quantity < 0,
  };
}

/** Takes whole rolls in order until one roll covers the rest, and cuts the smallest that does. */
function withdrawFromBatch(
  batch: BatchStock | undefined,
  quantity: Quantity,
): Withdrawal {
  const moves: LineRoll[] = [];
  let remainingQuantity = quantity;
  while (remainingQuantity > 0) {
    const rolls =
      batch?.rolls.filter(candidate => candidate.quantity > 0) ?? [];
    const roll = findSmallestCovering(rolls, remainingQuantity) ?? rolls.at(0);
    const movedQuantity = Math.min(
      roll?.quantity ?? Infinity,
      remainingQuantity,
    );
    moves.push({rollId: roll?.id ?? null, quantity: movedQuantity});
    remainingQuantity -= movedQuantity;
    if (roll) {
      roll.quantity -= movedQuantity;
    }
  }
  if (batch) {
    batch.quantity -= quantity;
  }
  return {batch, moves, isShort: !batch || batch.quantity < 0};
}

/** Takes the picked roll, or a tracked roll of the typed length, or that length from the first batch that has it. */
function withdrawListedRoll(
  batches: BatchStock[],
  overflowBatch: BatchStock | undefined,
  {rollId, quantity}: LineRoll,
): Withdrawal {
  for (const batch of batches) {
    const roll = batch.rolls.find(candidate =>
      rollId ? candidate.id === rollId : candidate.quantity === quantity,
    );
    if (roll) {
      return withdrawFromRoll(batch, roll, quantity);
    }
  }
  const withdrawal = withdrawFromBatch(
    batches.find(batch => batch.quantity >= quantity) ?? overflowBatch,
    quantity,
  );
  const isPickedRollMissing = rollId !== null;
  return {...withdrawal, isShort: withdrawal.isShort || isPickedRollMissing};
}

function withdrawQuantity(
  batches: BatchStock[],
  overflowBatch: BatchStock | undefined,
  quantity: Quantity,
): Withdrawal[] {
  const withdrawals: Withdrawal[] = [];
  let remainingQuantity = quantity;
  for (const batch of batches) {
    const batchQuantity = Math.min(batch.quantity, remainingQuantity);
    if (batchQuantity > 0) {
      withdrawals.push(withdrawFromBatch(batch, batchQuantity));
      remainingQuantity -= batchQuantity;
    }
  }
  return remainingQuantity > 0
    ? [...withdrawals, withdrawFromBatch(overflowBatch, remainingQuantity)]
    : withdrawals;
}

export function sumQuantities(
  items: readonly {quantity: Quantity}[],
): Quantity {
  return sumBy(items, item => item.quantity);
}

/** Returns the rolls to print for `withdrawal`, whose share of the line is `quantity` in the line's unit. */
function listPrintedRolls(
  line: StockLine,
  {moves}: Withdrawal,
  quantity: Quantity,
): LineRoll[] {
  if (line.rolls.length > 0) {
    return [{rollId: moves.length === 1 ? moves[0].rollId : null, quantity}];
  }
  const quantities = splitProportionally(
    quantity,
    moves.map(move => move.quantity),
  );
  const rolls = moves.map((move, index) => ({
    rollId: move.rollId,
    quantity: quantities[index],
  }));
  return moves.some(move => move.rollId)
    ? rolls.filter(roll => roll.quantity > 0)
    : [];
}

function groupIntoParts(
  line: StockLine,
  withdrawals: Withdrawal[],
): AllocationPart[] {
  const quantities =
    line.rolls.length > 0
      ? line.rolls.map(roll => roll.quantity)
      : splitProportionally(
          line.quantity,
          withdrawals.map(withdrawal => sumQuantities(withdrawal.moves)),
        );
  const shares = withdrawals.map((withdrawal, index) => ({
    ...withdrawal,
    quantity: quantities[index],
  }));
  return [...groupBy(shares, share => share.batch?.id ?? null)].map(
    ([batchId, batchShares]) => {
      const moves = batchShares.flatMap(share => share.moves);
      return {
        batchId,
        quantity: sumQuantities(batchShares),
        rolls: batchShares.flatMap(share =>
          listPrintedRolls(line, share, share.quantity),
        ),
        stockQuantity: sumQuantities(moves),
        moves,
      };
    },
  );
}

/** Subtracts the line from the batches and rolls in `stock`. */
function allocateLine(
  line: StockLine,
  {product, batches, previousBatchIds = []}: ProductStock,
): LineAllocation {
  const stockQuantity = getStockQuantity(line, product) ?? 0;
  const candidates = batches.filter(batch =>
    line.batchId ? batch.id === line.batchId : batch.colour === line.colour,
  );
  const availableQuantity = Math.max(0, sumQuantities(candidates));
  const previousBatch = candidates.find(batch =>
    previousBatchIds.includes(batch.id),
  );
  const suggestedBatches = suggestBatches(
    candidates,
    stockQuantity,
    previousBatch?.id ?? null,
  );
  const overflowBatch = line.batchId
    ? candidates.at(0)
    : findBackorderBatch(candidates, line.colour);

  const rollStockQuantities = splitProportionally(
    stockQuantity,
    line.rolls.map(roll => roll.quantity),
  );
  const withdrawals =
    line.rolls.length > 0
      ? line.rolls.map(({rollId}, index) =>
          withdrawListedRoll(
            [...suggestedBatches, ...candidates],
            overflowBatch,
            {rollId, quantity: rollStockQuantities[index]},
          ),
        )
      : withdrawQuantity(suggestedBatches, overflowBatch, stockQuantity);
  return {
    parts: groupIntoParts(line, withdrawals).map(part => ({
      ...part,
      batchId: part.batchId ?? line.batchId,
    })),
    availableQuantity,
    isShort:
      stockQuantity > availableQuantity ||
      withdrawals.some(withdrawal => withdrawal.isShort),
  };
}

function copyStock(stock: ProductStock): ProductStock {
  return {
    ...stock,
    batches: stock.batches.map(batch => ({
      ...batch,
      rolls: batch.rolls.map(roll => ({...roll})),
    })),
  };
}

/** Chooses the batches and rolls for each outbound line. A line cannot take what an earlier line took. */
export function allocateStock(
  lines: StockLine[],
  stocks: ProductStock[],
): LineAllocation[] {
  return allocateLoadedLines(lines, stocks).map((allocatedLine, index) => {
    if (!allocatedLine) {
      throw new RangeError(
        `stocks must include product ${lines[index].productId}`,
      );
    }
    return allocatedLine.allocation;
  });
}

export interface AllocatedLine<Stock extends ProductStock> {
  stock: Stock;
  allocation: LineAllocation;
}

/** Like `allocateStock` for a form, in which a line is undefined until its product is among `stocks`. */
export function allocateLoadedLines<Stock extends ProductStock>(
  lines: StockLine[],
  stocks: Stock[],
): (AllocatedLine<Stock> | undefined)[] {
  const stocksById = new Map(
    stocks.map(stock => [
      stock.product.id,
      {stock, remainingStock: copyStock(stock)},
    ]),
  );
  return lines.map(line => {
    const entry = stocksById.get(line.productId);
    return (
      entry && {
        stock: entry.stock,
        allocation: allocateLine(line, entry.remainingStock),
      }
    );
  });
}
