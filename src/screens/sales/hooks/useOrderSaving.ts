import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../../context/feedbackContext';
import {describeError} from '../../../domain/errors';
import {calculateOrderTotal} from '../../../domain/salesOrder';
import {salesApi} from '../../../features/sales/salesApi';
import {useCommand} from '../../../hooks/useCommand';
import type {SalesOrderInput} from '../../../services/sales/orderInput';

export type SaveIntent = 'order' | 'draft';

/** Returns the function that saves the form's output, calls `onSaved`, and leaves the form. */
export function useOrderSaving(
  onSaved: () => void,
): (order: SalesOrderInput, intent: SaveIntent) => Promise<void | 'cancelled'> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast, askConfirmation} = useFeedback();
  const postSalesOrder = useCommand(salesApi.endpoints.postSalesOrder);
  const saveSalesDraft = useCommand(salesApi.endpoints.saveSalesDraft);

  // A walk-in has no paid amount field: they pay all of an order, and nothing on a draft.
  async function postOrder(order: SalesOrderInput): Promise<void> {
    const orderId = await postSalesOrder(
      order.customerId === null
        ? {...order, paidAmount: calculateOrderTotal(order)}
        : order,
    );
    onSaved();
    showToast(t('sales.saved'));
    navigation.dispatch(StackActions.replace('OrderDetail', {orderId}));
  }

  async function saveDraft(
    order: SalesOrderInput,
    toastText: string,
  ): Promise<void> {
    await saveSalesDraft(
      order.customerId === null ? {...order, paidAmount: 0} : order,
    );
    onSaved();
    showToast(toastText);
    navigation.goBack();
  }

  async function requestApproval(
    order: SalesOrderInput,
  ): Promise<void | 'cancelled'> {
    const isConfirmed = await askConfirmation({
      title: t('sales.approval.title'),
      message: t('errors.approvalRequired'),
      confirmLabel: t('sales.approval.request'),
    });
    return isConfirmed
      ? saveDraft(order, t('sales.approval.requested'))
      : 'cancelled';
  }

  return async (order, intent) => {
    if (intent === 'draft') {
      return saveDraft(order, t('sales.drafts.saved'));
    }
    try {
      await postOrder(order);
    } catch (error) {
      if (describeError(error).code !== 'approvalRequired') {
        throw error;
      }
      return requestApproval(order);
    }
  };
}
