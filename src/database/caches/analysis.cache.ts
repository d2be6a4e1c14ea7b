import {splitIntoChunks} from '../../utils/collections';
import {
  customerSegmentTable,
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
import type {CacheDefinition} from './definition';

/** Bounds the memory that a rebuild sorts in. */
const KEYS_PER_CHUNK = 500;

const salesCache: CacheDefinition = {
  name: 'sales',
  revision: 1,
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
    for (const chunk of splitIntoChunks(documentIds, KEYS_PER_CHUNK)) {
      await refreshDocumentSales(transaction, chunk);
    }
  },
};

/** A stale key is a product, or a goods receipt that stands for its products. */
const WITH_STALE_PRODUCTS = `with stale(id) as (select value from json_each(?)),
  stale_product(id) as (select id from stale union select product_id from receipt_line where receipt_id in stale)`;

const lastPurchaseCache: CacheDefinition = {
  name: 'last_purchase',
  revision: 1,
  tables: [lastPurchaseTable],
  keyColumns: [receiptLineTable.productId, goodsReceiptTable.id],
  async refresh({connection}, keys) {
    const parameters = [JSON.stringify(keys)];
    await connection.execute(
      `${WITH_STALE_PRODUCTS} delete from last_purchase where product_id in stale_product`,
      parameters,
    );
    await connection.execute(
      `${WITH_STALE_PRODUCTS}
      insert into last_purchase (product_id, receipt_line_id, supplier_id, business_date)
      select product_id, id, supplier_id, business_date from (
        select product_id, line.id, supplier_id, business_date, row_number() over (
          partition by product_id order by business_date desc, created_at desc, line_number desc, line.id
        ) as recency_rank
        from receipt_line line cross join goods_receipt receipt
        where product_id in stale_product and receipt.id = receipt_id and state = 'confirmed'
      ) where recency_rank = 1`,
      parameters,
    );
  },
};

export const analysisCaches: CacheDefinition[] = [
  salesCache,
  lastPurchaseCache,
];
