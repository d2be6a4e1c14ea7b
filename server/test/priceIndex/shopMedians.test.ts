import {beforeAll, describe, expect, it} from 'vitest';
import {buildSaleChanges} from '../support/changes.js';
import {signUpOwner, useTestServer} from '../support/testServer.js';

const server = useTestServer();
const owners = [];

function getMondayDate(weeksAgo, dayOffset = 0) {
  const date = new Date();
  date.setUTCDate(
    date.getUTCDate() - ((date.getUTCDay() + 6) % 7) - 7 * weeksAgo + dayOffset,
  );
  return date.toISOString().slice(0, 10);
}

function setPriceSharing(owner, sharesPrices) {
  return server.context
    .database('shop')
    .where({id: owner.shopId})
    .update({sharesPrices});
}

async function signUpContributor(currency = 'CNY') {
  const owner = await signUpOwner(server, {
    shop: {name: 'Shop', currency, timeZone: 'UTC'},
  });
  await setPriceSharing(owner, true);
  return owner;
}

/** Sells 50 units on the Sunday of last week, by default. Returns the order id. */
async function pushSale(
  owner,
  category,
  {price = 20, businessDate = getMondayDate(1, 6), ...lineFields} = {},
) {
  const changes = buildSaleChanges(owner.userId);
  const amount = price * 5000;
  Object.assign(changes.product.fields, {category});
  Object.assign(changes.order.fields, {businessDate, total: amount});
  Object.assign(changes.line.fields, {
    unitPrice: price * 10000,
    amount,
    netAmount: amount,
    ...lineFields,
  });
  Object.assign(changes.move.fields, {businessDate});
  Object.assign(changes.entry.fields, {businessDate, amount});
  expect(
    await owner.pushChanges('confirmSalesOrder', Object.values(changes)),
  ).toMatchObject({status: 200});
  return changes.order.id;
}

function pushSales(sellers, category, options = {}) {
  return Promise.all(sellers.map(owner => pushSale(owner, category, options)));
}

async function getPoints(category) {
  const {body} = await owners[0].http.get('/price-index').expect(200);
  return body.series
    .filter(series => series.category === category)
    .flatMap(series => series.points);
}

async function getRefreshedPoints(category) {
  await server.context.database.raw(
    "update shop_median_refresh set refreshed_at = now() - interval '2 hours'",
  );
  return getPoints(category);
}

beforeAll(async () => {
  while (owners.length < 5) {
    owners.push(await signUpContributor());
  }
});

describe('shop medians', () => {
  it('publishes the median of five shops on the Monday of the week', async () => {
    await Promise.all(
      [10, 11, 12, 13, 90].map((price, index) =>
        pushSale(owners[index], 'Twill', {price}),
      ),
    );
    expect(await getRefreshedPoints('Twill')).toEqual([
      {date: getMondayDate(1), price: 120000},
    ]);
  });

  it('counts a shop with many sales once in the median', async () => {
    await pushSales(owners, 'Poplin');
    await pushSales(new Array(8).fill(owners[0]), 'Poplin', {price: 99});
    expect(await getRefreshedPoints('Poplin')).toMatchObject([{price: 200000}]);
  });

  it('publishes nothing from four shops', async () => {
    await pushSales([...owners.slice(1), owners[1]], 'Satin');
    expect(await getRefreshedPoints('Satin')).toEqual([]);
  });

  it('groups categories that differ in case and spaces', async () => {
    await pushSales(owners.slice(1), 'Polar Fleece');
    await pushSale(owners[0], ' polar  FLEECE ');
    expect(await getRefreshedPoints('Polar Fleece')).toHaveLength(1);
  });

  it.each([
    ['a sample', 'Denim', {isSample: true}],
    ['in another unit', 'Linen', {unit: 'yd'}],
    ['in another week', 'Voile', {businessDate: getMondayDate(2)}],
  ])(
    'publishes nothing when the fifth sale is %s',
    async (_, category, options) => {
      await pushSales(owners.slice(1), category);
      await pushSale(owners[0], category, options);
      expect(await getRefreshedPoints(category)).toEqual([]);
    },
  );

  it('keeps currencies apart', async () => {
    await pushSales(
      [...owners.slice(1), await signUpContributor('USD')],
      'Canvas',
    );
    expect(await getRefreshedPoints('Canvas')).toEqual([]);
  });

  it('excludes a voided order', async () => {
    const [id] = await pushSales(owners, 'Jersey');
    await server.context
      .database('salesOrder')
      .where({id})
      .update({state: 'voided'});
    expect(await getRefreshedPoints('Jersey')).toEqual([]);
  });

  it('withdraws a point when its fifth shop opts out', async () => {
    const owner = await signUpContributor();
    await pushSales([...owners.slice(1), owner], 'Rib');
    expect(await getRefreshedPoints('Rib')).toHaveLength(1);
    await setPriceSharing(owner, false);
    expect(await getRefreshedPoints('Rib')).toEqual([]);
  });

  it('excludes the current week', async () => {
    await pushSales(owners, 'Velvet', {businessDate: getMondayDate(0)});
    expect(await getRefreshedPoints('Velvet')).toEqual([]);
  });

  it('reads no sales until the refresh interval has passed', async () => {
    await getRefreshedPoints('Chiffon');
    await pushSales(owners, 'Chiffon');
    expect(await getPoints('Chiffon')).toEqual([]);
    expect(await getRefreshedPoints('Chiffon')).toHaveLength(1);
  });
});
