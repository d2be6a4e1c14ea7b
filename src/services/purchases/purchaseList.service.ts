import {and, desc, eq, sql} from 'drizzle-orm';
import {supplierTable} from '../../database/schema/parties';
import {purchaseOrderTable} from '../../database/schema/purchases';
import type {BusinessDate} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import type {PurchaseState} from '../../domain/purchaseOrder';
import type {Page, QueryContext} from '../context';
import {matchesPartyOrNumber} from '../documentSearch';
import {purchaseStateExpression} from './purchaseState';
import {correctedTotalExpression} from './receiptLines';

export interface PurchaseSummary {
  id: string;
  documentNumber: string;
  supplierName: string;
  businessDate: BusinessDate;
  state: PurchaseState;
  amount: Money;
}

export interface PurchaseFilter {
  search: string;
  /** Null matches every state. */
  state: PurchaseState | null;
}

/** The value of the selected `purchase_order` row: what arrived once it is received, and what was ordered before. */
export const purchaseAmountExpression = sql<Money>`iif(${purchaseStateExpression} = 'received',
  (select coalesce(sum(${correctedTotalExpression}), 0) from goods_receipt where goods_receipt.purchase_order_id = purchase_order.id and goods_receipt.state = 'confirmed'),
  purchase_order.total)`;

export function listPurchases(
  {db}: QueryContext,
  {search, state, limit, offset}: PurchaseFilter & Page,
): Promise<PurchaseSummary[]> {
  const {id, documentNumber, supplierId, businessDate} = purchaseOrderTable;
  return db
    .select({
      id,
      documentNumber,
      supplierName: supplierTable.name,
      businessDate,
      state: purchaseStateExpression,
      amount: purchaseAmountExpression,
    })
    .from(purchaseOrderTable)
    .innerJoin(supplierTable, eq(supplierTable.id, supplierId))
    .where(
      and(
        matchesPartyOrNumber(
          ['supplier'],
          {partyId: supplierId, documentNumber},
          search,
        ),
        state ? eq(purchaseStateExpression, state) : undefined,
      ),
    )
    .orderBy(desc(businessDate), desc(id))
    .limit(limit)
    .offset(offset);
}
