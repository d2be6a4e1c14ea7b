import {type CellContext, type CellParser, InvalidCell} from './cellParser.js';
import {
  QUANTITY_DIGITS,
  UNIT_PRICE_EXTRA_DIGITS,
  convertToFixedPoint,
} from './fixedPoint.js';
import {parseNumberText} from './numberText.js';
import {
  findCentimetresPerUnit,
  findDaysPerUnit,
  findGsmPerUnit,
  findMultiplier,
  findUnit,
  findUnsupportedUnit,
} from './vocabulary.js';

const UNIT_LOOKUPS = [
  findUnit,
  findCentimetresPerUnit,
  findGsmPerUnit,
  findDaysPerUnit,
  findMultiplier,
  findUnsupportedUnit,
];
/** Accounting formats show zero as a dash. */
const DASH_PLACEHOLDER = /^\p{Sc}?\s*[-–—/]+$/u;
/** The lower bound in a width such as `57/58"`. */
const WIDTH_LOWER_BOUND = /^\d{2,3}"?\s*[/~-]\s*(?=\d{2,3}\s*[^\d\s.,])/;
/** A multiplier and a unit, such as 万米. 千克 is a unit itself. */
const MULTIPLIED_UNIT = /^([万萬]|千(?!克))(.+)$/;
/** No fabric is narrower, so a smaller width without a unit is in metres. */
const MIN_WIDTH_CM = 5;

export function isUnitText(text: string): boolean {
  const unitText = text.replace(MULTIPLIED_UNIT, '$2');
  return UNIT_LOOKUPS.some(findValue => findValue(unitText) !== undefined);
}

function readNumber(
  cell: string | number,
  {decimalMark}: CellContext,
): {value: number; suffix: string} | InvalidCell {
  if (typeof cell === 'number') {
    return {value: cell, suffix: ''};
  }
  const numberText = parseNumberText(cell);
  if (!numberText) {
    return new InvalidCell('invalidNumber');
  }
  const {values, suffix} = numberText;
  const value = values[decimalMark ?? '.'] ?? values['.'] ?? values[','];
  if (value === null || (suffix && !isUnitText(suffix))) {
    return new InvalidCell('invalidNumber');
  }
  const isAmbiguous =
    !decimalMark && values[','] !== null && values[','] !== value;
  return isAmbiguous ? new InvalidCell('ambiguousNumber') : {value, suffix};
}

/** `findFactor` returns what a number in the given unit is multiplied by, or undefined when the field has no such unit. */
function createNumberParser(
  findFactor: (unitText: string, context: CellContext) => number | undefined,
  convertValue: (value: number, context: CellContext) => number,
): CellParser<number> {
  return (cell, context) => {
    if (typeof cell === 'string' && DASH_PLACEHOLDER.test(cell)) {
      return undefined;
    }
    const number = readNumber(cell, context);
    if (number instanceof InvalidCell) {
      return number;
    }
    // In a column of 万元, 2000元 contradicts its header.
    if (
      findMultiplier(context.headerUnit) &&
      !number.suffix &&
      /[元圆块]$/.test(String(cell))
    ) {
      return new InvalidCell('unitMismatch');
    }
    const unitText = number.suffix || context.headerUnit;
    const factor = unitText ? findFactor(unitText, context) : 1;
    return factor === undefined
      ? new InvalidCell('unitMismatch')
      : convertValue(number.value * factor, context);
  };
}

function findProductUnitFactor(
  unitText: string,
  {productUnit}: CellContext,
): number | undefined {
  // A row without a valid unit already has an error in its unit column.
  return !productUnit || findUnit(unitText) === productUnit
    ? 1
    : findMultiplier(unitText);
}

function findQuantityFactor(
  unitText: string,
  context: CellContext,
): number | undefined {
  const [, multiplier, unit = ''] = MULTIPLIED_UNIT.exec(unitText) ?? [];
  return multiplier && findUnit(unit) === context.productUnit
    ? findMultiplier(multiplier)
    : findProductUnitFactor(unitText, context);
}

function roundToTenth(value: number): number {
  return convertToFixedPoint(value, 1) / 10;
}

export const parseMoney = createNumberParser(
  findMultiplier,
  (value, {minorDigits}) => convertToFixedPoint(value, minorDigits),
);

export const parseUnitPrice = createNumberParser(
  findProductUnitFactor,
  (value, {minorDigits}) =>
    convertToFixedPoint(value, minorDigits + UNIT_PRICE_EXTRA_DIGITS),
);

export const parseQuantity = createNumberParser(findQuantityFactor, value =>
  convertToFixedPoint(value, QUANTITY_DIGITS),
);

export const parseDayCount = createNumberParser(
  findDaysPerUnit,
  value => value,
);

export const parseUnitlessNumber = createNumberParser(
  () => undefined,
  value => value,
);

export const parseGsm = createNumberParser(findGsmPerUnit, roundToTenth);

const parseLength = createNumberParser(findCentimetresPerUnit, roundToTenth);

export const parseWidth: CellParser<number> = (cell, context) => {
  const upperBound =
    typeof cell === 'string' ? cell.replace(WIDTH_LOWER_BOUND, '') : cell;
  const width = parseLength(upperBound, context);
  return typeof width === 'number' && width < MIN_WIDTH_CM
    ? parseLength(upperBound, {
        ...context,
        headerUnit: context.headerUnit || 'm',
      })
    : width;
};
