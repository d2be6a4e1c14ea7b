import {randomBytes} from 'node:crypto';
import {zipSync} from 'fflate';
import {describe, expect, it} from 'vitest';
import {
  buildWorkbook,
  editEntry,
  editWorksheet,
  previewXlsx,
} from './support.js';

const HEADERS = ['code', 'name', 'unit', 'price'];
const SHEETS = [
  {sheet: 'Notes', data: [['Prices exclude tax']]},
  {sheet: 'Woven', data: [HEADERS, ['1', 'Twill', 'm', 20]]},
  {sheet: 'Knit', data: [HEADERS, ['2', 'Jersey', 'kg', 32]]},
];

describe('XLSX import', () => {
  it.each([
    ['a text code', ['008', 'Twill', 'm'], {code: '008'}],
    [
      'a number formatted with leading zeros',
      [{value: 8, format: '000'}, 'Twill', 'm'],
      {code: '008'},
    ],
    [
      'a numeric cell with three decimals',
      ['1', 'Twill', 'm', 1.255],
      {listPrice: 12550},
    ],
  ])('reads %s', async (_, cells, expectedRow) => {
    const {rows} = await previewXlsx(await buildWorkbook([HEADERS, cells]));
    expect(rows).toMatchObject([expectedRow]);
  });

  it('rejects a code that became a date', async () => {
    const date = {value: new Date('2027-03-12'), format: 'm-d'};
    const {errors} = await previewXlsx(
      await buildWorkbook([HEADERS, [date, 'Twill', 'm']]),
    );
    expect(errors).toMatchObject([{cell: 'A2', code: 'invalidValue'}]);
  });

  it('rejects a formula error', async () => {
    const workbook = editWorksheet(await buildWorkbook(SHEETS[1].data), xml =>
      xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2" t="e"><v>#N/A</v></c>'),
    );
    expect((await previewXlsx(workbook)).errors).toMatchObject([
      {cell: 'D2', value: '#N/A'},
    ]);
  });

  it('rejects a formula that has no stored result', async () => {
    const workbook = editWorksheet(await buildWorkbook(SHEETS[1].data), xml =>
      xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2"><f>2*3</f><v /></c>'),
    );
    expect((await previewXlsx(workbook)).errors).toMatchObject([
      {cell: 'D2', code: 'invalidValue'},
    ]);
  });

  describe('with cells merged over two rows', () => {
    const mergedCells = ['008', 'Twill', 'm', 20, 100].map(value => ({
      value,
      rowSpan: 2,
    }));
    const data = [
      [...HEADERS, 'stock', 'colour'],
      [...mergedCells, 'Navy'],
      [...mergedCells.map(() => null), 'White'],
      ['009', 'Poplin', 'm', null, null, 'Red'],
    ];
    const previewRows = async () =>
      (
        await previewXlsx(
          await buildWorkbook([SHEETS[0], {sheet: 'Stock', data}]),
        )
      ).rows;

    it('gives both rows the merged value', async () => {
      expect(await previewRows()).toMatchObject([
        {code: '008', colour: 'Navy', listPrice: 200000},
        {code: '008', colour: 'White', listPrice: 200000},
        {code: '009', listPrice: null},
      ]);
    });

    it('counts merged stock once', async () => {
      const rows = await previewRows();
      expect(rows.map(row => row.openingStock)).toEqual([100000, 0, 0]);
    });
  });

  it('selects the first sheet that has the headers', async () => {
    expect(await previewXlsx(await buildWorkbook(SHEETS))).toMatchObject({
      sheetName: 'Woven',
      sheetNames: ['Notes', 'Woven', 'Knit'],
    });
  });

  it('ignores a chart sheet', async () => {
    const withSheet = editEntry(
      await buildWorkbook(SHEETS),
      'xl/workbook.xml',
      xml =>
        xml.replace(
          '<sheets>',
          '<sheets><sheet name="Chart" sheetId="9" r:id="rId99"/>',
        ),
    );
    const workbook = editEntry(withSheet, 'xl/_rels/workbook.xml.rels', xml =>
      xml.replace(
        '</Relationships>',
        '<Relationship Id="rId99" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/chartsheet" Target="chartsheets/sheet1.xml"/></Relationships>',
      ),
    );
    expect((await previewXlsx(workbook)).sheetNames).toEqual([
      'Notes',
      'Woven',
      'Knit',
    ]);
  });

  it('reads the requested sheet', async () => {
    const {rows} = await previewXlsx(await buildWorkbook(SHEETS), {
      sheetName: 'Knit',
    });
    expect(rows).toMatchObject([{name: 'Jersey'}]);
  });

  it.each([
    ['A', 1_000_000, 'tooManyRows'],
    ['XFD', 2, 'tooManyColumns'],
    ['IV', 100_000, 'tooManyCells'],
  ])('refuses a cell at %s%i with %s', async (letters, rowNumber, reason) => {
    const workbook = editWorksheet(await buildWorkbook([HEADERS]), xml =>
      xml.replace(
        '</sheetData>',
        `<row r="${rowNumber}"><c r="${letters}${rowNumber}"><v>1</v></c></row></sheetData>`,
      ),
    );
    await expect(previewXlsx(workbook)).rejects.toMatchObject({
      details: {reason},
    });
  });

  it('refuses an archive that declares more than 200 MB', async () => {
    const archive = Buffer.from(
      zipSync({'xl/workbook.xml': randomBytes(300_000)}),
    );
    const unpackedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(201 * 1024 * 1024, unpackedSizeOffset);
    await expect(previewXlsx(archive)).rejects.toMatchObject({
      details: {reason: 'unpackedTooLarge'},
    });
  });

  it('refuses a truncated workbook', async () => {
    const workbook = await buildWorkbook([HEADERS]);
    await expect(previewXlsx(workbook.subarray(0, 500))).rejects.toMatchObject({
      details: {reason: 'invalidWorkbook'},
    });
  });
});
