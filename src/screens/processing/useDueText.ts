import {useTranslation} from 'react-i18next';
import {useShop} from '../../context/shopContext';
import {type BusinessDate, countDaysBetween} from '../../domain/dates';
import {OPEN_STATES, type ProcessingState} from '../../domain/processing';

/** Returns the function that says when an open order is due, or how late it is. */
export function useDueText(): (
  state: ProcessingState,
  expectedDate: BusinessDate | null,
) => string | undefined {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  return (state, expectedDate) => {
    if (!expectedDate || !OPEN_STATES.includes(state)) {
      return undefined;
    }
    return expectedDate < today
      ? t('processing.late', {count: countDaysBetween(expectedDate, today)})
      : t('processing.due', {date: formatter.formatDate(expectedDate)});
  };
}
