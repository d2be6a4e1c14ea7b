import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Banner, FormSheet, TextField} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {requiredTextSchema} from '../../../utils/validation';

interface ReasonSheetProps {
  /** Also labels the button. */
  title: string;
  subtitle: string;
  /** Tells the user what the reversal changes. */
  effect: string;
  onSubmit(reason: string): Promise<void>;
  onClose(): void;
}

/** Asks for the reason of a void or a reversal. */
export function ReasonSheet({
  effect,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const form = useValidatedForm({
    schema: v.object({reason: requiredTextSchema}),
    defaultValues: {reason: ''},
    async onSubmit({reason}) {
      await onSubmit(reason);
      showToast(t('common.saved'));
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={sheetProps.title}
      isDestructive>
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        autoFocus
      />
      <Banner tone="warning" text={effect} />
    </FormSheet>
  );
}
