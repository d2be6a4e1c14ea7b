import type {RowError} from '../../../schemas/importPreview.js';
import type {ImportField} from '../../../schemas/importRows.js';
import type {CellValue} from '../files/sheet.js';
import {type CellContext, type CellParser, InvalidCell} from './cellParser.js';
import {
  parseDayCount,
  parseGsm,
  parseMoney,
  parseQuantity,
  parseUnitPrice,
  parseUnitlessNumber,
  parseWidth,
} from './numberParsers.js';
import {
  type Lookup,
  findBoolean,
  findCreditRating,
  findDueBasis,
  findUnit,
} from './vocabulary.js';

const FORMULA_ERROR =
  /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC)!|##+)$/;
/** How a spreadsheet saves a long barcode or phone number after dropping its last digits. */
const SCIENTIFIC_NOTATION = /^\d(\.\d+)?E\+\d+$/i;
/** CSV exports put an apostrophe before text that would otherwise be a formula or a number. */
const APOSTROPHE_ESCAPE = /^'(?=[=+\-@]|\d+$)/;
/** Other exports keep leading zeros by writing `="008"`. */
const FORMULA_ESCAPE = /^="([^"]*)"$/;

function parseText(cell: string | number): string {
  return String(cell)
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

const parseIdentifier: CellParser<string> = cell => {
  const identifier = parseText(cell).normalize('NFKC');
  return SCIENTIFIC_NOTATION.test(identifier)
    ? new InvalidCell('invalidValue')
    : identifier;
};

const parseList: CellParser<string[]> = cell =>
  String(cell)
    .split(/[,;|，；、\n]/)
    .map(parseText)
    .filter(item => item !== '');

function createTermParser<Value>(
  findValue: Lookup<Value>,
  errorCode: RowError['code'] = 'invalidValue',
): CellParser<Value> {
  return cell => findValue(String(cell)) ?? new InvalidCell(errorCode);
}

const NUMBER_PARSERS = {
  widthCm: parseWidth,
  gsm: parseGsm,
  listPrice: parseUnitPrice,
  cost: parseUnitPrice,
  reorderPoint: parseQuantity,
  rollNumber: parseUnitlessNumber,
  openingStock: parseQuantity,
  creditLimit: parseMoney,
  openingBalance: parseMoney,
  dueDays: parseDayCount,
  leadTimeDays: parseDayCount,
};

const PARSERS: Partial<Record<ImportField, CellParser>> = {
  ...NUMBER_PARSERS,
  code: parseIdentifier,
  barcode: parseIdentifier,
  batchNumber: parseIdentifier,
  phone: parseIdentifier,
  colour: parseList,
  colours: parseList,
  unit: createTermParser(findUnit, 'unknownUnit'),
  creditRating: createTermParser(findCreditRating),
  dueBasis: createTermParser(findDueBasis),
  remind: createTermParser(findBoolean),
  remindByEmail: createTermParser(findBoolean),
  isProcessor: createTermParser(findBoolean),
};

export function isNumericField(field: ImportField): boolean {
  return field in NUMBER_PARSERS;
}

/** Returns the value of `field`, undefined for a blank cell, or an `InvalidCell`. */
export function parseCell(
  field: ImportField,
  cell: CellValue,
  context: CellContext,
): unknown {
  if (cell === '') {
    return undefined;
  }
  const parseValue = PARSERS[field] ?? parseText;
  if (typeof cell === 'number') {
    return parseValue(cell, context);
  }
  // No field is a date: a date is a value such as 3-12 that the spreadsheet converted.
  if (cell instanceof Date || FORMULA_ERROR.test(cell)) {
    return new InvalidCell('invalidValue');
  }
  return parseValue(
    cell.replace(APOSTROPHE_ESCAPE, '').replace(FORMULA_ESCAPE, '$1'),
    context,
  );
}
