import {
  Children,
  type PropsWithChildren,
  type ReactElement,
  isValidElement,
} from 'react';
import {Pressable, View} from 'react-native';
import {SHADOWS} from '../../utils/theme';

interface CardProps {
  onPress?(): void;
  /** Pads the card and spaces its children. Turn it off for a card of `Row`s. */
  isPadded?: boolean;
  isInvalid?: boolean;
  className?: string;
}

export function Card({
  onPress,
  isPadded = true,
  isInvalid,
  className = '',
  children,
}: PropsWithChildren<CardProps>): ReactElement {
  const classes = `rounded-[20px] border bg-surface ${isInvalid ? 'border-dangerText' : 'border-border'} ${isPadded ? 'gap-3 p-4' : ''} ${className}`;
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${classes} active:opacity-70`}
      style={SHADOWS.card}>
      {children}
    </Pressable>
  ) : (
    <View className={classes} style={SHADOWS.card}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of `Row`s with a line between them. It renders nothing without rows. */
export function RowGroup({children}: PropsWithChildren): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  return rows.length === 0 ? null : (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </View>
      ))}
    </Card>
  );
}
