import {vars} from 'nativewind';
import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/themeContext';

/** Sets the variables behind the colour classes. */
export function ThemeView({
  className,
  children,
}: PropsWithChildren<{className: string}>): ReactElement {
  const {palette} = useTheme();
  const variables = useMemo(() => vars(palette), [palette]);
  return (
    <View className={className} style={variables}>
      {children}
    </View>
  );
}
