import {getCurrencySymbol} from '../utils/currencies';
import {formatDecimal} from '../utils/decimal';
import {type Scales, getScales} from '../utils/scales';
import {type Language, MESSAGES, type Messages} from './messages';

type UnitName = keyof Messages['common']['units'];

/** Turns stored integers and dates into the text that users read. */
export interface Formatter {
  language: Language;
  scales: Scales;
  currencySymbol: string;
  /** ¥1,000.00 */
  formatMoney(amount: number): string;
  /** 1,000.00 */
  formatAmount(amount: number): string;
  /** 12.80, or ¥12.80/m with a `unit` */
  formatUnitPrice(unitPrice: number, unit?: UnitName): string;
  /** 1,500.2, or 1,500.2 m with a `unit` */
  formatQuantity(quantity: number, unit?: UnitName): string;
  formatUnit(unit: UnitName): string;
  /** 0.244 is 24.4% */
  formatPercent(ratio: number): string;
  /** 3 Mar, with the year unless it is the current one */
  formatDate(businessDate: string): string;
  /** 3 Mar */
  formatShortDate(businessDate: string): string;
  /** 3 Mar 2027 */
  formatFullDate(businessDate: string): string;
  /** Mar 2027 */
  formatMonth(businessDate: string): string;
  /** 3 Mar 2027, 14:05, in the shop's time zone */
  formatInstant(instant: number): string;
}

export interface FormatterOptions {
  language: Language;
  currency: string;
  timeZone: string;
  today: string;
}

export const LOCALE_BY_LANGUAGE: Record<Language, string> = {
  en: 'en-GB',
  zh: 'zh-CN',
};

function formatAmount(amount: number, currency: string): string {
  const scale = getScales(currency).money;
  return formatDecimal(amount, scale, {
    minFractionDigits: scale,
    isGrouped: true,
  });
}

export function formatMoney(amount: number, currency: string): string {
  return (
    (amount < 0 ? '−' : '') +
    getCurrencySymbol(currency) +
    formatAmount(Math.abs(amount), currency)
  );
}

export function createFormatter({
  language,
  currency,
  timeZone,
  today,
}: FormatterOptions): Formatter {
  const scales = getScales(currency);
  const currencySymbol = getCurrencySymbol(currency);
  const {units} = MESSAGES[language].common;
  const createDateFormat = (
    options: Intl.DateTimeFormatOptions,
  ): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(LOCALE_BY_LANGUAGE[language], {
      timeZone: 'UTC',
      month: 'short',
      ...options,
    });
  const dayFormat = createDateFormat({day: 'numeric'});
  const monthFormat = createDateFormat({year: 'numeric'});
  const fullDateFormat = createDateFormat({day: 'numeric', year: 'numeric'});
  const instantFormat = createDateFormat({
    day: 'numeric',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  });

  return {
    language,
    scales,
    currencySymbol,
    formatMoney: amount => formatMoney(amount, currency),
    formatAmount: amount => formatAmount(amount, currency),
    formatUnitPrice(unitPrice, unit) {
      const text = formatDecimal(unitPrice, scales.unitPrice, {
        minFractionDigits: scales.money,
        isGrouped: true,
      });
      return unit ? `${currencySymbol}${text}/${units[unit]}` : text;
    },
    formatQuantity(quantity, unit) {
      const text = formatDecimal(quantity, scales.quantity, {isGrouped: true});
      return unit ? `${text} ${units[unit]}` : text;
    },
    formatUnit: unit => units[unit],
    formatPercent: ratio =>
      `${formatDecimal(Math.round(ratio * 1000), 1, {isGrouped: true})}%`,
    formatDate: date =>
      (date.slice(0, 4) === today.slice(0, 4)
        ? dayFormat
        : fullDateFormat
      ).format(Date.parse(date)),
    formatShortDate: date => dayFormat.format(Date.parse(date)),
    formatFullDate: date => fullDateFormat.format(Date.parse(date)),
    formatMonth: date => monthFormat.format(Date.parse(date)),
    formatInstant: instant => instantFormat.format(instant),
  };
}
