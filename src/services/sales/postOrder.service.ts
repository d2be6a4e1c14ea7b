import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord} from '../../database/records';
import {isApprovalRequired} from '../../domain/credit';
import {calculateDueDate} from '../../domain/dates';
import {AppError} from '../../domain/errors';
import {calculateOrderTotal} from '../../domain/salesOrder';
import {removeDuplicates} from '../../utils/collections';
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
import {recordRecentChoice} from '../recentChoices.service';
import {
  type BatchAllocation,
  allocateOutboundLines,
} from '../stock/stockPostings';
import {findContinuedDraft, isApprovedAsDrafted} from './draft.service';
import {
  type SalesOrderInput,
  getOrderCustomer,
  validateOrderInput,
} from './orderInput';
import {buildLineChanges} from './orderLineChanges';
import {listSaleableProducts} from './priceSuggestion.service';

export async function isOrderPosted(
  context: QueryContext,
  orderId: string,
): Promise<boolean> {
  return (await findRecord(context, 'salesOrder', orderId)) !== undefined;
}

async function allocateOrderLines(
  context: CommandContext,
  {customerId, lines}: SalesOrderInput,
): Promise<BatchAllocation[][]> {
  const productIds = removeDuplicates(lines.map(line => line.productId));
  const stocks = await listSaleableProducts(context, {customerId, productIds});
  if (stocks.length < productIds.length) {
    throw new AppError('productMissing');
  }
  return allocateOutboundLines(context, lines, {
    stocks,
    allowNegativeStock: context.shop.allowNegativeStock,
  });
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
  const draft = await findContinuedDraft(context, input);
  if (await isOrderPosted(context, id)) {
    return id;
  }
  validateOrderInput(input);
  const total = calculateOrderTotal(input);
  const customer = await getOrderCustomer(context, customerId);
  if (!customer && paidAmount !== total) {
    throw new AppError('walkInMustPayInFull', {field: 'paidAmount', total});
  }
  if (
    isApprovalRequired(context.session.role, customer?.creditRating) &&
    !isApprovedAsDrafted(draft, input)
  ) {
    throw new AppError('approvalRequired');
  }
  const partsByLine = await allocateOrderLines(context, input);

  const dueDate = customer
    ? calculateDueDate(businessDate, customer)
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
    ...(draft
      ? [buildLockedUpdate('salesDraft', draft, {state: 'posted'})]
      : []),
    ...buildLineChanges(context, reference, input, partsByLine),
    buildLedgerEntry(context, {
      ...reference,
      ...bill,
      kind: 'sale',
      amount: total,
      dueDate,
    }),
  ]);
  if (customer) {
    await recordRecentChoice(context, {entity: 'customer', id: customer.id});
  }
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
