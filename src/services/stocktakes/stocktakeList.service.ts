import {desc, eq, inArray} from 'drizzle-orm';
import {getRecord} from '../../database/records';
import {memberTable} from '../../database/schema/shop';
import {type Stocktake, stocktakeTable} from '../../database/schema/stocktakes';
import type {Page, QueryContext} from '../context';

export interface StocktakeSummary {
  stocktake: Stocktake;
  authorName: string | null;
}

/** Lists the unfinished stocktakes first, and then the newest. */
export function listStocktakes(
  {db}: QueryContext,
  {limit, offset}: Page,
): Promise<StocktakeSummary[]> {
  return db
    .select({stocktake: stocktakeTable, authorName: memberTable.name})
    .from(stocktakeTable)
    .leftJoin(memberTable, eq(memberTable.id, stocktakeTable.createdBy))
    .orderBy(
      desc(inArray(stocktakeTable.state, ['counting', 'review'])),
      desc(stocktakeTable.createdAt),
    )
    .limit(limit)
    .offset(offset);
}

export function getStocktake(
  context: QueryContext,
  stocktakeId: string,
): Promise<Stocktake> {
  return getRecord(context, 'stocktake', stocktakeId);
}
