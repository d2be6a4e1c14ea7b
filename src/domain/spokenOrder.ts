import type {ApiResponse} from '../../models';
import type {OrderPrefill} from './orderPrefill';

/** What the server understood of a sentence. An unknown value is null. */
export type SpokenOrder = NonNullable<ApiResponse<'draftVoiceOrder'>['draft']>;

/** Whether the user must still choose among customers, or name the product of a line. */
export function needsChoice({
  customerId,
  customerCandidates,
  lines,
}: SpokenOrder): boolean {
  return (
    (customerId === null && customerCandidates.length > 0) ||
    lines.some(line => line.productId === null)
  );
}

export function convertSpokenOrder({
  customerId,
  paidAmount,
  lines,
  doubtfulFields,
}: SpokenOrder): OrderPrefill {
  return {
    // In a prefill, null would be a walk-in customer.
    customerId: customerId ?? undefined,
    paidAmount: paidAmount ?? undefined,
    doubtfulFields,
    lines: lines.flatMap(({productId, rolls, ...line}) =>
      productId === null
        ? []
        : {
            ...line,
            productId,
            rolls: rolls.map(quantity => ({rollId: null, quantity})),
            rollCount: rolls.length > 0 ? null : line.rollCount,
          },
    ),
  };
}
