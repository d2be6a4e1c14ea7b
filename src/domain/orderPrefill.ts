import {groupBy, sumBy} from '../utils/collections';
import type {PaymentMethod} from './enums';
import type {Money} from './numbers';
import {type OrderContent, type SalesLineInput} from './salesOrder';
import {sumQuantities} from './stockAllocation';
import {type StockProduct, getStockQuantity} from './stockLine';

export type DoubtfulLineField =
  'productId' | 'colour' | 'quantity' | 'unit' | 'unitPrice';
export type DoubtfulOrderField = 'customerId' | 'paidAmount';

/** A field that is absent or null takes the default of a new line. */
export type LinePrefill = {
  [Field in keyof SalesLineInput]?: SalesLineInput[Field] | null;
} & {
  productId: string;
  /** The form marks these until the user edits or confirms them. */
  doubtfulFields?: DoubtfulLineField[];
};

/** The values, in stored units, that the order form starts from or appends. */
export interface OrderPrefill extends Partial<Omit<OrderContent, 'lines'>> {
  /** The id of the draft to continue. */
  id?: string;
  /** Null is a walk-in customer. */
  customerId?: string | null;
  lines?: LinePrefill[];
  paidAmount?: Money;
  paymentMethod?: PaymentMethod;
  doubtfulFields?: DoubtfulOrderField[];
}

/** Orders the goods of the posted `lines` again: their batches and rolls are dropped, and lines that differ only in those are joined. */
export function buildRepeatedLines(lines: SalesLineInput[]): LinePrefill[] {
  const getTerms = (line: SalesLineInput): LinePrefill => ({
    productId: line.productId,
    colour: line.colour,
    unit: line.unit,
    unitPrice: line.unitPrice,
    rollDeduction: line.rollDeduction,
    billingBasisPoints: line.billingBasisPoints,
    isSample: line.isSample,
  });
  const groups = groupBy(lines, line => JSON.stringify(getTerms(line)));
  return [...groups.values()].map(group => ({
    ...getTerms(group[0]),
    quantity: sumQuantities(group),
    rollCount: group[0].rollDeduction
      ? sumBy(group, line => line.rollCount ?? 0)
      : null,
  }));
}

/** Returns the input that bills the same as the posted `line`. */
export function buildCopiedLine(
  line: SalesLineInput,
  product: StockProduct,
): SalesLineInput {
  const convertedQuantity = getStockQuantity(
    {...line, stockQuantity: null},
    product,
  );
  return {
    ...line,
    // A converted stock quantity must follow a corrected quantity, so only a measured one is copied.
    stockQuantity:
      line.stockQuantity === convertedQuantity ? null : line.stockQuantity,
    // A roll list would override a typed roll count that differs from it.
    rolls: line.rolls.length === line.rollCount ? line.rolls : [],
  };
}
