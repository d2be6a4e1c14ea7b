// Text forms of scaled integers: with `scale` 3, the integer 1500 is "1.5".

const MAX_MAGNITUDE = 1e13;

/** Captures the whole and the fractional digits. The first match decides, so "1,250" is 1250 and "24,50" is 24.5. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?$/,
  /^(\d*),(\d*)$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/,
];

/** Returns null when `text` is not a number, is too large, or has more than `scale` significant decimals. */
export function parseDecimal(text: string, scale: number): number | null {
  // Hermes normalises through the platform, which is too slow for every field of a long order on each keystroke.
  const signedText = /^[\d.]*$/.test(text)
    ? text
    : text.normalize('NFKC').replaceAll('。', '.').trim();
  const unsignedText = signedText.replace(/^[-−+]/, '');
  const match = NUMBER_PATTERNS.find(pattern =>
    pattern.test(unsignedText),
  )?.exec(unsignedText);
  if (!match || !/\d/.test(unsignedText)) {
    return null;
  }
  const [, wholeDigits, fractionDigits = ''] = match;
  const fraction = fractionDigits.replace(/0+$/, '');
  const magnitude = Number(
    wholeDigits.replace(/\D/g, '') + fraction.padEnd(scale, '0'),
  );
  if (fraction.length > scale || magnitude > MAX_MAGNITUDE) {
    return null;
  }
  return /^[-−]/.test(signedText) && magnitude > 0 ? -magnitude : magnitude;
}

interface DecimalFormat {
  minFractionDigits?: number;
  isGrouped?: boolean;
}

/** Formats `value` exactly, without the trailing zeros beyond `minFractionDigits`. */
export function formatDecimal(
  value: number,
  scale: number,
  {minFractionDigits = 0, isGrouped = false}: DecimalFormat = {},
): string {
  const digits = String(Math.abs(Math.round(value))).padStart(scale + 1, '0');
  const whole = digits.slice(0, digits.length - scale);
  const fraction = digits
    .slice(whole.length)
    .replace(/0+$/, '')
    .padEnd(minFractionDigits, '0');
  const sign = value < 0 ? '−' : '';
  return (
    sign +
    (isGrouped ? whole.replace(/\B(?=(\d{3})+$)/g, ',') : whole) +
    (fraction && `.${fraction}`)
  );
}

/** Whether `value` is within the range that the server stores. */
export function isStorableNumber(value: number): boolean {
  return Math.abs(value) <= MAX_MAGNITUDE;
}
