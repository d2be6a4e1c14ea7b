import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {TONE_COLORS, type Tone} from './tones';

/** `ratio` is clamped to the range from 0 to 1. */
export function ProgressBar({
  ratio,
  tone = 'accent',
}: {
  ratio: number;
  tone?: Tone;
}): ReactElement {
  const {palette} = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 self-stretch overflow-hidden rounded-full bg-raised">
      <View
        className="h-2 rounded-full"
        style={{
          width: `${percent}%`,
          backgroundColor: palette[TONE_COLORS[tone].solid],
        }}
      />
    </View>
  );
}
