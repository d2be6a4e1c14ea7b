// ISO 4217 exponents, as in the app. `Intl` reports other digits for some currencies, such as 0 for PKR.
const ZERO_DIGIT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getMinorDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Formats `amount`, in minor units, with the currency's symbol. */
export function formatMoney(
  amount: number,
  currency: string,
  locale: string,
): string {
  const digitCount = getMinorDigits(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(amount / 10 ** digitCount);
}
