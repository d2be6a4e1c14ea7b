import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {SHADOWS} from '../../utils/theme';
import {AppText} from '../display/AppText';

/** The footer of a document form: its running total beside the main `Button`. */
export function TotalBar({
  label,
  value,
  children,
}: PropsWithChildren<{label: string; value: string}>): ReactElement {
  return (
    <View
      className="flex-row items-center gap-3 rounded-3xl border border-border bg-surface py-2 pl-5 pr-2"
      style={SHADOWS.floating}>
      <View accessible aria-label={`${label} ${value}`} className="flex-1">
        <AppText variant="label">{label}</AppText>
        <AppText variant="title">{value}</AppText>
      </View>
      <View className="min-w-28">{children}</View>
    </View>
  );
}
