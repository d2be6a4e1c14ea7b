export type AuthRoutes = {
  SignIn: undefined;
  CreateShop: undefined;
  JoinShop: undefined;
  ResetPassword: {login: string};
};
