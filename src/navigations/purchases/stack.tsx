import type {PurchasesRoutes} from '../../../models/navigation/purchases';
import {PurchaseDetailScreen} from '../../screens/purchases/purchaseDetail.screen';
import {PurchaseEditScreen} from '../../screens/purchases/purchaseEdit.screen';
import {PurchaseFormScreen} from '../../screens/purchases/purchaseForm.screen';
import {PurchasesScreen} from '../../screens/purchases/purchases.screen';
import {ReceiptDetailScreen} from '../../screens/purchases/receiptDetail.screen';
import {ReceiptFormScreen} from '../../screens/purchases/receiptForm.screen';
import {SupplierFormScreen} from '../../screens/suppliers/supplierForm.screen';
import {SupplierProfileScreen} from '../../screens/suppliers/supplierProfile.screen';
import {SuppliersScreen} from '../../screens/suppliers/suppliers.screen';
import type {StackDefinition} from '../stackDefinition';

export const purchasesStack: StackDefinition<PurchasesRoutes> = {
  Suppliers: {component: SuppliersScreen, permission: 'managePurchases'},
  SupplierForm: {component: SupplierFormScreen, permission: 'managePurchases'},
  SupplierProfile: {
    component: SupplierProfileScreen,
    permission: 'managePurchases',
  },
  Purchases: {component: PurchasesScreen, permission: 'managePurchases'},
  PurchaseForm: {component: PurchaseFormScreen, permission: 'managePurchases'},
  PurchaseDetail: {
    component: PurchaseDetailScreen,
    permission: 'managePurchases',
  },
  PurchaseEdit: {component: PurchaseEditScreen, permission: 'managePurchases'},
  ReceiptForm: {component: ReceiptFormScreen, permission: 'managePurchases'},
  ReceiptDetail: {
    component: ReceiptDetailScreen,
    permission: 'managePurchases',
  },
};
