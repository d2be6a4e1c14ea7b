import {describe, expect, it} from 'vitest';
import {previewCsv} from './support.js';

const CLEAN_CSV =
  'code,name,unit,price\n008,Twill,m,24.50\nA-12,Poplin,yd,1250\n';
const EXPECTED_ROWS = [
  {code: '008', name: 'Twill', unit: 'm', listPrice: 245000},
  {code: 'A-12', name: 'Poplin', unit: 'yd', listPrice: 12500000},
];

describe('CSV layout', () => {
  it.each([
    ['commas', CLEAN_CSV],
    [
      'semicolons and decimal commas',
      CLEAN_CSV.replaceAll(',', ';').replace('.', ','),
    ],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a BOM', `\uFEFF${CLEAN_CSV}`],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r').replace('\n', '\r\n')],
    [
      'title rows',
      `Prices, March, 2027\nUnit:;yuan\n\n${CLEAN_CSV.replaceAll(',', ';')}`,
    ],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,\n \n')],
    ['a totals row', `${CLEAN_CSV}Total,,,1274.50`],
    ['a Chinese totals row', `${CLEAN_CSV},合 计：,,1274.50`],
    [
      'a totals row with a unit and a currency code',
      `${CLEAN_CSV}Total,,m,RMB 1274.50`,
    ],
    ['a separator line', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['a code written as a formula', CLEAN_CSV.replace('008', '="008"')],
    ['a code after an apostrophe', CLEAN_CSV.replace('008', "'008")],
    [
      'numbered blank rows',
      'no,code,name,unit,price\n1,008,Twill,m,24.5\n2,A-12,Poplin,yd,1250\n3,,,,',
    ],
    ['a numbered totals row', `${CLEAN_CSV}3,合计,,1274.50`],
    ['a row of units', CLEAN_CSV.replace('\n', '\n,,,(元)\n')],
    [
      'a repeated header',
      CLEAN_CSV.replace('A-12', 'code,name,unit,price\nA-12'),
    ],
    [
      'trailing delimiters',
      'code,name,unit,price\n008,Twill,m,24.50,\nA-12,Poplin,yd,1250,',
    ],
    ['spaces before quotes', CLEAN_CSV.replace('1250', ' "1,250.00"')],
    [
      'reordered and extra columns',
      'price,shelf,unit,name,code\n24.5,3,m,Twill,008\n1250,4,yd,Poplin,A-12',
    ],
    [
      'other header spellings',
      CLEAN_CSV.replace(/.*/, ' SKU ,Product  Name*,UOM,list_price'),
    ],
    [
      'bilingual headers',
      CLEAN_CSV.replace(/.*/, '货号 Code,品名/Name,Unit 单位,单价（元）'),
    ],
    [
      'Chinese units and full-width digits',
      '货号,品名,单位,单价\n００８,Twill,米,￥２４．５\nA-12,Poplin,码,1250元',
    ],
  ])('reads a file with %s', async (_, csv) => {
    expect(await previewCsv(csv)).toMatchObject({
      rows: EXPECTED_ROWS,
      errors: [],
    });
  });

  it('numbers rows as a spreadsheet does', async () => {
    expect(await previewCsv(`Prices\n\n${CLEAN_CSV}Total`)).toMatchObject({
      headerRowNumber: 3,
      rows: [{rowNumber: 4}, {rowNumber: 5}],
      skippedRowNumbers: [6],
    });
  });

  it.each([
    '欠款合计,,900',
    '合计欠款,,900',
    '总额,,900',
    '合计：900元,,',
    '合计,共3家,900',
    '合计（大写）,玖佰元整,900',
    'Total balance due,,900',
    '制表人：张三,,',
    '-----,-----,',
  ])('does not read %s as a customer', async line => {
    const preview = await previewCsv(`客户,电话,欠款\nLin,,900\n${line}`, {
      kind: 'customers',
    });
    expect(preview).toMatchObject({
      rows: [{name: 'Lin'}],
      skippedRowNumbers: [3],
    });
  });

  it.each(['Total Textiles', '合计达纺织'])(
    'keeps the customer %s, whose name starts with a totals label',
    async name => {
      const {rows} = await previewCsv(`name,balance\n${name},5`, {
        kind: 'customers',
      });
      expect(rows).toMatchObject([{name}]);
    },
  );

  it('rejects a row that an unquoted comma has shifted', async () => {
    const {errors} = await previewCsv(CLEAN_CSV.replace('24.50', '24,50'));
    expect(errors).toMatchObject([{code: 'extraCells', cell: 'E2'}]);
  });

  it('names the row of an unbalanced quote', async () => {
    await expect(
      previewCsv(CLEAN_CSV.replace('Twill', '"Twill')),
    ).rejects.toMatchObject({
      details: {reason: 'unbalancedQuote', rowNumber: 2},
    });
  });

  it('decodes the windows-1252 characters that Latin-1 lacks', async () => {
    const content = Buffer.from('name,balance\nO\x92Neil,\x805', 'latin1');
    const {rows} = await previewCsv(content, {
      kind: 'customers',
      encoding: 'windows-1252',
    });
    expect(rows).toMatchObject([{name: 'O’Neil', openingBalance: 500}]);
  });

  it.each([
    ['invalidEncoding', Buffer.from(CLEAN_CSV, 'utf16le')],
    ['invalidWorkbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['emptyFile', '\n,,\n'],
    ['tooManyRows', `code,name,unit\n${'1,a,m\n'.repeat(100_001)}`],
    ['tooManyColumns', ','.repeat(256)],
  ])('refuses a file with the reason %s', async (reason, csv) => {
    await expect(previewCsv(csv)).rejects.toMatchObject({details: {reason}});
  });
});
