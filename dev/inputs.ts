// Builders of service inputs for the demo shop, tests and benchmarks, in a currency with two minor digits.
import {v7 as createId} from 'uuid';
import type {Money, Quantity, UnitPrice} from '../src/domain/numbers';
import type {LineRoll} from '../src/domain/rolls';
import {sumQuantities} from '../src/domain/stockAllocation';
import type {StockLine} from '../src/domain/stockLine';
import type {SalesOrderInput} from '../src/services/sales/orderInput';

export const toMoney = (value: number): Money => Math.round(value * 100);
export const toQuantity = (value: number): Quantity => Math.round(value * 1000);
export const toUnitPrice = (value: number): UnitPrice =>
  Math.round(value * 10_000);

/** The `rolls` and `quantity` of a line with a typed roll list. */
export function buildRollList(lengths: number[]): {
  rolls: LineRoll[];
  quantity: Quantity;
} {
  const rolls = lengths.map(length => ({
    rollId: null,
    quantity: toQuantity(length),
  }));
  return {rolls, quantity: sumQuantities(rolls)};
}

export function buildStockLine<
  Fields extends Partial<StockLine> & Pick<StockLine, 'productId' | 'quantity'>,
>(fields: Fields): StockLine & Fields {
  return {
    colour: '',
    batchId: null,
    batchNumber: '',
    unit: 'm',
    stockQuantity: null,
    rolls: [],
    ...fields,
  };
}

export function buildOrderInput(
  fields: Partial<SalesOrderInput> &
    Pick<SalesOrderInput, 'customerId' | 'lines'>,
): SalesOrderInput {
  return {
    id: createId(),
    mode: 'woven',
    discount: 0,
    otherCharges: 0,
    paidAmount: 0,
    paymentMethod: 'cash',
    note: '',
    ...fields,
  };
}
