import {type SQL, sql} from 'drizzle-orm';
import {isAnyOf} from '../../database/expressions';
import {
  GOODS_COLUMNS,
  GOODS_JOINS,
  isDatedWithin,
  selectDocumentNumber,
} from './sharedColumns';
import {
  type SheetOptions,
  type SheetQuery,
  selectBoolean,
  selectLabel,
  selectMoney,
  selectQuantity,
  selectUnitPrice,
} from './sheetQuery';

/** Gives `mask.text` to the rows of a hidden `product`, and null to the others. */
function buildMaskJoin({messages, hiddenProductIds}: SheetOptions): SQL {
  return sql`left join (select ${messages.spreadsheets.hiddenByCount} as text) mask
    on ${isAnyOf(sql`product.id`, hiddenProductIds)}`;
}

/**
 * Selects a row per roll, and one for the cloth of a colour and batch number that is on no roll. An import identifies a
 * batch by its colour and number, so batches that share both are merged, and their rolls are numbered on. A batch's value
 * is split over its rolls by rounding the running total.
 */
function selectStockParts(hiddenProductIds: string[]): SQL {
  return sql`with stocked_batch as (
      select batch.id, batch.product_id, colour, batch_number, quantity, unit_cost, value,
        total((select max(roll_number) from roll where roll.batch_id = batch.id)) over (
          partition by batch.product_id, colour, batch_number order by received_date, batch.id
          rows between unbounded preceding and 1 preceding
        ) as roll_offset
      from batch_stock join batch on batch.id = batch_stock.batch_id
        left join batch_cost on batch_cost.batch_id = batch.id
    ), stocked_roll as (
      select batch.*, roll_offset + roll_number as roll_number, roll_stock.quantity as roll_quantity,
        total(roll_stock.quantity) over (partition by batch.id order by roll_number, roll.id) as running_quantity
      from stocked_batch batch join roll_stock on roll_stock.batch_id = batch.id join roll on roll.id = roll_id
      where not ${isAnyOf(sql`batch.product_id`, hiddenProductIds)}
    ), remainder as (
      select batch.*, quantity - coalesce(rolled_quantity, 0) as remaining_quantity,
        value - round(coalesce(rolled_quantity, 0) / quantity * value) as remaining_value
      from stocked_batch batch
        left join (select id, total(roll_quantity) as rolled_quantity from stocked_roll group by id) using (id)
    )
    select product_id, colour, batch_number, roll_number, roll_quantity as quantity, unit_cost,
      round(running_quantity / quantity * value) - round((running_quantity - roll_quantity) / quantity * value) as value
    from stocked_roll
    union all
    select product_id, colour, batch_number, null, sum(remaining_quantity),
      round(total(1.0 * unit_cost * remaining_quantity) / sum(remaining_quantity)), sum(remaining_value)
    from remainder where remaining_quantity != 0
    group by product_id, colour, batch_number`;
}

export function buildStockQuery(options: SheetOptions): SheetQuery {
  return {
    name: 'stock',
    columns: {
      code: 'code',
      productName: 'name',
      colour: 'colour',
      batchNumber: 'batch_number',
      rollNumber: 'roll_number',
      stock: selectQuantity('coalesce(mask.text, part.quantity, 0)'),
      unit: selectLabel('unit', options.messages.common.units),
      listPrice: selectUnitPrice('list_price', 'sell'),
      cost: selectUnitPrice(
        'coalesce(nullif(unit_cost, 0), iif(part.quantity is null or cost is null, cost, 0))',
        'viewCost',
      ),
      stockValue: selectMoney('coalesce(mask.text, part.value, 0)', 'viewCost'),
      category: 'category',
      composition: 'composition',
      widthCm: 'width_cm',
      gsm: 'gsm',
      yarnCount: 'yarn_count',
      density: 'density',
      barcode: 'barcode',
      colours:
        "(select group_concat(item.value, ', ') from json_each(colours) item)",
      reorderPoint: selectQuantity('reorder_point'),
    },
    source: sql`product left join (${selectStockParts(options.hiddenProductIds)}) part on part.product_id = product.id
      ${buildMaskJoin(options)}
      where not archived or part.quantity is not null`,
    orderBy: 'code, product.id, colour, batch_number, roll_number',
  };
}

export function buildStockMovesQuery(options: SheetOptions): SheetQuery {
  const {messages, range} = options;
  return {
    name: 'stockMoves',
    columns: {
      date: 'line.business_date',
      type: selectLabel('coalesce(adjustment.type, line.document_type)', {
        ...messages.common.documentTypes,
        ...messages.audit.choices.adjustmentType,
      }),
      documentNumber: selectDocumentNumber('line.document_id'),
      isReversal: selectBoolean('line.reverses_id is not null', messages),
      ...GOODS_COLUMNS,
      rollNumber: '(select roll_number from roll where roll.id = line.roll_id)',
      quantity: selectQuantity('coalesce(mask.text, line.quantity)'),
      unit: selectLabel('product.unit', messages.common.units),
      stockValue: selectMoney(
        'coalesce(mask.text, (select value from move_value where batch_id = line.batch_id and move_id = line.id))',
        'viewCost',
      ),
    },
    source: sql`stock_move line ${GOODS_JOINS} left join adjustment on adjustment.id = line.document_id
      ${buildMaskJoin(options)}
      where ${isDatedWithin('line.business_date', range)}`,
    orderBy: 'line.business_date, line.occurred_at, line.id',
  };
}
