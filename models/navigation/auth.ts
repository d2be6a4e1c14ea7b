export type AuthRoutes = {
  SignIn: undefined;
  CreateShop: undefined;
};
