import type {OrderPrefill} from '../../src/domain/orderPrefill';
import type {Period} from '../../src/domain/periods';

export type SalesRoutes = {
  /** Without `prefill`, it resumes the half-typed order or starts a blank one. */
  OrderForm: {prefill: OrderPrefill} | undefined;
  OrderDetail: {orderId: string};
  /** The orders behind a figure. */
  OrderList: {
    title: string;
    period?: Period;
    customerId?: string | null;
    productId?: string;
    createdBy?: string;
  };
  Drafts: undefined;
  DraftDetail: {draftId: string};
  Calculator: undefined;
};
