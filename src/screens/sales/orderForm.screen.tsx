import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Screen, ScrollBody, Skeleton} from '../../components';
import {OrderAmounts} from './components/OrderAmounts';
import {OrderCustomerField} from './components/OrderCustomerField';
import {OrderExtraFields} from './components/OrderExtraFields';
import {OrderFormActions} from './components/OrderFormActions';
import {OrderLines} from './components/OrderLines';
import {OrderNotices} from './components/OrderNotices';
import {OrderTotalBar} from './components/OrderTotalBar';
import {UnfinishedOrderPrompt} from './components/UnfinishedOrderPrompt';
import {useOrderForm} from './hooks/useOrderForm';
import {useOrderStart} from './hooks/useOrderStart';
import type {OrderValues} from './order.validation';

function OrderEditor({
  initialValues,
  onStartOver,
}: {
  initialValues: OrderValues;
  onStartOver(): void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useOrderForm(initialValues);
  return (
    <Screen title={t('sales.new')}>
      <ScrollBody footer={<OrderTotalBar form={form} />}>
        <OrderCustomerField form={form} />
        <OrderNotices form={form} />
        <OrderLines form={form} />
        <OrderAmounts form={form} />
        <OrderExtraFields form={form} />
        <OrderFormActions form={form} onStartOver={onStartOver} />
      </ScrollBody>
    </Screen>
  );
}

/** Resumes the order that the user was typing, or starts a new one from the route's `prefill`. */
export function OrderFormScreen({
  route,
}: ScreenProps<'OrderForm'>): ReactElement {
  const {t} = useTranslation();
  const prefill = route.params?.prefill;
  const {state, resolveUnfinished, startOver} = useOrderStart(prefill);
  if (state.status === 'editing') {
    return (
      <OrderEditor
        key={state.formKey}
        initialValues={state.values}
        onStartOver={startOver}
      />
    );
  }
  return (
    <Screen title={t('sales.new')}>
      {state.status === 'unfinished' && prefill ? (
        <UnfinishedOrderPrompt
          values={state.values}
          prefill={prefill}
          onChoose={choice => resolveUnfinished(state.values, choice)}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
