import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../display/AppText';
import type {ChoiceProps} from './Chip';

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row rounded-xl bg-chip">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70">
            <View
              className={`grow justify-center rounded-[10px] p-1 ${isSelected ? 'bg-accentFill' : 'bg-chip'}`}>
              <AppText
                variant="strong"
                tone={isSelected ? 'onFill' : 'neutral'}
                className="text-center">
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
