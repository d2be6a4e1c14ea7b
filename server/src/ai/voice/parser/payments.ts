import {type Term, hasKind, isAmount} from './terms.js';

/** Whether a price is stated before the amount at `amountIndex`. */
export function hasEarlierPrice(terms: Term[], amountIndex: number): boolean {
  return terms
    .slice(0, amountIndex)
    .some(
      (term, index) =>
        isAmount(term) &&
        (hasKind(terms[index - 1], 'priceMarker') ||
          hasKind(terms[index + 1], 'currency', 'per')),
    );
}

/** "Cash" marks a payment in "at 22, 500 cash", and means nothing for the draft in "at 22 cash". */
export function resolvePaymentMethods(terms: Term[]): Term[] {
  return terms.flatMap((term, index): Term[] => {
    if (term.kind !== 'paymentMethod') {
      return [term];
    }
    const previousIndex =
      index - (hasKind(terms[index - 1], 'currency') ? 2 : 1);
    const marksPayment = [previousIndex, index + 1].some(
      amountIndex =>
        isAmount(terms[amountIndex]) && hasEarlierPrice(terms, amountIndex),
    );
    return marksPayment ? [{kind: 'paidMarker'}] : [];
  });
}
