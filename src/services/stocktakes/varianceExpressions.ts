// Expressions over a row of `stocktake_line`.
import {type SQL, sql} from 'drizzle-orm';
import type {Quantity} from '../../domain/numbers';

/**
 * The system quantity at the time of the count, without the line's own corrections. Unlike the stored `systemQuantity`, it
 * includes earlier moves that reached this phone after the count.
 */
export const expectedQuantity = sql<Quantity>`(stocktake_line.postdated_quantity + (
  select coalesce(sum(move.quantity), 0) from stock_move move
  where move.batch_id = stocktake_line.batch_id and move.occurred_at <= stocktake_line.counted_at
    and (stocktake_line.roll_id is null or move.roll_id = stocktake_line.roll_id)
    and move.line_id is not stocktake_line.id))`;

/** The sum of the corrections that the line has posted. */
export const correctedQuantity = sql<Quantity>`(
  select coalesce(sum(move.quantity), 0) from stock_move move
  where move.batch_id = stocktake_line.batch_id and move.line_id = stocktake_line.id)`;

/** Whether another, posted stocktake counted the same goods later. */
export const hasLaterCount = sql`exists (
  select 1 from stocktake_line later_line
  join stocktake later_stocktake on later_stocktake.id = later_line.stocktake_id
  where later_line.batch_id = stocktake_line.batch_id and later_line.counted_at > stocktake_line.counted_at
    and later_line.counted_quantity is not null and later_stocktake.state = 'posted'
    and coalesce(later_line.roll_id = stocktake_line.roll_id, true))`.mapWith(
  Boolean,
);

/** Two offline phones can leave both a total and roll counts of one batch. The total then stands alone. */
export function isCountedIn(stocktakeId: string): SQL {
  return sql`stocktake_line.stocktake_id = ${stocktakeId} and stocktake_line.counted_quantity is not null
    and (stocktake_line.roll_id is null or not exists (
      select 1 from stocktake_line total
      where total.stocktake_id = stocktake_line.stocktake_id and total.batch_id = stocktake_line.batch_id
        and total.roll_id is null and total.counted_quantity is not null))`;
}
