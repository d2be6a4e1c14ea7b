import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, Card} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useFormatter, usePermission} from '../../../context/shopContext';
import type {Customer} from '../../../database/schema/parties';
import type {CreditRating} from '../../../domain/enums';
import {analysisApi} from '../../../features/analysis/analysisApi';
import {customersApi} from '../../../features/customers/customersApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {RatingBadge} from './RatingBadge';

/** Renders nothing while the payment history is too short to judge. */
export function RatingSuggestionCard({
  customer,
}: {
  customer: Pick<Customer, 'id' | 'creditRating'>;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const {showToast} = useFeedback();
  const canManageCredit = usePermission('manageCredit');
  const {data: suggestion} = analysisApi.useGetRatingSuggestionQuery(
    customer.id,
  );
  const updateCustomer = useCommand(customersApi.endpoints.updateCustomer);
  const applyRating = useAction(async (creditRating: CreditRating) => {
    await updateCustomer({id: customer.id, creditRating});
    showToast(t('analysis.rating.applied', {rating: creditRating}));
  });
  if (!suggestion?.rating) {
    return null;
  }
  const {rating, paidBillCount, averageDaysLate, overdueAmount, overdueDays} =
    suggestion;
  const paymentText = t(
    averageDaysLate > 0
      ? 'analysis.rating.paidLate'
      : 'analysis.rating.paidOnTime',
    {
      count: paidBillCount,
      delay: t('analysis.days', {count: averageDaysLate}),
    },
  );
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <AppText variant="heading" className="flex-1">
          {t('analysis.rating.title')}
        </AppText>
        <RatingBadge rating={rating} />
      </View>
      <View className="gap-1">
        <AppText>
          {paidBillCount > 0 ? paymentText : t('analysis.rating.noPayments')}
        </AppText>
        <AppText tone={overdueAmount > 0 ? 'danger' : 'default'}>
          {overdueAmount > 0
            ? t('analysis.rating.overdue', {
                amount: formatMoney(overdueAmount),
                age: t('analysis.days', {count: overdueDays}),
              })
            : t('analysis.rating.notOverdue')}
        </AppText>
      </View>
      {canManageCredit && rating !== customer.creditRating && (
        <Button
          variant="secondary"
          label={t('analysis.rating.apply', {rating})}
          isBusy={applyRating.isRunning}
          onPress={() => applyRating.run(rating)}
        />
      )}
    </Card>
  );
}
