export const purchasesActions = [];
