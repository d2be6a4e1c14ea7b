import type {DraftLine, OrderDraft} from '../../schemas/voiceOrder.js';
import type {CatalogueIndex} from './catalogue/catalogueIndex.js';
import {resolveCustomer} from './draft/draftCustomer.js';
import {buildDraftLines, listFlaggedFields} from './draft/draftLine.js';
import {scaleToInteger} from './draft/scaling.js';
import {readSpokenLine} from './draft/spokenLine.js';
import {resolveAmbiguousWords} from './parser/ambiguousWords.js';
import {assignAmountRoles} from './parser/amountRoles.js';
import {
  mergeMoneyAmounts,
  mergeTrailingFractions,
} from './parser/compoundAmounts.js';
import {applyCorrections, applyUnitCorrections} from './parser/corrections.js';
import {mergeNumberPairs} from './parser/numberPairs.js';
import {removeOtherNumbers} from './parser/otherNumbers.js';
import {resolvePaymentMethods} from './parser/payments.js';
import {resolveProductCodes} from './parser/productCodes.js';
import {expandRollMultiples, markRollLists} from './parser/rollLists.js';
import {scanTerms} from './parser/scanTerms.js';
import {splitLines} from './parser/splitLines.js';
import {hasRole, isAmount} from './parser/terms.js';
import type {Token} from './tokens.js';

const STAGES = [
  expandRollMultiples,
  resolveAmbiguousWords,
  applyUnitCorrections,
  mergeMoneyAmounts,
  mergeTrailingFractions,
  removeOtherNumbers,
  resolvePaymentMethods,
  markRollLists,
  mergeNumberPairs,
  assignAmountRoles,
  resolveProductCodes,
  applyCorrections,
];

/** Whether `line` holds enough fields to tell an order from a remark that contains a number or a fabric. */
function isOrderLine(line: DraftLine, hasCustomer: boolean): boolean {
  const hasProduct =
    line.productId !== null || line.productCandidates.length > 0;
  const hasQuantity = line.quantity !== null || line.rollCount !== null;
  const hasPrice = line.unitPrice !== null;
  return hasProduct
    ? hasCustomer || hasQuantity || hasPrice
    : hasQuantity &&
        line.unit !== null &&
        (hasCustomer || hasPrice || line.colour !== null);
}

/** Returns null when the sentence is not an order. `isSpoken` is true for the output of the speech decoder. */
export function parseOrder(
  tokens: Token[],
  catalogueIndex: CatalogueIndex,
  isSpoken = false,
): OrderDraft | null {
  const scannedTerms = scanTerms(tokens, {catalogueIndex, isSpoken});
  const terms = STAGES.reduce(
    (stageInput, runStage) => runStage(stageInput),
    scannedTerms,
  );
  const lineTerms = terms.filter(
    term => term.kind !== 'customer' && !hasRole(term, 'paid'),
  );
  const lines = buildDraftLines(splitLines(lineTerms).map(readSpokenLine), {
    minorUnitsPerMajor: catalogueIndex.minorUnitsPerMajor,
    isSpoken,
  });
  const hasCustomer = terms.some(term => term.kind === 'customer');
  const isReturn = scannedTerms.some(term => term.kind === 'returnMarker');
  if (isReturn || !lines.some(line => isOrderLine(line, hasCustomer))) {
    return null;
  }

  const {isDoubtful: isCustomerDoubtful, ...customerFields} =
    resolveCustomer(terms);
  const payments = terms
    .filter(isAmount)
    .filter(amount => amount.role === 'paid');
  const payment = payments.at(-1);
  const paidAmount = payment
    ? scaleToInteger(payment.value, catalogueIndex.minorUnitsPerMajor)
    : null;
  const mentionsPayment = scannedTerms.some(term => term.kind === 'paidMarker');
  return {
    ...customerFields,
    paidAmount,
    lines,
    doubtfulFields: listFlaggedFields({
      customerId: isCustomerDoubtful,
      paidAmount:
        (mentionsPayment && paidAmount === null) ||
        payments.length > 1 ||
        payment?.isDoubtful === true,
    }),
  };
}
