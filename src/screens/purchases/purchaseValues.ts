// The initial values of the purchase form and of the receipt form.
import {v7 as createId} from 'uuid';
import type {PurchasesRoutes} from '../../../models/navigation/purchases';
import {createStockLineValues} from '../../components';
import type {Product} from '../../database/schema/catalogue';
import type {BusinessDate} from '../../domain/dates';
import type {Quantity, UnitPrice} from '../../domain/numbers';
import {convertQuantity} from '../../domain/units';
import type {
  PurchaseDetails,
  PurchaseLineDetails,
} from '../../services/purchases/purchaseDetails.service';
import type {Scales} from '../../utils/scales';
import {formatFieldValue} from '../../utils/validation';
import type {PurchaseLineValues, PurchaseValues} from './purchase.validation';

interface LineFields {
  colour: string;
  quantity?: Quantity;
  unitPrice?: UnitPrice | null;
}

export function createLineValues(
  product: Product,
  {colour, quantity, unitPrice = null}: LineFields,
  scales: Scales,
): PurchaseLineValues {
  return {
    ...createStockLineValues(product, colour),
    purchaseLineId: '',
    quantity: formatFieldValue(quantity, scales.quantity),
    unitPrice: formatFieldValue(unitPrice, scales.unitPrice, scales.money),
    isPriceTyped: unitPrice !== null,
  };
}

/** A line for `quantity` of an ordered line, or a blank one. */
export function copyOrderedLine(
  line: PurchaseLineDetails,
  scales: Scales,
  quantity?: Quantity,
): PurchaseLineValues {
  return {
    ...createLineValues(line.product, {...line, quantity}, scales),
    purchaseLineId: line.id,
    unit: line.unit,
  };
}

/** Blank unless the stock quantity of `line` was typed over its conversion. */
function formatTypedStockQuantity(
  {product, unit, quantity, stockQuantity}: PurchaseLineDetails,
  scales: Scales,
): string {
  return convertQuantity(quantity, unit, product.unit, product) ===
    stockQuantity
    ? ''
    : formatFieldValue(stockQuantity, scales.quantity);
}

function createBlankValues(today: BusinessDate): PurchaseValues {
  return {
    id: createId(),
    supplierId: '',
    state: 'ordered',
    lines: [],
    businessDate: today,
    expectedDate: null,
    paidAmount: '',
    paymentMethod: 'bank',
    note: '',
  };
}

export function createPurchaseValues(
  {supplierId = '', lines = []}: NonNullable<PurchasesRoutes['PurchaseForm']>,
  products: Product[],
  {today, scales}: {today: BusinessDate; scales: Scales},
): PurchaseValues {
  return {
    ...createBlankValues(today),
    supplierId,
    lines: lines.flatMap(line => {
      const product = products.find(({id}) => id === line.productId);
      return product ? createLineValues(product, line, scales) : [];
    }),
  };
}

export function createEditValues(
  {order, lines}: PurchaseDetails,
  scales: Scales,
): PurchaseValues {
  const {id, supplierId, businessDate, expectedDate, note} = order;
  return {
    ...createBlankValues(businessDate),
    id,
    supplierId,
    expectedDate,
    note,
    lines: lines.map(line => ({
      ...copyOrderedLine(line, scales, line.quantity),
      stockQuantity: formatTypedStockQuantity(line, scales),
    })),
  };
}

export function createReceiptValues(
  {order, lines}: PurchaseDetails,
  {today, scales}: {today: BusinessDate; scales: Scales},
): PurchaseValues {
  return {
    ...createBlankValues(today),
    supplierId: order.supplierId,
    state: 'received',
    lines: lines
      .filter(line => line.outstanding.quantity > 0)
      .map(line => copyOrderedLine(line, scales, line.outstanding.quantity)),
  };
}
