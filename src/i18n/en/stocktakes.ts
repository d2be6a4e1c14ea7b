export const stocktakes = {};
