import {and, eq, min, ne, sql} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {customerTable, supplierTable} from '../../database/schema/parties';
import {
  incomingGoodsTable,
  processingOrderTable,
} from '../../database/schema/processing';
import {goodsReceiptTable} from '../../database/schema/purchases';
import {goodsReturnTable} from '../../database/schema/returns';
import {salesOrderTable} from '../../database/schema/sales';
import {stockMoveTable} from '../../database/schema/stock';
import type {BusinessDate} from '../../domain/dates';
import type {DocumentType} from '../../domain/enums';
import type {Quantity} from '../../domain/numbers';
import type {QueryContext} from '../context';

/** What one document moved in one batch. The nullable fields are null when this phone does not hold the document. */
export interface BatchDocument {
  documentType: DocumentType;
  documentId: string;
  businessDate: BusinessDate;
  quantity: Quantity;
  partyName: string | null;
  processingOrderId: string | null;
  process: string | null;
}

export interface TraceTarget {
  batchId: string;
  rollId?: string;
}

/** Lists the documents that moved a batch or one roll of it, oldest first. Those that were undone are left out. */
export function listBatchDocuments(
  {db}: QueryContext,
  {batchId, rollId}: TraceTarget,
): Promise<BatchDocument[]> {
  const {documentType, documentId} = stockMoveTable;
  const quantity = sumOrZero(stockMoveTable.quantity);
  const partyId = sql`coalesce(${salesOrderTable.customerId}, ${goodsReceiptTable.supplierId}, ${goodsReturnTable.partyId}, ${processingOrderTable.processorId})`;
  return db
    .select({
      documentType,
      documentId,
      businessDate: sql<BusinessDate>`min(${stockMoveTable.businessDate})`,
      quantity,
      partyName: sql<
        string | null
      >`coalesce(${customerTable.name}, ${supplierTable.name})`,
      processingOrderId: processingOrderTable.id,
      process: processingOrderTable.process,
    })
    .from(stockMoveTable)
    .leftJoin(salesOrderTable, eq(salesOrderTable.id, documentId))
    .leftJoin(goodsReceiptTable, eq(goodsReceiptTable.id, documentId))
    .leftJoin(goodsReturnTable, eq(goodsReturnTable.id, documentId))
    .leftJoin(incomingGoodsTable, eq(incomingGoodsTable.id, documentId))
    .leftJoin(
      processingOrderTable,
      eq(
        processingOrderTable.id,
        sql`coalesce(${incomingGoodsTable.processingOrderId}, ${documentId})`,
      ),
    )
    .leftJoin(customerTable, eq(customerTable.id, partyId))
    .leftJoin(supplierTable, eq(supplierTable.id, partyId))
    .where(
      and(
        eq(stockMoveTable.batchId, batchId),
        rollId ? eq(stockMoveTable.rollId, rollId) : undefined,
      ),
    )
    .groupBy(documentId)
    .having(ne(quantity, 0))
    .orderBy(min(stockMoveTable.occurredAt), documentId);
}
