import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import type {Tone} from './tones';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: Tone;
  isTotal?: boolean;
}

/** A label with its right-aligned value. */
export function DetailRow({
  label,
  value,
  tone,
  isTotal,
}: DetailRowProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-4">
      <AppText tone="muted" className="max-w-[60%]">
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'heading' : 'strong'}
        tone={tone}
        className="flex-1 text-right">
        {value}
      </AppText>
    </View>
  );
}
