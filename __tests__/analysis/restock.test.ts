import {createFakeRestockAdvisor} from '../../dev/fakes/restockAdvisor';
import {AppError} from '../../src/domain/errors';
import {createSupplier} from '../../src/services/parties/supplier.service';
import {getRestockInputs} from '../../src/services/restock/restockItems.service';
import {planRestock} from '../../src/services/restock/restockPlan.service';
import {
  createDyeingShop,
  receiveLot,
  sendOrder,
} from '../processing/dyeingShop';
import {
  addPurchase,
  addReceipt,
  setUpShop,
  voidReceipt,
} from '../purchases/support';
import {addReturn, addSale} from '../returns/support';
import {createDatedPhone} from './support';

let shop;
let sale;

/** The shop has sold 10 m a day, and has 120 m left. */
beforeEach(async () => {
  shop = await setUpShop(await createDatedPhone('2027-03-01'));
  await addReceipt(shop, {quantity: 1020});
  sale = await addSale(shop, {quantity: 900});
});

const readInputs = () => shop.phone.runQuery(getRestockInputs);

describe('getRestockInputs', () => {
  it('puts sales and returns on their own days', async () => {
    shop.phone.setDate('2027-03-03');
    await addReturn(shop, sale);
    expect((await readInputs()).items[0].dailySales).toEqual([
      ...Array(87).fill(0),
      900_000,
      0,
      -20_000,
    ]);
  });

  it('keeps the stock and the open orders of each colour apart', async () => {
    await addReceipt(shop, {quantity: 80, colour: 'Navy'});
    await addSale(shop, {quantity: 30, line: {colour: 'Navy'}});
    await addPurchase(shop, {quantity: 10, colour: 'Navy'});
    const {items} = await readInputs();
    expect(
      items.map(({colour, stock, onOrder}) => [colour, stock, onOrder]).sort(),
    ).toEqual([
      ['', 120_000, 0],
      ['Navy', 50_000, 10_000],
    ]);
  });

  it('counts what a processor has yet to deliver', async () => {
    const dyeingShop = await createDyeingShop();
    await receiveLot(dyeingShop, await sendOrder(dyeingShop), 500);
    await addSale({...dyeingShop, productId: dyeingShop.twillId});
    expect(
      (await dyeingShop.phone.runQuery(getRestockInputs)).items,
    ).toMatchObject([{onOrder: 450_000, supplier: null}]);
  });

  it('takes the lead time from the supplier of the last unvoided receipt', async () => {
    const supplierId = await shop.phone.runCommand(createSupplier, {
      name: 'Far Mill',
      leadTimeDays: 20,
    });
    await addReceipt({...shop, supplierId});
    await voidReceipt(shop, await addReceipt(shop));
    expect((await readInputs()).items).toMatchObject([
      {leadTimeDays: 20, supplier: {name: 'Far Mill'}},
    ]);
  });
});

describe('planRestock', () => {
  async function buildManyInputs(itemCount) {
    const {today, items} = await readInputs();
    return {
      today,
      items: Array.from({length: itemCount}, (_, index) => ({
        ...items[0],
        id: String(index),
      })),
    };
  }

  it.each(['timeout', 'needsNetwork', 'rateLimited'])(
    'uses the formula after %s',
    async code => {
      expect(
        await planRestock(
          createFakeRestockAdvisor([new AppError(code)]),
          await readInputs(),
        ),
      ).toMatchObject({
        fallbackCause: code,
        suggestions: [
          {quantity: 180_000, orderDate: '2027-03-01', daysOfCover: 12},
        ],
      });
    },
  );

  it('rounds the server’s quantity up to whole units', async () => {
    const advisor = createFakeRestockAdvisor([
      {suggestions: [{id: '0', quantity: 340_100, orderDate: '2027-03-04'}]},
    ]);
    expect(
      (await planRestock(advisor, await buildManyInputs(1))).suggestions,
    ).toMatchObject([{quantity: 341_000}]);
  });

  it('sends at most 2,000 items in a request', async () => {
    const advisor = createFakeRestockAdvisor([
      {suggestions: []},
      {suggestions: []},
    ]);
    await planRestock(advisor, await buildManyInputs(2001));
    expect(advisor.requests.map(({items}) => items.length)).toEqual([2000, 1]);
  });

  it('uses the formula for every item when a later request fails', async () => {
    const advisor = createFakeRestockAdvisor([
      {suggestions: []},
      new AppError('timeout'),
    ]);
    expect(
      (await planRestock(advisor, await buildManyInputs(2001))).suggestions,
    ).toHaveLength(2001);
  });
});
