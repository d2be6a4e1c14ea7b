import {saveSalesDraft} from '../../src/services/sales/draft.service';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import type {Product} from '../../src/database/schema/catalogue';
import type {SalesLineInput} from '../../src/domain/salesOrder';
import {
  buildOrderInput,
  buildStockLine,
  toMoney,
  toQuantity,
  toUnitPrice,
} from '../inputs';
import type {DemoShop, DemoStep} from './demoShop';

function buildLine(
  product: Product,
  quantity: number,
  price: number,
): SalesLineInput {
  return buildStockLine({
    productId: product.id,
    colour: product.colours[0],
    quantity: toQuantity(quantity),
    unitPrice: toUnitPrice(price),
  });
}

/** Wang books twill with a deposit, and Zhao's order waits for the owner. */
async function seedDrafts({
  sales,
  products,
  customerIds,
  getPastDate,
}: DemoShop): Promise<void> {
  await sales.runCommand(
    saveSalesDraft,
    buildOrderInput({
      customerId: customerIds.wang,
      lines: [buildLine(products.twill, 800, 13)],
      paidAmount: toMoney(3000),
      paymentMethod: 'wechat',
      businessDate: getPastDate(3),
    }),
  );
  await sales.runCommand(
    saveSalesDraft,
    buildOrderInput({
      customerId: customerIds.zhao,
      lines: [buildLine(products.satin, 200, 15)],
      businessDate: getPastDate(1),
    }),
  );
}

async function seedSampleAndVoid({
  owner,
  products,
  customerIds,
  getPastDate,
}: DemoShop): Promise<void> {
  await owner.runCommand(
    postSalesOrder,
    buildOrderInput({
      customerId: null,
      lines: [{...buildLine(products.twill, 3, 20), isSample: true}],
      paidAmount: toMoney(60),
      businessDate: getPastDate(1),
    }),
  );
  const voidDate = getPastDate(2);
  const orderId = await owner.runCommand(
    postSalesOrder,
    buildOrderInput({
      customerId: customerIds.chen,
      lines: [buildLine(products.poplin, 60, 8.5)],
      businessDate: voidDate,
    }),
  );
  await owner.runCommand(
    context =>
      voidSalesOrder(
        {...context, today: voidDate},
        {orderId, reason: 'Wrong colour'},
      ),
    undefined,
  );
}

export const salesSteps: DemoStep[] = [seedDrafts, seedSampleAndVoid];
