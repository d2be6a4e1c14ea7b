import type {ReactElement} from 'react';
import {type Control, type FieldPath, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Collapsible,
  DateField,
  NumberInput,
  TextField,
  useField,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Money} from '../../../domain/numbers';
import {formatFieldValue} from '../../../utils/validation';
import type {MoneyValues} from '../finance.validation';

interface AmountFieldProps {
  label: string;
  /** The amount that the "Full amount" shortcut enters. */
  fullAmount?: Money;
}

export function AmountField<
  Values extends Pick<MoneyValues, 'amount'>,
  Output,
>({
  control,
  label,
  fullAmount = 0,
}: AmountFieldProps & {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const {t} = useTranslation();
  const {scales, currencySymbol} = useFormatter();
  const [field, ref] = useField({control, name: 'amount' as FieldPath<Values>});
  const setText = field.onChange as (text: string) => void;
  return (
    <NumberInput
      {...field}
      ref={ref}
      label={label}
      autoFocus
      suffix={fullAmount > 0 ? undefined : currencySymbol}
      action={
        fullAmount > 0 && {
          label: t('finance.payment.fullAmount'),
          onPress: () =>
            setText(formatFieldValue(fullAmount, scales.money, scales.money)),
        }
      }
    />
  );
}

export function DateAndNoteFields<
  Values extends Pick<MoneyValues, 'businessDate' | 'note'>,
  Output,
>({control}: {control: Control<Values, unknown, Output>}): ReactElement {
  const {t} = useTranslation();
  const {errors} = useFormState({control});
  return (
    <Collapsible
      title={t('finance.payment.dateAndNote')}
      isForcedOpen={errors.note !== undefined}>
      <DateField
        control={control}
        name={'businessDate' as FieldPath<Values>}
        label={t('common.date')}
      />
      <TextField
        control={control}
        name={'note' as FieldPath<Values>}
        label={t('common.note')}
        isOptional
      />
    </Collapsible>
  );
}
