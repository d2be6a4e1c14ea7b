import {describe, expect, it} from 'vitest';
import {previewColumn, previewCsv} from './support.js';

describe('number cells', () => {
  it.each([
    ['price', '24,50', {listPrice: 245000}],
    ['price', '1,250.00', {listPrice: 12500000}],
    ['price', '1.250,00 €', {listPrice: 12500000}],
    ['price', '1\u00A0250', {listPrice: 12500000}],
    ['price', '¥1,250', {listPrice: 12500000}],
    ['price', 'Rs. 1,25,000', {listPrice: 1250000000}],
    ['price', 'USD 0.035', {listPrice: 350}],
    ['price', '12.8元/米', {listPrice: 128000}],
    ['price', '1.00005', {listPrice: 10001}],
    ['price', '-', {listPrice: null}],
    ['stock', '100.1 m', {openingStock: 100100}],
    ['stock', '1.2万', {openingStock: 12000000}],
    ['price', '$1,250', {listPrice: 12500000}],
    ['库存(万米)', '1.5', {openingStock: 15000000}],
    ['门幅', '1.55', {widthCm: 155}],
    ['widthCm', '1.5', {widthCm: 1.5}],
    ['width', '15mm', {widthCm: 1.5}],
    ['width', '57/58"', {widthCm: 147.3}],
    ['Width (inch)', '72', {widthCm: 182.9}],
    ['门幅', '1.8米', {widthCm: 180}],
    ['克重', '280g/㎡', {gsm: 280}],
    ['Weight (oz/yd²)', '5', {gsm: 169.5}],
  ])('reads %s %s as %o', async (header, cell, expectedRow) => {
    expect((await previewColumn(header, [cell])).rows).toMatchObject([
      expectedRow,
    ]);
  });

  it('reads a balance with a trailing minus as an advance', async () => {
    const {rows} = await previewCsv('name,balance\nLin,300.25-', {
      kind: 'customers',
    });
    expect(rows).toMatchObject([{openingBalance: -30025}]);
  });

  it.each([
    ['price', '1,250', 'ambiguousNumber'],
    ['price', '1.250', 'ambiguousNumber'],
    ['price', '1,2,3', 'invalidNumber'],
    ['price', '20-25', 'invalidNumber'],
    ['price', '12块800', 'invalidNumber'],
    ['price', 'about 20', 'invalidNumber'],
    ['price', '-5', 'outOfRange'],
    ['price', '1e30', 'outOfRange'],
    ['price', '32/kg', 'unitMismatch'],
    ['库存(匹)', '12', 'unitMismatch'],
    ['库存(万码)', '12', 'unitMismatch'],
    ['gsm', '180g/y', 'unitMismatch'],
    ['barcode', '6.90123E+12', 'invalidValue'],
  ])('rejects %s %s with %s', async (column, value, code) => {
    expect(await previewColumn(column, [value])).toMatchObject({
      rows: [],
      errors: [{rowNumber: 2, cell: 'D2', column, value, code}],
    });
  });

  it.each([
    ['24.50', 12500000],
    ['24,50', 12500],
  ])(
    'reads 1,250 with the decimal mark of %s in its column',
    async (otherCell, listPrice) => {
      const {rows} = await previewColumn('price', ['1,250', otherCell]);
      expect(rows[0]).toMatchObject({listPrice});
    },
  );

  it.each([
    ['the header', '客户,欠款(万元)\n林,1.5'],
    ['a row of units', '客户,欠款\n,(万元)\n林,1.5'],
    ['a title row', '单位：万元\n客户,欠款\n林,1.5'],
  ])('multiplies a balance by the 万 in %s', async (_, csv) => {
    const {rows} = await previewCsv(csv, {kind: 'customers'});
    expect(rows).toMatchObject([{openingBalance: 1500000}]);
  });

  it('rejects an amount in 元 in a column of 万元', async () => {
    const {errors} = await previewCsv('客户,欠款(万元)\n林,2000元', {
      kind: 'customers',
    });
    expect(errors).toMatchObject([{cell: 'B2', code: 'unitMismatch'}]);
  });

  it('rejects 1,250 in a column that mixes decimal marks', async () => {
    const {errors} = await previewColumn('price', [
      '24,50',
      '1,250.00',
      '1,250',
    ]);
    expect(errors).toMatchObject([{cell: 'D4', code: 'ambiguousNumber'}]);
  });

  it('reads an ambiguous number with the requested decimal mark', async () => {
    const {rows} = await previewColumn('price', ['1.250'], {decimalMark: ','});
    expect(rows).toMatchObject([{listPrice: 12500000}]);
  });
});
