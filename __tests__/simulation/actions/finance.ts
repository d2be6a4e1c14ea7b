export const financeActions = [];
