import type {TFunction} from 'i18next';
import type {DateRange} from '../../domain/dates';
import {createTranslator} from '../../i18n';
import {type Formatter, createFormatter} from '../../i18n/formatter';
import type {Language} from '../../i18n/messages';
import type {QueryContext} from '../context';

/** The words and formats of a statement, whose language can differ from the app's. */
export interface StatementLocale {
  t: TFunction;
  formatter: Formatter;
}

export function createStatementLocale(
  {shop, today}: QueryContext,
  language: Language,
): StatementLocale {
  return {
    t: createTranslator(language).t,
    formatter: createFormatter({...shop, today, language}),
  };
}

export function formatPeriod(
  {formatFullDate}: Formatter,
  {fromDate, toDate}: DateRange,
): string {
  return `${formatFullDate(fromDate)} – ${formatFullDate(toDate)}`;
}
