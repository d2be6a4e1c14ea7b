import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  FieldRow,
  NumberField,
  PaymentMethodField,
  TextField,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {formatFieldValue} from '../../../utils/validation';
import {calculatePartialTotal} from '../order.validation';
import type {OrderForm} from '../useOrderForm';

export function OrderAmounts({
  form: {control, getValues, setValue},
}: {
  form: OrderForm;
}): ReactElement {
  const {t} = useTranslation();
  const {scales, formatAmount} = useFormatter();
  const paidAmount = useWatch({control, name: 'paidAmount'});
  const payInFull = (): void =>
    setValue(
      'paidAmount',
      formatFieldValue(
        calculatePartialTotal(getValues(), scales),
        scales.money,
        scales.money,
      ),
      {shouldValidate: true},
    );
  return (
    <>
      <FieldRow>
        <NumberField
          control={control}
          name="discount"
          label={t('sales.discount')}
          placeholder={formatAmount(0)}
        />
        <NumberField
          control={control}
          name="paidAmount"
          label={t('sales.paidNow')}
          placeholder={formatAmount(0)}
          action={{label: t('sales.payInFull'), onPress: payInFull}}
        />
      </FieldRow>
      {paidAmount !== '' && (
        <PaymentMethodField control={control} name="paymentMethod" />
      )}
      <NumberField
        control={control}
        name="otherCharges"
        label={t('sales.otherCharges')}
        placeholder={formatAmount(0)}
      />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        multiline
      />
    </>
  );
}
