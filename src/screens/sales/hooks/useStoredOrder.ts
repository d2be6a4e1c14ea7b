import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {useShop} from '../../../context/shopContext';
import {
  selectOrderDraft,
  setOrderDraft,
} from '../../../features/sales/orderDraftSlice';
import type {OrderValues} from '../order.validation';

interface StoredOrder {
  readValues(): OrderValues | undefined;
  writeValues(values: OrderValues | undefined): void;
}

/** Accesses the order that the user is typing, without subscribing to it. */
export function useStoredOrder(): StoredOrder {
  const {userId} = useShop().session;
  const store = useStore<Parameters<typeof selectOrderDraft>[0]>();
  return useMemo(
    () => ({
      readValues() {
        const json = selectOrderDraft(store.getState(), userId);
        return json === undefined ? undefined : JSON.parse(json);
      },
      writeValues(values) {
        store.dispatch(
          setOrderDraft({userId, json: values && JSON.stringify(values)}),
        );
      },
    }),
    [store, userId],
  );
}
