import {productTable} from '../../src/database/schema/catalogue';
import {outboxTable} from '../../src/database/schema/local';
import {importRows} from '../../src/services/imports/import.service';
import {IMPORT_KINDS} from '../../src/services/imports/importPlan';
import {updateProduct} from '../../src/services/products/product.service';
import {createOwnerPhone, createSecondPhone} from '../support/phones';
import {addCustomer, addOrder, addProduct} from '../support/records';
import {
  FILES,
  importProducts,
  listQuantities,
  listRows,
  previewProducts,
  runInterruptedImport,
} from './importSupport';
import {buildCsvFile, exportRecords, exportSheets, importFile} from './support';

let owner;
beforeEach(async () => {
  owner = await createOwnerPhone();
});

describe('importing again', () => {
  it.each(IMPORT_KINDS)('adds no %s', async kind => {
    const {readyRows} = await importFile(owner, kind, FILES[kind]);
    const {existingRows} = await importFile(owner, kind, FILES[kind]);
    expect(existingRows).toMatchObject(readyRows);
    expect(await listRows(owner, outboxTable)).toHaveLength(1);
  });

  it.each(IMPORT_KINDS)(
    'adds %s once when two phones import before either syncs',
    async kind => {
      const secondPhone = await createSecondPhone(owner);
      await importFile(owner, kind, FILES[kind]);
      await importFile(secondPhone, kind, FILES[kind]);
      const expectedSheets = await exportSheets(owner, 'shop');
      await owner.syncChanges();
      await secondPhone.syncAllowingRejections();
      await owner.syncChanges();
      expect(await exportSheets(owner, 'shop')).toEqual(expectedSheets);
      expect(await exportSheets(secondPhone, 'shop')).toEqual(expectedSheets);
    },
  );

  it('adds a batch once when its rolls span several mutations on two phones', async () => {
    const lines = Array.from(
      {length: 400},
      (_, index) => `1,Twill,m,,9,Navy,G1,${index + 1},10`,
    );
    const secondPhone = await createSecondPhone(owner);
    await importProducts(owner, ...lines);
    await importProducts(secondPhone, ...lines);
    await owner.syncChanges();
    await secondPhone.syncAllowingRejections();
    expect(await listQuantities(secondPhone)).toEqual(lines.map(() => 10));
  });

  it("adds the rows that were rejected along with another phone's", async () => {
    const lines = ['1,Twill,m,,9,,,,10', '2,Rib,kg,,9,,,,20'];
    const secondPhone = await createSecondPhone(owner);
    await importProducts(owner, lines[0]);
    await importProducts(secondPhone, ...lines);
    await owner.syncChanges();
    await secondPhone.syncAllowingRejections();
    await importProducts(secondPhone, ...lines);
    await secondPhone.syncAllowingRejections();
    await owner.syncChanges();
    expect(await listQuantities(owner)).toEqual([10, 20]);
  });

  it('adds every row once after an interruption', async () => {
    const preview = await previewProducts(owner, 300);
    await runInterruptedImport(owner, preview);
    await owner.runCommand(importRows, {preview});
    expect(await listQuantities(await createSecondPhone(owner))).toEqual(
      preview.rows.map(() => 10),
    );
  });

  it('restores neither an edited code nor stock that was sold', async () => {
    const line = '008,Twill,m,20,12,,,,50';
    await importProducts(owner, line);
    const [{id}] = await listRows(owner, productTable);
    await owner.runCommand(updateProduct, {id, code: '009'});
    await addOrder(owner, {
      productId: id,
      customerId: await addCustomer(owner),
    });
    await importProducts(owner, line);
    await owner.syncChanges();
    expect(await exportRecords(owner, 'stock')).toMatchObject([
      {Code: '009', Stock: 0},
    ]);
  });

  it.each([
    ['a roll', 'as a total', '', '1'],
    ['a total', 'roll by roll', '1', ''],
  ])(
    'reports %s for a batch that was imported %s',
    async (_part, _form, firstRollNumber, secondRollNumber) => {
      await importProducts(owner, `1,Twill,m,,9,Navy,G1,${firstRollNumber},10`);
      expect(
        (
          await importProducts(
            owner,
            `1,Twill,m,,9,Navy,G1,${secondRollNumber},20`,
          )
        ).errors,
      ).toMatchObject([{code: 'overlappingStock'}]);
    },
  );

  it('adds the corrected batch and roll of an imported product', async () => {
    const importWithQuantity = quantity =>
      importProducts(
        owner,
        '1,Twill,m,,9,Navy,G1,1,10',
        `1,Twill,m,,9,Navy,G1,2,${quantity}`,
        `1,Twill,m,,9,Navy,G2,,${quantity}`,
      );
    await importWithQuantity('many');
    await importWithQuantity(20);
    expect(await listQuantities(await createSecondPhone(owner))).toEqual([
      10, 20, 20,
    ]);
  });
});

describe('importing over typed records', () => {
  it('keeps the price and the stock of a product', async () => {
    await addProduct(owner, {code: 'A8'});
    await importProducts(owner, 'a8,Twill,m,99,99,,,,999');
    expect(await exportRecords(owner, 'stock')).toMatchObject([
      {'List price': 20, Stock: 100},
    ]);
  });

  it.each([
    ['8012,Twill,kg,,,Navy,G1,,5', 'differentProduct'],
    ['8012,Satin,m,,,Navy,G1,,5', 'differentProduct'],
    ['8012,Twill,m,,,Navy,G1,,100', 'overlappingStock'],
  ])('refuses %s as %s', async (line, code) => {
    await addProduct(owner);
    expect((await importProducts(owner, line)).errors).toMatchObject([{code}]);
    expect(await listQuantities(owner)).toEqual([100]);
  });

  it('tells customers of one name apart by their phone numbers', async () => {
    await addCustomer(owner, {phone: '+86 138 0013 8000'});
    const file = buildCsvFile(
      'name,phone',
      'LIN,13800138000',
      'Lin,',
      'Lin,13900139000',
    );
    expect(
      (await importFile(owner, 'customers', file)).readyRows,
    ).toMatchObject([{phone: '13900139000'}]);
  });
});
