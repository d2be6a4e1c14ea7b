import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  FieldFrame,
  FieldRow,
  NumberField,
  PaymentMethodField,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Money} from '../../../domain/numbers';
import {calculateRoundOffDiscount} from '../../../domain/salesOrder';
import {salesApi} from '../../../features/sales/salesApi';
import {formatFieldValue} from '../../../utils/validation';
import type {OrderForm} from '../hooks/useOrderForm';
import {calculatePartialTotal, parsePartialAmounts} from '../order.validation';

export function OrderAmounts({
  form: {control, getValues, setValue},
}: {
  form: OrderForm;
}): ReactElement {
  const {t} = useTranslation();
  const {scales, formatAmount} = useFormatter();
  const [id, customerId, paidAmount] = useWatch({
    control,
    name: ['id', 'customerId', 'paidAmount'],
  });
  const {data: draftDetails} = salesApi.useFindDraftDetailsQuery(id);
  const isWalkIn = customerId === null;

  const setAmount = (field: 'discount' | 'paidAmount', amount: Money): void =>
    setValue(
      field,
      formatFieldValue(amount > 0 ? amount : null, scales.money, scales.money),
      {shouldValidate: true},
    );
  const roundOff = (): void =>
    setAmount(
      'discount',
      calculateRoundOffDiscount(
        parsePartialAmounts(getValues(), scales),
        scales.money,
      ),
    );
  const payInFull = (): void =>
    setAmount(
      'paidAmount',
      calculatePartialTotal(getValues(), scales) -
        (draftDetails?.depositAmount ?? 0),
    );

  return (
    <>
      <FieldRow>
        <NumberField
          control={control}
          name="discount"
          label={t('sales.discount')}
          placeholder={formatAmount(0)}
          action={{label: t('sales.roundOff'), onPress: roundOff}}
        />
        {!isWalkIn && (
          <NumberField
            control={control}
            name="paidAmount"
            label={t('sales.paidNow')}
            placeholder={formatAmount(0)}
            action={{label: t('sales.payInFull'), onPress: payInFull}}
          />
        )}
      </FieldRow>
      {(isWalkIn || paidAmount !== '') && (
        <FieldFrame label={t('sales.paidInFullBy')} isLabelHidden={!isWalkIn}>
          <PaymentMethodField control={control} name="paymentMethod" />
        </FieldFrame>
      )}
    </>
  );
}
