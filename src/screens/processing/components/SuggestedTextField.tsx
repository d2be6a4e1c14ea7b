import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ChipChoice, Input, useField} from '../../../components';
import type {ProcessingForm} from '../processing.validation';

interface SuggestedTextFieldProps {
  form: ProcessingForm;
  name: 'process' | 'outputColour';
  label: string;
  suggestions: string[];
}

/** A text field whose usual values are one tap away. */
export function SuggestedTextField({
  form,
  name,
  label,
  suggestions,
}: SuggestedTextFieldProps): ReactElement {
  const [field, ref] = useField({control: form.control, name});
  return (
    <View className="gap-1">
      <Input label={label} {...field} ref={ref} />
      <ChipChoice
        value={field.value}
        onChange={field.onChange}
        options={suggestions.map(value => ({value, label: value}))}
      />
    </View>
  );
}
