import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {commitMutation} from '../../database/commitMutation';
import {getRecord} from '../../database/records';
import type {ProcessingOrder} from '../../database/schema/processing';
import {type BusinessDate, calculateDueDate} from '../../domain/dates';
import type {PaymentMethod} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import type {Money} from '../../domain/numbers';
import type {ExtraCategory} from '../../domain/processing';
import type {CommandContext} from '../context';
import type {DocumentReference} from '../documents';
import {buildLedgerEntry} from '../finance/ledgerPostings';
import {requireOperation} from './orderStatus';

export interface ProcessingExtraInput {
  orderId: string;
  category: ExtraCategory;
  amount: Money;
  /** Paid now, or owed to a supplier. */
  settlement: {paymentMethod: PaymentMethod} | {supplierId: string};
  note?: string;
  businessDate?: BusinessDate;
}

async function getDueDate(
  context: CommandContext,
  supplierId: string,
  businessDate: BusinessDate,
): Promise<BusinessDate> {
  return calculateDueDate(
    businessDate,
    await getRecord(context, 'supplier', supplierId),
  );
}

/** Builds the entry that changes the processor's balance by `amount`, unless it is 0. Each lot's fee is a bill of its own. */
export async function buildFeeEntries(
  context: CommandContext,
  order: ProcessingOrder,
  reference: DocumentReference,
  amount: Money,
): Promise<Change[]> {
  if (amount === 0) {
    return [];
  }
  return [
    buildLedgerEntry(context, {
      ...reference,
      kind: 'processingFee',
      partyType: 'supplier',
      partyId: order.processorId,
      billId: reference.documentId,
      amount,
      dueDate:
        amount > 0
          ? await getDueDate(context, order.processorId, reference.businessDate)
          : null,
    }),
  ];
}

/** Adds a cost to the order's output. It takes no lock: money that two phones spent was spent twice. */
export async function addProcessingExtra(
  context: CommandContext,
  {
    orderId,
    category,
    amount,
    settlement,
    note,
    businessDate = context.today,
  }: ProcessingExtraInput,
): Promise<void> {
  await requireOperation(context, orderId, 'addExtra');
  if (!(amount > 0)) {
    throw new AppError('mustBePositive', {field: 'amount'});
  }
  const id = createId();
  const settlementFields =
    'supplierId' in settlement
      ? ({
          partyType: 'supplier',
          partyId: settlement.supplierId,
          amount,
          billId: id,
          dueDate: await getDueDate(
            context,
            settlement.supplierId,
            businessDate,
          ),
        } as const)
      : {
          amount: 0,
          cashAmount: -amount,
          paymentMethod: settlement.paymentMethod,
        };
  await commitMutation(context, 'addProcessingExtra', [
    buildLedgerEntry(context, {
      id,
      kind: 'processingExtra',
      documentType: 'processingOrder',
      documentId: orderId,
      category,
      note,
      businessDate,
      ...settlementFields,
    }),
  ]);
}
