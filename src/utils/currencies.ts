const SYMBOL_BY_CURRENCY: Record<string, string> = {
  CNY: '¥',
  USD: '$',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  TWD: 'NT$',
  JPY: '¥',
  KRW: '₩',
  INR: '₹',
  PKR: 'Rs',
  BDT: '৳',
  VND: '₫',
  THB: '฿',
  IDR: 'Rp',
  MYR: 'RM',
  SGD: 'S$',
  PHP: '₱',
  TRY: '₺',
  AED: 'AED',
  EGP: 'E£',
  NGN: '₦',
  KES: 'KSh',
  ZAR: 'R',
  BRL: 'R$',
  MXN: '$',
  CAD: '$',
  AUD: '$',
};

export const COMMON_CURRENCIES = Object.keys(SYMBOL_BY_CURRENCY);

export function getCurrencySymbol(currency: string): string {
  return SYMBOL_BY_CURRENCY[currency] ?? currency;
}
