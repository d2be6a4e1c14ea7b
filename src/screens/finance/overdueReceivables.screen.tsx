import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {AppText, Card, EmptyState, Screen} from '../../components';
import {financeApi} from '../../features/finance/financeApi';
import {AccountList} from './components/AccountList';
import {TotalHeading} from './components/TotalHeading';

export function OverdueReceivablesScreen({
  navigation,
}: ScreenProps<'OverdueReceivables'>): ReactElement {
  const {t} = useTranslation();
  const {data: summary} = financeApi.useGetOverdueSummaryQuery();
  return (
    <Screen title={t('finance.overdue.title')}>
      <AccountList
        partyType="customer"
        isOverdueOnly
        header={
          summary &&
          summary.total > 0 && (
            <Card>
              <TotalHeading
                label={t('finance.overdue.total')}
                amount={summary.total}
                tone="danger"
                link={{
                  label: t('reminders.title'),
                  onPress: () => navigation.navigate('Reminders'),
                }}
              />
              <AppText variant="caption">
                {t('finance.overdue.customers', {count: summary.customerCount})}
              </AppText>
            </Card>
          )
        }
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('finance.overdue.empty')}
            message={t('finance.overdue.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
