import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionTiles} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {isPurchaseActionAllowed} from '../../../domain/purchaseOrder';
import {purchasesApi} from '../../../features/purchases/purchasesApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import type {PurchaseDetails} from '../../../services/purchases/purchaseDetails.service';
import {usePreviewActions} from '../../documents/usePreviewActions';

export function PurchaseActions({
  order: {id},
  state,
}: PurchaseDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {askConfirmation} = useFeedback();
  const commands = {
    closing: useCommand(purchasesApi.endpoints.closePurchaseOrder),
    cancelling: useCommand(purchasesApi.endpoints.cancelPurchaseOrder),
  };
  const stateChange = useAction(async (name: keyof typeof commands) => {
    const isConfirmed = await askConfirmation({
      title: t(`purchases.${name}.title`),
      message: t(`purchases.${name}.message`),
      confirmLabel: t(`purchases.${name}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await commands[name](id);
    }
  });
  const previewActions = usePreviewActions('purchaseOrder', id);
  return (
    <ActionTiles
      actions={[
        ...previewActions,
        isPurchaseActionAllowed(state, 'edit') && {
          icon: 'create-outline',
          label: t('common.edit'),
          onPress: () => navigate('PurchaseEdit', {purchaseOrderId: id}),
        },
        isPurchaseActionAllowed(state, 'close') && {
          icon: 'checkmark-done-outline',
          tone: 'warning',
          label: t('purchases.closing.action'),
          onPress: () => stateChange.run('closing'),
        },
        isPurchaseActionAllowed(state, 'cancel') && {
          icon: 'ban-outline',
          tone: 'danger',
          label: t('purchases.cancelling.action'),
          onPress: () => stateChange.run('cancelling'),
        },
      ]}
    />
  );
}
