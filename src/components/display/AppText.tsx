import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {TONE_COLORS, type Tone} from './tones';

const VARIANT_CLASSES = {
  display: 'text-[28px] font-extrabold',
  title: 'text-[20px] font-extrabold',
  header: 'text-[17px] font-semibold uppercase tracking-[1.5px]',
  heading: 'text-[16px] font-bold',
  button: 'text-[14px] font-bold uppercase tracking-[1px]',
  strong: 'text-[14px] font-semibold',
  body: 'text-[15px]',
  caption: 'text-[13px]',
  label: 'text-[12px] font-bold uppercase tracking-[0.8px]',
  small: 'text-[12px] font-semibold',
};

export interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Defaults to `muted` for a caption or a label. */
  tone?: Tone;
}

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});

/** All text goes through this. `className` is for layout, not for size, weight or colour. */
export function AppText({
  variant = 'body',
  tone,
  className = '',
  ...props
}: AppTextProps): ReactElement {
  const {palette} = useTheme();
  const defaultTone =
    variant === 'caption' || variant === 'label' ? 'muted' : 'default';
  return (
    <Text
      {...props}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[
        styles.tabular,
        {color: palette[TONE_COLORS[tone ?? defaultTone].text]},
      ]}
    />
  );
}
