import {v7 as createId} from 'uuid';
import {recordPayout} from '../../src/services/returns/payout.service';
import {
  type ReturnInput,
  postReturn,
} from '../../src/services/returns/postReturn.service';
import {getReturnSource} from '../../src/services/returns/returnSource.service';
import {listReturnSources} from '../../src/services/returns/sourceList.service';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import type {HeadlessPhone} from '../headlessPhone';
import {
  buildOrderInput,
  buildRollList,
  buildStockLine,
  toMoney,
  toUnitPrice,
} from '../inputs';
import type {DemoShop, DemoStep} from './demoShop';
import {TWILL_BATCH_NUMBER} from './purchases';

/** Posts a return of the first roll of the source's first line. Returns the return's id. */
async function returnFirstRoll(
  phone: HeadlessPhone,
  input: Omit<ReturnInput, 'id' | 'lines'>,
): Promise<string> {
  const [line] = (await phone.runQuery(getReturnSource, input)).lines;
  const [{id: rollId, quantity}] = line.rolls;
  return phone.runCommand(postReturn, {
    ...input,
    id: createId(),
    lines: [
      {
        sourceLineId: line.id,
        unit: line.unit,
        quantity,
        rolls: [{rollId, quantity}],
      },
    ],
  });
}

/** Two paid rolls of the demo's twill purchase. One comes back, and is part refunded. */
async function seedSalesReturn({
  sales,
  products,
  customerIds,
  getPastDate,
}: DemoShop): Promise<void> {
  const {batches} = await sales.runQuery(getProductStock, products.twill.id);
  const line = buildStockLine({
    productId: products.twill.id,
    colour: products.twill.colours[0],
    batchId:
      batches.find(batch => batch.batchNumber === TWILL_BATCH_NUMBER)?.id ??
      null,
    unitPrice: toUnitPrice(12.8),
    ...buildRollList([102.3, 100]),
  });
  const sourceId = await sales.runCommand(
    postSalesOrder,
    buildOrderInput({
      customerId: customerIds.wang,
      lines: [line],
      paidAmount: toMoney(2589.44),
      paymentMethod: 'wechat',
      businessDate: getPastDate(9),
    }),
  );
  const businessDate = getPastDate(2);
  const returnId = await returnFirstRoll(sales, {
    kind: 'sales',
    sourceId,
    refundMethod: 'payout',
    businessDate,
    note: 'Shade differs',
  });
  await sales.runCommand(recordPayout, {
    returnId,
    amount: toMoney(500),
    paymentMethod: 'wechat' as const,
    businessDate,
  });
}

/** One roll of the latest delivery, and one of the latest processing order. */
async function seedSupplierReturns({
  owner,
  plant,
  getPastDate,
}: DemoShop): Promise<void> {
  const returns = [
    {phone: owner, kind: 'purchase', ageDays: 3, note: 'Needle lines'},
    {phone: plant, kind: 'processing', ageDays: 1, note: 'Uneven dyeing'},
  ] as const;
  for (const {phone, kind, ageDays, note} of returns) {
    const [{id: sourceId}] = await phone.runQuery(listReturnSources, {
      kind,
      search: '',
      limit: 1,
      offset: 0,
    });
    await returnFirstRoll(phone, {
      kind,
      sourceId,
      refundMethod: 'offset',
      businessDate: getPastDate(ageDays),
      note,
    });
  }
}

export const returnsSteps: DemoStep[] = [seedSalesReturn, seedSupplierReturns];
