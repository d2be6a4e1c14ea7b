import {useEffect, useEffectEvent, useState} from 'react';
import {v7 as createId} from 'uuid';
import type {OrderPrefill} from '../../../domain/orderPrefill';
import {salesApi} from '../../../features/sales/salesApi';
import {useAction} from '../../../hooks/useAction';
import {
  type OrderValues,
  createOrderValues,
  hasTypedInput,
} from '../order.validation';
import {usePrefill} from './usePrefill';
import {useStoredOrder} from './useStoredOrder';

export type UnfinishedOrderChoice = 'resume' | 'append' | 'replace';

type StartState =
  | {status: 'loading'}
  /** A prefill arrived while `values` were half typed, and the user must choose between them. */
  | {status: 'unfinished'; values: OrderValues}
  | {status: 'editing'; values: OrderValues; formKey: string};

interface OrderStart {
  state: StartState;
  resolveUnfinished(values: OrderValues, choice: UnfinishedOrderChoice): void;
  startOver(): void;
}

/** Decides the values that the order form opens with: the half-typed order, `prefill`, both or neither. */
export function useOrderStart(prefill: OrderPrefill | undefined): OrderStart {
  const storedOrder = useStoredOrder();
  const addPrefill = usePrefill();
  const [queryProgress] = salesApi.useLazyGetOrderProgressQuery();
  const [state, setState] = useState<StartState>({status: 'loading'});
  const editValues = (values: OrderValues): void =>
    setState({status: 'editing', values, formKey: createId()});

  /** The app can be killed between saving an order or a deposit and clearing the stored values. */
  async function restoreValues(): Promise<OrderValues | undefined> {
    const values = storedOrder.readValues();
    if (!values) {
      return undefined;
    }
    const {isPosted, depositAmount} = await queryProgress(values.id).unwrap();
    const paidAmount =
      depositAmount > values.depositAmount ? '' : values.paidAmount;
    return isPosted ? undefined : {...values, depositAmount, paidAmount};
  }

  async function startFromPrefill(): Promise<void> {
    const values = await addPrefill(
      () => createOrderValues(prefill?.id),
      prefill ?? {},
    );
    const {depositAmount} = await queryProgress(values.id).unwrap();
    storedOrder.writeValues(undefined);
    editValues({...values, depositAmount});
  }

  const opening = useAction(async () => {
    const values = await restoreValues();
    if (!prefill) {
      editValues(values ?? createOrderValues());
    } else if (values && hasTypedInput(values)) {
      setState({status: 'unfinished', values});
    } else {
      await startFromPrefill();
    }
  });
  const openForm = useEffectEvent(opening.run);
  useEffect(() => {
    openForm();
  }, [prefill]);

  const resolution = useAction(
    async (values: OrderValues, choice: UnfinishedOrderChoice) => {
      if (choice === 'replace') {
        await startFromPrefill();
        return;
      }
      const nextValues =
        choice === 'append'
          ? await addPrefill(() => values, prefill ?? {})
          : values;
      storedOrder.writeValues(nextValues);
      editValues(nextValues);
    },
  );

  return {
    state,
    resolveUnfinished: resolution.run,
    startOver() {
      storedOrder.writeValues(undefined);
      editValues(createOrderValues());
    },
  };
}
