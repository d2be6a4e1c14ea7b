import {useNavigation} from '@react-navigation/native';
import {useShop} from '../../context/shopContext';
import {type Permission, hasPermission} from '../../domain/permissions';
import type {RecordLink} from '../../services/audit/recordLink';

/** Returns the function that opens the screen of `link`, or undefined when the user cannot open it. */
export function useOpenRecord(
  link: RecordLink | null,
): (() => void) | undefined {
  const {navigate} = useNavigation();
  const {role} = useShop().session;
  if (!link) {
    return undefined;
  }
  const {id} = link;
  const openProcessingOrder = (): void =>
    navigate('ProcessingDetail', {documentId: id});
  const targets: Record<RecordLink['target'], [Permission | null, () => void]> =
    {
      salesOrder: ['sell', () => navigate('OrderDetail', {orderId: id})],
      salesDraft: ['sell', () => navigate('DraftDetail', {draftId: id})],
      goodsReturn: [null, () => navigate('ReturnDetail', {returnId: id})],
      purchaseOrder: [
        'managePurchases',
        () => navigate('PurchaseDetail', {purchaseOrderId: id}),
      ],
      goodsReceipt: [
        'managePurchases',
        () => navigate('ReceiptDetail', {receiptId: id}),
      ],
      processingOrder: ['manageStock', openProcessingOrder],
      incomingGoods: ['manageStock', openProcessingOrder],
      adjustment: [
        'manageStock',
        () => navigate('AdjustmentDetail', {adjustmentId: id}),
      ],
      stocktake: [
        'manageStock',
        () => navigate('Stocktake', {stocktakeId: id}),
      ],
      statement: ['sell', () => navigate('StatementDetail', {statementId: id})],
      product: [
        'manageProducts',
        () => navigate('ProductForm', {productId: id}),
      ],
      batch: ['manageStock', () => navigate('BatchTrace', {batchId: id})],
      customer: ['sell', () => navigate('CustomerProfile', {customerId: id})],
      supplier: [
        'managePurchases',
        () => navigate('SupplierProfile', {supplierId: id}),
      ],
      customerLedger: [
        'sell',
        () => navigate('PartyLedger', {partyType: 'customer', partyId: id}),
      ],
      supplierLedger: [
        'manageFinance',
        () => navigate('PartyLedger', {partyType: 'supplier', partyId: id}),
      ],
    };
  const [permission, openRecord] = targets[link.target];
  return !permission || hasPermission(role, permission)
    ? openRecord
    : undefined;
}
