export type CustomersRoutes = {
  Customers: undefined;
  CustomerForm: {customerId: string} | undefined;
  CustomerProfile: {customerId: string};
};
