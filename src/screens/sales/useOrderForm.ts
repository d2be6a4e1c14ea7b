import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useFeedback} from '../../context/feedbackContext';
import {useShop} from '../../context/shopContext';
import {setOrderDraft} from '../../features/sales/orderDraftSlice';
import {salesApi} from '../../features/sales/salesApi';
import {useCommand} from '../../hooks/useCommand';
import {
  type ValidatedForm,
  useValidatedForm,
} from '../../hooks/useValidatedForm';
import type {SalesOrderInput} from '../../services/sales/orderInput';
import {type OrderValues, createOrderSchema} from './order.validation';

export type OrderForm = ValidatedForm<OrderValues, SalesOrderInput>;

/** The order form. It stores every change, so that nothing typed is lost. */
export function useOrderForm(defaultValues: OrderValues): OrderForm {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const {
    session: {userId},
    formatter,
  } = useShop();
  const postSalesOrder = useCommand(salesApi.endpoints.postSalesOrder);
  const form = useValidatedForm({
    schema: createOrderSchema(formatter.scales),
    defaultValues,
    async onSubmit(order) {
      const orderId = await postSalesOrder(order);
      dispatch(setOrderDraft({userId, draft: undefined}));
      showToast(t('sales.saved'));
      navigation.dispatch(StackActions.replace('OrderDetail', {orderId}));
    },
  });

  const {watch} = form;
  useEffect(() => {
    // The store freezes what it receives, and the form goes on mutating its values.
    const subscription = watch(values =>
      dispatch(
        setOrderDraft({userId, draft: JSON.parse(JSON.stringify(values))}),
      ),
    );
    return () => subscription.unsubscribe();
  }, [watch, dispatch, userId]);
  return form;
}
