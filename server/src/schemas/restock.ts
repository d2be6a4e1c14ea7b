import * as v from 'valibot';
import {
  dateSchema,
  dayCountSchema,
  positiveQuantitySchema,
  quantitySchema,
  unsignedQuantitySchema,
} from './primitives.js';

export const HISTORY_DAYS = 90;
export const MAX_ITEM_COUNT = 2000;
export const MAX_RESTOCK_BYTES = 5 * 1024 * 1024;

/** The caller's key for one product and colour. */
const itemIdSchema = v.pipe(v.string(), v.maxLength(300));

const restockItemSchema = v.object({
  id: itemIdSchema,
  /** Oldest first. A day on which returns exceed sales is negative. */
  dailySales: v.pipe(v.array(quantitySchema), v.length(HISTORY_DAYS)),
  stock: quantitySchema,
  onOrder: unsignedQuantitySchema,
  leadTimeDays: dayCountSchema,
});
export type RestockItem = v.InferOutput<typeof restockItemSchema>;

export const restockRequestSchema = v.object({
  today: dateSchema,
  items: v.pipe(v.array(restockItemSchema), v.maxLength(MAX_ITEM_COUNT)),
});

const suggestionSchema = v.object({
  id: itemIdSchema,
  quantity: positiveQuantitySchema,
  orderDate: dateSchema,
  /** The sum of `dailySales`. */
  soldQuantity: positiveQuantitySchema,
  expectedDailyDemand: positiveQuantitySchema,
  /** How long the stock and the open orders last at `expectedDailyDemand`. */
  daysOfCover: v.number(),
  /** `reorderLevel` covers `expectedDailyDemand` for the lead time and this many more days. */
  safetyDays: v.number(),
  /** An order is due when the stock and the open orders fall to this quantity. */
  reorderLevel: unsignedQuantitySchema,
  trend: v.picklist(['rising', 'steady', 'falling']),
});
export type RestockSuggestion = v.InferOutput<typeof suggestionSchema>;

export const restockResponseSchema = v.object({
  suggestions: v.array(suggestionSchema),
});
