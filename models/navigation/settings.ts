export type SettingsRoutes = {
  Settings: undefined;
  Alerts: undefined;
  ShopDetails: undefined;
  Staff: undefined;
  Account: undefined;
};
