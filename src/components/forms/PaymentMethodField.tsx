import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PAYMENT_METHODS} from '../../domain/enums';
import {ChipChoice} from '../controls/Chip';
import {type FieldBinding, useField} from './fields';

export function PaymentMethodField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const {t} = useTranslation();
  const [field] = useField(binding);
  return (
    <ChipChoice<string>
      {...field}
      options={PAYMENT_METHODS.map(value => ({
        value,
        label: t(`common.paymentMethods.${value}`),
      }))}
    />
  );
}
