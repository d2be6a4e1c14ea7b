import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView, Screen, ScrollBody} from '../../components';
import {usePermission} from '../../context/shopContext';
import {shopApi} from '../../features/shop/shopApi';
import {PlantDashboard} from './components/PlantDashboard';
import {SalesDashboard} from './components/SalesDashboard';
import {SetupSteps} from './components/SetupSteps';

/** The last is nearest the thumb. */
const MAIN_ACTIONS = [
  {
    route: 'AdjustmentForm',
    icon: 'swap-vertical-outline',
    permission: 'manageStock',
  },
  {
    route: 'ProcessingForm',
    icon: 'color-fill-outline',
    permission: 'manageStock',
  },
  {route: 'PurchaseForm', icon: 'cart-outline', permission: 'managePurchases'},
  {route: 'CustomerForm', icon: 'person-add-outline', permission: 'sell'},
  {route: 'OrderForm', icon: 'receipt-outline', permission: 'sell'},
] as const;

export function DashboardScreen(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const canSell = usePermission('sell');
  const query = shopApi.useGetSetupProgressQuery();
  return (
    <Screen
      title={t('common.tabs.Dashboard')}
      floatingActions={MAIN_ACTIONS.map(({route, ...action}) => ({
        ...action,
        label: t(`analysis.mainActions.${route}`),
        onPress: () => navigate(route),
      }))}>
      <ScrollBody>
        {canSell ? (
          <QueryView query={query}>
            {progress =>
              progress.hasOrder ? (
                <SalesDashboard />
              ) : (
                <SetupSteps progress={progress} />
              )
            }
          </QueryView>
        ) : (
          <PlantDashboard />
        )}
      </ScrollBody>
    </Screen>
  );
}
