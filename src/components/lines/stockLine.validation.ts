import {v7 as createId} from 'uuid';
import * as v from 'valibot';
import {UNITS, type Unit} from '../../domain/enums';
import type {LineRoll} from '../../domain/rolls';
import {sumQuantities} from '../../domain/stockAllocation';
import type {StockLine} from '../../domain/stockLine';
import {parseDecimal} from '../../utils/decimal';
import {QUANTITY_SCALE} from '../../utils/scales';
import {
  createDecimalSchema,
  createOptionalDecimalSchema,
  formatFieldValue,
  textSchema,
} from '../../utils/validation';

export const rollListSchema = v.array(
  v.object({rollId: v.nullable(v.string()), quantity: v.number()}),
);

/** A document's line schema spreads these entries, and adds its own. The output is a `StockLine`. */
export const stockLineSchema = v.object({
  key: v.string(),
  productId: v.string(),
  colour: textSchema,
  batchId: v.nullable(v.string()),
  batchNumber: textSchema,
  unit: v.picklist(UNITS),
  quantity: createDecimalSchema(QUANTITY_SCALE, 'positive'),
  stockQuantity: createOptionalDecimalSchema(QUANTITY_SCALE, 'positive'),
  rolls: rollListSchema,
});

/** A `StockLine` as it is typed. */
export type StockLineValues = v.InferInput<typeof stockLineSchema>;

export function createStockLineValues(
  product: {id: string; unit: Unit},
  colour: string,
): StockLineValues {
  return {
    key: createId(),
    productId: product.id,
    colour,
    batchId: null,
    batchNumber: '',
    unit: product.unit,
    quantity: '',
    stockQuantity: '',
    rolls: [],
  };
}

/** The fields of a line that consists of `rolls`. */
export function createRollValues(
  rolls: LineRoll[],
): Pick<StockLineValues, 'rolls' | 'quantity'> {
  return {
    rolls,
    quantity: formatFieldValue(sumQuantities(rolls) || null, QUANTITY_SCALE),
  };
}

/** Parses `text` for a live total: what is not yet a valid unsigned number counts as 0. */
export function parsePartialDecimal(text: string, scale: number): number {
  return text === '' ? 0 : Math.max(0, parseDecimal(text, scale) ?? 0);
}

/** Reads a line that is still being typed, for live totals and stock checks. */
export function parsePartialLine(values: StockLineValues): StockLine {
  return {
    ...values,
    quantity: parsePartialDecimal(values.quantity, QUANTITY_SCALE),
    stockQuantity:
      parsePartialDecimal(values.stockQuantity, QUANTITY_SCALE) || null,
  };
}
