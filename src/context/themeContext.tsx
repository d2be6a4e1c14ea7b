import {
  type PropsWithChildren,
  type ReactElement,
  createContext,
  useMemo,
} from 'react';
import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {preferencesSlice} from '../features/preferences/preferencesSlice';
import {shopApi} from '../features/shop/shopApi';
import {selectIsRestored} from '../features/sync/syncSlice';
import {type Palette, createPalette} from '../utils/theme';
import {useRequiredContext} from './useRequiredContext';

interface Theme {
  palette: Palette;
  isDark: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const {theme} = useSelector(preferencesSlice.selectSlice);
  const systemScheme = useColorScheme();
  const {currentData: profile} = shopApi.useGetShopProfileQuery(undefined, {
    skip: !useSelector(selectIsRestored),
  });
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const accent = profile?.shop.accent ?? 'indigo';
  const value = useMemo(
    () => ({isDark, palette: createPalette(isDark ? 'dark' : 'light', accent)}),
    [isDark, accent],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
