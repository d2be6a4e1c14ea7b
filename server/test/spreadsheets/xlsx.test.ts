import {randomBytes} from 'node:crypto';
import {zipSync} from 'fflate';
import {describe, expect, it} from 'vitest';
import {buildWorkbook, editWorksheet, previewXlsx} from './support.js';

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

  it('selects the first sheet that has the headers', async () => {
    expect(await previewXlsx(await buildWorkbook(SHEETS))).toMatchObject({
      sheetName: 'Woven',
      sheetNames: ['Notes', 'Woven', 'Knit'],
    });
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
