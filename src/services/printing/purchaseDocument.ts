import {getRecord} from '../../database/records';
import {requirePermission} from '../context';
import {getPurchaseDetails} from '../purchases/purchaseDetails.service';
import {listFields} from './documentModel';
import {
  type DocumentContent,
  type PrintContext,
  buildAmountInWords,
  buildAmountTotal,
  buildDateField,
  buildGoodsLine,
  buildGoodsTotal,
  listPartyFields,
} from './documentParts';

export async function buildPurchaseDocument(
  context: PrintContext,
  purchaseOrderId: string,
): Promise<DocumentContent> {
  requirePermission(context, 'managePurchases');
  const {t, formatter, hasPrices} = context;
  const {order, state, lines} = await getPurchaseDetails(
    context,
    purchaseOrderId,
  );
  const supplier = await getRecord(context, 'supplier', order.supplierId);
  return {
    title: t('documents.titles.purchaseOrder'),
    documentNumber: order.documentNumber,
    statusMark:
      state === 'draft' || state === 'cancelled'
        ? t(`documents.marks.${state}`)
        : undefined,
    fields: listFields(
      ...listPartyFields(context, t('common.pickers.supplier.label'), supplier),
      buildDateField(context, t('common.date'), order.businessDate),
      buildDateField(context, t('documents.deliveryDate'), order.expectedDate),
    ),
    lines: lines.map(line => ({
      ...buildGoodsLine(context, [line]),
      ...(hasPrices && {
        unitPrice: formatter.formatUnitPrice(line.unitPrice),
        amount: formatter.formatAmount(line.amount),
      }),
    })),
    totals: listFields(
      buildGoodsTotal(context, lines),
      buildAmountTotal(context, order.total),
    ),
    balances: [],
    notes: listFields(buildAmountInWords(context, order.total), {
      label: t('common.note'),
      value: order.note,
    }),
    signatures: [
      t('documents.signatures.buyer'),
      t('documents.signatures.supplier'),
    ],
  };
}
