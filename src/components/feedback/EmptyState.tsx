import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../controls/Button';
import {AppText} from '../display/AppText';
import {type IconName, IconTile} from '../display/Icon';
import type {Tone} from '../display/tones';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Names the next step. */
  message?: string;
  action?: ButtonProps | false;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-8 py-10">
      <IconTile name={icon} tone={tone} size={64} />
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" className="text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}
