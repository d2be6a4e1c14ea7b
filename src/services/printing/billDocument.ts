import {findRecord, getRecord} from '../../database/records';
import type {SalesOrder} from '../../database/schema/sales';
import {requirePermission} from '../context';
import {listOrderLines} from '../sales/orderDetails.service';
import {listBillBalances} from './billBalances';
import {buildBillLines} from './billLines';
import {type PrintedField, listFields} from './documentModel';
import {
  type DocumentContent,
  type PrintContext,
  buildAmountInWords,
  buildAmountTotal,
  buildDateField,
  buildGoodsTotal,
  listPartyFields,
} from './documentParts';

function listAmounts(
  context: PrintContext,
  {discount, otherCharges, total}: SalesOrder,
): PrintedField[] {
  const {
    t,
    formatter: {formatAmount},
  } = context;
  return listFields(
    (discount > 0 || otherCharges > 0) && {
      label: t('documents.subtotal'),
      value: formatAmount(total + discount - otherCharges),
    },
    discount > 0 && {
      label: t('sales.discount'),
      value: formatAmount(-discount),
    },
    otherCharges > 0 && {
      label: t('sales.otherCharges'),
      value: formatAmount(otherCharges),
    },
    buildAmountTotal(context, total),
  );
}

/** The bill of a sales order or, without prices, its delivery note. */
export async function buildBillDocument(
  context: PrintContext,
  orderId: string,
): Promise<DocumentContent> {
  requirePermission(context, 'sell');
  const {t, shop, hasPrices} = context;
  const order = await getRecord(context, 'salesOrder', orderId);
  const lines = await listOrderLines(context, orderId);
  const customer =
    order.customerId === null
      ? null
      : await getRecord(context, 'customer', order.customerId);
  const author = await findRecord(context, 'member', order.createdBy);
  const isVoided = order.state === 'voided';
  const isPayable = hasPrices && !isVoided;
  return {
    title: t(
      hasPrices ? 'documents.titles.bill' : 'documents.titles.deliveryNote',
    ),
    documentNumber: order.documentNumber,
    statusMark: isVoided ? t('documents.marks.voided') : undefined,
    fields: listFields(
      ...listPartyFields(
        context,
        t('common.pickers.customer.label'),
        customer ?? {name: t('customers.walkIn')},
      ),
      buildDateField(context, t('common.date'), order.businessDate),
      isPayable &&
        customer &&
        buildDateField(context, t('documents.dueDate'), order.dueDate),
      buildDateField(context, t('documents.voidDate'), order.voidDate),
      {label: t('documents.author'), value: author?.name ?? ''},
    ),
    lines: buildBillLines(context, lines),
    totals: [
      buildGoodsTotal(context, lines),
      ...(hasPrices ? listAmounts(context, order) : []),
    ],
    balances: isPayable ? await listBillBalances(context, order) : [],
    notes: listFields(
      buildAmountInWords(context, order.total),
      {label: t('common.note'), value: order.note},
      {label: t('documents.terms'), value: shop.billTerms},
    ),
    paymentCaption: isPayable ? t('documents.scanToPay') : undefined,
    signatures: [
      t('documents.signatures.sender'),
      t('documents.signatures.receiver'),
    ],
  };
}
