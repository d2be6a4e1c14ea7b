import type {SettingsRoutes} from '../../../models/navigation/settings';
import {AccountScreen} from '../../screens/account/account.screen';
import {AlertsScreen} from '../../screens/settings/alerts.screen';
import {SettingsScreen} from '../../screens/settings/settings.screen';
import {ShopDetailsScreen} from '../../screens/settings/shopDetails.screen';
import {StaffScreen} from '../../screens/staff/staff.screen';
import type {StackDefinition} from '../stackDefinition';

export const settingsStack: StackDefinition<SettingsRoutes> = {
  Settings: {component: SettingsScreen},
  Alerts: {component: AlertsScreen},
  ShopDetails: {component: ShopDetailsScreen, permission: 'manageShop'},
  Staff: {component: StaffScreen, permission: 'manageShop'},
  Account: {component: AccountScreen},
};
