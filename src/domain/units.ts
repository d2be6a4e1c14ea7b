import type {Unit} from './enums';
import {type Quantity, type UnitPrice, multiplyAndDivide} from './numbers';

export interface FabricMeasurements {
  gsm: number | null;
  widthCm: number | null;
}

/** The metres in one `unit`, as an integer fraction. */
function getMetresPerUnit(
  unit: Unit,
  {gsm, widthCm}: FabricMeasurements,
): {numerator: number; denominator: number} | null {
  const milligramsPerMetre = Math.round((gsm ?? 0) * (widthCm ?? 0) * 10);
  switch (unit) {
    case 'm':
      return {numerator: 1, denominator: 1};
    case 'yd':
      return {numerator: 9144, denominator: 10_000};
    case 'kg':
      return milligramsPerMetre > 0
        ? {numerator: 1_000_000, denominator: milligramsPerMetre}
        : null;
    case 'pcs':
      return null;
  }
}

/** Returns null for pieces, and for kg without a GSM and a width. A conversion through kg is an estimate. */
export function convertQuantity(
  quantity: Quantity,
  fromUnit: Unit,
  toUnit: Unit,
  fabric: FabricMeasurements,
): Quantity | null {
  if (fromUnit === toUnit) {
    return quantity;
  }
  const source = getMetresPerUnit(fromUnit, fabric);
  const target = getMetresPerUnit(toUnit, fabric);
  return (
    source &&
    target &&
    multiplyAndDivide(
      quantity,
      source.numerator * target.denominator,
      source.denominator * target.numerator,
    )
  );
}

export function canConvertUnits(
  fromUnit: Unit,
  toUnit: Unit,
  fabric: FabricMeasurements,
): boolean {
  return convertQuantity(0, fromUnit, toUnit, fabric) !== null;
}

/** Converts a price per `fromUnit` to a price per `toUnit`, which scales inversely to a quantity. */
export function convertUnitPrice(
  unitPrice: UnitPrice,
  fromUnit: Unit,
  toUnit: Unit,
  fabric: FabricMeasurements,
): UnitPrice | null {
  return convertQuantity(unitPrice, toUnit, fromUnit, fabric);
}
