import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionTiles} from '../../../components';
import {isOperationAllowed} from '../../../domain/processing';
import {processingApi} from '../../../features/processing/processingApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import type {ProcessingDetails} from '../../../services/processing/orderDetails.service';
import {removeDuplicates} from '../../../utils/collections';
import {usePreviewActions} from '../../documents/usePreviewActions';

export function OrderActionTiles({
  order: {id},
  state,
  lots,
  receivedQuantity,
}: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const start = useAction(useCommand(processingApi.endpoints.startProcessing));
  const previewActions = usePreviewActions('processingOrder', id);
  return (
    <ActionTiles
      actions={[
        ...previewActions,
        isOperationAllowed(state, 'changeTerms') && {
          icon: 'create-outline',
          label: t('common.edit'),
          onPress: () => navigate('ProcessingForm', {orderId: id}),
        },
        isOperationAllowed(state, 'start') && {
          icon: 'play-outline',
          label: t('processing.start'),
          onPress: () => start.run(id),
        },
        receivedQuantity > 0 && {
          icon: 'pricetags-outline',
          label: t('processing.labels'),
          onPress: () =>
            navigate('Labels', {
              batchIds: removeDuplicates(lots.map(({batch}) => batch.id)),
            }),
        },
        receivedQuantity > 0 && {
          icon: 'return-down-back-outline',
          label: t('processing.returnGoods'),
          onPress: () =>
            navigate('ReturnForm', {kind: 'processing', sourceId: id}),
        },
      ]}
    />
  );
}
