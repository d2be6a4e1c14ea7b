export const QUANTITY_DIGITS = 3;
/** A `UnitPrice` has this many more decimal digits than `Money`. */
export const UNIT_PRICE_EXTRA_DIGITS = 2;

/** Returns `value` × 10^`digitCount`, rounded half away from zero. */
export function convertToFixedPoint(value: number, digitCount: number): number {
  // 15 significant digits remove the binary error: 1.005 × 100 is 100.49999999999999.
  const magnitude = Number(
    (Math.abs(value) * 10 ** digitCount).toPrecision(15),
  );
  return Math.sign(value) * Math.round(magnitude);
}
