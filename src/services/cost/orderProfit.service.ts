import {eq} from 'drizzle-orm';
import {IS_VALUE_OF_MOVE} from '../../database/caches/costMoves';
import {isAnyOf} from '../../database/expressions';
import {getRecord} from '../../database/records';
import {batchCostTable, moveValueTable} from '../../database/schema/costCaches';
import {goodsReturnTable} from '../../database/schema/returns';
import {stockMoveTable} from '../../database/schema/stock';
import type {Money} from '../../domain/numbers';
import {sumBy} from '../../utils/collections';
import {type QueryContext, requirePermission} from '../context';

/** Net of the order's returns. Every figure of a voided order is 0. */
export interface OrderProfit {
  netSales: Money;
  costOfSales: Money;
  profit: Money;
  /** Whether a batch of the order has a provisional or default cost, or none. */
  isProvisional: boolean;
}

export async function getOrderProfit(
  context: QueryContext,
  orderId: string,
): Promise<OrderProfit> {
  requirePermission(context, 'viewCost');
  const {db} = context;
  const order = await getRecord(context, 'salesOrder', orderId);
  const returns = await db
    .select({
      id: goodsReturnTable.id,
      refundAmount: goodsReturnTable.refundAmount,
    })
    .from(goodsReturnTable)
    .where(eq(goodsReturnTable.sourceId, orderId));
  const moves = await db
    .select({value: moveValueTable.value, basis: batchCostTable.basis})
    .from(stockMoveTable)
    .innerJoin(moveValueTable, IS_VALUE_OF_MOVE)
    .innerJoin(
      batchCostTable,
      eq(batchCostTable.batchId, stockMoveTable.batchId),
    )
    .where(
      isAnyOf(stockMoveTable.documentId, [
        orderId,
        ...returns.map(({id}) => id),
      ]),
    );
  const netSales =
    order.state === 'voided'
      ? 0
      : order.total - sumBy(returns, ({refundAmount}) => refundAmount);
  const costOfSales = sumBy(moves, move => -move.value);
  return {
    netSales,
    costOfSales,
    profit: netSales - costOfSales,
    isProvisional: moves.some(move => move.basis !== 'actual'),
  };
}
