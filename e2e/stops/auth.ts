import type {TourStop} from '../support/tour';

export const authStops: TourStop[] = [
  {
    name: 'auth-sign-in',
    route: 'SignIn',
    roles: ['signedOut'],
    getSteps: () => [],
  },
  {
    name: 'auth-create-shop',
    route: 'CreateShop',
    roles: ['signedOut'],
    getSteps: ({auth}) => [auth.goToCreateShop],
  },
  {
    name: 'auth-join',
    route: 'JoinShop',
    roles: ['signedOut'],
    getSteps: ({staff}) => [staff.join.link],
  },
  {
    name: 'auth-reset-password',
    route: 'ResetPassword',
    roles: ['signedOut'],
    getSteps: ({staff}) => [staff.reset.link, staff.reset.sendEmail],
  },
];
