import {
  MAX_CANDIDATE_COUNT,
  type OrderDraft,
} from '../../../schemas/voiceOrder.js';
import {type Term, hasKind} from '../parser/terms.js';

type CustomerResolution = Pick<
  OrderDraft,
  'customerId' | 'customerCandidates'
> & {isDoubtful: boolean};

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
  // "John Smith" shares a word with the customer "Mary Smith", but is another person.
  const isPartOfUnknownName = bestTerms.some(
    term =>
      term.match.isPartial &&
      hasKind(terms[terms.indexOf(term) - 1], 'unknown'),
  );
  const customer =
    matches.length === 1 && !isPartOfUnknownName ? matches[0] : undefined;
  const needsChoice = candidates.length > (customer ? 1 : 0);
  return {
    customerId: customer?.id ?? null,
    customerCandidates: needsChoice
      ? candidates.slice(0, MAX_CANDIDATE_COUNT)
      : [],
    isDoubtful: needsChoice || bestTerms.some(term => term.isDoubtful),
  };
}
