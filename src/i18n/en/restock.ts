export const restock = {};
