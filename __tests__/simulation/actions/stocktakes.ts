export const stocktakesActions = [];
