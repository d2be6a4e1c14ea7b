import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormSheet, PaymentMethodField} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import {financeApi} from '../../../features/finance/financeApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {PartyAccount} from '../../../services/finance/partyAccounts.service';
import {joinParts} from '../../../utils/text';
import {
  createMoneyFieldSchemas,
  createMoneyValues,
} from '../finance.validation';
import {AmountField, DateAndNoteFields} from './moneyFields';

interface AdvanceRefundSheetProps {
  account: PartyAccount;
  onClose(): void;
}

export function AdvanceRefundSheet({
  account: {partyType, partyId, name, advance},
  onClose,
}: AdvanceRefundSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {today, formatter} = useShop();
  const refundAdvance = useCommand(financeApi.endpoints.refundAdvance);
  const form = useValidatedForm({
    schema: v.object(createMoneyFieldSchemas(formatter.scales)),
    defaultValues: createMoneyValues(today),
    async onSubmit(refund) {
      await refundAdvance({...refund, partyType, partyId});
      showToast(t('common.saved'));
      onClose();
    },
  });
  const {control} = form;
  return (
    <FormSheet
      form={form}
      icon="arrow-undo-outline"
      title={t(`finance.${partyType}.refundTitle`)}
      subtitle={joinParts(name, formatter.formatMoney(advance))}
      onClose={onClose}>
      <AmountField
        control={control}
        label={t('common.amount')}
        fullAmount={advance}
      />
      <PaymentMethodField control={control} name="paymentMethod" />
      <DateAndNoteFields control={control} />
    </FormSheet>
  );
}
