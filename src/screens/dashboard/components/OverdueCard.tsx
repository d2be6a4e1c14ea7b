import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardRow} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {financeApi} from '../../../features/finance/financeApi';

export function OverdueCard(): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatMoney} = useFormatter();
  const {data: overdue} = financeApi.useGetOverdueSummaryQuery();
  if (!overdue) {
    return null;
  }
  const {total, customerCount, oldestDays} = overdue;
  return (
    <CardRow
      title={t('analysis.overdue.title')}
      subtitle={
        total > 0
          ? t('analysis.overdue.summary', {
              count: customerCount,
              age: t('analysis.days', {count: oldestDays}),
            })
          : t('analysis.overdue.none')
      }
      value={formatMoney(total)}
      statusTone={total > 0 ? 'danger' : 'success'}
      onPress={() => navigate('OverdueReceivables')}
    />
  );
}
