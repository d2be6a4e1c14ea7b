import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';
import {TONE_COLORS, type Tone} from '../display/tones';

const VARIANTS = {
  primary: {classes: 'min-h-14 bg-accentFill px-4', tone: 'onFill'},
  danger: {classes: 'min-h-14 bg-dangerFill px-4', tone: 'onFill'},
  secondary: {classes: 'min-h-12 bg-accentTint px-3', tone: 'accent'},
  secondaryDanger: {classes: 'min-h-12 bg-dangerTint px-3', tone: 'danger'},
  link: {classes: 'min-h-11 min-w-11 px-1', tone: 'accent'},
} satisfies Record<string, {classes: string; tone: Tone}>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const {palette} = useTheme();
  const {classes, tone} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl active:opacity-70 ${classes} ${isDisabled ? 'opacity-40' : ''}`}>
      {isBusy ? (
        <ActivityIndicator color={palette[TONE_COLORS[tone].text]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText
        variant={variant === 'link' ? 'strong' : 'button'}
        tone={tone}
        className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
