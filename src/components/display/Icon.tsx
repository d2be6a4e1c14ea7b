import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {TONE_COLORS, type Tone} from './tones';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({
  name,
  tone = 'muted',
  size = 20,
}: IconProps): ReactElement {
  const {palette} = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={palette[TONE_COLORS[tone].text]}
      aria-hidden
    />
  );
}

/** An icon on a tinted square of `size`. */
export function IconTile({
  name,
  tone = 'accent',
  size = 36,
}: IconProps): ReactElement {
  const {palette} = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: palette[TONE_COLORS[tone].tint],
      }}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.53)} />
    </View>
  );
}
