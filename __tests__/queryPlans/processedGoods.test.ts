import {v7 as createId} from 'uuid';
import {buildStockLine} from '../../dev/inputs';
import {getOrderProfit} from '../../src/services/cost/orderProfit.service';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {listStockAtProcessors} from '../../src/services/processing/atProcessor.service';
import {receiveIncomingGoods} from '../../src/services/processing/incomingGoods.service';
import {getProcessingDetails} from '../../src/services/processing/orderDetails.service';
import {getBatchTrace} from '../../src/services/trace/batchTrace.service';
import {
  createDyeingShop,
  receiveLot,
  sendOrder,
} from '../processing/dyeingShop';
import {addOrder} from '../support/records';
import {ALL_TIME} from '../bookkeeping/balanceSheet';
import {listLargeTableScans} from './explainedShop';

let records;
beforeAll(async () => {
  const shop = await createDyeingShop();
  const orderId = await sendOrder(shop);
  const batchId = await receiveLot(shop, orderId, 500);
  const saleId = await addOrder(shop.phone, {
    productId: shop.twillId,
    customerId: shop.customerId,
  });
  records = {...shop, orderId, batchId, saleId};
});

async function listExecutedPlanSteps({connection, executedStatements}) {
  const steps = [];
  for (const statement of [...executedStatements]) {
    const parameters = [...statement.matchAll(/\?/g)].map(() => null);
    const rows = await connection.execute(
      `explain query plan ${statement}`,
      parameters,
    );
    steps.push(...rows.map(row => row.at(-1)));
  }
  return steps;
}

it.each([
  {service: getOrderProfit, getInput: () => records.saleId},
  {service: getProfitSummary, getInput: () => ALL_TIME},
  {service: getProcessingDetails, getInput: () => records.orderId},
  {service: listStockAtProcessors, getInput: () => undefined},
  {service: getBatchTrace, getInput: () => ({batchId: records.batchId})},
  {
    service: receiveIncomingGoods,
    getInput: () => ({
      id: createId(),
      orderId: records.orderId,
      line: buildStockLine({productId: records.twillId, quantity: 1000}),
    }),
  },
])('$service.name scans no large table', async ({service, getInput}) => {
  const steps = await records.phone.runCommand(async context => {
    await service(context, getInput());
    return listExecutedPlanSteps(context);
  });

  expect(listLargeTableScans(steps)).toEqual([]);
});
