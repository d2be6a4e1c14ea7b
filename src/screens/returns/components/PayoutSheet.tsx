import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {DateField, FormSheet, PaymentMethodField} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import {RETURN_KIND_RULES} from '../../../domain/goodsReturn';
import {returnsApi} from '../../../features/returns/returnsApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {ReturnSummary} from '../../../services/returns/returnList.service';
import {joinParts} from '../../../utils/text';
import {AmountField} from '../../finance/components/moneyFields';
import {
  createMoneyFieldSchemas,
  createMoneyValues,
} from '../../finance/finance.validation';

export function PayoutSheet({
  goodsReturn,
  partyName,
  refund,
  onClose,
}: ReturnSummary & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {today, formatter} = useShop();
  const recordPayout = useCommand(returnsApi.endpoints.recordPayout);
  const form = useValidatedForm({
    schema: v.object(createMoneyFieldSchemas(formatter.scales)),
    defaultValues: createMoneyValues(today),
    async onSubmit(payout) {
      await recordPayout({...payout, returnId: goodsReturn.id});
      showToast(t('returns.payout.saved'));
      onClose();
    },
  });
  const {control} = form;
  return (
    <FormSheet
      form={form}
      icon="cash-outline"
      title={t(
        `returns.payout.${RETURN_KIND_RULES[goodsReturn.kind].partyType}`,
      )}
      subtitle={joinParts(
        partyName ?? t('customers.walkIn'),
        t('returns.payout.limit', {
          amount: formatter.formatMoney(refund.payoutLimit),
        }),
      )}
      submitLabel={t('returns.payout.save')}
      onClose={onClose}>
      <AmountField
        control={control}
        label={t('common.amount')}
        fullAmount={refund.payoutLimit}
      />
      <PaymentMethodField control={control} name="paymentMethod" />
      <DateField
        control={control}
        name="businessDate"
        label={t('common.date')}
        minimumDate={goodsReturn.businessDate}
      />
    </FormSheet>
  );
}
