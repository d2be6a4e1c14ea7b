import type {Transaction} from '../transaction';

const WITH_DOCUMENTS = 'with document(id) as (select value from json_each(?))';

const INSERT_PRODUCT_SALES = `${WITH_DOCUMENTS},
  part(document_id, customer_id, business_date, product_id, batch_id, quantity, net_sales, cost_of_sales) as (
    select sales_order.id, customer_id, business_date, product_id, batch_id, stock_quantity, net_amount, 0
    from sales_order cross join sales_line
    where sales_order.id in document and order_id = sales_order.id
    union all
    select sales_order.id, null, void_date, product_id, batch_id, -stock_quantity, -net_amount, 0
    from sales_order cross join sales_line
    where sales_order.id in document and order_id = sales_order.id and void_date is not null
    union all
    select goods_return.id, null, business_date, product_id, batch_id, -stock_quantity, -amount, 0
    from goods_return cross join return_line
    where goods_return.id in document and return_id = goods_return.id and goods_return.kind = 'sales'
    union all
    select move.document_id, null, move.business_date, move.product_id, move.batch_id, 0, 0, -value
    from stock_move move cross join move_value
    where move.document_id in document and move.document_type in ('salesOrder', 'salesReturn')
      and move_value.batch_id = move.batch_id and move_id = move.id
  )
  insert into product_sales (document_id, customer_id, business_date, product_id, batch_id, quantity, net_sales, cost_of_sales)
  select document_id, max(customer_id), business_date, product_id, batch_id, sum(quantity), sum(net_sales), sum(cost_of_sales)
  from part
  group by document_id, business_date, batch_id`;

const INSERT_DOCUMENT_SALES = `${WITH_DOCUMENTS}
  insert into document_sales (document_id, business_date, customer_id, salesperson_id, order_count, net_sales, cost_of_sales)
  select entry.document_id, entry.business_date, entry.party_id, sales_order.created_by,
    entry.kind = 'sale' and sales_order.state is 'confirmed',
    sum(entry.amount),
    (select coalesce(sum(cost_of_sales), 0) from product_sales
      where document_id = entry.document_id and business_date = entry.business_date)
  from ledger_entry entry left join sales_order on sales_order.id = entry.bill_id
  where entry.document_id in document and entry.kind in ('sale', 'return') and entry.party_type = 'customer'
  group by entry.document_id, entry.business_date`;

/** Replaces the rows of `documentIds` in `product_sales` and `document_sales`. */
export async function refreshDocumentSales(
  {connection}: Transaction,
  documentIds: string[],
): Promise<void> {
  const parameters = [JSON.stringify(documentIds)];
  for (const statement of [
    `${WITH_DOCUMENTS} delete from product_sales where document_id in document`,
    `${WITH_DOCUMENTS} delete from document_sales where document_id in document`,
    INSERT_PRODUCT_SALES,
    INSERT_DOCUMENT_SALES,
  ]) {
    await connection.execute(statement, parameters);
  }
}
