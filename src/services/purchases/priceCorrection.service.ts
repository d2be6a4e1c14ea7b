import {eq} from 'drizzle-orm';
import {v7 as createId} from 'uuid';
import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {getRecord} from '../../database/records';
import {priceCorrectionTable} from '../../database/schema/purchases';
import {AppError} from '../../domain/errors';
import {calculateRemainingAmount} from '../../domain/returnCredit';
import {
  type Money,
  type UnitPrice,
  calculateLineAmount,
} from '../../domain/numbers';
import {type CommandContext, requirePermission} from '../context';
import {type DocumentReference, getAuthorFields} from '../documents';
import {buildLedgerEntry} from '../finance/ledgerPostings';
import {buildWriteOffReductions} from '../finance/writeOffReductions';
import {type ReceiptLineDetails, listReceiptLines} from './receiptLines';

export interface PriceCorrectionInput {
  receiptId: string;
  receiptLineId: string;
  unitPrice: UnitPrice;
}

/** Returns the change of the payable. Goods that were returned are already credited, so only the rest is repriced. */
export function calculateCorrectionAmount(
  {
    quantity,
    billedAmount,
    returnedQuantity,
    returnedAmount,
  }: ReceiptLineDetails,
  unitPrice: UnitPrice,
): Money {
  const total = {quantity, amount: calculateLineAmount(quantity, unitPrice)};
  return (
    calculateRemainingAmount(total, quantity - returnedQuantity) -
    (billedAmount - returnedAmount)
  );
}

/** Appends a correction, dated today, of the batch's cost and of the payable. */
export async function correctReceiptPrice(
  context: CommandContext,
  {receiptId, receiptLineId, unitPrice}: PriceCorrectionInput,
): Promise<void> {
  requirePermission(context, 'managePurchases');
  const receipt = await getRecord(context, 'goodsReceipt', receiptId);
  const line = (await listReceiptLines(context, receiptId)).find(
    ({id}) => id === receiptLineId,
  );
  if (!line) {
    throw new AppError('notFound', {entity: 'receiptLine', id: receiptLineId});
  }
  if (receipt.state === 'voided') {
    throw new AppError('sourceVoided', {number: receipt.documentNumber});
  }
  if (unitPrice < 0) {
    throw new AppError('mustNotBeNegative', {field: 'unitPrice'});
  }
  if (unitPrice === line.currentUnitPrice) {
    throw new AppError('priceUnchanged', {field: 'unitPrice'});
  }

  const amount = calculateCorrectionAmount(line, unitPrice);
  const correctionCount = await context.db.$count(
    priceCorrectionTable,
    eq(priceCorrectionTable.receiptLineId, receiptLineId),
  );
  const reference: DocumentReference = {
    documentType: 'goodsReceipt',
    documentId: receiptId,
    businessDate: context.today,
  };
  await commitMutation(context, 'correctReceiptPrice', [
    buildLockedUpdate('goodsReceipt', receipt),
    buildCreation('priceCorrection', {
      id: createId(),
      receiptLineId,
      correctionNumber: correctionCount + 1,
      unitPrice,
      amount,
      businessDate: context.today,
      ...getAuthorFields(context),
    }),
    buildCreation('costEntry', {
      id: createId(),
      ...reference,
      lineId: receiptLineId,
      batchId: line.batchId,
      quantity: 0,
      amount,
    }),
    buildLedgerEntry(context, {
      ...reference,
      kind: 'priceCorrection',
      partyType: 'supplier',
      partyId: receipt.supplierId,
      billId: receiptId,
      amount,
    }),
    ...(await buildWriteOffReductions(context, {
      partyType: 'supplier',
      partyId: receipt.supplierId,
      credits: [{billId: receiptId, amount: -amount}],
      documentNumber: receipt.documentNumber,
    })),
  ]);
}
