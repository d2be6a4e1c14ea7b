export type SpreadsheetsRoutes = {
  Import: undefined;
  Export: undefined;
};
