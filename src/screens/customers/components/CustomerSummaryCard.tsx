import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Badge,
  Card,
  DetailRow,
  ProgressBar,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {financeApi} from '../../../features/finance/financeApi';
import type {CustomerWithBalance} from '../../../services/parties/customer.service';
import {RatingBadge} from './RatingBadge';

export function CustomerSummaryCard({
  customer,
}: {
  customer: CustomerWithBalance;
}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const {
    name,
    balance,
    creditLimit,
    creditRating,
    dueBasis,
    dueDays,
    archived,
  } = customer;
  const deposit =
    financeApi.useGetPartyCreditQuery(customer.id).data?.deposit ?? 0;
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <AppText variant="heading" className="flex-1">
          {name}
        </AppText>
        {archived && <Badge label={t('common.archived')} />}
        <RatingBadge rating={creditRating} />
      </View>
      <View>
        <AppText variant="label">
          {t(balance < 0 ? 'customers.creditBalance' : 'customers.balance')}
        </AppText>
        <AppText variant="display" tone={balance < 0 ? 'success' : 'default'}>
          {formatMoney(Math.abs(balance))}
        </AppText>
        {deposit > 0 && (
          <AppText variant="caption">
            {t('customers.afterDeposit', {deposit: formatMoney(deposit)})}
          </AppText>
        )}
      </View>
      {creditLimit !== null && creditLimit > 0 && (
        <ProgressBar
          ratio={balance / creditLimit}
          tone={balance > creditLimit ? 'danger' : 'accent'}
        />
      )}
      <DetailRow
        label={t('customers.creditLimit')}
        value={
          creditLimit
            ? formatMoney(creditLimit)
            : t(
                creditLimit === null
                  ? 'customers.noLimit'
                  : 'customers.cashOnly',
              )
        }
      />
      <DetailRow
        label={t('customers.paymentDue')}
        value={t(`customers.dueTerms.${dueBasis}`, {count: dueDays})}
      />
    </Card>
  );
}
