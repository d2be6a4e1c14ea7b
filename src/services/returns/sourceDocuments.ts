// Reads the three kinds of source document into one shape.
import {eq} from 'drizzle-orm';
import {getRecord} from '../../database/records';
import {incomingGoodsTable} from '../../database/schema/processing';
import {salesLineTable} from '../../database/schema/sales';
import type {BusinessDate} from '../../domain/dates';
import type {ReturnKind, Unit} from '../../domain/enums';
import type {LineFigures} from '../../domain/goodsReturn';
import {
  type Money,
  type Quantity,
  calculateLineAmount,
} from '../../domain/numbers';
import type {LineRoll} from '../../domain/rolls';
import type {QueryContext} from '../context';
import {listReceiptLines} from '../purchases/receiptLines';

/** `amount` is the value of the whole line at its current price, net of any discount. */
export interface PostedLine extends LineFigures {
  id: string;
  productId: string;
  batchId: string;
  unit: Unit;
  rolls: LineRoll[];
  /** What a sales line did not bill of each roll. */
  rollDeduction?: Quantity;
  /** What the party was charged. It differs from `amount` when a price was corrected after a return. */
  billedAmount: Money;
  /** The document that posted the line's stock moves. */
  documentId: string;
  businessDate: BusinessDate;
}

export interface SourceDocument {
  document: {
    id: string;
    version: string | null;
    documentNumber: string;
    state: string;
    businessDate: BusinessDate;
  };
  /** Null for a walk-in customer. */
  partyId: string | null;
  postedLines: PostedLine[];
}

async function readSalesOrder(
  context: QueryContext,
  id: string,
): Promise<SourceDocument> {
  const order = await getRecord(context, 'salesOrder', id);
  const lines = await context.db
    .select()
    .from(salesLineTable)
    .where(eq(salesLineTable.orderId, id))
    .orderBy(salesLineTable.lineNumber);
  return {
    document: order,
    partyId: order.customerId,
    postedLines: lines.map(line => ({
      ...line,
      amount: line.netAmount,
      billedAmount: line.netAmount,
      documentId: id,
      businessDate: order.businessDate,
    })),
  };
}

async function readGoodsReceipt(
  context: QueryContext,
  id: string,
): Promise<SourceDocument> {
  const receipt = await getRecord(context, 'goodsReceipt', id);
  return {
    document: receipt,
    partyId: receipt.supplierId,
    postedLines: (await listReceiptLines(context, id)).map(line => ({
      ...line,
      amount: calculateLineAmount(line.quantity, line.currentUnitPrice),
      documentId: id,
      businessDate: receipt.businessDate,
    })),
  };
}

async function readProcessingOrder(
  context: QueryContext,
  id: string,
): Promise<SourceDocument> {
  const order = await getRecord(context, 'processingOrder', id);
  const product = await getRecord(context, 'product', order.outputProductId);
  const lots = await context.db
    .select()
    .from(incomingGoodsTable)
    .where(eq(incomingGoodsTable.processingOrderId, id))
    .orderBy(incomingGoodsTable.businessDate, incomingGoodsTable.createdAt);
  return {
    document: order,
    partyId: order.processorId,
    postedLines: lots.map(lot => ({
      ...lot,
      productId: product.id,
      unit: product.unit,
      stockQuantity: lot.quantity,
      amount: lot.fee,
      billedAmount: lot.fee,
      documentId: lot.id,
    })),
  };
}

const READERS = {
  sales: readSalesOrder,
  purchase: readGoodsReceipt,
  processing: readProcessingOrder,
};

export interface SourceKey {
  kind: ReturnKind;
  /** The sales order, goods receipt or processing order. */
  sourceId: string;
}

export function readSourceDocument(
  context: QueryContext,
  {kind, sourceId}: SourceKey,
): Promise<SourceDocument> {
  return READERS[kind](context, sourceId);
}
