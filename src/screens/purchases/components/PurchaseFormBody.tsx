import {skipToken} from '@reduxjs/toolkit/query/react';
import type {PropsWithChildren, ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DateField,
  DateInput,
  FieldRow,
  FormBody,
  NumberField,
  PaymentMethodField,
  TextField,
  TotalBar,
  useField,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {addDays} from '../../../domain/dates';
import {suppliersApi} from '../../../features/suppliers/suppliersApi';
import {formatFieldValue} from '../../../utils/validation';
import {type PurchaseForm, calculatePartialTotal} from '../purchase.validation';

interface FormProps {
  form: PurchaseForm;
}

function ExpectedDateField({form: {control}}: FormProps): ReactElement {
  const {t} = useTranslation();
  const [supplierId, businessDate] = useWatch({
    control,
    name: ['supplierId', 'businessDate'],
  });
  const {data: supplier} = suppliersApi.useGetSupplierQuery(
    supplierId || skipToken,
  );
  const [field] = useField({control, name: 'expectedDate'});
  return (
    <DateInput
      {...field}
      value={
        field.value ??
        (supplier ? addDays(businessDate, supplier.leadTimeDays) : null)
      }
      label={t('purchases.expectedDate')}
      minimumDate={businessDate}
      allowsFuture
    />
  );
}

function PaidAmountField({
  form: {control, getValues, setValue},
}: FormProps): ReactElement {
  const {t} = useTranslation();
  const {scales, formatAmount} = useFormatter();
  const payInFull = (): void =>
    setValue(
      'paidAmount',
      formatFieldValue(
        calculatePartialTotal(getValues('lines'), scales),
        scales.money,
        scales.money,
      ),
      {shouldValidate: true},
    );
  return (
    <NumberField
      control={control}
      name="paidAmount"
      label={t('purchases.paidNow')}
      placeholder={formatAmount(0)}
      action={{label: t('purchases.payInFull'), onPress: payInFull}}
    />
  );
}

function PurchaseTotalBar({
  form,
  submitLabel,
}: FormProps & {submitLabel: string}): ReactElement {
  const {t} = useTranslation();
  const {scales, formatMoney} = useFormatter();
  const lines = useWatch({control: form.control, name: 'lines'});
  return (
    <TotalBar
      label={t('common.total')}
      value={formatMoney(calculatePartialTotal(lines, scales))}>
      <Button
        label={submitLabel}
        isBusy={form.submission.isRunning}
        onPress={form.submission.run}
      />
    </TotalBar>
  );
}

/** What the purchase form and the receipt form share below their lines, which are the `children`. */
export function PurchaseFormBody({
  form,
  submitLabel,
  children,
}: PropsWithChildren<FormProps & {submitLabel: string}>): ReactElement {
  const {t} = useTranslation();
  const {control} = form;
  const [state, paidAmount] = useWatch({
    control,
    name: ['state', 'paidAmount'],
  });
  const isReceipt = state === 'received';
  return (
    <FormBody
      form={form}
      footer={<PurchaseTotalBar form={form} submitLabel={submitLabel} />}>
      {children}
      <FieldRow>
        <DateField
          control={control}
          name="businessDate"
          label={t('common.date')}
        />
        {isReceipt ? (
          <PaidAmountField form={form} />
        ) : (
          <ExpectedDateField form={form} />
        )}
      </FieldRow>
      {isReceipt && paidAmount !== '' && (
        <PaymentMethodField control={control} name="paymentMethod" />
      )}
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        isOptional
        multiline
      />
    </FormBody>
  );
}
