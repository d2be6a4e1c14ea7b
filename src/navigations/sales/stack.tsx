import type {SalesRoutes} from '../../../models/navigation/sales';
import {OrderDetailScreen} from '../../screens/sales/orderDetail.screen';
import {OrderFormScreen} from '../../screens/sales/orderForm.screen';
import type {StackDefinition} from '../stackDefinition';

export const salesStack: StackDefinition<SalesRoutes> = {
  OrderForm: {component: OrderFormScreen, permission: 'sell'},
  OrderDetail: {component: OrderDetailScreen, permission: 'sell'},
};
