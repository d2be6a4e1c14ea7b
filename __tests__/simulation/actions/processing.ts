export const processingActions = [];
