import {type SQLWrapper, eq, sql} from 'drizzle-orm';
import {isAnyOf} from '../../database/expressions';
import {listRecordsById} from '../../database/records';
import {productTable} from '../../database/schema/catalogue';
import type {LedgerEntry} from '../../database/schema/ledger';
import {incomingGoodsTable} from '../../database/schema/processing';
import {receiptLineTable} from '../../database/schema/purchases';
import {returnLineTable} from '../../database/schema/returns';
import {salesLineTable} from '../../database/schema/sales';
import {batchTable} from '../../database/schema/stock';
import type {Unit} from '../../domain/enums';
import type {Money, Quantity, UnitPrice} from '../../domain/numbers';
import type {StatementLine} from '../../domain/statement';
import {groupBy} from '../../utils/collections';
import {getProductTitle, joinParts} from '../../utils/text';
import type {QueryContext} from '../context';
import type {StatementLocale} from './statementLocale';

function countRolls(rolls: SQLWrapper): SQLWrapper {
  return sql`json_array_length(${rolls})`;
}

/** Where the lines of each kind of entry are stored. */
const LINE_SOURCES = [
  {
    kind: 'sale',
    table: salesLineTable,
    documentId: salesLineTable.orderId,
    sortKey: salesLineTable.lineNumber,
    rollCount: salesLineTable.rollCount,
    quantity: salesLineTable.billedQuantity,
    unit: salesLineTable.unit,
    unitPrice: salesLineTable.unitPrice,
    amount: salesLineTable.amount,
  },
  {
    kind: 'purchase',
    table: receiptLineTable,
    documentId: receiptLineTable.receiptId,
    sortKey: receiptLineTable.lineNumber,
    rollCount: countRolls(receiptLineTable.rolls),
    quantity: receiptLineTable.quantity,
    unit: receiptLineTable.unit,
    unitPrice: receiptLineTable.unitPrice,
    amount: receiptLineTable.amount,
  },
  {
    kind: 'return',
    table: returnLineTable,
    documentId: returnLineTable.returnId,
    sortKey: returnLineTable.id,
    rollCount: countRolls(returnLineTable.rolls),
    quantity: returnLineTable.quantity,
    unit: returnLineTable.unit,
    unitPrice: sql`null`,
    amount: sql`-${returnLineTable.amount}`,
  },
  {
    kind: 'processingFee',
    table: incomingGoodsTable,
    documentId: incomingGoodsTable.id,
    sortKey: incomingGoodsTable.id,
    rollCount: countRolls(incomingGoodsTable.rolls),
    quantity: incomingGoodsTable.quantity,
    unit: productTable.unit,
    unitPrice: sql`null`,
    amount: incomingGoodsTable.fee,
  },
] as const;

type DocumentLine = StatementLine & {documentId: string};

async function listGoodsLines(
  {db}: QueryContext,
  {t, formatter}: StatementLocale,
  source: (typeof LINE_SOURCES)[number],
  documentIds: string[],
): Promise<DocumentLine[]> {
  const rows = await db
    .select({
      documentId: source.documentId,
      name: productTable.name,
      code: productTable.code,
      colour: batchTable.colour,
      batchNumber: batchTable.batchNumber,
      rollCount: sql<number>`${source.rollCount}`,
      quantity: sql<Quantity>`${source.quantity}`,
      unit: sql<Unit>`${source.unit}`,
      unitPrice: sql<UnitPrice | null>`${source.unitPrice}`,
      amount: sql<Money>`${source.amount}`,
    })
    .from(source.table)
    .innerJoin(batchTable, eq(batchTable.id, source.table.batchId))
    .innerJoin(productTable, eq(productTable.id, batchTable.productId))
    .where(isAnyOf(source.documentId, documentIds))
    .orderBy(source.sortKey);
  return rows.map(row => ({
    documentId: row.documentId,
    description: joinParts(
      getProductTitle(row),
      row.colour,
      row.batchNumber,
      row.rollCount > 0 && t('lines.rollCount', {count: row.rollCount}),
    ),
    quantityText: formatter.formatQuantity(row.quantity, row.unit),
    unitPriceText:
      row.unitPrice === null ? '' : formatter.formatUnitPrice(row.unitPrice),
    amount: row.amount,
  }));
}

async function listOrderAdjustments(
  context: QueryContext,
  {t}: StatementLocale,
  documentIds: string[],
): Promise<DocumentLine[]> {
  const orders = await listRecordsById(context, 'salesOrder', documentIds);
  return orders.flatMap(order =>
    [
      {description: t('sales.discount'), amount: -order.discount},
      {description: t('sales.otherCharges'), amount: order.otherCharges},
    ]
      .filter(({amount}) => amount !== 0)
      .map(line => ({
        ...line,
        documentId: order.id,
        quantityText: '',
        unitPriceText: '',
      })),
  );
}

/** Returns the lines of the `entries` that bill or credit goods, by entry id. A reversal has none. */
export async function loadStatementLines(
  context: QueryContext,
  locale: StatementLocale,
  entries: LedgerEntry[],
): Promise<Map<string, StatementLine[]>> {
  const goodsEntries = entries.filter(
    ({kind, reversesId}) =>
      !reversesId && LINE_SOURCES.some(source => source.kind === kind),
  );
  const documentIds = goodsEntries.flatMap(entry => entry.documentId ?? []);
  const lineLists: DocumentLine[][] = [];
  for (const source of LINE_SOURCES) {
    lineLists.push(await listGoodsLines(context, locale, source, documentIds));
  }
  lineLists.push(await listOrderAdjustments(context, locale, documentIds));
  const linesByDocument = groupBy(lineLists.flat(), line => line.documentId);
  return new Map(
    goodsEntries.map(({id, documentId}) => [
      id,
      (linesByDocument.get(documentId ?? '') ?? []).map(
        ({description, quantityText, unitPriceText, amount}) => ({
          description,
          quantityText,
          unitPriceText,
          amount,
        }),
      ),
    ]),
  );
}
