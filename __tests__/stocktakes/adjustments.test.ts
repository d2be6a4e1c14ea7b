import {toQuantity} from '../../dev/inputs';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {addOpeningStock} from '../../src/services/stock/openingStock.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import {getStockTotal} from '../support/records';
import {readRows} from '../sync/support';
import {addTwill, adjustTwill, listRollLengths, startCount} from './support';

let phone;
let twill;

beforeEach(async () => {
  phone = await createOfflineWorkspace();
  twill = await addTwill(phone, [60, 40]);
});

it.each([
  ['damage', 'in', 95],
  ['loss', 'in', 95],
  ['sample', 'in', 95],
  ['transferOut', 'in', 95],
  ['surplus', 'out', 105],
  ['transferIn', 'out', 105],
  ['returnToStock', 'out', 105],
  ['correction', 'out', 95],
  ['correction', 'in', 105],
])(
  '%s of 5 with line direction %s leaves %i and no ledger entry',
  async (type, direction, expectedQuantity) => {
    await adjustTwill(phone, twill, type, 5, {direction});

    expect(await getStockTotal(phone, twill.productId)).toBe(expectedQuantity);
    expect(await readRows(phone, 'ledgerEntry')).toEqual([]);
  },
);

it('names both quantities when more is subtracted than is in stock', async () => {
  await expect(adjustTwill(phone, twill, 'loss', 120)).rejects.toMatchObject({
    code: 'insufficientStock',
    details: {requested: 120_000, available: 100_000},
  });
  expect(await readRows(phone, 'adjustment')).toEqual([]);
});

it('cuts a subtraction from a tracked roll', async () => {
  await adjustTwill(phone, twill, 'sample', 2);

  expect(await listRollLengths(phone, twill)).toEqual([60, 38]);
});

it('adds a correction to the existing batch', async () => {
  await adjustTwill(phone, twill, 'correction', 5, {direction: 'in'});

  const {batches} = await phone.runQuery(getProductStock, twill.productId);
  expect(batches).toMatchObject([{id: twill.batchId, quantity: 105_000}]);
});

it('asks which of several batches a correction adds to', async () => {
  await phone.runCommand(addOpeningStock, {
    productId: twill.productId,
    colour: '',
    batchNumber: 'G2',
    quantity: toQuantity(10),
  });

  await expect(
    adjustTwill(phone, twill, 'correction', 5, {direction: 'in'}),
  ).rejects.toMatchObject({code: 'correctionBatchRequired'});
});

it('refuses a correction that an unposted count would repeat', async () => {
  await startCount(phone, twill, 97);

  await expect(
    adjustTwill(phone, twill, 'correction', 3),
  ).rejects.toMatchObject({code: 'batchAwaitsStocktake'});
});

it('returns goods to the emptied batch with their number', async () => {
  await adjustTwill(phone, twill, 'transferOut', 100);
  await adjustTwill(phone, twill, 'returnToStock', 30, {batchNumber: 'G1'});

  const {batches} = await phone.runQuery(getProductStock, twill.productId);
  expect(batches).toMatchObject([{id: twill.batchId, quantity: 30_000}]);
});
