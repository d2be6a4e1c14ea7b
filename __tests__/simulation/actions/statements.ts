export const statementsActions = [];
