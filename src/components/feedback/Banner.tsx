import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {Button, type ButtonProps} from '../controls/Button';
import {AppText} from '../display/AppText';
import {Icon} from '../display/Icon';
import {TONE_COLORS} from '../display/tones';

const ICON_BY_TONE = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface BannerProps {
  text: string;
  tone?: keyof typeof ICON_BY_TONE;
  action?: ButtonProps | false;
}

/** A notice that stays in the page. */
export function Banner({
  text,
  tone = 'accent',
  action,
}: BannerProps): ReactElement {
  const {palette} = useTheme();
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2 rounded-xl px-3"
      style={{backgroundColor: palette[TONE_COLORS[tone].tint]}}>
      <Icon name={ICON_BY_TONE[tone]} tone={tone} size={18} />
      <AppText variant="caption" tone={tone} className="flex-1 py-2.5">
        {text}
      </AppText>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
