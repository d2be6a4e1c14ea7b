import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, Badge, Card, type Tone} from '../../../components';

interface SummaryCardProps {
  title: string;
  caption: string;
  badge: {label: string; tone?: Tone} | false;
}

/** The first card of a detail screen: who it concerns and its state, above its figures. */
export function SummaryCard({
  title,
  caption,
  badge,
  children,
}: PropsWithChildren<SummaryCardProps>): ReactElement {
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
        {badge && <Badge {...badge} />}
      </View>
      {children}
    </Card>
  );
}
