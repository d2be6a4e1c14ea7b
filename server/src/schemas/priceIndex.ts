import * as v from 'valibot';
import {UNITS} from './enums.js';
import {
  currencySchema,
  dateSchema,
  nameSchema,
  unitPriceSchema,
} from './primitives.js';

export const pricePointSchema = v.object({
  source: nameSchema,
  category: nameSchema,
  unit: v.picklist(UNITS),
  currency: currencySchema,
  date: dateSchema,
  /** Hundredths of a minor unit of `currency`. */
  price: v.pipe(unitPriceSchema, v.minValue(1, 'must be positive')),
});
export type PricePoint = v.InferOutput<typeof pricePointSchema>;

const priceSeriesSchema = v.object({
  id: v.string(),
  kind: v.picklist(['shopMedian', 'imported', 'sample']),
  ...v.omit(pricePointSchema, ['date', 'price']).entries,
  isSample: v.boolean(),
  /** Oldest first. A weekly median has the date of its Monday. */
  points: v.array(v.pick(pricePointSchema, ['date', 'price'])),
});
export type PriceSeries = v.InferOutput<typeof priceSeriesSchema>;

export const priceIndexSchema = v.object({series: v.array(priceSeriesSchema)});
