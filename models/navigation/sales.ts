import type {Period} from '../../src/domain/periods';

export type SalesRoutes = {
  OrderForm: undefined;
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
  Calculator: undefined;
};
