import {sumBy} from '../utils/collections';
import type {Unit} from './enums';
import {
  type Money,
  type Quantity,
  type UnitPrice,
  calculateLineAmount,
  multiplyAndDivide,
} from './numbers';
import {type FabricMeasurements, convertQuantity} from './units';

export const FEE_BASES = ['perOutputUnit', 'perInputUnit', 'lumpSum'] as const;
export type FeeBasis = (typeof FEE_BASES)[number];

export const EXTRA_CATEGORIES = ['freight', 'packaging', 'other'] as const;
export type ExtraCategory = (typeof EXTRA_CATEGORIES)[number];

export const PROCESSING_STATES = [
  'draft',
  'sent',
  'inProcess',
  'partReceived',
  'completed',
  'cancelled',
] as const;
export type ProcessingState = (typeof PROCESSING_STATES)[number];

/** The states in which cloth is at the processor. */
export const OPEN_STATES: ProcessingState[] = [
  'sent',
  'inProcess',
  'partReceived',
];

const COMPLETION_PERCENT = 98;

const STATES_BY_OPERATION = {
  edit: ['draft'],
  start: ['sent'],
  changeTerms: ['sent', 'inProcess'],
  receive: [...OPEN_STATES, 'completed'],
  addExtra: [...OPEN_STATES, 'completed'],
  returnInput: [...OPEN_STATES, 'completed'],
  close: ['partReceived'],
  cancel: ['draft', 'sent', 'inProcess'],
} satisfies Record<string, ProcessingState[]>;
export type ProcessingOperation = keyof typeof STATES_BY_OPERATION;

export interface ProcessingTerms {
  /** In the output product's unit. */
  expectedQuantity: Quantity;
  feeBasis: FeeBasis;
  feeRate: UnitPrice;
  lumpSumFee: Money;
}

export interface ProcessingTotals {
  /** Sent, less the unused input that came back. */
  inputQuantity: Quantity;
  /** Incoming goods, less processing returns. */
  receivedQuantity: Quantity;
  /** Charged, less what processing returns credited. */
  netFee: Money;
  /** The credit for returned goods that no later lot has replaced. */
  standingCredit: Money;
}

export function isOperationAllowed(
  state: ProcessingState,
  operation: ProcessingOperation,
): boolean {
  const states: ProcessingState[] = STATES_BY_OPERATION[operation];
  return states.includes(state);
}

function isOutputComplete(
  receivedQuantity: Quantity,
  expectedQuantity: Quantity,
): boolean {
  return receivedQuantity * 100 >= expectedQuantity * COMPLETION_PERCENT;
}

export function deriveProcessingState(
  order: {
    state: 'draft' | 'sent' | 'inProcess' | 'closed' | 'cancelled';
    expectedQuantity: Quantity;
  },
  receivedQuantity: Quantity,
): ProcessingState {
  if (order.state === 'draft' || order.state === 'cancelled') {
    return order.state;
  }
  if (
    order.state === 'closed' ||
    isOutputComplete(receivedQuantity, order.expectedQuantity)
  ) {
    return 'completed';
  }
  return receivedQuantity > 0 ? 'partReceived' : order.state;
}

/** The fee of the whole order, once `receivedQuantity` is its final output. */
export function calculateTotalFee(
  {feeBasis, feeRate, lumpSumFee}: ProcessingTerms,
  {
    inputQuantity,
    receivedQuantity,
  }: Pick<ProcessingTotals, 'inputQuantity' | 'receivedQuantity'>,
): Money {
  if (feeBasis === 'lumpSum') {
    return lumpSumFee;
  }
  return calculateLineAmount(
    feeBasis === 'perInputUnit' ? inputQuantity : receivedQuantity,
    feeRate,
  );
}

/** The fee that a lot of `quantity` makes payable. The lot that completes the order carries the rest of a fixed fee. */
export function calculateLotFee(
  terms: ProcessingTerms,
  totals: ProcessingTotals,
  quantity: Quantity,
): Money {
  if (terms.feeBasis === 'perOutputUnit') {
    return calculateLineAmount(quantity, terms.feeRate);
  }
  const totalFee = calculateTotalFee(terms, totals);
  const receivedQuantity = totals.receivedQuantity + quantity;
  const payableFee = isOutputComplete(receivedQuantity, terms.expectedQuantity)
    ? totalFee
    : multiplyAndDivide(totalFee, receivedQuantity, terms.expectedQuantity);
  return Math.max(0, payableFee - totals.netFee);
}

/** The signed amount that settles the fee of a completed order. It neither repeats nor cancels a return's credit. */
export function calculateClosingFee(
  terms: ProcessingTerms,
  totals: ProcessingTotals,
): Money {
  if (terms.feeBasis === 'perOutputUnit') {
    return 0;
  }
  const unchargedFee = calculateTotalFee(terms, totals) - totals.netFee;
  return unchargedFee < 0
    ? unchargedFee
    : Math.max(0, unchargedFee - totals.standingCredit);
}

interface MeasuredGoods {
  product: FabricMeasurements & {unit: Unit};
  quantity: Quantity;
}

/** Estimates the part of an open order's `input` that has not come back as output, to a tenth of a unit or a whole piece. */
export function estimateInputAtProcessor(
  {product, quantity}: MeasuredGoods,
  receivedQuantity: Quantity,
  expectedQuantity: Quantity,
): Quantity {
  const precision = product.unit === 'pcs' ? 1000 : 100;
  const usedQuantity =
    precision *
    multiplyAndDivide(quantity, receivedQuantity, expectedQuantity * precision);
  return Math.max(0, quantity - usedQuantity);
}

/**
 * Returns the share of the input that was lost, which is negative when the cloth gained. It compares weights when either
 * side is in kg, and is null when the units do not convert.
 */
export function calculateShrinkage(
  inputs: MeasuredGoods[],
  output: MeasuredGoods,
): number | null {
  const allGoods = [output, ...inputs];
  const commonUnit = allGoods.some(goods => goods.product.unit === 'kg')
    ? 'kg'
    : output.product.unit;
  const [outputQuantity, ...inputQuantities] = allGoods.map(
    ({product, quantity}) =>
      convertQuantity(quantity, product.unit, commonUnit, product),
  );
  const inputQuantity = sumBy(inputQuantities, quantity => quantity ?? 0);
  return outputQuantity === null ||
    inputQuantities.includes(null) ||
    inputQuantity === 0
    ? null
    : (inputQuantity - outputQuantity) / inputQuantity;
}
