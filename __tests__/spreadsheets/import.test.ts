import {productTable} from '../../src/database/schema/catalogue';
import {outboxTable} from '../../src/database/schema/local';
import {LANGUAGES} from '../../src/i18n/messages';
import {FILE_FORMATS} from '../../src/services/exports/exportKinds';
import {importRows} from '../../src/services/imports/import.service';
import {IMPORT_FIELDS} from '../../src/services/imports/importFields';
import {IMPORT_KINDS} from '../../src/services/imports/importPlan';
import {buildTemplate} from '../../src/services/imports/template';
import {
  createOwnerPhone,
  createSecondPhone,
  createStaffPhone,
} from '../support/phones';
import {
  FILES,
  importProducts,
  listQuantities,
  listRows,
  previewProducts,
  runInterruptedImport,
} from './importSupport';
import {buildCsvFile, buildFile, exportRecords, importFile} from './support';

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
    await runInterruptedImport(owner, await previewProducts(owner, 600));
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

  it('counts a batch once when its colour is repeated in full-width characters', async () => {
    await importProducts(
      owner,
      '1,Twill,m,,9,12号,G1,,10',
      '1,Twill,m,,9,１２号,G1,,10',
    );
    expect(await listQuantities(owner)).toEqual([10]);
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
