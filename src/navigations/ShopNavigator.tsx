import type {ReactElement} from 'react';
import {usePermittedItems} from '../context/shopContext';
import {BackgroundTasks} from './BackgroundTasks';
import {analysisStack} from './analysis/stack';
import {customersStack} from './customers/stack';
import {documentsStack} from './documents/stack';
import {financeStack} from './finance/stack';
import {processingStack} from './processing/stack';
import {productsStack} from './products/stack';
import {purchasesStack} from './purchases/stack';
import {returnsStack} from './returns/stack';
import {salesStack} from './sales/stack';
import {settingsStack} from './settings/stack';
import {spreadsheetsStack} from './spreadsheets/stack';
import {statementsStack} from './statements/stack';
import {stockStack} from './stock/stack';
import {syncStack} from './sync/stack';
import {listScreens} from './stackDefinition';
import {StackNavigator} from './StackNavigator';
import {Tabs} from './Tabs';

export const SCREENS = listScreens({
  Tabs: {component: Tabs},
  ...analysisStack,
  ...customersStack,
  ...documentsStack,
  ...financeStack,
  ...processingStack,
  ...productsStack,
  ...purchasesStack,
  ...returnsStack,
  ...salesStack,
  ...settingsStack,
  ...spreadsheetsStack,
  ...statementsStack,
  ...stockStack,
  ...syncStack,
});

/** The screens that the signed-in user's role may open. */
export function ShopNavigator(): ReactElement {
  return (
    <StackNavigator screens={usePermittedItems(SCREENS)}>
      <BackgroundTasks />
    </StackNavigator>
  );
}
