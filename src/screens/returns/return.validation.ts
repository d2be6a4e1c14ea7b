import {v7 as createId} from 'uuid';
import * as v from 'valibot';
import {parsePartialDecimal, rollListSchema} from '../../components';
import type {BusinessDate} from '../../domain/dates';
import {UNITS} from '../../domain/enums';
import {REFUND_METHODS} from '../../domain/refund';
import {
  type ReturnPreview,
  previewReturnLine,
} from '../../services/returns/returnLines';
import type {
  ReturnSource,
  SourceLine,
} from '../../services/returns/returnSource.service';
import {QUANTITY_SCALE} from '../../utils/scales';
import {createDecimalSchema, noteSchema} from '../../utils/validation';

const lineSchema = v.object({
  /** The id of the source line. */
  key: v.string(),
  unit: v.picklist(UNITS),
  quantity: createDecimalSchema(QUANTITY_SCALE, 'nonNegative', 0),
  rolls: rollListSchema,
});

/** A line whose quantity is blank or 0 is not returned. */
export const returnSchema = v.object({
  id: v.string(),
  lines: v.pipe(
    v.array(lineSchema),
    v.filterItems(line => line.quantity > 0),
    v.mapItems(({key, ...request}) => ({...request, sourceLineId: key})),
    v.nonEmpty('noReturnedGoods'),
  ),
  refundMethod: v.picklist(REFUND_METHODS),
  businessDate: v.string(),
  note: noteSchema,
});

export type ReturnLineValues = v.InferInput<typeof lineSchema>;
type ReturnValues = v.InferInput<typeof returnSchema>;

export function createReturnValues(
  {lines, partyId}: ReturnSource,
  today: BusinessDate,
): ReturnValues {
  return {
    id: createId(),
    lines: lines
      .filter(line => line.remaining.quantity > 0)
      .map(({id, unit}) => ({key: id, unit, quantity: '', rolls: []})),
    refundMethod: partyId === null ? 'payout' : 'offset',
    businessDate: today,
    note: '',
  };
}

/** Prices a line that is still being typed. */
export function previewTypedLine(
  sourceLine: SourceLine,
  line: ReturnLineValues,
): ReturnPreview {
  const quantity = parsePartialDecimal(line.quantity, QUANTITY_SCALE);
  return quantity > 0
    ? previewReturnLine(sourceLine, {...line, quantity})
    : {amount: 0, error: null};
}
