/** The number of decimal digits in each kind of scaled integer. */
export interface Scales {
  money: number;
  unitPrice: number;
  quantity: number;
}

export const QUANTITY_SCALE = 3;
/** A percentage with two decimals is a number of basis points. */
export const PERCENT_SCALE = 2;

// ISO 4217 exponents. `Intl` is not used, because its data differs between phones and would rescale stored amounts.
const ZERO_DIGIT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

function getMinorDigitCount(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

export function getScales(currency: string): Scales {
  const money = getMinorDigitCount(currency);
  return {money, unitPrice: money + 2, quantity: QUANTITY_SCALE};
}
