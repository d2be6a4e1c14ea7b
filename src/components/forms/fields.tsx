// The inputs, bound to a form of `useValidatedForm`.
import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';
import {useFieldErrorText} from '../../hooks/useFieldErrorText';
import {ChipChoice, type Option} from '../controls/Chip';
import {SegmentedControl} from '../controls/SegmentedControl';
import {SwitchRow, type SwitchRowProps} from '../controls/SwitchRow';
import {DateInput, type DateInputProps} from './DateInput';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {Input, type InputProps, NumberInput} from './Input';

export interface FieldBinding<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface BoundField<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

type Unbound<Props> = Omit<Props, keyof BoundField<unknown>>;

/** Returns the props of a controlled input, and the ref that lets the form focus it on an error. */
export function useField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>(
  binding: FieldBinding<Values, Output, Name>,
): [BoundField<FieldPathValue<Values, Name>>, RefCallBack] {
  const {field, fieldState} = useController(binding);
  const getErrorText = useFieldErrorText();
  return [
    {
      value: field.value,
      onChange: field.onChange,
      error: getErrorText(fieldState.error),
    },
    field.ref,
  ];
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & Unbound<InputProps>): ReactElement {
  const [field, ref] = useField({control, name});
  return <Input {...props} {...field} ref={ref} />;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & Unbound<InputProps>): ReactElement {
  const [field, ref] = useField({control, name});
  return <NumberInput {...props} {...field} ref={ref} />;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & Unbound<DateInputProps>): ReactElement {
  const [field] = useField({control, name});
  return <DateInput {...props} {...field} />;
}

/** A row of a `RowGroup`. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & Unbound<SwitchRowProps>): ReactElement {
  const [field] = useField({control, name});
  return <SwitchRow {...props} {...field} />;
}

type ChoiceFieldProps<Value> = FieldFrameProps & {
  options: readonly Option<Value>[];
  isSegmented?: boolean;
};

export function ChoiceField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  options,
  isSegmented,
  ...frameProps
}: FieldBinding<Values, Output, Name> &
  ChoiceFieldProps<FieldPathValue<Values, Name>>): ReactElement {
  const [{error, ...choiceProps}] = useField({control, name});
  return (
    <FieldFrame {...frameProps} error={error}>
      {isSegmented ? (
        <SegmentedControl options={options} {...choiceProps} />
      ) : (
        <ChipChoice options={options} isWrapped {...choiceProps} />
      )}
    </FieldFrame>
  );
}
