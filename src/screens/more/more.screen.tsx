import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScrollBody} from '../../components';
import type {Messages} from '../../i18n/messages';
import {LinkGroup, type ScreenLink} from './components/LinkGroup';
import {ShopHeader} from './components/ShopHeader';

const GROUPS: {
  name: keyof Messages['settings']['groups'];
  links: ScreenLink[];
}[] = [
  {
    name: 'trade',
    links: [
      {route: 'Products', icon: 'shirt-outline'},
      {route: 'Customers', icon: 'people-outline', permission: 'sell'},
      {
        route: 'Suppliers',
        icon: 'business-outline',
        permission: 'managePurchases',
      },
      {route: 'Purchases', icon: 'cart-outline', permission: 'managePurchases'},
      {route: 'Returns', icon: 'return-down-back-outline'},
    ],
  },
  {
    name: 'stock',
    links: [
      {
        route: 'ProcessingOrders',
        icon: 'color-fill-outline',
        permission: 'manageStock',
      },
      {
        route: 'Adjustments',
        icon: 'swap-vertical-outline',
        permission: 'manageStock',
      },
      {
        route: 'Stocktakes',
        icon: 'clipboard-outline',
        permission: 'manageStock',
      },
    ],
  },
  {
    name: 'accounts',
    links: [
      {route: 'Statements', icon: 'document-text-outline', permission: 'sell'},
      {route: 'Reminders', icon: 'alarm-outline', permission: 'sell'},
    ],
  },
  {
    name: 'insight',
    links: [
      {
        route: 'Restock',
        icon: 'refresh-outline',
        permission: 'managePurchases',
      },
      {route: 'AbcReport', icon: 'bar-chart-outline', permission: 'viewCost'},
      {route: 'PriceIndex', icon: 'analytics-outline', permission: 'sell'},
      {route: 'Calculator', icon: 'calculator-outline'},
    ],
  },
  {
    name: 'shop',
    links: [
      {route: 'Import', icon: 'download-outline', permission: 'manageShop'},
      {route: 'Export', icon: 'share-outline'},
      {route: 'Settings', icon: 'settings-outline'},
    ],
  },
];

export function MoreScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <ShopHeader />
      <ScrollBody>
        {GROUPS.map(({name, links}) => (
          <LinkGroup
            key={name}
            title={t(`settings.groups.${name}`)}
            links={links}
          />
        ))}
      </ScrollBody>
    </View>
  );
}
