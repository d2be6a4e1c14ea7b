import type {CustomersRoutes} from '../../../models/navigation/customers';
import {CustomerFormScreen} from '../../screens/customers/customerForm.screen';
import {CustomerProfileScreen} from '../../screens/customers/customerProfile.screen';
import {CustomersScreen} from '../../screens/customers/customers.screen';
import type {StackDefinition} from '../stackDefinition';

export const customersStack: StackDefinition<CustomersRoutes> = {
  Customers: {component: CustomersScreen, permission: 'sell'},
  CustomerForm: {component: CustomerFormScreen, permission: 'sell'},
  CustomerProfile: {component: CustomerProfileScreen, permission: 'sell'},
};
