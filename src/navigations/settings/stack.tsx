import type {SettingsRoutes} from '../../../models/navigation/settings';
import {AlertsScreen} from '../../screens/settings/alerts.screen';
import {SettingsScreen} from '../../screens/settings/settings.screen';
import type {StackDefinition} from '../stackDefinition';

export const settingsStack: StackDefinition<SettingsRoutes> = {
  Settings: {component: SettingsScreen},
  Alerts: {component: AlertsScreen},
};
