import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Collapsible,
  DateInput,
  FieldRow,
  NumberField,
  TextField,
  useField,
} from '../../../components';
import {useShop} from '../../../context/shopContext';
import type {OrderForm} from '../hooks/useOrderForm';

/** The fields that most orders leave as they are. */
export function OrderExtraFields({
  form: {control, getValues},
}: {
  form: OrderForm;
}): ReactElement {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  const {errors} = useFormState({control, name: ['otherCharges', 'note']});
  const [dateField] = useField({control, name: 'businessDate'});
  return (
    <Collapsible
      title={t('sales.moreFields')}
      isInitiallyOpen={getValues(['businessDate', 'otherCharges', 'note']).some(
        Boolean,
      )}
      isForcedOpen={Boolean(errors.otherCharges ?? errors.note)}>
      <FieldRow>
        <DateInput
          {...dateField}
          label={t('common.date')}
          value={dateField.value ?? today}
        />
        <NumberField
          control={control}
          name="otherCharges"
          label={t('sales.otherCharges')}
          placeholder={formatter.formatAmount(0)}
        />
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        isOptional
        multiline
      />
    </Collapsible>
  );
}
