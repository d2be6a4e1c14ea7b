import {and, eq, or, sql} from 'drizzle-orm';
import {stocktakeTable} from '../../database/schema/stocktakes';
import type {StocktakeScope} from '../../domain/stocktake';
import type {QueryContext} from '../context';

/** Lists the scopes of the blind counts that the user takes part in: a plant manager in all, an owner in those they started or counted in. */
export function listHiddenScopes({
  db,
  session,
}: QueryContext): Promise<StocktakeScope[]> {
  const {id, mode, state, category, productIds, createdBy} = stocktakeTable;
  const isCounter = or(
    eq(createdBy, session.userId),
    sql`exists (select 1 from stocktake_line where stocktake_id = ${id} and counted_by = ${session.userId})`,
  );
  return db
    .select({category, productIds})
    .from(stocktakeTable)
    .where(
      and(
        eq(mode, 'blind'),
        eq(state, 'counting'),
        session.role === 'plant' ? undefined : isCounter,
      ),
    );
}
