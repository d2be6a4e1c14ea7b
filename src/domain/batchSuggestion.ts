import type {Quantity} from './numbers';

interface Stocked {
  id: string;
  quantity: Quantity;
}

export function findSmallestCovering<Item extends {quantity: Quantity}>(
  items: Item[],
  quantity: Quantity,
): Item | undefined {
  return items
    .filter(item => item.quantity >= quantity)
    .sort((first, second) => first.quantity - second.quantity)[0];
}

/**
 * Returns the batches to take `quantity` from, in order: `previousBatchId` if it covers the quantity, else the smallest
 * batch that does, else every batch in stock, largest first.
 */
export function suggestBatches<Batch extends Stocked>(
  batches: Batch[],
  quantity: Quantity,
  previousBatchId: string | null,
): Batch[] {
  const batchesInStock = batches.filter(batch => batch.quantity > 0);
  const coveringBatch =
    batchesInStock.find(
      batch => batch.id === previousBatchId && batch.quantity >= quantity,
    ) ?? findSmallestCovering(batchesInStock, quantity);
  return coveringBatch
    ? [coveringBatch]
    : batchesInStock.sort((first, second) => second.quantity - first.quantity);
}
