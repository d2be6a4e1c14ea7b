import {
  MAX_CANDIDATE_COUNT,
  type OrderDraft,
} from '../../../schemas/voiceOrder.js';
import {type CustomerTerm, type Term, hasKind} from '../parser/terms.js';

type CustomerResolution = Pick<
  OrderDraft,
  'customerId' | 'customerCandidates'
> & {isDoubtful: boolean};

/** Whether an unknown word beside `term` may belong to the same name. */
function mayContinueName(term: CustomerTerm, terms: Term[]): boolean {
  const index = terms.indexOf(term);
  return (
    !term.hasTitle &&
    (hasKind(terms[index - 1], 'unknown') ||
      hasKind(terms[index + 1], 'unknown'))
  );
}

/** Fills the customer only when exactly one matches. */
export function resolveCustomer(terms: Term[]): CustomerResolution {
  const customerTerms = terms.filter(term => term.kind === 'customer');
  const bestRank = Math.min(...customerTerms.map(term => term.match.rank));
  const bestTerms = customerTerms.filter(term => term.match.rank === bestRank);
  const matches = [...new Set(bestTerms.flatMap(term => term.match.values))];
  const candidates = [
    ...new Set([
      ...matches,
      ...customerTerms.flatMap(({match}) => [
        ...match.values,
        ...match.alternatives,
      ]),
    ]),
  ];
  const extendedTerms = bestTerms.filter(term => mayContinueName(term, terms));
  // "John Smith" shares a word with the customer "Mary Smith", but is another person.
  const isPartOfUnknownName = extendedTerms.some(term => term.match.isPartial);
  const customer =
    matches.length === 1 && !isPartOfUnknownName ? matches[0] : undefined;
  const needsChoice = candidates.length > (customer ? 1 : 0);
  return {
    customerId: customer?.id ?? null,
    customerCandidates: needsChoice
      ? candidates.slice(0, MAX_CANDIDATE_COUNT)
      : [],
    isDoubtful:
      needsChoice ||
      extendedTerms.length > 0 ||
      bestTerms.some(term => term.isDoubtful),
  };
}
