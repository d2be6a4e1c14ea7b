import {groupBy, sumBy} from '../utils/collections';
import {suggestBatches} from './batchSuggestion';
import {type Quantity, splitIntoPositiveShares} from './numbers';
import type {LineRoll} from './rolls';
import {
  type BatchStock,
  type StockLine,
  type StockProduct,
  findBackorderBatch,
  getStockQuantity,
} from './stockLine';
import {
  type Withdrawal,
  withdrawListedRoll,
  withdrawQuantity,
} from './stockWithdrawal';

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

export function sumQuantities(
  items: readonly {quantity: Quantity}[],
): Quantity {
  return sumBy(items, item => item.quantity);
}

/** Returns the rolls to print for the `shares` of one batch, whose quantities are in the line's unit. */
function listPrintedRolls(
  line: StockLine,
  shares: (Withdrawal & {quantity: Quantity})[],
): LineRoll[] {
  if (line.rolls.length > 0) {
    return shares.map(({moves, quantity}) => ({
      rollId: moves.length === 1 ? moves[0].rollId : null,
      quantity,
    }));
  }
  const moves = shares.flatMap(share => share.moves);
  const quantities = splitIntoPositiveShares(
    sumQuantities(shares),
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
      : splitIntoPositiveShares(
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
        rolls: listPrintedRolls(line, batchShares),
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

  const rollStockQuantities = splitIntoPositiveShares(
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

/** Lists the colours that `allocations` take from several batches. Stock without any batch number has no dye lots to mix. */
export function listMixedColours(
  {batches}: ProductStock,
  allocations: LineAllocation[],
): string[] {
  const batchIds = new Set(
    allocations.flatMap(({parts}) => parts.map(part => part.batchId)),
  );
  const usedBatches = batches.filter(batch => batchIds.has(batch.id));
  return [...groupBy(usedBatches, batch => batch.colour)]
    .filter(
      ([, group]) =>
        group.length > 1 && group.some(batch => batch.batchNumber !== ''),
    )
    .map(([colour]) => colour);
}
