import {type SQL, sql} from 'drizzle-orm';
import type {DateRange} from '../../domain/dates';
import {
  GOODS_COLUMNS,
  GOODS_JOINS,
  isDatedWithin,
  selectPartyName,
} from './sharedColumns';
import {
  type SheetOptions,
  type SheetQuery,
  selectLabel,
  selectMemberName,
  selectMoney,
  selectQuantity,
  selectUnitPrice,
} from './sheetQuery';

const COST_OF_SALES = `(select -coalesce(sum(value), 0) from stock_move move cross join move_value
  where move.document_id = line.document_id and move.line_id = line.line_id
    and move_value.batch_id = move.batch_id and move_id = move.id
    and (move.reverses_id is not null) = (line.type = 'void'))`;

/** Selects the lines and other charges of orders: positive on the order's date, or negative on the date of its void. */
function selectOrderLines(type: 'sale' | 'void', range: DateRange): SQL {
  const dateColumn = type === 'sale' ? 'business_date' : 'void_date';
  const sign = sql.raw(type === 'sale' ? '+' : '-');
  const orderColumns = sql.raw(
    `${dateColumn} as date, sales_order.id as document_id, document_number, customer_id, created_by`,
  );
  return sql`select ${type} as type, ${orderColumns}, sales_line.id as line_id, line_number, product_id, batch_id, unit,
      ${sign}quantity as quantity, ${sign}billed_quantity as billed_quantity, unit_price,
      ${sign}amount as amount, ${sign}net_amount as net_amount
    from sales_order cross join sales_line
    where order_id = sales_order.id and ${isDatedWithin(dateColumn, range)}
    union all
    select ${`${type}Charges`}, ${orderColumns}, null, null, null, null, null, null, null, null,
      ${sign}other_charges, ${sign}other_charges
    from sales_order where other_charges != 0 and ${isDatedWithin(dateColumn, range)}`;
}

function selectReturnLines(range: DateRange): SQL {
  return sql`select 'return', goods_return.business_date, goods_return.id, goods_return.document_number, party_id,
      sales_order.created_by, return_line.id, null, product_id, batch_id, unit, -quantity, null, null, -amount, -amount
    from goods_return cross join return_line left join sales_order on sales_order.id = source_id
    where return_id = goods_return.id and goods_return.kind = 'sales'
      and ${isDatedWithin('goods_return.business_date', range)}`;
}

/** The `netSales` column sums to the dashboard's figure for the same period. */
export function buildSalesLinesQuery({
  messages,
  range,
}: SheetOptions): SheetQuery {
  return {
    name: 'salesLines',
    columns: {
      date: 'line.date',
      documentNumber: 'line.document_number',
      type: selectLabel('line.type', messages.spreadsheets.salesLineTypes),
      customer: selectPartyName('customer_id', 'true', messages),
      salesperson: selectMemberName('line.created_by'),
      ...GOODS_COLUMNS,
      quantity: selectQuantity('line.quantity'),
      billedQuantity: selectQuantity('line.billed_quantity'),
      unit: selectLabel('line.unit', messages.common.units),
      unitPrice: selectUnitPrice('line.unit_price'),
      amount: selectMoney('line.amount'),
      discount: selectMoney('line.amount - line.net_amount'),
      netSales: selectMoney('line.net_amount'),
      costOfSales: selectMoney(COST_OF_SALES, 'viewCost'),
      grossProfit: selectMoney(
        `line.net_amount - ${COST_OF_SALES}`,
        'viewCost',
      ),
    },
    source: sql`(${selectOrderLines('sale', range)} union all ${selectOrderLines('void', range)}
      union all ${selectReturnLines(range)}) line ${GOODS_JOINS}`,
    orderBy:
      'line.date, line.document_id, line.type, line.line_number, line.line_id',
  };
}

export function buildSalesOrdersQuery({
  messages,
  range,
}: SheetOptions): SheetQuery {
  return {
    name: 'salesOrders',
    columns: {
      date: 'business_date',
      documentNumber: 'document_number',
      customer: selectPartyName('customer_id', 'true', messages),
      salesperson: selectMemberName('created_by'),
      total: selectMoney('total'),
      openAmount: selectMoney(
        'coalesce((select open_amount from open_bill where bill_id = sales_order.id), 0)',
      ),
      dueDate: 'due_date',
      voidDate: 'void_date',
      voidReason: 'void_reason',
      note: 'note',
    },
    source: sql`sales_order where ${isDatedWithin('business_date', range)}`,
    orderBy: 'business_date, id',
  };
}
