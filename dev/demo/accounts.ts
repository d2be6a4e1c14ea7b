import type {Role} from '../../src/domain/enums';
import type {Account} from '../headlessPhone';

const password = 'weftbook-demo';

export const DEMO_ACCOUNTS: Record<Role, Account> = {
  owner: {login: 'owner@example.com', password, name: 'Mei'},
  sales: {login: 'sales@example.com', password, name: 'Jun'},
  plant: {login: 'plant@example.com', password, name: 'Old Zhou'},
};
