import type {Money} from './numbers';

export interface AllocatableBill {
  /** Null for a debt that no bill explains. */
  billId: string | null;
  openAmount: Money;
}

export interface CreditAllocation<Bill> {
  shares: {bill: Bill; amount: Money}[];
  /** The part of the credit that no bill takes. */
  advance: Money;
  /** What stays open on the last bill of `shares`. */
  remainder: Money;
}

/** Applies `amount` to the bill `firstBillId`, then to the other `bills` in their order. */
export function allocateCredit<Bill extends AllocatableBill>(
  bills: readonly Bill[],
  amount: Money,
  firstBillId?: string | null,
): CreditAllocation<Bill> {
  const isFirst = ({billId}: Bill): boolean =>
    billId !== null && billId === firstBillId;
  const orderedBills = [
    ...bills.filter(isFirst),
    ...bills.filter(bill => !isFirst(bill)),
  ];
  const allocation: CreditAllocation<Bill> = {
    shares: [],
    advance: amount,
    remainder: 0,
  };
  for (const bill of orderedBills) {
    const share = Math.min(bill.openAmount, allocation.advance);
    if (share > 0) {
      allocation.shares.push({bill, amount: share});
      allocation.advance -= share;
      allocation.remainder = bill.openAmount - share;
    }
  }
  return allocation;
}
