import type {AuthRoutes} from '../../../models/navigation/auth';
import {CreateShopScreen} from '../../screens/auth/createShop.screen';
import {JoinShopScreen} from '../../screens/auth/joinShop.screen';
import {ResetPasswordScreen} from '../../screens/auth/resetPassword.screen';
import {SignInScreen} from '../../screens/auth/signIn.screen';
import type {StackDefinition} from '../stackDefinition';

export const authStack: StackDefinition<AuthRoutes> = {
  SignIn: {component: SignInScreen},
  CreateShop: {component: CreateShopScreen},
  JoinShop: {component: JoinShopScreen},
  ResetPassword: {component: ResetPasswordScreen},
};
