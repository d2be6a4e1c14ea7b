import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import type {FormSubmission} from '../../hooks/useValidatedForm';
import {Button} from '../controls/Button';
import {Sheet, type SheetProps} from '../layout/Sheet';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  form: FormSubmission;
  submitLabel?: string;
  isDestructive?: boolean;
}

/** A short form in a sheet. Closing it asks before discarding input. */
export function FormSheet({
  form,
  submitLabel,
  isDestructive,
  onClose,
  ...sheetProps
}: PropsWithChildren<FormSheetProps>): ReactElement {
  const {t} = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  return (
    <Sheet
      {...sheetProps}
      onClose={() => confirmDiscard(form.hasUnsavedInput(), onClose)}
      footer={
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel ?? t('common.save')}
          onPress={form.submission.run}
          isBusy={form.submission.isRunning}
        />
      }
    />
  );
}
