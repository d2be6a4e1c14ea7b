import {buildStockLine, toQuantity} from '../../dev/inputs';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {buildProcessingInput} from '../../dev/processingInputs';
import {listAdjustments} from '../../src/services/adjustments/adjustmentList.service';
import {createSupplier} from '../../src/services/parties/supplier.service';
import {sendProcessingOrder} from '../../src/services/processing/saveOrder.service';
import {listStockHistory} from '../../src/services/stock/stockHistory.service';
import {
  listLowStock,
  listStock,
} from '../../src/services/stock/stockList.service';
import {addProduct} from '../support/records';
import {addTwill, adjustTwill, sellTwill} from './support';

const PAGE = {limit: 30, offset: 0};
let phone;
let twill;

beforeEach(async () => {
  phone = await createOfflineWorkspace({shop: {allowNegativeStock: true}});
  twill = await addTwill(phone);
});

const addNamedProduct = (name, fields = {}) =>
  addProduct(phone, {name, code: name, ...fields});
const queryStock = filter =>
  phone.runQuery(listStock, {search: '', ...filter, ...PAGE});
const listNames = async filter =>
  (await queryStock(filter)).map(({product}) => product.name);

it('lists an archived product only while it has stock', async () => {
  await addNamedProduct('Satin', {archived: true});
  await addNamedProduct('Poplin', {archived: true, stock: 0});

  expect(await listNames({})).toEqual(['Satin', 'Twill']);
});

it('lists stock at or below its reorder point as low', async () => {
  await addNamedProduct('Jersey', {reorderPoint: toQuantity(100)});
  await addNamedProduct('Poplin', {reorderPoint: toQuantity(99)});
  await addNamedProduct('Satin', {reorderPoint: toQuantity(10), stock: 0});

  expect(await listNames({condition: 'low'})).toEqual(['Jersey', 'Satin']);
  expect(await phone.runQuery(listLowStock, PAGE)).toMatchObject([
    {product: {name: 'Satin'}, quantity: 0},
    {product: {name: 'Jersey'}, quantity: 100_000},
  ]);
});

it('filters by category', async () => {
  await addNamedProduct('Jersey', {category: 'Knit'});

  expect(await listNames({category: 'Knit'})).toEqual(['Jersey']);
});

it('filters the products with a batch below zero', async () => {
  await addNamedProduct('Jersey');
  await sellTwill(phone, twill, 5, {line: {colour: 'Red'}});

  expect(await listNames({condition: 'negative'})).toEqual(['Twill']);
});

it('filters the products at a processor', async () => {
  await phone.runCommand(
    sendProcessingOrder,
    buildProcessingInput({
      processorId: await phone.runCommand(createSupplier, {name: 'Dyer'}),
      lines: [buildStockLine({productId: twill.productId, quantity: 40_000})],
      outputProductId: await addNamedProduct('Dyed twill'),
      expectedQuantity: 38_000,
    }),
  );

  expect(await queryStock({condition: 'atProcessor'})).toMatchObject([
    {
      product: {name: 'Twill'},
      atProcessors: [{processorName: 'Dyer', quantity: 40_000}],
    },
  ]);
});

it.each(['藏青', 'zangqing', 'pongee k2'])(
  'puts the batch that matches "%s" first',
  async search => {
    await addNamedProduct('Pongee', {
      openingStock: [
        {colour: 'Black', batchNumber: 'K1', quantity: 1000},
        {colour: '藏青', batchNumber: 'K2', quantity: 1000},
      ],
    });

    expect(await queryStock({search})).toMatchObject([
      {batches: [{batchNumber: 'K2'}, {batchNumber: 'K1'}]},
    ]);
  },
);

it('continues the running balance on a later page, with document numbers', async () => {
  await sellTwill(phone, twill, 20);
  await adjustTwill(phone, twill, 'damage', 5);
  await sellTwill(phone, twill, 10);

  expect(
    await phone.runQuery(listStockHistory, {...twill, limit: 2, offset: 1}),
  ).toMatchObject([
    {documentNumber: 'A-A1-00001', adjustmentType: 'damage', balance: 75_000},
    {documentNumber: 'S-A1-00001', balance: 80_000},
  ]);
});

it.each([
  ['twill', 1],
  ['a-a1-00001', 1],
  ['satin', 0],
])('finds adjustments by "%s"', async (search, expectedCount) => {
  await adjustTwill(phone, twill, 'damage', 5);

  expect(
    await phone.runQuery(listAdjustments, {search, type: null, ...PAGE}),
  ).toHaveLength(expectedCount);
});
