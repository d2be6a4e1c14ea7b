export const purchases = {
  actions: {createSupplier: 'Added a supplier'},
};
