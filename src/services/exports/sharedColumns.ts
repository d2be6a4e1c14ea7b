import {type SQL, sql} from 'drizzle-orm';
import {isInDateRange} from '../../database/expressions';
import type {DateRange} from '../../domain/dates';
import type {Messages} from '../../i18n/messages';
import {type Column, selectLabel} from './sheetQuery';

const DOCUMENT_TABLES = [
  'sales_order',
  'goods_return',
  'goods_receipt',
  'processing_order',
  'incoming_goods',
  'adjustment',
];

/** Joins a table with the alias `line` to the tables of `GOODS_COLUMNS`. A line whose records have not arrived is kept. */
export const GOODS_JOINS = sql`left join product on product.id = line.product_id left join batch on batch.id = line.batch_id`;

export const GOODS_COLUMNS = {
  code: 'product.code',
  productName: 'product.name',
  colour: 'batch.colour',
  batchNumber: 'batch.batch_number',
};

export function selectDocumentNumber(idExpression: string): string {
  const lookups = DOCUMENT_TABLES.map(
    table =>
      `(select document_number from ${table} document where document.id = ${idExpression})`,
  );
  return `coalesce(${lookups.join(', ')})`;
}

export function isDatedWithin(dateExpression: string, range: DateRange): SQL {
  return isInDateRange(sql.raw(dateExpression), range);
}

/** A row without a party is a walk-in customer's where `customerCondition` holds. */
export function selectPartyName(
  idExpression: string,
  customerCondition: string,
  messages: Messages,
): Column {
  return selectLabel(
    `coalesce((select name from customer where customer.id = ${idExpression}),
      (select name from supplier where supplier.id = ${idExpression}),
      iif(${idExpression} is null and ${customerCondition}, 'walkInCustomer', null))`,
    {walkInCustomer: messages.customers.walkIn},
  );
}
