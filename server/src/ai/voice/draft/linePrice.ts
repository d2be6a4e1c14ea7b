import type {Product} from '../catalogue/catalogue.js';
import {type Amount, createAmount} from '../parser/terms.js';
import {type SpokenUnit, getConversionFactor} from '../parser/units.js';
import {UNIT_PRICE_SCALE, scaleToInteger} from './scaling.js';
import type {SpokenLine} from './spokenLine.js';

export interface PriceContext {
  product: Product | null;
  /** The unit that the line's quantity was said in. */
  spokenUnit: SpokenUnit | null;
  minorUnitsPerMajor: number;
  /** Whether the words come from the speech decoder. */
  isSpoken: boolean;
}

/** A price that differs from the list price by more than this factor is doubtful. */
const MAX_LIST_PRICE_RATIO = 2;

/** Returns the `UnitPrice` that a spoken price of 1 stands for, or null when its unit does not convert to the line's. */
function getPriceScale(
  price: Amount,
  {spokenUnit, minorUnitsPerMajor}: PriceContext,
): number | null {
  const scale = minorUnitsPerMajor * UNIT_PRICE_SCALE;
  // "Five dozen at 2 each" prices a piece, not a dozen.
  const isPerPiece = price.isShared && spokenUnit?.unit === 'pcs';
  const priceUnit =
    price.unit ?? (isPerPiece ? {...spokenUnit, factor: 1} : spokenUnit);
  if (!priceUnit || !spokenUnit) {
    return scale;
  }
  const factor = getConversionFactor(spokenUnit.unit, priceUnit.unit);
  return factor && (scale * factor) / priceUnit.factor;
}

/** Returns a factor of at least 1, or null when there is no list price to compare with. */
function getListPriceRatio(
  unitPrice: number,
  {product, spokenUnit}: PriceContext,
): number | null {
  const factor =
    product &&
    getConversionFactor(spokenUnit?.unit ?? product.unit, product.unit);
  if (!factor || !product.listPrice) {
    return null;
  }
  const ratio = unitPrice / (product.listPrice * factor);
  return Math.max(ratio, 1 / ratio);
}

/** Returns the index of the price that is nearest to the list price, or 0 when there is no list price. */
function findNearestPriceIndex(
  unitPrices: number[],
  context: PriceContext,
): number {
  const ratios = unitPrices.map(
    unitPrice => getListPriceRatio(unitPrice, context) ?? 1,
  );
  return ratios.indexOf(Math.min(...ratios));
}

/** Reads 一百二十二块八 as 120 at 12.80 when the line has no other quantity and the list price favours it. */
export function splitQuantityFromPrice(
  line: SpokenLine,
  context: PriceContext,
): SpokenLine {
  const {price} = line;
  if (
    !price?.splits ||
    price.value < 100 ||
    line.quantities.length > 0 ||
    line.rollCount
  ) {
    return line;
  }
  const scale = getPriceScale(price, context) ?? 1;
  const values = [price.value, ...price.splits.map(split => split[1])];
  const split =
    price.splits[
      findNearestPriceIndex(
        values.map(value => value * scale),
        context,
      ) - 1
    ];
  return split
    ? {
        ...line,
        quantities: [{...createAmount(split[0]), isDoubtful: true}],
        price: {...price, value: split[1], isDoubtful: true},
      }
    : line;
}

/** Returns 70.5 for 17.5 and the reverse, which the speech decoder confuses, or null for any other number. */
function findSoundalike(value: number): number | null {
  const integer = Math.floor(value);
  if (integer >= 13 && integer <= 19) {
    return value - integer + (integer - 10) * 10;
  }
  return integer >= 30 && integer <= 90 && integer % 10 === 0
    ? value - integer + 10 + integer / 10
    : null;
}

function isNearListPrice(unitPrice: number, context: PriceContext): boolean {
  return (
    (getListPriceRatio(unitPrice, context) ?? Infinity) <= MAX_LIST_PRICE_RATIO
  );
}

export function resolveUnitPrice(
  price: Amount | undefined,
  context: PriceContext,
): {unitPrice: number | null; isDoubtful: boolean} {
  const scale = price && getPriceScale(price, context);
  if (!scale) {
    return {unitPrice: null, isDoubtful: price !== undefined};
  }
  const {decimalValue} = price;
  const hasTwoReadings =
    decimalValue !== undefined && context.minorUnitsPerMajor > 1;
  const values = hasTwoReadings ? [decimalValue, price.value] : [price.value];
  const value =
    values[
      findNearestPriceIndex(
        values.map(reading => reading * scale),
        context,
      )
    ] ?? price.value;
  const ratio = getListPriceRatio(value * scale, context);
  const isImplausible =
    ratio === null ? hasTwoReadings : ratio > MAX_LIST_PRICE_RATIO;
  const soundalike =
    context.isSpoken && isImplausible ? findSoundalike(value) : null;
  const unitPrice = scaleToInteger(
    soundalike && isNearListPrice(soundalike * scale, context)
      ? soundalike
      : value,
    scale,
  );
  return {
    unitPrice,
    isDoubtful: price.isDoubtful || isImplausible || unitPrice === null,
  };
}
