import {useEffect, useRef} from 'react';
import {useFormatter} from '../../../context/shopContext';
import type {OrderPrefill} from '../../../domain/orderPrefill';
import {
  type ValidatedForm,
  useValidatedForm,
} from '../../../hooks/useValidatedForm';
import type {SalesOrderInput} from '../../../services/sales/orderInput';
import {type OrderValues, createOrderSchema} from '../order.validation';
import {type SaveIntent, useOrderSaving} from './useOrderSaving';
import {usePrefill} from './usePrefill';
import {useStoredOrder} from './useStoredOrder';

export type OrderForm = ValidatedForm<OrderValues, SalesOrderInput> & {
  submitAs(intent: SaveIntent): Promise<void>;
  /** Adds `prefill` to what is typed, as `applyPrefill` describes. */
  appendPrefill(prefill: OrderPrefill): Promise<void>;
};

/** The order form. It stores every change, so that nothing typed is lost. */
export function useOrderForm(defaultValues: OrderValues): OrderForm {
  const {scales} = useFormatter();
  const storedOrder = useStoredOrder();
  const addPrefill = usePrefill();
  const intentRef = useRef<SaveIntent>('order');
  const isSavedRef = useRef(false);
  const saveOrder = useOrderSaving(() => {
    isSavedRef.current = true;
    storedOrder.writeValues(undefined);
  });
  const form = useValidatedForm({
    schema: createOrderSchema(scales),
    defaultValues,
    onSubmit: order => saveOrder(order, intentRef.current),
  });

  const {watch, getValues} = form;
  useEffect(() => {
    const subscription = watch(() => {
      if (!isSavedRef.current) {
        storedOrder.writeValues(getValues());
      }
    });
    return () => subscription.unsubscribe();
  }, [watch, getValues, storedOrder]);

  return {
    ...form,
    submitAs(intent) {
      intentRef.current = intent;
      return form.submission.run();
    },
    async appendPrefill(prefill) {
      form.setValues(await addPrefill(getValues, prefill));
      form.clearErrors();
    },
  };
}
