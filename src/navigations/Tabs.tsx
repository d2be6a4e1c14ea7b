import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {TabRoutes} from '../../models/navigation';
import {AppText, Icon} from '../components';
import {usePermittedItems} from '../context/shopContext';
import {DashboardScreen} from '../screens/dashboard/dashboard.screen';
import {FinanceScreen} from '../screens/finance/finance.screen';
import {MoreScreen} from '../screens/more/more.screen';
import {SalesScreen} from '../screens/sales/sales.screen';
import {StockScreen} from '../screens/stock/stock.screen';
import type {ScreenDefinition} from './stackDefinition';

interface TabDefinition extends ScreenDefinition {
  name: keyof TabRoutes;
  icon: 'home' | 'receipt' | 'layers' | 'wallet' | 'grid';
}

export const TABS: TabDefinition[] = [
  {name: 'Dashboard', icon: 'home', component: DashboardScreen},
  {name: 'Sales', icon: 'receipt', component: SalesScreen, permission: 'sell'},
  {name: 'Stock', icon: 'layers', component: StockScreen},
  {
    name: 'Finance',
    icon: 'wallet',
    component: FinanceScreen,
    permission: 'sell',
  },
  {name: 'More', icon: 'grid', component: MoreScreen},
];

const TAB_BAR_HEIGHT = 62;
const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom, paddingTop: 2},
      }}>
      {usePermittedItems(TABS).map(({name, icon, component}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarLabel: ({focused}) => (
              <AppText
                variant="small"
                tone={focused ? 'accent' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="mt-0.5">
                {t(`common.tabs.${name}`)}
              </AppText>
            ),
            tabBarIcon: ({focused}) => (
              <View
                className={`h-[30px] w-12 items-center justify-center rounded-xl ${focused ? 'bg-accentTint' : 'bg-surface'}`}>
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  tone={focused ? 'accent' : 'muted'}
                  size={21}
                />
              </View>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
