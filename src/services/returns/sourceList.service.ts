import {and, desc, eq, sql} from 'drizzle-orm';
import {entityTables} from '../../database/entities';
import {processingOrderTable} from '../../database/schema/processing';
import {goodsReceiptTable} from '../../database/schema/purchases';
import {salesOrderTable} from '../../database/schema/sales';
import type {BusinessDate} from '../../domain/dates';
import type {ReturnKind} from '../../domain/enums';
import {RETURN_KIND_RULES} from '../../domain/goodsReturn';
import type {Money} from '../../domain/numbers';
import type {Page, QueryContext} from '../context';
import {matchesPartyOrNumber} from '../documentSearch';
import {correctedTotalExpression} from '../purchases/receiptLines';

export interface SourceSummary {
  kind: ReturnKind;
  id: string;
  documentNumber: string;
  businessDate: BusinessDate;
  /** Null for a walk-in customer. */
  partyName: string | null;
  /** The document's total, or the fee of what a processor has delivered. */
  amount: Money;
}

const SOURCE_QUERIES = {
  sales: {
    partyId: salesOrderTable.customerId,
    amount: salesOrderTable.total,
    isReturnable: eq(salesOrderTable.state, 'confirmed'),
  },
  purchase: {
    partyId: goodsReceiptTable.supplierId,
    amount: correctedTotalExpression,
    isReturnable: eq(goodsReceiptTable.state, 'confirmed'),
  },
  processing: {
    partyId: processingOrderTable.processorId,
    amount: sql`(select sum(fee) from incoming_goods where processing_order_id = processing_order.id)`,
    isReturnable: sql`exists (select 1 from incoming_goods where processing_order_id = processing_order.id)`,
  },
};

/** Lists the documents that a return of `kind` can name, newest first. */
export function listReturnSources(
  {db}: QueryContext,
  {kind, search, limit, offset}: {kind: ReturnKind; search: string} & Page,
): Promise<SourceSummary[]> {
  const {sourceEntity, partyType} = RETURN_KIND_RULES[kind];
  const {partyId, amount, isReturnable} = SOURCE_QUERIES[kind];
  const sourceTable = entityTables[sourceEntity];
  const partyTable = entityTables[partyType];
  const {id, documentNumber, businessDate} = sourceTable;
  return db
    .select({
      kind: sql<ReturnKind>`${kind}`,
      id,
      documentNumber,
      businessDate,
      partyName: partyTable.name,
      amount: sql<Money>`${amount}`,
    })
    .from(sourceTable)
    .leftJoin(partyTable, eq(partyTable.id, partyId))
    .where(
      and(
        isReturnable,
        matchesPartyOrNumber([partyType], {partyId, documentNumber}, search),
      ),
    )
    .orderBy(desc(businessDate), desc(id))
    .limit(limit)
    .offset(offset);
}
