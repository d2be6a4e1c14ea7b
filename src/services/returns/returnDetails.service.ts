import {and, eq, getTableColumns} from 'drizzle-orm';
import {getRecord} from '../../database/records';
import {productTable} from '../../database/schema/catalogue';
import {type LedgerEntry, ledgerEntryTable} from '../../database/schema/ledger';
import {type ReturnLine, returnLineTable} from '../../database/schema/returns';
import {batchTable} from '../../database/schema/stock';
import {RETURN_KIND_RULES} from '../../domain/goodsReturn';
import type {QueryContext} from '../context';
import {getRefund} from './refundStatus';
import type {ReturnSummary} from './returnList.service';

export interface ReturnDetails extends ReturnSummary {
  sourceNumber: string;
  lines: (ReturnLine & {
    product: {name: string; code: string};
    colour: string;
    batchNumber: string;
  })[];
  /** The payouts and their reversals, oldest first. */
  payouts: LedgerEntry[];
}

export async function getReturnDetails(
  context: QueryContext,
  returnId: string,
): Promise<ReturnDetails> {
  const {db} = context;
  const goodsReturn = await getRecord(context, 'goodsReturn', returnId);
  const {kind, partyId, sourceId} = goodsReturn;
  const {partyType, sourceEntity} = RETURN_KIND_RULES[kind];
  return {
    goodsReturn,
    partyName: partyId && (await getRecord(context, partyType, partyId)).name,
    refund: await getRefund(context, goodsReturn),
    sourceNumber: (await getRecord(context, sourceEntity, sourceId))
      .documentNumber,
    lines: await db
      .select({
        ...getTableColumns(returnLineTable),
        product: {name: productTable.name, code: productTable.code},
        colour: batchTable.colour,
        batchNumber: batchTable.batchNumber,
      })
      .from(returnLineTable)
      .innerJoin(productTable, eq(productTable.id, returnLineTable.productId))
      .innerJoin(batchTable, eq(batchTable.id, returnLineTable.batchId))
      .where(eq(returnLineTable.returnId, returnId))
      .orderBy(returnLineTable.id),
    payouts: await db
      .select()
      .from(ledgerEntryTable)
      .where(
        and(
          eq(ledgerEntryTable.documentId, returnId),
          eq(ledgerEntryTable.kind, 'payout'),
        ),
      )
      .orderBy(ledgerEntryTable.createdAt),
  };
}
