import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {IconButton, Screen, ScrollBody} from '../../components';
import {useShop} from '../../context/shopContext';
import {
  selectOrderDraft,
  setOrderDraft,
} from '../../features/sales/orderDraftSlice';
import {salesApi} from '../../features/sales/salesApi';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {OrderAmounts} from './components/OrderAmounts';
import {OrderCustomerField} from './components/OrderCustomerField';
import {OrderLines} from './components/OrderLines';
import {OrderTotalBar} from './components/OrderTotalBar';
import {type OrderValues, createOrderValues} from './order.validation';
import {useOrderForm} from './useOrderForm';

function OrderFormBody({
  initialValues,
}: {
  initialValues: OrderValues;
}): ReactElement {
  const form = useOrderForm(initialValues);
  return (
    <ScrollBody footer={<OrderTotalBar form={form} />}>
      <OrderCustomerField form={form} />
      <OrderLines form={form} />
      <OrderAmounts form={form} />
    </ScrollBody>
  );
}

/** Resumes the order that the user was typing, or starts a new one. */
export function OrderFormScreen(): ReactElement {
  const {t} = useTranslation();
  const {userId} = useShop().session;
  const store = useStore<Parameters<typeof selectOrderDraft>[0]>();
  const confirmDiscard = useDiscardConfirmation();
  const [initialValues, setInitialValues] = useState<OrderValues>();
  const [queryIsPosted] = salesApi.useLazyIsOrderPostedQuery();

  useEffect(() => {
    const draft =
      (selectOrderDraft(store.getState(), userId) as OrderValues | undefined) ??
      createOrderValues();
    // The app can be killed between posting an order and clearing its draft.
    queryIsPosted(draft.id).then(({data: isPosted}) =>
      setInitialValues(isPosted ? createOrderValues() : draft),
    );
  }, [queryIsPosted, store, userId]);

  function startOver(): void {
    confirmDiscard(
      selectOrderDraft(store.getState(), userId) !== undefined,
      () => {
        store.dispatch(setOrderDraft({userId, draft: undefined}));
        setInitialValues(createOrderValues());
      },
    );
  }

  return (
    <Screen
      title={t('sales.new')}
      headerAction={
        <IconButton
          icon="refresh"
          tone="onFill"
          label={t('sales.startOver')}
          onPress={startOver}
        />
      }>
      {initialValues && (
        <OrderFormBody key={initialValues.id} initialValues={initialValues} />
      )}
    </Screen>
  );
}
