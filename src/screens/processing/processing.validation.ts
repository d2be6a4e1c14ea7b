import {v7 as createId} from 'uuid';
import * as v from 'valibot';
import {type StockLineValues, stockLineSchema} from '../../components';
import type {ProcessingOrder} from '../../database/schema/processing';
import type {BusinessDate} from '../../domain/dates';
import {FEE_BASES, type FeeBasis} from '../../domain/processing';
import type {ValidatedForm} from '../../hooks/useValidatedForm';
import type {ProcessingOrderInput} from '../../services/processing/saveOrder.service';
import type {Scales} from '../../utils/scales';
import {
  createDecimalSchema,
  formatFieldValue,
  noteSchema,
  requiredTextSchema,
  textSchema,
} from '../../utils/validation';

export interface ProcessingValues {
  id: string;
  processorId: string;
  process: string;
  lines: StockLineValues[];
  outputProductId: string;
  outputColour: string;
  expectedQuantity: string;
  expectedDate: BusinessDate | null;
  feeBasis: FeeBasis;
  feeRate: string;
  lumpSumFee: string;
  note: string;
  businessDate: BusinessDate;
}

export type ProcessingForm = ValidatedForm<
  ProcessingValues,
  ProcessingOrderInput
>;

export function createProcessingSchema(
  scales: Scales,
): v.GenericSchema<ProcessingValues, ProcessingOrderInput> {
  return v.object({
    id: v.string(),
    processorId: v.pipe(v.string(), v.nonEmpty('processorRequired')),
    process: requiredTextSchema,
    lines: v.pipe(v.array(stockLineSchema), v.nonEmpty('noLines')),
    outputProductId: requiredTextSchema,
    outputColour: textSchema,
    expectedQuantity: createDecimalSchema(scales.quantity, 'positive'),
    expectedDate: v.nullable(v.string()),
    feeBasis: v.picklist(FEE_BASES),
    feeRate: createDecimalSchema(scales.unitPrice, 'nonNegative', 0),
    lumpSumFee: createDecimalSchema(scales.money, 'nonNegative', 0),
    note: noteSchema,
    businessDate: v.string(),
  });
}

export function createEmptyValues(today: BusinessDate): ProcessingValues {
  return {
    id: createId(),
    processorId: '',
    process: '',
    lines: [],
    outputProductId: '',
    outputColour: '',
    expectedQuantity: '',
    expectedDate: null,
    feeBasis: 'perOutputUnit',
    feeRate: '',
    lumpSumFee: '',
    note: '',
    businessDate: today,
  };
}

/** A draft is dated `today`, so that sending it later does not backdate the stock moves. */
export function createOrderValues(
  order: ProcessingOrder,
  scales: Scales,
  today: BusinessDate,
): ProcessingValues {
  const {
    id,
    processorId,
    process,
    outputProductId,
    outputColour,
    expectedDate,
    feeBasis,
    note,
  } = order;
  return {
    id,
    processorId,
    process,
    lines: order.draftLines.map(line => ({
      ...line,
      key: createId(),
      quantity: formatFieldValue(line.quantity, scales.quantity),
      stockQuantity: formatFieldValue(line.stockQuantity, scales.quantity),
    })),
    outputProductId,
    outputColour,
    expectedQuantity: formatFieldValue(order.expectedQuantity, scales.quantity),
    expectedDate,
    feeBasis,
    feeRate: formatFieldValue(
      order.feeRate || null,
      scales.unitPrice,
      scales.money,
    ),
    lumpSumFee: formatFieldValue(
      order.lumpSumFee || null,
      scales.money,
      scales.money,
    ),
    note,
    businessDate: today,
  };
}
