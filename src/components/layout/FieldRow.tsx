import {
  Children,
  type PropsWithChildren,
  type ReactElement,
  isValidElement,
} from 'react';
import {View} from 'react-native';

/** Lays out fields, buttons or cards side by side at equal widths. */
export function FieldRow({children}: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} className="flex-1">
            {child}
          </View>
        ))}
    </View>
  );
}
