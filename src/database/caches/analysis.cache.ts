import {isAnyOf} from '../expressions';
import {
  customerSegmentTable,
  dailySalesTable,
  documentSalesTable,
  lastPurchaseTable,
  productSalesTable,
} from '../schema/analysisCaches';
import {moveValueTable} from '../schema/costCaches';
import {ledgerEntryTable} from '../schema/ledger';
import {goodsReceiptTable, receiptLineTable} from '../schema/purchases';
import {goodsReturnTable, returnLineTable} from '../schema/returns';
import {salesLineTable, salesOrderTable} from '../schema/sales';
import {refreshDocumentSales} from './analysisSales';
import {markStale} from './costGraph';
import type {CacheDefinition} from './definition';
import {deleteRows} from './deleteRows';

const salesCache: CacheDefinition = {
  name: 'sales',
  revision: 2,
  // A rebuild also discards the customer segments, which makes their daily scoring due again.
  tables: [documentSalesTable, productSalesTable, customerSegmentTable],
  keyColumns: [
    salesOrderTable.id,
    salesLineTable.orderId,
    goodsReturnTable.id,
    returnLineTable.returnId,
    ledgerEntryTable.documentId,
    moveValueTable.documentId,
  ],
  async refresh(transaction, staleIds) {
    // A return takes its salesperson from its order.
    const rows = await transaction.connection.execute(
      'select id from goods_return where source_id in (select value from json_each(?))',
      [JSON.stringify(staleIds)],
    );
    const documentIds = staleIds.concat(rows.map(([id]) => String(id)));
    await refreshDocumentSales(transaction, documentIds);
  },
};

const dailySalesCache: CacheDefinition = {
  name: 'daily_sales',
  revision: 1,
  tables: [dailySalesTable],
  keyColumns: [documentSalesTable.businessDate],
  async refresh(transaction, dates) {
    await deleteRows(transaction, dailySalesTable.businessDate, dates);
    await transaction.connection.execute(
      `insert into daily_sales (business_date, salesperson_id, order_count, net_sales, reversed_sales, cost_of_sales)
       select business_date, salesperson_id, sum(order_count), sum(net_sales), sum(max(0, -net_sales)), sum(cost_of_sales)
       from document_sales where business_date in (select value from json_each(?))
       group by business_date, salesperson_id`,
      [JSON.stringify(dates)],
    );
  },
};

/** Voiding a receipt changes none of its lines, but can change the last purchase of their products. */
const receiptProductsCache: CacheDefinition = {
  name: 'receipt_products',
  revision: 1,
  tables: [],
  keyColumns: [goodsReceiptTable.id],
  async refresh(transaction, receiptIds) {
    const lines = await transaction.db
      .select({productId: receiptLineTable.productId})
      .from(receiptLineTable)
      .where(isAnyOf(receiptLineTable.receiptId, receiptIds));
    await markStale(
      transaction,
      lastPurchaseCache.name,
      lines.map(line => line.productId),
    );
  },
};

const lastPurchaseCache: CacheDefinition = {
  name: 'last_purchase',
  revision: 1,
  tables: [lastPurchaseTable],
  keyColumns: [receiptLineTable.productId],
  async refresh(transaction, productIds) {
    await deleteRows(transaction, lastPurchaseTable.productId, productIds);
    await transaction.connection.execute(
      `insert into last_purchase (product_id, receipt_line_id, supplier_id, business_date)
      select product_id, id, supplier_id, business_date from (
        select product_id, line.id, supplier_id, business_date, row_number() over (
          partition by product_id order by business_date desc, created_at desc, line_number desc, line.id
        ) as recency_rank
        from receipt_line line cross join goods_receipt receipt
        where product_id in (select value from json_each(?)) and receipt.id = receipt_id and state = 'confirmed'
      ) where recency_rank = 1`,
      [JSON.stringify(productIds)],
    );
  },
};

export const analysisCaches: CacheDefinition[] = [
  salesCache,
  dailySalesCache,
  receiptProductsCache,
  lastPurchaseCache,
];
