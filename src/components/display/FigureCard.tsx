import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../layout/Card';
import {AppText} from './AppText';
import {type IconName, IconTile} from './Icon';
import type {Tone} from './tones';

interface FigureCardProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  footer?: {label: string; value: string; tone?: Tone}[];
  onPress?(): void;
}

/** The longest value that fits half of a 360 px screen at the title size. */
const MAX_TITLE_LENGTH = 11;

/** One of a pair of cards in a `FieldRow`. */
export function FigureCard({
  icon,
  tone,
  label,
  value,
  footer,
  onPress,
}: FigureCardProps): ReactElement {
  return (
    <Card
      onPress={onPress}
      isPadded={false}
      className="grow justify-between overflow-hidden">
      <View className="gap-2 p-3">
        <View className="flex-row items-center gap-2">
          <IconTile name={icon} tone={tone} size={32} />
          <AppText variant="label" className="flex-1">
            {label}
          </AppText>
        </View>
        <AppText
          variant={value.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          className="text-center"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {value}
        </AppText>
      </View>
      {footer && (
        <View className="flex-row bg-background py-2">
          {footer.map((figure, index) => (
            <View
              key={figure.label}
              className={`flex-1 items-center ${index > 0 ? 'border-l border-border' : ''}`}>
              <AppText variant="caption">{figure.label}</AppText>
              <AppText variant="strong" tone={figure.tone}>
                {figure.value}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
