import {
  createCustomer,
  getCustomer,
  updateCustomer,
} from '../../services/parties/customer.service';
import {listCustomers} from '../../services/parties/customerList.service';
import {listLastPrices} from '../../services/parties/customerPrices.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const customersApi = localApi.injectEndpoints({
  endpoints: build => ({
    listCustomers: definePagedQuery(build, listCustomers),
    getCustomer: defineQuery(build, getCustomer),
    listLastPrices: defineQuery(build, listLastPrices),
    createCustomer: defineCommand(build, createCustomer),
    updateCustomer: defineCommand(build, updateCustomer),
  }),
});
