import {getCashToday} from '../../services/finance/cash.service';
import {recordPayment} from '../../services/finance/payment.service';
import {defineCommand, defineQuery, localApi} from '../localApi';

export const financeApi = localApi.injectEndpoints({
  endpoints: build => ({
    getCashToday: defineQuery(build, getCashToday),
    recordPayment: defineCommand(build, recordPayment),
  }),
});
