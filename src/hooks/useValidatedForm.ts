import {valibotResolver} from '@hookform/resolvers/valibot';
import {useRef} from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {GenericSchema} from 'valibot';
import {useFeedback} from '../context/feedbackContext';
import {type ErrorCode, describeError} from '../domain/errors';
import {pickEditedFields} from '../utils/editedFields';
import {type Action, useAction} from './useAction';
import {useErrorText} from './useErrorText';

/** The `type` of a field error whose message is already translated. */
export const SUBMISSION_ERROR_TYPE = 'submission';

/** The errors of pickers, which cannot take the focus and so may be scrolled out of view. */
const PICKER_ERROR_CODES = [
  'customerRequired',
  'supplierRequired',
  'processorRequired',
  'noLines',
] as const;

interface FormOptions<Values extends FieldValues, Output> {
  schema: GenericSchema<Values, Output>;
  defaultValues: NoInfer<Values>;
  /**
   * An update of a record sends only `editedFields`. Returns `cancelled` when the user backed out of a question, so
   * that the same values can be submitted again.
   */
  onSubmit(
    output: Output,
    editedFields: Partial<Output>,
  ): Promise<void | 'cancelled'>;
  /** The field for each error code whose details name none. */
  errorFields?: Partial<Record<ErrorCode, FieldPath<NoInfer<Values>>>>;
}

export interface FormSubmission {
  submission: Action;
  hasUnsavedInput(): boolean;
}

export type ValidatedForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
> &
  FormSubmission;

/** A form that saves the same values once, shows a refusal beside the field that it names, and keeps what was typed. */
export function useValidatedForm<
  Values extends FieldValues,
  Output extends object,
>({
  schema,
  defaultValues,
  onSubmit,
  errorFields,
}: FormOptions<Values, Output>): ValidatedForm<Values, Output> {
  const {t} = useTranslation();
  const {showToast, hideToast} = useFeedback();
  const getErrorText = useErrorText();
  const form = useForm<Values, unknown, Output>({
    resolver: valibotResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const initialValues = useRef(defaultValues);
  const submittedJson = useRef<string | null>(null);

  async function submitOutput(output: Output): Promise<void> {
    const json = JSON.stringify(form.getValues());
    if (json === submittedJson.current) {
      return;
    }
    submittedJson.current = json;
    // The error toast of an earlier attempt no longer applies.
    hideToast();
    try {
      if (
        (await onSubmit(
          output,
          pickEditedFields(output, form.getValues(), initialValues.current),
        )) === 'cancelled'
      ) {
        submittedJson.current = null;
      }
    } catch (error) {
      submittedJson.current = null;
      const {code, details} = describeError(error);
      const field =
        errorFields?.[code] ?? (details.field as FieldPath<Values> | undefined);
      if (!field || form.getValues(field) === undefined) {
        throw error;
      }
      form.setError(
        field,
        {type: SUBMISSION_ERROR_TYPE, message: getErrorText(error)},
        {shouldFocus: true},
      );
    }
  }

  function reportErrors(errors: FieldErrors<Values>): void {
    const messages = Object.values(errors).map(error => error?.message);
    const code = PICKER_ERROR_CODES.find(item => messages.includes(item));
    showToast(t(code ? `errors.${code}` : 'common.checkFields'), 'danger');
  }

  const submission = useAction(() =>
    form.handleSubmit(submitOutput, reportErrors)(),
  );
  return {
    ...form,
    submission,
    hasUnsavedInput: () =>
      ![JSON.stringify(initialValues.current), submittedJson.current].includes(
        JSON.stringify(form.getValues()),
      ),
  };
}
