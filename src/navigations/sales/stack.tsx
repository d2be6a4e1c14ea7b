import type {SalesRoutes} from '../../../models/navigation/sales';
import {CalculatorScreen} from '../../screens/calculator/calculator.screen';
import {DraftDetailScreen} from '../../screens/sales/draftDetail.screen';
import {DraftsScreen} from '../../screens/sales/drafts.screen';
import {OrderDetailScreen} from '../../screens/sales/orderDetail.screen';
import {OrderFormScreen} from '../../screens/sales/orderForm.screen';
import {OrderListScreen} from '../../screens/sales/orderList.screen';
import type {StackDefinition} from '../stackDefinition';

export const salesStack: StackDefinition<SalesRoutes> = {
  OrderForm: {component: OrderFormScreen, permission: 'sell'},
  OrderDetail: {component: OrderDetailScreen, permission: 'sell'},
  OrderList: {component: OrderListScreen, permission: 'sell'},
  Drafts: {component: DraftsScreen, permission: 'sell'},
  DraftDetail: {component: DraftDetailScreen, permission: 'sell'},
  Calculator: {component: CalculatorScreen},
};
