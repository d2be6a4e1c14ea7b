import {skipToken} from '@reduxjs/toolkit/query/react';
import {useWatch} from 'react-hook-form';
import {customersApi} from '../../../features/customers/customersApi';
import type {CustomerWithBalance} from '../../../services/parties/customer.service';
import type {OrderForm} from './useOrderForm';

/** Returns undefined for a walk-in, while the customer loads, and when none is chosen or it does not exist. */
export function useOrderCustomer({
  control,
}: OrderForm): CustomerWithBalance | undefined {
  const customerId = useWatch({control, name: 'customerId'});
  const {currentData, isError} = customersApi.useGetCustomerQuery(
    customerId || skipToken,
  );
  return isError ? undefined : currentData;
}
