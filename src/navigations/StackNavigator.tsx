import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {useTheme} from '../context/themeContext';
import type {ScreenDefinition} from './stackDefinition';

const Stack = createNativeStackNavigator();

/** A native stack that starts at the first of `screens`. Its `children` can navigate. */
export function StackNavigator({
  screens,
  children,
}: PropsWithChildren<{screens: ScreenDefinition[]}>): ReactElement {
  const {palette, isDark} = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: palette.accentText,
        background: palette.background,
        card: palette.surface,
        text: palette.foreground,
        border: palette.border,
        notification: palette.dangerFill,
      },
    }),
    [palette, isDark],
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {screens.map(({name, component}) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
