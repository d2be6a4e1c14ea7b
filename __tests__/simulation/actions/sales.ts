export const salesActions = [];
