// A phone can resend a rejected mutation with a newer version, so the lock alone does not keep these sums right.
import {ApiError} from '../../errors.js';
import type {EntityRecord} from '../../schemas/entities/index.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {sumBy} from './rule.js';

/** A sales line, a receipt line or a lot of incoming goods, as it is after the staged mutation. */
export interface ReturnableLine {
  id: string;
  /** The sales order, goods receipt or processing order. */
  sourceId: string;
  batchId: string;
  quantity: number;
  stockQuantity: number;
  /** The current price of a receipt line. No other line can be repriced. */
  correctedPrice?: number;
  /** What the party was charged, with every price correction. */
  billedAmount: number;
}

const AMOUNT_DIVISOR = 100_000;
/** In minor units. Two returns that did not see each other round their running totals differently. */
const ROUNDING_TOLERANCE = 2;

export async function readReceiptLine(
  staged: StagedMutation,
  id: string,
): Promise<(ReturnableLine & {correctionCount: number}) | undefined> {
  const line = await staged.findRecord('receiptLine', id);
  if (!line) {
    return undefined;
  }
  const corrections: EntityRecord<'priceCorrection'>[] = [
    ...(await staged.queryTable('priceCorrection', rows =>
      rows.where({receiptLineId: id}).orderBy('correctionNumber'),
    )),
    ...staged
      .listCreated('priceCorrection')
      .filter(correction => correction.receiptLineId === id),
  ];
  return {
    ...line,
    sourceId: line.receiptId,
    correctedPrice: (corrections.at(-1) ?? line).unitPrice,
    billedAmount:
      line.amount + sumBy(corrections, correction => correction.amount),
    correctionCount: corrections.length,
  };
}

export async function readReturnableLine(
  staged: StagedMutation,
  {kind, sourceLineId}: EntityRecord<'returnLine'>,
): Promise<ReturnableLine | undefined> {
  switch (kind) {
    case 'sales': {
      const line = await staged.findRecord('salesLine', sourceLineId);
      return (
        line && {
          ...line,
          sourceId: line.orderId,
          billedAmount: line.netAmount,
        }
      );
    }
    case 'purchase':
      return readReceiptLine(staged, sourceLineId);
    case 'processing': {
      const lot = await staged.findRecord('incomingGoods', sourceLineId);
      return (
        lot && {
          ...lot,
          sourceId: lot.processingOrderId,
          stockQuantity: lot.quantity,
          billedAmount: lot.fee,
        }
      );
    }
  }
}

/** Lists the stored and the staged returns of a line. */
export async function listLineReturns(
  staged: StagedMutation,
  sourceLineId: string,
): Promise<EntityRecord<'returnLine'>[]> {
  return [
    ...(await staged.queryTable('returnLine', rows =>
      rows.where({sourceLineId}),
    )),
    ...staged
      .listCreated('returnLine')
      .filter(line => line.sourceLineId === sourceLineId),
  ];
}

/** Asserts that what stays billed for `line` is the value of its unreturned quantity. */
export function assertRemainingAmount(
  line: ReturnableLine,
  returnLines: EntityRecord<'returnLine'>[],
): void {
  const remainingQuantity =
    line.quantity - sumBy(returnLines, ({quantity}) => quantity);
  const remainingAmount =
    line.billedAmount - sumBy(returnLines, ({amount}) => amount);
  const priceDeviation =
    line.correctedPrice === undefined
      ? 0
      : remainingAmount -
        (remainingQuantity * line.correctedPrice) / AMOUNT_DIVISOR;
  if (
    remainingAmount < 0 ||
    (remainingQuantity === 0 && remainingAmount > 0) ||
    Math.abs(priceDeviation) > ROUNDING_TOLERANCE
  ) {
    throw new ApiError(
      'lineValueChanged',
      `line ${line.id} would keep amount ${remainingAmount} for quantity ${remainingQuantity}`,
    );
  }
}

export function assertNotVoided({
  state,
  documentNumber,
}: {
  state: string;
  documentNumber: string;
}): void {
  if (state === 'voided') {
    throw new ApiError('sourceVoided', `document ${documentNumber} is voided`, {
      number: documentNumber,
    });
  }
}
