import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {
  countMissingRolls,
  countRoll,
} from '../../src/services/stocktakes/count.service';
import {
  getCountProgress,
  listCountSheet,
} from '../../src/services/stocktakes/countSheet.service';
import {listHiddenScopes} from '../../src/services/stocktakes/hiddenScopes';
import {
  reviewStocktake,
  startStocktake,
} from '../../src/services/stocktakes/stocktake.service';
import {
  getVarianceSummary,
  listCountResults,
} from '../../src/services/stocktakes/variance.service';
import {addProduct, getStockTotal} from '../support/records';
import {
  addTwill,
  enterCount,
  finishStocktake,
  getPastDate,
  listAdjustedQuantities,
  listRollLengths,
  postCount,
  sellTwill,
  startCount,
} from './support';

const PAGE = {limit: 30, offset: 0};
let phone;
let twill;

beforeEach(async () => {
  phone = await createOfflineWorkspace();
  twill = await addTwill(phone, [50, 30, 20]);
});

const getRoll = index => ({
  batchId: twill.batchId,
  rollId: twill.rollIds[index],
});

async function listSheetNames(stocktakeId, filter = {}) {
  const rows = await phone.runQuery(listCountSheet, {
    stocktakeId,
    search: '',
    ...filter,
    ...PAGE,
  });
  return rows.map(row => row.product.name);
}

it('takes the system quantity when a line is counted', async () => {
  const stocktakeId = await startCount(phone, twill, 97);
  await sellTwill(phone, twill, 20);
  await finishStocktake(phone, stocktakeId);

  expect(await listAdjustedQuantities(phone)).toEqual([-3]);
  expect(await getStockTotal(phone, twill.productId)).toBe(77);
});

it('reviews against a sale that was backdated to before the count', async () => {
  const stocktakeId = await startCount(phone, twill, 77);
  await sellTwill(phone, twill, 20, {
    businessDate: await getPastDate(phone, 1),
  });

  expect(
    await phone.runQuery(listCountResults, {
      stocktakeId,
      isVarianceOnly: true,
      ...PAGE,
    }),
  ).toMatchObject([{expectedQuantity: 80_000, countedQuantity: 77_000}]);
});

it('empties a roll counted as 0 and leaves a cleared or blank one', async () => {
  const stocktakeId = await startCount(phone, getRoll(0), 0);
  await enterCount(phone, stocktakeId, getRoll(1), 5);
  await enterCount(phone, stocktakeId, getRoll(1), null);

  expect(await phone.runQuery(getVarianceSummary, stocktakeId)).toMatchObject({
    varianceCount: 1,
    uncountedRollCount: 2,
  });

  await finishStocktake(phone, stocktakeId);

  expect(await listRollLengths(phone, twill)).toEqual([30, 20]);
});

it('posts one correction per variance', async () => {
  const stocktakeId = await startCount(phone, getRoll(0), 49);
  await enterCount(phone, stocktakeId, getRoll(1), 30);
  await enterCount(phone, stocktakeId, getRoll(2), 22);
  await finishStocktake(phone, stocktakeId);

  expect(await listAdjustedQuantities(phone)).toEqual([-1, 2]);
});

it.each([
  [97, [50, 30, 17]],
  [70, [50, 20]],
  [10, [10]],
  [0, []],
  [104, [50, 30, 20]],
])(
  'keeps the rolls within a batch total of %i',
  async (total, expectedLengths) => {
    await postCount(phone, twill, total);

    expect(await listRollLengths(phone, twill)).toEqual(expectedLengths);
    expect(await getStockTotal(phone, twill.productId)).toBe(total);
  },
);

it('replaces roll counts by a later batch total', async () => {
  const stocktakeId = await startCount(phone, getRoll(0), 47);
  await enterCount(phone, stocktakeId, twill, 97);
  await finishStocktake(phone, stocktakeId);

  expect(await listAdjustedQuantities(phone)).toEqual([-3]);
});

it('posts nothing for a count that a later stocktake superseded', async () => {
  const earlierId = await startCount(phone, twill, 97);
  await postCount(phone, twill, 95);
  await finishStocktake(phone, earlierId);

  expect(await listAdjustedQuantities(phone)).toEqual([-5]);
});

it('keeps the typed count of a roll that is scanned afterwards', async () => {
  const stocktakeId = await startCount(phone, getRoll(0), 49);

  expect(await phone.runCommand(countRoll, {stocktakeId, ...getRoll(0)})).toBe(
    'alreadyCounted',
  );
});

it('removes the rolls that were not found', async () => {
  const stocktakeId = await phone.runCommand(startStocktake, {mode: 'open'});
  await phone.runCommand(countRoll, {stocktakeId, ...getRoll(1)});
  await phone.runCommand(countMissingRolls, {
    stocktakeId,
    batchId: twill.batchId,
  });
  await finishStocktake(phone, stocktakeId);

  expect(await listRollLengths(phone, twill)).toEqual([30]);
});

it('refuses a count after posting', async () => {
  const stocktakeId = await postCount(phone, twill, 97);

  await expect(enterCount(phone, stocktakeId, twill, 90)).rejects.toMatchObject(
    {code: 'stocktakeClosed'},
  );
});

it('lists only the batches in scope', async () => {
  const productId = await addProduct(phone, {name: 'Jersey', code: '3218'});
  const listScope = async scope =>
    listSheetNames(
      await phone.runCommand(startStocktake, {mode: 'open', ...scope}),
    );

  expect(await listScope({})).toEqual(['Jersey', 'Twill']);
  expect(await listScope({category: 'Woven'})).toEqual(['Twill']);
  expect(await listScope({productIds: [productId]})).toEqual(['Jersey']);
});

it('lists the batches that are left to count', async () => {
  await addProduct(phone, {name: 'Jersey', code: '3218'});
  const stocktakeId = await startCount(phone, twill, 97);
  const progress = await phone.runQuery(getCountProgress, stocktakeId);

  expect(progress).toMatchObject({batchCount: 2, countedBatchCount: 1});
  expect(
    await listSheetNames(stocktakeId, {uncountedAt: progress.lastCountedAt}),
  ).toEqual(['Jersey']);
});

it('finds an emptied batch only by search', async () => {
  await sellTwill(phone, twill, 100);
  const stocktakeId = await phone.runCommand(startStocktake, {mode: 'open'});

  expect(await listSheetNames(stocktakeId)).toEqual([]);
  expect(await listSheetNames(stocktakeId, {search: 'g1'})).toEqual(['Twill']);
});

it('hides the scope of a blind count until its review', async () => {
  const stocktakeId = await phone.runCommand(startStocktake, {
    mode: 'blind',
    category: 'Woven',
  });
  await enterCount(phone, stocktakeId, twill, 97);

  expect(await phone.runQuery(listHiddenScopes)).toEqual([
    {category: 'Woven', productIds: null},
  ]);

  await phone.runCommand(reviewStocktake, stocktakeId);

  expect(await phone.runQuery(listHiddenScopes)).toEqual([]);
});
