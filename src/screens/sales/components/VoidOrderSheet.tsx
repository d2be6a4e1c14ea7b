import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  Banner,
  FormSheet,
  RowGroup,
  SwitchField,
  TextField,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import type {SalesOrder} from '../../../database/schema/sales';
import {salesApi} from '../../../features/sales/salesApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {requiredTextSchema} from '../../../utils/validation';

interface VoidOrderSheetProps {
  order: SalesOrder;
  /** Called after the void, when the user asked for a copy. */
  onCopy(): void;
  onClose(): void;
}

export function VoidOrderSheet({
  order,
  onCopy,
  onClose,
}: VoidOrderSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const voidSalesOrder = useCommand(salesApi.endpoints.voidSalesOrder);
  const form = useValidatedForm({
    schema: v.object({reason: requiredTextSchema, makesCopy: v.boolean()}),
    defaultValues: {reason: '', makesCopy: false},
    async onSubmit({reason, makesCopy}) {
      await voidSalesOrder({orderId: order.id, reason});
      showToast(t('sales.void.done'));
      onClose();
      if (makesCopy) {
        onCopy();
      }
    },
  });
  const {control} = form;
  const makesCopy = useWatch({control, name: 'makesCopy'});
  return (
    <FormSheet
      form={form}
      title={t('sales.void.title', {number: order.documentNumber})}
      submitLabel={t(
        makesCopy ? 'sales.void.voidAndCopy' : 'sales.void.confirm',
      )}
      isDestructive
      onClose={onClose}>
      <TextField
        control={control}
        name="reason"
        label={t('common.reason')}
        autoFocus
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="makesCopy"
          label={t('sales.void.copy')}
          hint={t('sales.void.copyHint')}
        />
      </RowGroup>
      <Banner
        tone="warning"
        text={t(
          order.customerId === null
            ? 'sales.void.walkInEffect'
            : 'sales.void.effect',
        )}
      />
    </FormSheet>
  );
}
