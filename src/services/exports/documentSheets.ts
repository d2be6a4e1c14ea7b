// The sheets of purchases, returns and processing, which only the whole shop's workbook has.
import {sql} from 'drizzle-orm';
import {purchaseStateExpression} from '../purchases/purchaseState';
import {
  GOODS_COLUMNS,
  GOODS_JOINS,
  isDatedWithin,
  selectDocumentNumber,
  selectPartyName,
} from './sharedColumns';
import {
  type SheetOptions,
  type SheetQuery,
  selectLabel,
  selectMoney,
  selectQuantity,
  selectUnitPrice,
} from './sheetQuery';

export function buildPurchaseLinesQuery({
  messages,
  range,
}: SheetOptions): SheetQuery {
  return {
    name: 'purchaseLines',
    columns: {
      date: 'business_date',
      documentNumber: 'document_number',
      supplier: 'supplier.name',
      state: selectLabel('derived_state', messages.purchases.states),
      code: 'product.code',
      productName: 'product.name',
      colour: "line.value ->> 'colour'",
      quantity: selectQuantity("line.value ->> 'quantity'"),
      unit: selectLabel("line.value ->> 'unit'", messages.common.units),
      unitPrice: selectUnitPrice("line.value ->> 'unitPrice'"),
      amount: selectMoney("line.value ->> 'amount'"),
      expectedDate: 'expected_date',
      note: 'purchase.note',
    },
    source: sql`(select *, ${purchaseStateExpression} as derived_state from purchase_order) purchase
      cross join json_each(purchase.lines) line
      left join supplier on supplier.id = supplier_id left join product on product.id = line.value ->> 'productId'
      where ${isDatedWithin('business_date', range)}`,
    orderBy: 'business_date, purchase.id, line.key',
  };
}

export function buildReceiptLinesQuery({
  messages,
  range,
}: SheetOptions): SheetQuery {
  return {
    name: 'receiptLines',
    columns: {
      date: 'receipt.business_date',
      documentNumber: 'receipt.document_number',
      sourceNumber:
        '(select document_number from purchase_order where purchase_order.id = purchase_order_id)',
      supplier: 'supplier.name',
      ...GOODS_COLUMNS,
      quantity: selectQuantity('line.quantity'),
      unit: selectLabel('line.unit', messages.common.units),
      unitPrice: selectUnitPrice('line.unit_price'),
      amount: selectMoney('line.amount'),
      priceCorrection: selectMoney(
        '(select sum(amount) from price_correction where receipt_line_id = line.id)',
      ),
      voidDate: 'void_date',
      note: 'receipt.note',
    },
    source: sql`goods_receipt receipt join receipt_line line on receipt_id = receipt.id ${GOODS_JOINS}
      left join supplier on supplier.id = supplier_id
      where ${isDatedWithin('receipt.business_date', range)}`,
    orderBy: 'receipt.business_date, receipt.id, line_number',
  };
}

export function buildReturnLinesQuery({
  messages,
  range,
}: SheetOptions): SheetQuery {
  return {
    name: 'returnLines',
    columns: {
      date: 'business_date',
      documentNumber: 'goods_return.document_number',
      type: selectLabel(
        "goods_return.kind || 'Return'",
        messages.common.documentTypes,
      ),
      sourceNumber: selectDocumentNumber('goods_return.source_id'),
      party: selectPartyName(
        'party_id',
        "goods_return.kind = 'sales'",
        messages,
      ),
      ...GOODS_COLUMNS,
      quantity: selectQuantity('line.quantity'),
      unit: selectLabel('line.unit', messages.common.units),
      amount: selectMoney('line.amount'),
      note: 'note',
    },
    source: sql`goods_return join return_line line on return_id = goods_return.id ${GOODS_JOINS}
      where ${isDatedWithin('business_date', range)}`,
    orderBy: 'business_date, goods_return.id, line.id',
  };
}

export function buildProcessingQuery({
  messages,
  range,
}: SheetOptions): SheetQuery {
  return {
    name: 'processingOrders',
    columns: {
      date: 'business_date',
      documentNumber: 'document_number',
      supplier: 'supplier.name',
      process: 'process',
      state: selectLabel('progress.state', messages.processing.states),
      code: 'product.code',
      productName: 'product.name',
      colour: 'output_colour',
      expectedQuantity: selectQuantity('expected_quantity'),
      receivedQuantity: selectQuantity('received_quantity'),
      unit: selectLabel('product.unit', messages.common.units),
      inputValue: selectMoney('input_value'),
      processingFee: selectMoney('fee'),
      processingExtras: selectMoney('extras'),
      valueAtProcessor: selectMoney('value_at_processor'),
      expectedDate: 'expected_date',
      note: 'processing_order.note',
    },
    source: sql`processing_order left join processing_progress progress on progress.order_id = processing_order.id
      left join processing_cost on processing_cost.order_id = processing_order.id
      left join supplier on supplier.id = processor_id left join product on product.id = output_product_id
      where ${isDatedWithin('business_date', range)}`,
    orderBy: 'business_date, processing_order.id',
  };
}
