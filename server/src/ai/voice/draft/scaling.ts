export const QUANTITY_SCALE = 1000;
export const UNIT_PRICE_SCALE = 100;

const MAX_SCALED_VALUE = 1e13;
/** Fewer digits than a double holds, so that 1.005 × 100 rounds as 100.5. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Returns `value` × `scale` as an integer, or null when the result exceeds the API's range. */
export function scaleToInteger(value: number, scale: number): number | null {
  const scaledValue = Math.round(
    Number((value * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  );
  return scaledValue <= MAX_SCALED_VALUE ? scaledValue : null;
}
