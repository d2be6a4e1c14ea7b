import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../display/AppText';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Translated. It replaces the hint. */
  error?: string;
  /** Leaves the label to screen readers, for a field on a line card. */
  isLabelHidden?: boolean;
}

export function FieldError({
  error,
}: {
  error: string | undefined;
}): ReactElement | null {
  return error ? (
    <AppText variant="caption" tone="danger" role="alert" className="px-1">
      {error}
    </AppText>
  ) : null;
}

/** The label above a field, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  isLabelHidden,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText variant="label" tone="accent" className="px-1">
          {label}
        </AppText>
      )}
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <AppText variant="caption" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
