import {findRecord} from '../../database/records';
import type {Customer} from '../../database/schema/parties';
import type {BusinessDate} from '../../domain/dates';
import type {PaymentMethod} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import type {Money} from '../../domain/numbers';
import {
  FULL_BILLING_BASIS_POINTS,
  type OrderContent,
  calculateBilledQuantity,
  calculateSalesLineAmount,
  isRollCountMissing,
} from '../../domain/salesOrder';
import {sumBy} from '../../utils/collections';
import type {QueryContext} from '../context';

export interface SalesOrderInput extends OrderContent {
  /** Chosen when the form opens, so that saving the same form twice posts once. A draft and its order share it. */
  id: string;
  /** Null for a walk-in customer. */
  customerId: string | null;
  businessDate?: BusinessDate;
  paidAmount: Money;
  paymentMethod: PaymentMethod;
}

export function validateOrderInput({
  lines,
  discount,
  otherCharges,
  paidAmount,
}: SalesOrderInput): void {
  if (lines.length === 0) {
    throw new AppError('noLines');
  }
  if (lines.some(line => !(line.quantity > 0))) {
    throw new AppError('mustBePositive');
  }
  if (
    lines.some(line => line.unitPrice < 0) ||
    Math.min(discount, otherCharges, paidAmount) < 0
  ) {
    throw new AppError('mustNotBeNegative');
  }
  if (lines.some(isRollCountMissing)) {
    throw new AppError('rollCountRequired');
  }
  if (lines.some(line => calculateBilledQuantity(line) < 0)) {
    throw new AppError('deductionExceedsQuantity');
  }
  if (discount > sumBy(lines, calculateSalesLineAmount)) {
    throw new AppError('discountExceedsLines', {field: 'discount'});
  }
}

/** Returns undefined for a walk-in customer. */
export async function getOrderCustomer(
  context: QueryContext,
  customerId: string | null,
): Promise<Customer | undefined> {
  if (customerId === null) {
    return undefined;
  }
  const customer = await findRecord(context, 'customer', customerId);
  if (!customer) {
    throw new AppError('customerRequired', {field: 'customerId'});
  }
  return customer;
}

/** Fills in every default, drops every other key and fixes the key order, so that equal orders have equal JSON. */
export function normalizeOrderContent({
  mode,
  lines,
  discount,
  otherCharges,
  note,
}: OrderContent): OrderContent {
  return {
    mode,
    discount,
    otherCharges,
    note,
    lines: lines.map(line => ({
      productId: line.productId,
      colour: line.colour,
      batchId: line.batchId,
      batchNumber: line.batchNumber,
      unit: line.unit,
      quantity: line.quantity,
      stockQuantity: line.stockQuantity,
      rolls: line.rolls.map(({rollId, quantity}) => ({rollId, quantity})),
      unitPrice: line.unitPrice,
      rollCount: line.rollCount ?? 0,
      rollDeduction: line.rollDeduction ?? 0,
      billingBasisPoints: line.billingBasisPoints ?? FULL_BILLING_BASIS_POINTS,
      billingAdjustment: line.billingAdjustment ?? 0,
      isSample: line.isSample ?? false,
    })),
  };
}
