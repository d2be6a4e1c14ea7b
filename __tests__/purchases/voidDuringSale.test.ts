import {toMoney} from '../../dev/inputs';
import {listAlerts} from '../../src/services/alerts.service';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {ALL_TIME, getBalanceSheet} from '../bookkeeping/balanceSheet';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addOrder, getStockTotal} from '../support/records';
import {addReceipt, setUpShop, voidReceipt} from './support';

const NEGATIVE_STOCK_ALERT = {kind: 'negativeStock', count: 1};

describe.each([
  ['owner', 'salesperson'],
  ['salesperson', 'owner'],
])(
  'a receipt voided while 15 m of it are sold offline, when the %s syncs before the %s',
  (firstName, secondName) => {
    let shop;
    let salesperson;

    beforeEach(async () => {
      shop = await setUpShop(await createOwnerPhone());
      const {phone: owner, productId, customerId} = shop;
      const receiptId = await addReceipt(shop, {
        batchNumber: 'G1',
        quantity: 80,
      });
      salesperson = await createStaffPhone(owner, 'sales');
      await voidReceipt(shop, receiptId);
      await addOrder(salesperson, {productId, customerId, quantity: 15});
      for (const name of [firstName, secondName, firstName]) {
        await {owner, salesperson}[name].syncChanges();
      }
    });

    it('leaves the batch at −15 m on both phones', async () => {
      expect([
        await getStockTotal(shop.phone, shop.productId),
        await getStockTotal(salesperson, shop.productId),
      ]).toEqual([-15, -15]);
    });

    it("keeps the sale at the product's cost, and drops the payable", async () => {
      expect(await shop.phone.runQuery(getBalanceSheet)).toEqual({
        cash: 0,
        receivables: toMoney(300),
        stock: toMoney(-180),
        payables: 0,
      });
    });

    it('alerts the owner', async () => {
      expect(await shop.phone.runQuery(listAlerts)).toContainEqual(
        NEGATIVE_STOCK_ALERT,
      );
    });

    it('costs the sale at the price with which the batch is received again', async () => {
      await addReceipt(shop, {batchNumber: 'G1', quantity: 88, price: 7});

      expect(
        await shop.phone.runQuery(getProfitSummary, ALL_TIME),
      ).toMatchObject({costOfSales: toMoney(105)});
      expect(await shop.phone.runQuery(listAlerts)).not.toContainEqual(
        NEGATIVE_STOCK_ALERT,
      );
    });
  },
);
