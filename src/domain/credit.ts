import type {CreditRating, Role} from './enums';
import type {Money} from './numbers';
import {hasPermission} from './permissions';

/** Returns how far balance + total − paid now exceeds the limit, or 0. A null limit is unlimited. */
export function calculateCreditExcess(
  {balance, creditLimit}: {balance: Money; creditLimit: Money | null},
  {total, paidAmount}: {total: Money; paidAmount: Money},
): Money {
  return creditLimit === null
    ? 0
    : Math.max(0, balance + total - paidAmount - creditLimit);
}

export function isRestrictedRating(rating: CreditRating | undefined): boolean {
  return rating === 'D';
}

/** Whether a user with `role` needs the owner's approval to sell to a customer with `rating`. */
export function isApprovalRequired(
  role: Role,
  rating: CreditRating | undefined,
): boolean {
  return isRestrictedRating(rating) && !hasPermission(role, 'manageCredit');
}
