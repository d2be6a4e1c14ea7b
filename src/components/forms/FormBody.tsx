import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import type {FormSubmission} from '../../hooks/useValidatedForm';
import {Button} from '../controls/Button';
import {ScrollBody} from '../layout/Screen';

export interface FormBodyProps {
  form: FormSubmission & {formState: {isDirty: boolean}};
  submitLabel?: string;
  /** Replaces the submit button, as with a `TotalBar`. */
  footer?: ReactNode;
}

/** The body of a form screen. Leaving it asks before discarding input. */
export function FormBody({
  form,
  submitLabel,
  footer,
  children,
}: PropsWithChildren<FormBodyProps>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(form.formState.isDirty, ({data}) =>
    confirmDiscard(form.hasUnsavedInput(), () =>
      navigation.dispatch(data.action),
    ),
  );
  return (
    <ScrollBody
      footer={
        footer ?? (
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={form.submission.run}
            isBusy={form.submission.isRunning}
          />
        )
      }>
      {children}
    </ScrollBody>
  );
}
