import {analysisStops} from './analysis';
import {authStops} from './auth';
import {customersStops} from './customers';
import {documentsStops} from './documents';
import {financeStops} from './finance';
import {processingStops} from './processing';
import {productsStops} from './products';
import {purchasesStops} from './purchases';
import {recognitionStops} from './recognition';
import {returnsStops} from './returns';
import {salesStops} from './sales';
import {settingsStops} from './settings';
import {spreadsheetsStops} from './spreadsheets';
import {staffStops} from './staff';
import {statementsStops} from './statements';
import {stockStops} from './stock';
import {syncStops} from './sync';

/** Every screen of the demo shop. */
export const TOUR_STOPS = [
  ...analysisStops,
  ...authStops,
  ...customersStops,
  ...documentsStops,
  ...financeStops,
  ...processingStops,
  ...productsStops,
  ...purchasesStops,
  ...recognitionStops,
  ...returnsStops,
  ...salesStops,
  ...settingsStops,
  ...spreadsheetsStops,
  ...staffStops,
  ...statementsStops,
  ...stockStops,
  ...syncStops,
];
