import {type ReactElement, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {useRuntime} from '../../context/runtimeContext';
import {useTheme} from '../../context/themeContext';
import {Button, type ButtonProps} from '../controls/Button';
import {AppText} from '../display/AppText';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export interface InputProps
  extends
    FieldFrameProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange(value: string): void;
  onBlur?(): void;
  /** A unit or a currency symbol. */
  suffix?: string;
  /** A shortcut inside the field, such as "Full amount". */
  action?: ButtonProps | false;
  ref?: Ref<TextInput>;
}

/** A controlled text input. In a form, use `TextField`. */
export function Input({
  label,
  hint,
  error,
  isLabelHidden,
  onChange,
  onBlur,
  suffix,
  action,
  ...inputProps
}: InputProps): ReactElement {
  const {palette} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-accent' : 'border-border';
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isLabelHidden={isLabelHidden}>
      <View
        className={`flex-row items-center gap-1 rounded-xl border pr-2.5 ${error ? 'border-dangerText' : validBorder} ${isLabelHidden ? 'bg-background' : 'bg-surface'}`}>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          {...inputProps}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          className={`min-w-0 flex-1 py-2 pl-3.5 text-[16px] font-medium text-foreground ${isLabelHidden ? 'min-h-12' : 'min-h-14'}`}
        />
        {suffix ? <AppText variant="caption">{suffix}</AppText> : null}
        {action && <Button variant="link" {...action} />}
      </View>
    </FieldFrame>
  );
}

/** Returns the function that turns the decimal pad's comma into a point as it is typed, so that 1,250 is never misread. */
export function useDecimalMarkConversion(): (text: string) => string {
  const {decimalSeparator} = useRuntime().dependencies.deviceLocale;
  return text => text.replaceAll(decimalSeparator, '.');
}

/** An `Input` that opens the decimal pad. Its value is the typed text. */
export function NumberInput({
  onChange,
  ...inputProps
}: InputProps): ReactElement {
  const convertDecimalMark = useDecimalMarkConversion();
  return (
    <Input
      keyboardType="decimal-pad"
      selectTextOnFocus
      {...inputProps}
      onChange={text => onChange(convertDecimalMark(text))}
    />
  );
}
