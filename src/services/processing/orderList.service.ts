import {and, desc, eq, inArray, or, sql} from 'drizzle-orm';
import {matchesSearch} from '../../database/expressions';
import {type Product, productTable} from '../../database/schema/catalogue';
import {supplierTable} from '../../database/schema/parties';
import {
  type ProcessingOrder,
  processingOrderTable,
  processingProgressTable,
} from '../../database/schema/processing';
import type {Quantity} from '../../domain/numbers';
import {OPEN_STATES, type ProcessingState} from '../../domain/processing';
import {normalizeText} from '../../utils/text';
import type {Page, QueryContext} from '../context';
import {matchesPartyOrNumber} from '../documentSearch';

export const PROCESSING_FILTERS = [
  'all',
  'open',
  'draft',
  'completed',
  'cancelled',
] as const;
export type ProcessingFilter = (typeof PROCESSING_FILTERS)[number];

export interface ProcessingSummary {
  order: ProcessingOrder;
  state: ProcessingState;
  receivedQuantity: Quantity;
  processorName: string;
  outputProduct: Pick<Product, 'name' | 'code' | 'unit'>;
}

export function listProcessingOrders(
  {db}: QueryContext,
  {
    search,
    filter,
    limit,
    offset,
  }: {search: string; filter: ProcessingFilter} & Page,
): Promise<ProcessingSummary[]> {
  const documentCondition = matchesPartyOrNumber(
    ['supplier'],
    {
      partyId: processingOrderTable.processorId,
      documentNumber: processingOrderTable.documentNumber,
    },
    search,
  );
  return db
    .select({
      order: processingOrderTable,
      state: processingProgressTable.state,
      receivedQuantity: processingProgressTable.receivedQuantity,
      processorName: supplierTable.name,
      outputProduct: {
        name: productTable.name,
        code: productTable.code,
        unit: productTable.unit,
      },
    })
    .from(processingOrderTable)
    .innerJoin(
      processingProgressTable,
      eq(processingProgressTable.orderId, processingOrderTable.id),
    )
    .innerJoin(
      supplierTable,
      eq(supplierTable.id, processingOrderTable.processorId),
    )
    .innerJoin(
      productTable,
      eq(productTable.id, processingOrderTable.outputProductId),
    )
    .where(
      and(
        filter === 'all'
          ? undefined
          : inArray(
              // The unary plus keeps SQLite on the date index instead of sorting every completed order.
              sql`+${processingProgressTable.state}`,
              filter === 'open' ? OPEN_STATES : [filter],
            ),
        documentCondition &&
          or(
            documentCondition,
            matchesSearch(
              'product',
              processingOrderTable.outputProductId,
              search,
            ),
            sql`instr(lower(${processingOrderTable.process}), ${normalizeText(search)}) > 0`,
          ),
      ),
    )
    .orderBy(
      desc(processingOrderTable.businessDate),
      desc(processingOrderTable.id),
    )
    .limit(limit)
    .offset(offset);
}
