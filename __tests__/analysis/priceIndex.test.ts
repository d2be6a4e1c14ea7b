import {createFakePriceIndexSource} from '../../dev/fakes/priceIndexSource';
import {AppError} from '../../src/domain/errors';
import {listOwnPrices} from '../../src/services/priceIndex/ownPrices.service';
import {
  getCachedPriceIndex,
  refreshPriceIndex,
} from '../../src/services/priceIndex/priceIndex.service';
import {addReceipt, correctPrice, setUpShop} from '../purchases/support';
import {buildPriceSeries, createDatedPhone} from './support';

it('keeps the cached prices and their time when a refresh fails', async () => {
  const phone = await createDatedPhone('2027-03-01');
  const series = [buildPriceSeries()];
  const source = createFakePriceIndexSource([
    {series},
    new AppError('timeout'),
  ]);
  await refreshPriceIndex(phone, source);
  phone.setDate('2027-03-09');
  await expect(refreshPriceIndex(phone, source)).rejects.toMatchObject({
    code: 'timeout',
  });
  expect(await phone.runQuery(getCachedPriceIndex)).toEqual({
    series,
    fetchedAt: Date.parse('2027-03-01T12:00+08:00'),
  });
});

describe('listOwnPrices', () => {
  let shop;

  beforeAll(async () => {
    shop = await setUpShop(undefined, {category: 'Woven'});
    await correctPrice(shop, await addReceipt(shop, {price: 100}), 10);
  });

  it('gives the corrected price, and converts it to the unit of the series', async () => {
    expect(
      await shop.phone.runQuery(listOwnPrices, {category: 'Woven', unit: 'yd'}),
    ).toMatchObject([{unitPrice: 100_000, unit: 'm', convertedPrice: 91_440}]);
  });

  it.each([
    ['woven', 1],
    ['twill', 1],
    ['Jersey', 0],
  ])(
    'matches the category %s with %d products',
    async (category, expectedCount) => {
      expect(
        await shop.phone.runQuery(listOwnPrices, {category, unit: 'm'}),
      ).toHaveLength(expectedCount);
    },
  );
});
