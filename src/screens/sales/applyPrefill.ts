import {createStockLineValues} from '../../components';
import type {Product} from '../../database/schema/catalogue';
import type {LengthUnit, Unit} from '../../domain/enums';
import type {
  DoubtfulOrderField,
  LinePrefill,
  OrderPrefill,
} from '../../domain/orderPrefill';
import {
  FULL_BILLING_BASIS_POINTS,
  chooseLineUnit,
  getUnitMode,
} from '../../domain/salesOrder';
import {sumQuantities} from '../../domain/stockAllocation';
import {removeDuplicates} from '../../utils/collections';
import {PERCENT_SCALE, type Scales} from '../../utils/scales';
import {formatFieldValue} from '../../utils/validation';
import type {OrderValues} from './order.validation';
import type {OrderLineValues} from './orderLine.validation';

interface PrefillOptions {
  /** The products that the prefill's lines name. */
  products: Product[];
  lengthUnit: LengthUnit;
  scales: Scales;
}

function createLineValues(
  line: LinePrefill,
  unit: Unit,
  colour: string,
  scales: Scales,
): OrderLineValues {
  const formatQuantity = (quantity?: number | null): string =>
    formatFieldValue(quantity || null, scales.quantity);
  const rolls = line.rolls ?? [];
  const unitPrice = formatFieldValue(
    line.unitPrice,
    scales.unitPrice,
    scales.money,
  );
  return {
    ...createStockLineValues({id: line.productId, unit}, colour),
    batchId: line.batchId ?? null,
    rolls,
    quantity: formatQuantity(sumQuantities(rolls) || line.quantity),
    stockQuantity: formatQuantity(line.stockQuantity),
    unitPrice,
    isPriceTyped: unitPrice !== '',
    rollCount: formatFieldValue(line.rollCount || null, 0),
    rollDeduction: formatQuantity(line.rollDeduction),
    billingBasisPoints:
      line.billingBasisPoints === FULL_BILLING_BASIS_POINTS
        ? ''
        : formatFieldValue(line.billingBasisPoints, PERCENT_SCALE),
    billingAdjustment: formatQuantity(line.billingAdjustment),
    isSample: line.isSample ?? false,
    doubtfulFields: line.doubtfulFields ?? [],
  };
}

/**
 * Appends the lines of `prefill` to `values`, and fills the fields that are blank. It overwrites nothing: a customer or
 * paid amount that `prefill` contradicts stays, and is marked as doubtful.
 */
export function applyPrefill(
  values: OrderValues,
  prefill: OrderPrefill,
  {products, lengthUnit, scales}: PrefillOptions,
): OrderValues {
  const formatAmount = (amount?: number): string =>
    formatFieldValue(amount || null, scales.money, scales.money);
  const chosenMode = values.isModeChosen ? values.mode : null;
  const newLines = (prefill.lines ?? []).map(line => {
    const product = products.find(({id}) => id === line.productId);
    const unit =
      line.unit ??
      (product ? chooseLineUnit(product, chosenMode, lengthUnit) : lengthUnit);
    const isColourGuessed =
      line.colour === null && (product?.colours.length ?? 0) > 1;
    return createLineValues(
      isColourGuessed
        ? {
            ...line,
            doubtfulFields: removeDuplicates([
              ...(line.doubtfulFields ?? []),
              'colour',
            ]),
          }
        : line,
      unit,
      line.colour ?? product?.colours[0] ?? '',
      scales,
    );
  });
  const setsMode =
    !values.isModeChosen && values.lines.length === 0 && newLines.length > 0;

  const proposedValues = {
    customerId: prefill.customerId === undefined ? '' : prefill.customerId,
    paidAmount: formatAmount(prefill.paidAmount),
  };
  const isContradicted = (field: DoubtfulOrderField): boolean =>
    values[field] !== '' &&
    proposedValues[field] !== '' &&
    values[field] !== proposedValues[field];
  return {
    ...values,
    customerId:
      values.customerId === '' ? proposedValues.customerId : values.customerId,
    mode: setsMode
      ? (prefill.mode ?? getUnitMode(newLines[0].unit))
      : values.mode,
    lines: [...values.lines, ...newLines],
    discount: values.discount || formatAmount(prefill.discount),
    otherCharges: values.otherCharges || formatAmount(prefill.otherCharges),
    paidAmount: values.paidAmount || proposedValues.paidAmount,
    paymentMethod:
      values.paidAmount === ''
        ? (prefill.paymentMethod ?? values.paymentMethod)
        : values.paymentMethod,
    note: values.note || (prefill.note ?? ''),
    doubtfulFields: removeDuplicates([
      ...values.doubtfulFields,
      ...(prefill.doubtfulFields ?? []),
      ...(['customerId', 'paidAmount'] as const).filter(isContradicted),
    ]),
  };
}
