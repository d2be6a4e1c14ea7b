import type {BusinessDate} from './dates';
import type {Unit} from './enums';
import type {Quantity} from './numbers';
import type {LineRoll} from './rolls';
import {type FabricMeasurements, convertQuantity} from './units';

/** The goods on one line of any document. */
export interface StockLine {
  productId: string;
  colour: string;
  /** Null lets the app choose the batches to take from, or create the batch to receive into. */
  batchId: string | null;
  /** The number of the batch that an inbound line creates. */
  batchNumber: string;
  unit: Unit;
  /** In `unit`. It is the sum of `rolls` when there are any. */
  quantity: Quantity;
  /** Overrides the conversion of `quantity` to the product's unit. */
  stockQuantity: Quantity | null;
  /** In `unit`. */
  rolls: LineRoll[];
}

export interface StockProduct extends FabricMeasurements {
  id: string;
  unit: Unit;
}

export interface RollStock {
  id: string;
  rollNumber: number;
  quantity: Quantity;
}

export interface BatchStock {
  id: string;
  colour: string;
  batchNumber: string;
  receivedDate: BusinessDate;
  quantity: Quantity;
  /** The tracked rolls that are not used up. */
  rolls: RollStock[];
}

/** Returns the line's quantity in the product's unit, or null when the units do not convert and none was typed. */
export function getStockQuantity(
  line: StockLine,
  product: StockProduct,
): Quantity | null {
  if (line.unit === product.unit) {
    return line.quantity;
  }
  return (
    line.stockQuantity ??
    convertQuantity(line.quantity, line.unit, product.unit, product)
  );
}

/** Finds the batch that holds goods of `colour` sold before their receipt: the one with `batchNumber`, else the unnumbered one. */
export function findBackorderBatch(
  batches: BatchStock[],
  colour: string,
  batchNumber: string = '',
): BatchStock | undefined {
  const negativeBatches = batches.filter(
    batch => batch.colour === colour && batch.quantity < 0,
  );
  return (
    negativeBatches.find(batch => batch.batchNumber === batchNumber) ??
    negativeBatches.find(batch => batch.batchNumber === '')
  );
}
