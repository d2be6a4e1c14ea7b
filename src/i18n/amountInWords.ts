// Metro inlines the import of this module, so its libraries load on the first call.
import {toWords} from 'number-to-words';
import Nzh from 'nzh';
import {formatDecimal} from '../utils/decimal';
import {getScales} from '../utils/scales';
import type {Language} from './messages';

/** Financial numerals (大写), with 厘 for the currencies that have three minor digits. */
const financialNumerals = new Nzh({...Nzh.langs.b, m_u: '元角分厘'});

function formatChinese(amount: number, currency: string): string {
  const words = financialNumerals.toMoney(
    formatDecimal(Math.abs(amount), getScales(currency).money),
    {outSymbol: false},
  );
  const prefix = currency === 'CNY' ? '' : `${currency} `;
  return `${prefix}${amount < 0 ? '负' : ''}${words}`;
}

function formatEnglish(amount: number, currency: string): string {
  const scale = getScales(currency).money;
  const [whole, fraction = ''] = formatDecimal(Math.abs(amount), scale).split(
    '.',
  );
  const words = toWords(whole).replaceAll(',', '');
  const suffix = fraction
    ? `and ${fraction.padEnd(scale, '0')}/${10 ** scale}`
    : 'only';
  return `${currency} ${amount < 0 ? 'minus ' : ''}${words} ${suffix}`;
}

/** Spells `amount`, in minor units: 陆仟零柒元壹角肆分, or "CNY six thousand seven and 14/100". */
export function formatAmountInWords(
  amount: number,
  currency: string,
  language: Language,
): string {
  return language === 'zh'
    ? formatChinese(amount, currency)
    : formatEnglish(amount, currency);
}
