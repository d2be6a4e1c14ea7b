import {resolvePeriod} from '../../src/domain/periods';
import {getStockValue} from '../../src/services/cost/stockValue.service';
import {getAgeing} from '../../src/services/finance/ageing.service';
import {getCashSummary} from '../../src/services/finance/cash.service';

export const ALL_TIME = resolvePeriod('all', '');

async function getNetBalance(context, partyType) {
  const {total, credit} = await getAgeing(context, partyType);
  return total - credit;
}

/** The figures that the owner's screens show. */
export async function getBalanceSheet(context) {
  return {
    cash: (await getCashSummary(context, 'all')).endBalance,
    receivables: await getNetBalance(context, 'customer'),
    stock: (await getStockValue(context)).total,
    payables: await getNetBalance(context, 'supplier'),
  };
}
