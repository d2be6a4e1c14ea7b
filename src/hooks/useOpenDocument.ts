import {useNavigation} from '@react-navigation/native';
import {useShop} from '../context/shopContext';
import type {DocumentType} from '../domain/enums';
import {type Permission, hasPermission} from '../domain/permissions';
import type {DocumentLink} from '../services/documentLinks.service';

/** Returns the function that gives a row its press handler, or undefined when the user cannot open its document. */
export function useOpenDocument(): (
  link: DocumentLink,
) => (() => void) | undefined {
  const {navigate} = useNavigation();
  const {role} = useShop().session;
  return ({documentType, documentId}) => {
    if (!documentType || !documentId || documentType === 'openingStock') {
      return undefined;
    }
    const openReturn = (): void =>
      navigate('ReturnDetail', {returnId: documentId});
    const openProcessingOrder = (): void =>
      navigate('ProcessingDetail', {documentId});
    const targets: Record<
      Exclude<DocumentType, 'openingStock'>,
      [Permission, () => void]
    > = {
      salesOrder: [
        'sell',
        () => navigate('OrderDetail', {orderId: documentId}),
      ],
      salesReturn: ['sell', openReturn],
      goodsReceipt: [
        'managePurchases',
        () => navigate('ReceiptDetail', {receiptId: documentId}),
      ],
      purchaseReturn: ['managePurchases', openReturn],
      processingOrder: ['manageStock', openProcessingOrder],
      incomingGoods: ['manageStock', openProcessingOrder],
      processingReturn: ['manageStock', openReturn],
      adjustment: [
        'manageStock',
        () => navigate('AdjustmentDetail', {adjustmentId: documentId}),
      ],
    };
    const [permission, openDocument] = targets[documentType];
    return hasPermission(role, permission) ? openDocument : undefined;
  };
}
