import type {Quantity, UnitPrice} from '../../src/domain/numbers';

export type PurchasesRoutes = {
  Suppliers: undefined;
  SupplierForm: {supplierId: string} | undefined;
  SupplierProfile: {supplierId: string};
  Purchases: undefined;
  PurchaseForm:
    | {
        supplierId?: string;
        lines?: {
          productId: string;
          colour: string;
          quantity: Quantity;
          unitPrice: UnitPrice | null;
        }[];
      }
    | undefined;
  PurchaseDetail: {purchaseOrderId: string};
  PurchaseEdit: {purchaseOrderId: string};
  ReceiptForm: {purchaseOrderId: string};
  ReceiptDetail: {receiptId: string};
};
