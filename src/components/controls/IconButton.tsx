import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';
import type {Tone} from '../display/tones';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  isTinted?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isTinted,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-xl active:opacity-70 ${isTinted ? 'bg-accentTint' : ''}`}>
      <Icon name={icon} tone={isTinted ? 'accent' : tone} size={23} />
      {badgeCount > 0 && (
        <View className="absolute right-0 top-0 min-w-5 items-center rounded-full border border-onFill bg-dangerFill px-1">
          <AppText variant="small" tone="onFill">
            {badgeCount > 99 ? '99+' : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
