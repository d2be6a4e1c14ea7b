import {describe, expect, it} from 'vitest';
import {IMPORT_KINDS, getImportFields} from '../../src/schemas/importRows.js';
import {previewColumn, previewCsv} from './support.js';

describe('import rows', () => {
  it('returns 197 of 200 rows and names the 3 invalid ones', async () => {
    const prices = Array.from({length: 200}, (_, index) =>
      index % 70 === 0 ? 'ask' : '20',
    );
    const {rows, errors} = await previewColumn('price', prices);
    expect(rows).toHaveLength(197);
    expect(errors.map(error => error.cell)).toEqual(['D2', 'D72', 'D142']);
  });

  it('counts the invalid rows past the reported ones', async () => {
    const {errors, invalidRowCount} = await previewColumn(
      'price',
      new Array(1200).fill('ask'),
    );
    expect([errors.length, invalidRowCount]).toEqual([1000, 1200]);
  });

  it('reads one product with stock in two colours', async () => {
    const {rows} = await previewCsv(
      '货号,品名,单位,颜色,缸号,期初库存\n8012,汗布,公斤,黑,G1,76.2\n8012,汗布,公斤,白,G2,25',
    );
    expect(rows).toMatchObject([
      {unit: 'kg', colour: '黑', batchNumber: 'G1', openingStock: 76200},
      {unit: 'kg', colour: '白', batchNumber: 'G2', openingStock: 25000},
    ]);
  });

  it('reads one row per roll of a batch, and refuses a repeated roll number', async () => {
    const {rows, errors} = await previewCsv(
      '货号,品名,单位,缸号,匹号,库存\n1,斜纹,米,G1,1,98.5\n1,斜纹,米,G1,2,98.5\n1,斜纹,米,G1,2,50',
    );
    expect(rows).toMatchObject([{rollNumber: 1}, {rollNumber: 2}]);
    expect(errors).toMatchObject([{rowNumber: 4, code: 'duplicateRow'}]);
  });

  it('splits a list of colours', async () => {
    const {rows} = await previewColumn('colour', ['Navy; Black/White、红']);
    expect(rows).toMatchObject([
      {colours: ['Navy', 'Black/White', '红'], colour: ''},
    ]);
  });

  it('reads a customer with an advance', async () => {
    const {rows} = await previewCsv(
      '客户,电话,信用额度(万元),账期起算,期初余额\n林老板,0571-8888,5,月结,(300.50)',
      {kind: 'customers'},
    );
    expect(rows).toMatchObject([
      {
        name: '林老板',
        phone: '0571-8888',
        creditLimit: 5000000,
        dueBasis: 'monthEnd',
        openingBalance: -30050,
      },
    ]);
  });

  it('gives the blank cells of a supplier their defaults', async () => {
    const {rows} = await previewCsv(
      'Supplier,Processor,Lead time,Balance\nHuaxing Dyeing,yes,,',
      {kind: 'suppliers'},
    );
    expect(rows).toMatchObject([
      {isProcessor: true, leadTimeDays: 7, openingBalance: 0},
    ]);
  });

  it.each([
    ['control characters', 'Navy\u001B Twill\0', 'Navy Twill'],
    ['the formula escape of a CSV export', "'=Twill", '=Twill'],
  ])('removes %s from a name', async (_, cell, name) => {
    expect(
      (await previewCsv(`code,name,unit\n1,${cell},m`)).rows,
    ).toMatchObject([{name}]);
  });

  it.each([
    ['required', 'name', '2,,m'],
    ['tooLong', 'name', `2,${'x'.repeat(201)},m`],
    ['unknownUnit', 'unit', '2,Rib,斤'],
    ['duplicateRow', 'code', '1,Twill,m'],
    ['conflictingRow', 'unit', '1,Twill,kg'],
  ])('reports %s for %s', async (code, field, line) => {
    const {errors} = await previewCsv(`code,name,unit\n1,Twill,m\n${line}`);
    expect(errors).toMatchObject([{rowNumber: 3, field, code}]);
  });
});

describe('column mapping', () => {
  it.each(IMPORT_KINDS)(
    'recognises each field name of %s as a header',
    async kind => {
      const fields = getImportFields(kind);
      expect((await previewCsv(fields.join(), {kind})).mapping).toEqual(fields);
    },
  );

  it('prefers the more specific of two headers for one field', async () => {
    expect(
      (await previewCsv('Description,Name,Price,Selling price')).mapping,
    ).toEqual([null, 'name', null, 'listPrice']);
  });

  it('returns the columns when a required one is not recognised', async () => {
    expect(await previewCsv('Ref,name,unit\n008,Twill,m')).toMatchObject({
      errors: [{code: 'missingColumn', field: 'code'}],
      columns: [{letter: 'A', header: 'Ref', samples: ['008']}, {}, {}],
    });
  });

  it('replaces the detected mapping with the requested one', async () => {
    const {rows} = await previewCsv(
      'Ref;name;unit;price;stock\n008;Twill;m;9;5',
      {mapping: 'code,name,unit,cost,'},
    );
    expect(rows).toMatchObject([
      {code: '008', cost: 90000, listPrice: null, openingStock: 0},
    ]);
  });

  it.each(['code,code', 'phone', 'code,name,unit,cost'])(
    'rejects the mapping %s',
    async mapping => {
      await expect(previewCsv('a,b,c', {mapping})).rejects.toMatchObject({
        details: {field: 'mapping'},
      });
    },
  );
});
