import {type ReactElement, type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  TextInput,
  type TextInputProps,
  View,
  useWindowDimensions,
} from 'react-native';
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
  /** Says so while the field is empty. */
  isOptional?: boolean;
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
  isOptional,
  ...inputProps
}: InputProps): ReactElement {
  const {t} = useTranslation();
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
        className={`flex-row flex-wrap items-center justify-end gap-x-1 rounded-xl border pr-2.5 ${error ? 'border-dangerText' : validBorder} ${isLabelHidden ? 'bg-background' : 'bg-surface'}`}>
        <TextInput
          aria-label={label}
          placeholder={isOptional ? t('common.optional') : undefined}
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
        <View className="flex-row items-center gap-1">
          {suffix ? (
            <AppText variant="caption" className="py-1.5">
              {suffix}
            </AppText>
          ) : null}
          {action && <Button variant="link" {...action} />}
        </View>
      </View>
    </FieldFrame>
  );
}

/** Returns the function that turns the decimal pad's comma into a point as it is typed, so that 1,250 is never misread. */
export function useDecimalMarkConversion(): (text: string) => string {
  const {decimalSeparator} = useRuntime().dependencies.deviceLocale;
  return text => text.replaceAll(decimalSeparator, '.');
}

const DIGIT_WIDTH = 9.2;
const INPUT_PADDING = 12;
/** The inner width of the narrowest field: a line's price on a 360 px screen. */
const MAX_RESERVED_WIDTH = 112;

/** An `Input` that opens the decimal pad. Its value is the typed text. A long number moves the suffix and action to a second line. */
export function NumberInput({
  onChange,
  ...inputProps
}: InputProps): ReactElement {
  const convertDecimalMark = useDecimalMarkConversion();
  const {fontScale} = useWindowDimensions();
  const textWidth = inputProps.value.length * DIGIT_WIDTH * fontScale;
  return (
    <Input
      keyboardType="decimal-pad"
      selectTextOnFocus
      style={{
        minWidth: Math.min(INPUT_PADDING + textWidth, MAX_RESERVED_WIDTH),
      }}
      {...inputProps}
      onChange={text => onChange(convertDecimalMark(text))}
    />
  );
}
