import {and, eq, getTableColumns} from 'drizzle-orm';
import {calculateOutstanding} from '../../domain/purchaseOrder';
import {groupBy} from '../../utils/collections';
import {insertRows} from '../bulkInsert';
import {isAnyOf} from '../expressions';
import {
  goodsReceiptTable,
  onOrderLineTable,
  purchaseOrderTable,
  receiptLineTable,
} from '../schema/purchases';
import type {CacheDefinition} from './definition';
import {deleteRows} from './deleteRows';

export const onOrderCache: CacheDefinition = {
  name: 'on_order',
  revision: 1,
  tables: [onOrderLineTable],
  keyColumns: [purchaseOrderTable.id, goodsReceiptTable.purchaseOrderId],
  async refresh(transaction, orderIds) {
    const {db} = transaction;
    await deleteRows(transaction, onOrderLineTable.purchaseOrderId, orderIds);
    const orders = await db
      .select({id: purchaseOrderTable.id, lines: purchaseOrderTable.lines})
      .from(purchaseOrderTable)
      .where(
        and(
          isAnyOf(purchaseOrderTable.id, orderIds),
          eq(purchaseOrderTable.state, 'ordered'),
        ),
      );
    const receiptLines = await db
      .select(getTableColumns(receiptLineTable))
      .from(goodsReceiptTable)
      .innerJoin(
        receiptLineTable,
        eq(receiptLineTable.receiptId, goodsReceiptTable.id),
      )
      .where(
        and(
          isAnyOf(
            goodsReceiptTable.purchaseOrderId,
            orders.map(order => order.id),
          ),
          eq(goodsReceiptTable.state, 'confirmed'),
        ),
      );
    const receiptLinesByLine = groupBy(
      receiptLines,
      line => line.purchaseLineId,
    );
    const rows = orders.flatMap(order =>
      order.lines.flatMap(line => {
        const outstanding = calculateOutstanding(
          line,
          receiptLinesByLine.get(line.id) ?? [],
        );
        return outstanding.quantity === 0
          ? []
          : {
              purchaseOrderId: order.id,
              lineId: line.id,
              productId: line.productId,
              colour: line.colour,
              quantity: outstanding.stockQuantity,
            };
      }),
    );
    await insertRows(transaction, onOrderLineTable, rows, 'replace');
  },
};
