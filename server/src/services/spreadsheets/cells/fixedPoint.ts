export const QUANTITY_DIGITS = 3;
/** A `UnitPrice` has this many more decimal digits than `Money`. */
export const UNIT_PRICE_EXTRA_DIGITS = 2;
/** Covers the binary error before rounding: 1.005 × 100 is 100.49999999999999. */
const RELATIVE_TOLERANCE = 1e-15;

/** Returns `value` × 10^`digitCount`, rounded half away from zero. */
export function convertToFixedPoint(value: number, digitCount: number): number {
  const magnitude = Math.abs(value) * 10 ** digitCount;
  return Math.sign(value) * Math.round(magnitude * (1 + RELATIVE_TOLERANCE));
}
