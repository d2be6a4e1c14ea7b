import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  DateField,
  FormSheet,
  NumberField,
  PaymentMethodField,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import {PAYMENT_METHODS, type PartyType} from '../../../domain/enums';
import type {Money} from '../../../domain/numbers';
import {financeApi} from '../../../features/finance/financeApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {joinParts} from '../../../utils/text';
import {createDecimalSchema, formatFieldValue} from '../../../utils/validation';

interface PaymentSheetProps {
  partyType: PartyType;
  partyId: string;
  partyName: string;
  /** The document that the money applies to first. */
  billId?: string;
  /** What is open on that document, or else the party's balance. */
  openAmount: Money;
  onClose(): void;
}

/** Records money received from a customer or paid to a supplier. */
export function PaymentSheet({
  partyName,
  openAmount,
  onClose,
  ...target
}: PaymentSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {
    today,
    formatter: {scales, formatMoney},
  } = useShop();
  const recordPayment = useCommand(financeApi.endpoints.recordPayment);
  const form = useValidatedForm({
    schema: v.object({
      amount: createDecimalSchema(scales.money, 'positive'),
      paymentMethod: v.picklist(PAYMENT_METHODS),
      businessDate: v.string(),
    }),
    defaultValues: {amount: '', paymentMethod: 'cash', businessDate: today},
    async onSubmit(payment) {
      await recordPayment({...target, ...payment});
      showToast(t('finance.payment.saved'));
      onClose();
    },
  });
  const {control, setValue} = form;
  return (
    <FormSheet
      form={form}
      icon="cash-outline"
      title={t('finance.payment.title')}
      subtitle={joinParts(
        partyName,
        openAmount > 0 &&
          t('finance.payment.open', {amount: formatMoney(openAmount)}),
      )}
      submitLabel={t('finance.payment.save')}
      onClose={onClose}>
      <NumberField
        control={control}
        name="amount"
        label={t(`finance.${target.partyType}.paymentAmount`)}
        autoFocus
        action={
          openAmount > 0 && {
            label: t('finance.payment.fullAmount'),
            onPress: () =>
              setValue(
                'amount',
                formatFieldValue(openAmount, scales.money, scales.money),
                {shouldValidate: true},
              ),
          }
        }
      />
      <PaymentMethodField control={control} name="paymentMethod" />
      <DateField
        control={control}
        name="businessDate"
        label={t('common.date')}
      />
    </FormSheet>
  );
}
