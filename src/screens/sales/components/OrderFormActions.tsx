import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import type {OrderForm} from '../hooks/useOrderForm';
import {hasTypedInput} from '../order.validation';

export function OrderFormActions({
  form,
  onStartOver,
}: {
  form: OrderForm;
  onStartOver(): void;
}): ReactElement {
  const {t} = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const [customerId, paidAmount] = useWatch({
    control: form.control,
    name: ['customerId', 'paidAmount'],
  });
  const takesDeposit = customerId !== null && paidAmount !== '';
  return (
    <>
      <Button
        variant="secondary"
        icon="bookmark-outline"
        label={t(
          takesDeposit ? 'sales.drafts.saveWithDeposit' : 'sales.drafts.save',
        )}
        onPress={() => form.submitAs('draft')}
      />
      <Button
        variant="link"
        label={t('sales.startOver')}
        onPress={() =>
          confirmDiscard(hasTypedInput(form.getValues()), onStartOver)
        }
      />
    </>
  );
}
