import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {AppText} from '../display/AppText';
import {Icon} from '../display/Icon';
import {TONE_COLORS, type Tone} from '../display/tones';
import {Card} from '../layout/Card';

/** Cuts only a long note. A title is never cut, because its code or batch number comes last. */
const MAX_SUBTITLE_LINES = 8;

export interface RowProps {
  title: string;
  subtitle?: string;
  /** The right-aligned figure. */
  value?: string;
  valueTone?: Tone;
  /** Draws the 4 px status line. */
  statusTone?: Tone;
  /** An `IconTile` or a `ColourSwatch`. */
  leading?: ReactNode;
  /** A `Badge` or a caption, under the value. */
  trailing?: ReactNode;
  /** Uses the lighter type of a row inside a group. */
  isCompact?: boolean;
  hasChevron?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  subtitle,
  value,
  valueTone,
  statusTone,
  leading,
  trailing,
  isCompact,
  hasChevron,
  onPress,
}: RowProps): ReactElement {
  const {palette} = useTheme();
  const variant = isCompact ? 'strong' : 'heading';
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {statusTone && (
        <View
          className="h-8 w-1 rounded-full"
          style={{backgroundColor: palette[TONE_COLORS[statusTone].solid]}}
        />
      )}
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText variant={variant}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={MAX_SUBTITLE_LINES}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value || trailing ? (
        <View className="max-w-[55%] items-end gap-1">
          {value ? (
            <AppText variant={variant} tone={valueTone} className="text-right">
              {value}
            </AppText>
          ) : null}
          {trailing}
        </View>
      ) : null}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </View>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="active:opacity-70">
      {content}
    </Pressable>
  ) : (
    content
  );
}

/** A `Row` on a card of its own: the item of a list. */
export function CardRow(props: RowProps): ReactElement {
  return (
    <Card isPadded={false} className="py-1">
      <Row {...props} />
    </Card>
  );
}
