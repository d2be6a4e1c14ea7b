import {toMoney} from '../../dev/inputs';
import {getAbcReport} from '../../src/services/analysis/abc.service';
import {getPlantSummary} from '../../src/services/analysis/plantSummary.service';
import {getProfitAnalysis} from '../../src/services/analysis/profitAnalysis.service';
import {
  getSalesComparison,
  getSalesTotals,
} from '../../src/services/analysis/salesSummary.service';
import {listTopCustomers} from '../../src/services/analysis/topCustomers.service';
import {resolvePeriod} from '../../src/domain/periods';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {createDyeingShop, sendOrder} from '../processing/dyeingShop';
import {addReceipt, correctPrice, setUpShop} from '../purchases/support';
import {addReturn, addSale} from '../returns/support';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addCustomer, addProduct} from '../support/records';
import {createDatedPhone} from './support';

const ALL_TIME = resolvePeriod('all', '2027-03-01');

async function createShop(stock = 1000) {
  return setUpShop(await createDatedPhone('2027-03-01'), {stock});
}

describe('sales figures', () => {
  it('counts a void on the day that it is made', async () => {
    const shop = await createShop();
    const {sourceId: orderId} = await addSale(shop);
    shop.phone.setDate('2027-03-02');
    await shop.phone.runCommand(voidSalesOrder, {orderId, reason: 'Mistake'});
    expect(
      await shop.phone.runQuery(getSalesComparison, {period: 'today'}),
    ).toMatchObject({
      current: {
        netSales: -100_000,
        reversedSales: 100_000,
        grossProfit: -40_000,
      },
      prior: {netSales: 100_000, grossProfit: 40_000, orderCount: 0},
    });
  });

  it('restates an earlier day’s profit after a price correction', async () => {
    const shop = await createShop(0);
    const receiptId = await addReceipt(shop, {price: 95});
    await addSale(shop, {quantity: 40});
    shop.phone.setDate('2027-03-02');
    await correctPrice(shop, receiptId, 9.5);
    const {prior} = await shop.phone.runQuery(getSalesComparison, {
      period: 'today',
    });
    expect(prior.grossProfit).toBe(toMoney(800 - 380));
  });

  it('counts the cost of a free order', async () => {
    const shop = await createShop();
    await addSale(shop, {quantity: 2, price: 0});
    expect(
      (await shop.phone.runQuery(getSalesTotals, ALL_TIME)).grossProfit,
    ).toBe(-2400);
  });

  it('lists other charges apart from the products', async () => {
    const shop = await createShop();
    await addSale(shop, {discount: 1000, otherCharges: 3000});
    const {rows} = await shop.phone.runQuery(getProfitAnalysis, {
      range: ALL_TIME,
      dimension: 'product',
    });
    expect(rows).toMatchObject([
      {name: 'Twill 8012', netSales: 99_000, grossProfit: 39_000},
      {id: null, netSales: 3000, grossProfit: 3000},
    ]);
  });

  it('ranks only the ten best customers', async () => {
    const shop = await createShop();
    for (let quantity = 1; quantity <= 11; quantity++) {
      await addSale(
        {
          ...shop,
          customerId: await addCustomer(shop.phone, {name: `${quantity}`}),
        },
        {quantity},
      );
    }
    const customers = await shop.phone.runQuery(listTopCustomers, ALL_TIME);
    expect(customers.map(({name}) => name).join()).toBe(
      '11,10,9,8,7,6,5,4,3,2',
    );
  });
});

describe('with a salesperson', () => {
  let owner;
  let salesperson;

  beforeAll(async () => {
    owner = await createOwnerPhone();
    const shop = await setUpShop(owner, {stock: 100});
    salesperson = await createStaffPhone(owner, 'sales');
    const sale = await addSale({...shop, phone: salesperson});
    await salesperson.syncChanges();
    await owner.syncChanges();
    await addReturn(shop, sale);
  });

  it('charges the owner’s return to the author of the order', async () => {
    const {rows} = await owner.runQuery(getProfitAnalysis, {
      range: ALL_TIME,
      dimension: 'salesperson',
    });
    expect(rows).toMatchObject([
      {name: 'Jun', netSales: 60_000, grossProfit: 24_000},
    ]);
  });

  it('gives the salesperson sales without profit', async () => {
    expect(await salesperson.runQuery(getSalesTotals, ALL_TIME)).toMatchObject({
      netSales: 100_000,
      grossProfit: null,
    });
  });
});

describe('ABC report', () => {
  it('turns stock of 9,000 over in 30 days at a cost of sales of 27,000', async () => {
    const shop = await createShop(3000);
    await addSale(shop, {quantity: 2250});
    shop.phone.setDate('2027-05-29');
    expect((await shop.phone.runQuery(getAbcReport)).products).toMatchObject([
      {
        abcClass: 'A',
        averageStockValue: 900_000,
        costOfSales: 2_700_000,
        turnoverDays: 30,
      },
    ]);
  });

  it('ranks by sales net of returns', async () => {
    const shop = await createShop();
    await addReturn(shop, await addSale(shop), {quantity: 50});
    await addSale(
      {
        ...shop,
        productId: await addProduct(shop.phone, {name: 'Poplin', code: '4510'}),
      },
      {quantity: 1},
    );
    expect((await shop.phone.runQuery(getAbcReport)).products).toMatchObject([
      {title: 'Poplin 4510', abcClass: 'A'},
      {title: 'Twill 8012', abcClass: 'C', turnoverDays: null},
    ]);
  });

  it('does not call greige idle while it is sent for processing', async () => {
    const shop = await createDyeingShop();
    await sendOrder(shop, {quantity: 400, expected: 380});
    const {products} = await shop.phone.runQuery(getAbcReport);
    expect(products.find(({id}) => id === shop.greigeId).isIdle).toBe(false);
  });
});

it('counts a processing order as late after its expected date', async () => {
  const shop = await createDyeingShop(await createDatedPhone('2027-03-01'));
  await sendOrder(shop, {quantity: 400, expectedDate: '2027-03-05'});
  await sendOrder(shop, {quantity: 400, expectedDate: '2027-03-06'});
  shop.phone.setDate('2027-03-06');
  expect(await shop.phone.runQuery(getPlantSummary)).toMatchObject({
    openOrderCount: 2,
    lateOrderCount: 1,
  });
});
