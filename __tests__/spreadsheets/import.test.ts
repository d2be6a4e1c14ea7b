import {requestImportPreview} from '../../src/api/spreadsheets';
import {productTable} from '../../src/database/schema/catalogue';
import {outboxTable} from '../../src/database/schema/local';
import {LANGUAGES} from '../../src/i18n/messages';
import {FILE_FORMATS} from '../../src/services/exports/exportKinds';
import {importRows} from '../../src/services/imports/import.service';
import {IMPORT_FIELDS} from '../../src/services/imports/importFields';
import {IMPORT_KINDS} from '../../src/services/imports/importPlan';
import {buildTemplate} from '../../src/services/imports/template';
import {updateProduct} from '../../src/services/products/product.service';
import {
  createOwnerPhone,
  createSecondPhone,
  createStaffPhone,
} from '../support/phones';
import {addCustomer, addOrder, addProduct} from '../support/records';
import {
  buildCsvFile,
  buildFile,
  exportRecords,
  exportSheets,
  importFile,
} from './support';

const HEADER = 'code,name,unit,price,cost,colour,batch,roll no,stock';
const FILES = {
  products: buildCsvFile(
    HEADER,
    '008,Twill,m,,9.5,Navy,G1,1,98.5',
    '008,Twill,m,12.8,,Navy,G1,2,101.5',
    '008,Twill,m,,9,White,G2,,50',
    '77,Rib,kg,32,,,,,',
  ),
  customers: buildCsvFile('name,phone,balance', 'Lin,138,8000', 'Wang,,-300'),
  suppliers: buildCsvFile('name,balance', 'Weaver,6000'),
};

function importProducts(phone, ...lines) {
  return importFile(phone, 'products', buildCsvFile(HEADER, ...lines));
}

async function listQuantities(phone) {
  return (await exportRecords(phone, 'stock')).map(row => row.Stock);
}

function listRows(phone, table) {
  return phone.database.read(({db}) => db.select().from(table));
}

function previewProducts(phone, rowCount) {
  const lines = Array.from(
    {length: rowCount},
    (_, index) => `${index},Twill,m,20,12,Navy,G1,,10`,
  );
  return requestImportPreview(phone.client, buildCsvFile(HEADER, ...lines), {
    kind: 'products',
  });
}

let owner;
beforeEach(async () => {
  owner = await createOwnerPhone();
});

describe('importing', () => {
  it('creates one product with its colours, batches, rolls and costs on every phone', async () => {
    await importFile(owner, 'products', FILES.products);
    const twill = {Code: '008', 'List price': 12.8, Colours: 'Navy, White'};
    expect(
      await exportRecords(await createSecondPhone(owner), 'stock'),
    ).toMatchObject([
      {
        ...twill,
        Batch: 'G1',
        'Roll number': 1,
        Stock: 98.5,
        'Value at cost': 935.75,
      },
      {
        ...twill,
        Batch: 'G1',
        'Roll number': 2,
        Stock: 101.5,
        'Value at cost': 964.25,
      },
      {
        ...twill,
        Batch: 'G2',
        'Roll number': null,
        Stock: 50,
        'Value at cost': 450,
      },
      {Code: '77', Unit: 'kg', Stock: 0},
    ]);
  });

  it('makes a debt an open bill and a negative balance an advance', async () => {
    await importFile(owner, 'customers', FILES.customers);
    expect(
      await exportRecords(await createSecondPhone(owner), 'receivables'),
    ).toMatchObject([
      {Name: 'Lin', Balance: 8000, Unpaid: 8000, Advance: 0},
      {Name: 'Wang', Balance: -300, Unpaid: 0, Advance: 300},
    ]);
  });

  it('syncs 600 products as 3 mutations, and reports its progress', async () => {
    const onProgress = jest.fn();
    await owner.runCommand(importRows, {
      preview: await previewProducts(owner, 600),
      onProgress,
    });
    expect(await listRows(owner, outboxTable)).toHaveLength(3);
    expect(onProgress.mock.calls).toEqual([[250 / 600], [500 / 600]]);
    expect(await listQuantities(await createSecondPhone(owner))).toHaveLength(
      600,
    );
  });

  it('saves nothing when it is interrupted', async () => {
    const onProgress = () => {
      throw new Error('interrupted');
    };
    const preview = await previewProducts(owner, 600);
    await expect(
      owner.runCommand(importRows, {preview, onProgress}),
    ).rejects.toThrow('interrupted');
    expect(await listRows(owner, productTable)).toEqual([]);
  });

  it('leaves out only the row whose value the server would refuse', async () => {
    const {errors} = await importProducts(
      owner,
      '1,Twill,m,,900000000,Navy,,,900000000',
      '1,Twill,m,,9,White,,,5',
    );
    expect(errors).toMatchObject([{cell: 'I2', code: 'outOfRange'}]);
    expect(await listQuantities(await createSecondPhone(owner))).toEqual([5]);
  });

  it.each([
    [
      'a phone number that differs only in punctuation',
      'Lin,1381,',
      'duplicateRow',
    ],
    ['a malformed e-mail address', 'Wang,,wang@', 'invalidValue'],
  ])('names the row with %s', async (_, line, code) => {
    const {errors} = await importFile(
      owner,
      'customers',
      buildCsvFile('name,phone,email', 'Lin,138-1,', line),
    );
    expect(errors).toMatchObject([{rowNumber: 3, code}]);
  });

  it('is refused to a salesperson', async () => {
    const preview = await previewProducts(owner, 1);
    const salesperson = await createStaffPhone(owner, 'sales');
    await expect(
      salesperson.runCommand(importRows, {preview}),
    ).rejects.toMatchObject({code: 'forbidden'});
  });

  it.each([
    ['importEmptyFile', ' \n'],
    ['importUnbalancedQuote', 'name\n"Lin\nWang'],
    ['importTooLarge', `name${'\nx'.repeat(110_000)}`],
  ])('refuses a file with %s', async (code, text) => {
    await expect(
      importFile(owner, 'customers', buildCsvFile(text)),
    ).rejects.toMatchObject({code});
  });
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

describe.each(LANGUAGES)('templates in %s', language => {
  it.each(FILE_FORMATS)(
    'are read back from %s with every column and no error',
    async format => {
      for (const kind of IMPORT_KINDS) {
        const template = buildTemplate(kind, language);
        const review = await importFile(
          owner,
          kind,
          await buildFile(owner, [template], format),
        );
        expect(review).toMatchObject({
          errors: [],
          mapping: IMPORT_FIELDS[kind],
        });
        expect(review.readyRows).toHaveLength(template.rows.length);
      }
      await owner.syncChanges();
    },
  );
});
