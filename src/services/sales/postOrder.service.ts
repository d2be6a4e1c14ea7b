import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord, getRecord} from '../../database/records';
import {type BusinessDate, calculateDueDate} from '../../domain/dates';
import type {PaymentMethod, SalesMode} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import {type Money, splitProportionally} from '../../domain/numbers';
import {
  type SalesLineInput,
  calculateBilledQuantity,
  calculateOrderTotal,
  calculateSalesLineAmount,
  countLineRolls,
} from '../../domain/salesOrder';
import {sumBy} from '../../utils/collections';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {
  type DocumentReference,
  getAuthorFields,
  issueDocumentNumber,
} from '../documents';
import {buildLedgerEntry} from '../finance/ledgerPostings';
import {recordPayment} from '../finance/payment.service';
import {
  type BatchAllocation,
  allocateOutboundLines,
  buildStockMoves,
} from '../stock/stockPostings';
import {listSaleableProducts} from './priceSuggestion.service';

export interface SalesOrderInput {
  /** Chosen when the form opens, so that saving the same form twice posts once. */
  id: string;
  /** Null for a walk-in customer. */
  customerId: string | null;
  mode: SalesMode;
  businessDate?: BusinessDate;
  lines: SalesLineInput[];
  discount: Money;
  otherCharges: Money;
  paidAmount: Money;
  paymentMethod: PaymentMethod;
  note: string;
}

function validateAmounts(input: SalesOrderInput, total: Money): void {
  if (input.lines.length === 0) {
    throw new AppError('noLines');
  }
  if (
    input.lines.some(
      line => line.unitPrice < 0 || calculateBilledQuantity(line) < 0,
    ) ||
    Math.min(input.discount, input.otherCharges, input.paidAmount) < 0
  ) {
    throw new AppError('mustNotBeNegative');
  }
  if (input.discount > sumBy(input.lines, calculateSalesLineAmount)) {
    throw new AppError('discountExceedsLines', {field: 'discount'});
  }
  if (input.customerId === null && input.paidAmount !== total) {
    throw new AppError('walkInMustPayInFull', {field: 'paidAmount', total});
  }
}

/** A line that takes from several batches is stored as one line per batch, and they share its figures. */
function buildLineChanges(
  context: CommandContext,
  reference: DocumentReference,
  input: SalesOrderInput,
  partsByLine: BatchAllocation[][],
): Change[] {
  const lineAmounts = input.lines.map(calculateSalesLineAmount);
  const lineDiscounts = splitProportionally(input.discount, lineAmounts);
  let lineNumber = 0;
  return input.lines.flatMap((line, lineIndex) => {
    const {
      productId,
      unit,
      unitPrice,
      rollDeduction,
      billingBasisPoints,
      isSample,
    } = line;
    const parts = partsByLine[lineIndex];
    const splitByQuantity = (total: number): number[] =>
      splitProportionally(
        total,
        parts.map(part => part.quantity),
      );
    const amounts = splitByQuantity(lineAmounts[lineIndex]);
    const discounts = splitProportionally(lineDiscounts[lineIndex], amounts);
    const billedQuantities = splitByQuantity(calculateBilledQuantity(line));
    const billingAdjustments = splitByQuantity(line.billingAdjustment ?? 0);
    const rollCounts = splitByQuantity(countLineRolls(line));

    return parts.flatMap(({moves, ...part}, index) => {
      const lineId = createId();
      return [
        buildCreation('salesLine', {
          ...part,
          id: lineId,
          orderId: input.id,
          lineNumber: ++lineNumber,
          productId,
          unit,
          unitPrice,
          rollDeduction,
          billingBasisPoints,
          isSample,
          rollCount:
            line.rollCount && line.rolls.length === 0
              ? rollCounts[index]
              : part.rolls.length,
          billingAdjustment: billingAdjustments[index],
          billedQuantity: billedQuantities[index],
          amount: amounts[index],
          netAmount: amounts[index] - discounts[index],
        }),
        ...buildStockMoves(
          context,
          {...reference, lineId},
          {productId, batchId: part.batchId, moves},
          -1,
        ),
      ];
    });
  });
}

export async function isOrderPosted(
  context: QueryContext,
  orderId: string,
): Promise<boolean> {
  return (await findRecord(context, 'salesOrder', orderId)) !== undefined;
}

/** Posts the order, its stock moves and its receivable, and records the amount paid now. Returns the order's id. */
export async function postSalesOrder(
  context: CommandContext,
  input: SalesOrderInput,
): Promise<string> {
  requirePermission(context, 'sell');
  const {
    id,
    customerId,
    mode,
    discount,
    otherCharges,
    note,
    paidAmount,
    paymentMethod,
    businessDate = context.today,
  } = input;
  if (await isOrderPosted(context, id)) {
    return id;
  }
  const total = calculateOrderTotal(input);
  validateAmounts(input, total);
  const stocks = await listSaleableProducts(context, {
    customerId,
    productIds: input.lines.map(line => line.productId),
  });
  const partsByLine = await allocateOutboundLines(context, input.lines, {
    stocks,
    allowNegativeStock: context.shop.allowNegativeStock,
  });

  const dueDate = customerId
    ? calculateDueDate(
        businessDate,
        await getRecord(context, 'customer', customerId),
      )
    : businessDate;
  const documentNumber = await issueDocumentNumber(context, 'salesOrder');
  const reference: DocumentReference = {
    documentType: 'salesOrder',
    documentId: id,
    businessDate,
  };
  const bill = {
    partyType: 'customer',
    partyId: customerId,
    billId: id,
  } as const;
  await commitMutation(context, 'createSalesOrder', [
    buildCreation('salesOrder', {
      id,
      documentNumber,
      customerId,
      mode,
      discount,
      otherCharges,
      total,
      note,
      businessDate,
      dueDate,
      ...getAuthorFields(context),
    }),
    ...buildLineChanges(context, reference, input, partsByLine),
    buildLedgerEntry(context, {
      ...reference,
      ...bill,
      kind: 'sale',
      amount: total,
      dueDate,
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
  return id;
}
