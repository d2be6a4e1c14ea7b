import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord, getRecord} from '../../database/records';
import type {PurchaseOrder} from '../../database/schema/purchases';
import {type BusinessDate, calculateDueDate} from '../../domain/dates';
import type {PaymentMethod} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import {type Money, calculateLineAmount} from '../../domain/numbers';
import {
  type PricedLine,
  calculatePurchaseTotal,
} from '../../domain/purchaseOrder';
import {type CommandContext, requirePermission} from '../context';
import {
  type DocumentReference,
  getAuthorFields,
  issueDocumentNumber,
} from '../documents';
import {buildLedgerEntry} from '../finance/ledgerPostings';
import {recordPayment} from '../finance/payment.service';
import {type InboundPosting, buildInboundPosting} from '../stock/stockPostings';
import {
  type PurchaseInput,
  buildPurchaseOrder,
  validatePricedLines,
} from './purchaseOrder.service';
import {requirePurchaseAction} from './purchaseActions';

export interface ImmediatePayment {
  paidAmount?: Money;
  paymentMethod?: PaymentMethod;
}

export interface ReceiptInput extends ImmediatePayment {
  /** Chosen when the form opens, so that saving the same form twice posts once. */
  id: string;
  purchaseOrderId: string;
  /** One per batch. Several may name the same ordered line. */
  lines: (PricedLine & {purchaseLineId: string})[];
  businessDate?: BusinessDate;
  note?: string;
}

async function buildLineChanges(
  context: CommandContext,
  reference: DocumentReference,
  lines: ReceiptInput['lines'],
): Promise<Change[]> {
  const postings: InboundPosting[] = [];
  const changes: Change[] = [];
  for (const [index, line] of lines.entries()) {
    const {purchaseLineId, productId, unit, quantity, unitPrice} = line;
    const lineReference = {...reference, lineId: createId()};
    const posting = await buildInboundPosting(
      context,
      lineReference,
      {...line, source: 'purchase'},
      postings,
    );
    const {batchId, stockQuantity, rolls} = posting;
    const amount = calculateLineAmount(quantity, unitPrice);
    postings.push(posting);
    changes.push(
      ...posting.changes,
      buildCreation('receiptLine', {
        id: lineReference.lineId,
        receiptId: reference.documentId,
        purchaseLineId,
        lineNumber: index + 1,
        productId,
        batchId,
        unit,
        quantity,
        stockQuantity,
        rolls,
        unitPrice,
        amount,
      }),
      buildCreation('costEntry', {
        id: createId(),
        ...lineReference,
        batchId,
        quantity: stockQuantity,
        amount,
      }),
    );
  }
  return changes;
}

/** `orderChange` creates or locks `order`, in the receipt's mutation. */
async function postReceipt(
  context: CommandContext,
  input: ReceiptInput,
  order: Pick<PurchaseOrder, 'supplierId'>,
  orderChange: Change,
): Promise<void> {
  const {
    id,
    purchaseOrderId,
    lines,
    note,
    paidAmount = 0,
    paymentMethod = 'cash',
    businessDate = context.today,
  } = input;
  if (paidAmount < 0) {
    throw new AppError('mustNotBeNegative', {field: 'paidAmount'});
  }
  const supplier = await getRecord(context, 'supplier', order.supplierId);
  const total = calculatePurchaseTotal(lines);
  const reference: DocumentReference = {
    documentType: 'goodsReceipt',
    documentId: id,
    businessDate,
  };
  const bill = {
    partyType: 'supplier',
    partyId: supplier.id,
    billId: id,
  } as const;
  await commitMutation(context, 'receiveGoods', [
    buildCreation('goodsReceipt', {
      id,
      documentNumber: await issueDocumentNumber(context, 'goodsReceipt'),
      purchaseOrderId,
      supplierId: supplier.id,
      total,
      note,
      businessDate,
      ...getAuthorFields(context),
    }),
    orderChange,
    ...(await buildLineChanges(context, reference, lines)),
    buildLedgerEntry(context, {
      ...reference,
      ...bill,
      kind: 'purchase',
      amount: total,
      dueDate: calculateDueDate(businessDate, supplier),
    }),
  ]);
  if (paidAmount > 0) {
    await recordPayment(context, {
      ...bill,
      amount: paidAmount,
      paymentMethod,
      businessDate,
    });
  }
}

/** Posts one delivery of an order: its batches, their cost and the payable. Returns the receipt's id. */
export async function receiveGoods(
  context: CommandContext,
  input: ReceiptInput,
): Promise<string> {
  if (await findRecord(context, 'goodsReceipt', input.id)) {
    return input.id;
  }
  const order = await requirePurchaseAction(
    context,
    input.purchaseOrderId,
    'receive',
  );
  validatePricedLines(input.lines);
  const isEveryLineOrdered = input.lines.every(({purchaseLineId, productId}) =>
    order.lines.some(
      line => line.id === purchaseLineId && line.productId === productId,
    ),
  );
  if (!isEveryLineOrdered) {
    throw new AppError('purchaseLinesChanged');
  }
  await postReceipt(
    context,
    input,
    order,
    buildLockedUpdate('purchaseOrder', order),
  );
  return input.id;
}

/** Posts an order and its complete delivery together. Returns the receipt's id, which is `input.id`. */
export async function buyAndReceive(
  context: CommandContext,
  input: PurchaseInput & ImmediatePayment,
): Promise<string> {
  requirePermission(context, 'managePurchases');
  if (await findRecord(context, 'goodsReceipt', input.id)) {
    return input.id;
  }
  const order = await buildPurchaseOrder(
    context,
    {...input, id: createId(), expectedDate: null},
    'closed',
  );
  const lines = input.lines.map((line, index) => ({
    ...line,
    purchaseLineId: order.lines[index].id,
  }));
  await postReceipt(
    context,
    {...input, purchaseOrderId: order.id, lines},
    order,
    buildCreation('purchaseOrder', order),
  );
  return input.id;
}
