export const catalogueActions = [];
