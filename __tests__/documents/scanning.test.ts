import {v7 as createId} from 'uuid';
import {formatLabelCode} from '../../src/domain/labelCode';
import {resolveScan} from '../../src/services/scanning/scan.service';
import {addProduct} from '../support/records';
import {createRollShop, sellFromRoll} from './support';

function scanLabel({phone}, entity, id) {
  return phone.runQuery(resolveScan, formatLabelCode({entity, id}));
}

it('resolves a cut roll to what is left of it', async () => {
  const shop = await createRollShop();
  await sellFromRoll(shop, shop.rollIds[2], 30);
  expect(await scanLabel(shop, 'roll', shop.rollIds[2])).toMatchObject({
    product: {code: '8012'},
    batch: {batchNumber: 'G1'},
    roll: {rollNumber: 3, quantity: 70_000},
  });
});

it('refuses a sold roll', async () => {
  const shop = await createRollShop();
  await sellFromRoll(shop, shop.rollIds[0], 98.5);
  await expect(scanLabel(shop, 'roll', shop.rollIds[0])).rejects.toMatchObject({
    code: 'scannedRollNotInStock',
    details: {product: 'Twill 8012', number: 1},
  });
});

it('resolves a batch label', async () => {
  const shop = await createRollShop();
  expect((await scanLabel(shop, 'batch', shop.batchId)).batch.batchNumber).toBe(
    'G1',
  );
});

it.each(['roll', 'batch'])("refuses another shop's %s label", async entity => {
  await expect(
    scanLabel(await createRollShop(), entity, createId()),
  ).rejects.toMatchObject({code: 'unknownLabel'});
});

it.each(['036000291452', '0036000291452', 'tw-8012', ' TW-8012\n'])(
  'resolves %j to its product',
  async code => {
    const {phone, productId} = await createRollShop(undefined, {
      code: 'TW-8012',
      barcode: '036000291452',
    });
    expect((await phone.runQuery(resolveScan, code)).product.id).toBe(
      productId,
    );
  },
);

it.each(['801', ' ', 'WEFTBOOK:ROLL:', '%'])(
  'finds no product for %j',
  async code => {
    const {phone} = await createRollShop();
    await expect(phone.runQuery(resolveScan, code)).rejects.toMatchObject({
      code: 'unknownBarcode',
    });
  },
);

it('refuses a barcode that two products share', async () => {
  const {phone} = await createRollShop(undefined, {barcode: '690123'});
  await addProduct(phone, {name: 'Poplin', code: '4510', barcode: '690123'});
  await expect(phone.runQuery(resolveScan, '690123')).rejects.toMatchObject({
    code: 'ambiguousBarcode',
  });
});
