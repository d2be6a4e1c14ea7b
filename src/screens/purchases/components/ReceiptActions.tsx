import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionTiles} from '../../../components';
import {purchasesApi} from '../../../features/purchases/purchasesApi';
import {useCommand} from '../../../hooks/useCommand';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ReceiptDetails} from '../../../services/purchases/receiptDetails.service';
import {removeDuplicates} from '../../../utils/collections';
import {ReasonSheet} from './ReasonSheet';

export function ReceiptActions({receipt, lines}: ReceiptDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const voidSheet = useDisclosure();
  const voidGoodsReceipt = useCommand(purchasesApi.endpoints.voidGoodsReceipt);
  const {id: receiptId, purchaseOrderId} = receipt;
  const isConfirmed = receipt.state === 'confirmed';
  return (
    <>
      <ActionTiles
        actions={[
          {
            icon: 'cart-outline',
            label: t('purchases.receipt.order'),
            onPress: () => navigate('PurchaseDetail', {purchaseOrderId}),
          },
          isConfirmed && {
            icon: 'qr-code-outline',
            label: t('purchases.receipt.labels'),
            onPress: () =>
              navigate('Labels', {
                batchIds: removeDuplicates(lines.map(line => line.batchId)),
              }),
          },
          isConfirmed && {
            icon: 'return-down-back-outline',
            label: t('purchases.receipt.return'),
            onPress: () =>
              navigate('ReturnForm', {kind: 'purchase', sourceId: receiptId}),
          },
          isConfirmed && {
            icon: 'ban-outline',
            tone: 'danger',
            label: t('purchases.receipt.void'),
            onPress: voidSheet.open,
          },
        ]}
      />
      {voidSheet.isOpen && (
        <ReasonSheet
          title={t('purchases.receipt.voidTitle')}
          subtitle={receipt.documentNumber}
          effect={t('purchases.receipt.voidHint')}
          onSubmit={reason => voidGoodsReceipt({receiptId, reason})}
          onClose={voidSheet.close}
        />
      )}
    </>
  );
}
