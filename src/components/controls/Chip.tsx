import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {AppText} from '../display/AppText';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface ChipProps {
  label: string;
  onPress(): void;
  /** Undefined makes the chip a plain button instead of one of several choices. */
  isSelected?: boolean;
  leading?: ReactNode;
}

export function Chip({
  label,
  onPress,
  isSelected,
  leading,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-[220px] justify-center active:opacity-70">
      <View
        className={`min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-2 ${isSelected ? 'bg-accentFill' : 'bg-chip'}`}>
        {leading}
        <AppText
          variant="strong"
          tone={isSelected ? 'onFill' : 'neutral'}
          numberOfLines={1}
          className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

/** Chips on one line that scrolls to the screen's edges, or on several lines with `isWrapped`. */
export function ChipRow({
  isWrapped,
  children,
}: PropsWithChildren<{isWrapped?: boolean}>): ReactElement {
  return isWrapped ? (
    <View className="flex-row flex-wrap gap-x-2">{children}</View>
  ) : (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}

export function ChipChoice<Value>({
  options,
  value,
  onChange,
  isWrapped,
}: ChoiceProps<Value> & {isWrapped?: boolean}): ReactElement {
  return (
    <ChipRow isWrapped={isWrapped}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
