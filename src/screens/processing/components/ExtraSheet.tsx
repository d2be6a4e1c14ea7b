import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  ChoiceField,
  DateField,
  FormSheet,
  NumberField,
  PartyInput,
  PaymentMethodField,
  SegmentedControl,
  TextField,
  useField,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import {PAYMENT_METHODS} from '../../../domain/enums';
import {EXTRA_CATEGORIES} from '../../../domain/processing';
import {processingApi} from '../../../features/processing/processingApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {createDecimalSchema, noteSchema} from '../../../utils/validation';
import type {OrderSheetProps} from './orderSheetProps';

export function ExtraSheet({
  details: {order},
  onClose,
}: OrderSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {today, formatter} = useShop();
  const addProcessingExtra = useCommand(
    processingApi.endpoints.addProcessingExtra,
  );
  const form = useValidatedForm({
    schema: v.object({
      category: v.picklist(EXTRA_CATEGORIES),
      amount: createDecimalSchema(formatter.scales.money, 'positive'),
      isOwed: v.boolean(),
      paymentMethod: v.picklist(PAYMENT_METHODS),
      supplierId: v.string(),
      businessDate: v.string(),
      note: noteSchema,
    }),
    defaultValues: {
      category: 'freight',
      amount: '',
      isOwed: false,
      paymentMethod: 'cash',
      supplierId: order.processorId,
      businessDate: today,
      note: '',
    },
    async onSubmit({isOwed, paymentMethod, supplierId, ...fields}) {
      await addProcessingExtra({
        ...fields,
        orderId: order.id,
        settlement: isOwed ? {supplierId} : {paymentMethod},
      });
      showToast(t('common.saved'));
      onClose();
    },
  });
  const {control} = form;
  const [isOwedField] = useField({control, name: 'isOwed'});
  const [supplierField] = useField({control, name: 'supplierId'});
  return (
    <FormSheet
      form={form}
      icon="car-outline"
      title={t('processing.extra.title')}
      subtitle={t('processing.extra.hint')}
      onClose={onClose}>
      <NumberField
        control={control}
        name="amount"
        label={t('common.amount')}
        suffix={formatter.currencySymbol}
        autoFocus
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('processing.extra.category')}
        options={EXTRA_CATEGORIES.map(value => ({
          value,
          label: t(`processing.extra.categories.${value}`),
        }))}
      />
      <SegmentedControl
        {...isOwedField}
        options={[
          {value: false, label: t('processing.extra.paid')},
          {value: true, label: t('processing.extra.owed')},
        ]}
      />
      {isOwedField.value ? (
        <PartyInput
          partyType="supplier"
          label={t('processing.extra.owedTo')}
          {...supplierField}
        />
      ) : (
        <PaymentMethodField control={control} name="paymentMethod" />
      )}
      <DateField
        control={control}
        name="businessDate"
        label={t('common.date')}
      />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        isOptional
      />
    </FormSheet>
  );
}
