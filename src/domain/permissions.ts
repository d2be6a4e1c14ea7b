import type {Role} from './enums';

/** Decides which tabs, fields and actions a role sees. The server enforces the same table. */
const ROLES_BY_PERMISSION = {
  manageShop: ['owner'],
  manageProducts: ['owner'],
  manageCredit: ['owner'],
  manageFinance: ['owner'],
  managePurchases: ['owner'],
  viewCost: ['owner'],
  voidDocuments: ['owner'],
  sell: ['owner', 'sales'],
  manageStock: ['owner', 'plant'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const roles: Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}
