import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {AppText} from './AppText';
import {TONE_COLORS, type Tone} from './tones';

export function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  const {palette} = useTheme();
  return (
    <View
      className="rounded-lg px-2 py-1"
      style={{backgroundColor: palette[TONE_COLORS[tone].tint]}}>
      <AppText variant="small" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
