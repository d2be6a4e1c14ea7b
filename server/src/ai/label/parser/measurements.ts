export interface Range {
  min: number;
  max: number;
}

const NUMBER = String.raw`\d{1,4}(?:\.\d{1,3})?(?!\d)`;

/**
 * Returns each number in `text` that is followed by `unit`, a regular expression source.
 * A range such as 57/58 gives its upper bound. A dimension such as 20×30 gives nothing.
 */
export function findMeasurements(text: string, unit: string): number[] {
  const pattern = new RegExp(
    String.raw`(?<!\d\.?|\d ?[x×*] ?)(?:${NUMBER} ?(?:${unit})? ?(?:[/-]|to|至) ?)?(${NUMBER})[ -]?(?:${unit})(?![a-wyz])`,
    'gi',
  );
  return [...text.matchAll(pattern)].map(match => Number(match[1]));
}

/** Rewrites the remainder of "Width (cm): 150" as "150cm". */
export function moveUnitAfterNumber(value: string): string {
  return value.replace(
    /^[([]?([^\d:()][^:()]{0,8}?)(?:[)\]] ?:?|:) ?(\d[\d./-]*)/,
    '$2$1',
  );
}

export function isInRange(value: number, {min, max}: Range): boolean {
  return value >= min && value <= max;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
