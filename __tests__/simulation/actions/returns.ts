export const returnsActions = [];
