import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AnalysisRoutes} from './analysis';
import type {AuthRoutes} from './auth';
import type {CustomersRoutes} from './customers';
import type {DocumentsRoutes} from './documents';
import type {FinanceRoutes} from './finance';
import type {ProcessingRoutes} from './processing';
import type {ProductsRoutes} from './products';
import type {PurchasesRoutes} from './purchases';
import type {ReturnsRoutes} from './returns';
import type {SalesRoutes} from './sales';
import type {SettingsRoutes} from './settings';
import type {SpreadsheetsRoutes} from './spreadsheets';
import type {StatementsRoutes} from './statements';
import type {StockRoutes} from './stock';
import type {SyncRoutes} from './sync';

export type TabRoutes = {
  Dashboard: undefined;
  Sales: undefined;
  Stock: undefined;
  Finance: undefined;
  More: undefined;
};

/** The parameters of every screen. All screens are in one stack above the tabs, so any of them can open any other. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AnalysisRoutes &
  AuthRoutes &
  CustomersRoutes &
  DocumentsRoutes &
  FinanceRoutes &
  ProcessingRoutes &
  ProductsRoutes &
  PurchasesRoutes &
  ReturnsRoutes &
  SalesRoutes &
  SettingsRoutes &
  SpreadsheetsRoutes &
  StatementsRoutes &
  StockRoutes &
  SyncRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** The screens that open without parameters. */
export type ParameterlessRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
