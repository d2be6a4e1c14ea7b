import {type Term, hasKind, hasRole, isAmount} from './terms.js';

function isColourOrProduct(term: Term | undefined): boolean {
  return hasKind(term, 'colour', 'product');
}

function isQuantityTerm(term: Term | undefined): boolean {
  return hasRole(term, null, 'quantity', 'rollCount', 'rollQuantity');
}

/** Whether `term` names the line's product a second time, as "twill" does in "8012 twill". */
function repeatsProduct(line: Term[], term: Term): boolean {
  const previousTerm = line.findLast(other =>
    hasKind(other, 'product', 'amount', 'conjunction'),
  );
  return (
    term.kind === 'product' &&
    previousTerm?.kind === 'product' &&
    term.match.values.some(product =>
      previousTerm.match.values.includes(product),
    )
  );
}

function startsNewLine(
  line: Term[],
  term: Term,
  nextTerm: Term | undefined,
): boolean {
  const hasProduct = line.some(other => other.kind === 'product');
  const hasQuantity = line.some(isQuantityTerm);
  const isComplete = hasQuantity && line.some(isColourOrProduct);
  const followsConjunction = hasKind(line.at(-1), 'conjunction');
  if (term.kind === 'product') {
    return hasProduct
      ? !repeatsProduct(line, term)
      : isComplete && followsConjunction;
  }
  if (term.kind === 'colour') {
    return (
      line.some(other => other.kind === 'colour') ||
      (isComplete &&
        (followsConjunction || (hasProduct && hasKind(nextTerm, 'product'))))
    );
  }
  if (!isAmount(term) || !hasRole(term, null, 'quantity', 'rollCount')) {
    return false;
  }
  if (term.role !== null && line.some(other => hasRole(other, term.role))) {
    return true;
  }
  const startsWithQuantity =
    line.findIndex(isQuantityTerm) < line.findLastIndex(isColourOrProduct);
  const hasPrice = line.some(other => hasRole(other, 'price'));
  return (
    isComplete &&
    isColourOrProduct(nextTerm) &&
    (startsWithQuantity || hasPrice || followsConjunction)
  );
}

/** Groups terms by order line. A line ends where one of its fields would be stated a second time. */
export function splitLines(terms: Term[]): Term[][] {
  const groups: Term[][] = [];
  for (const [index, term] of terms.entries()) {
    const group = groups.at(-1);
    if (group && !startsNewLine(group, term, terms[index + 1])) {
      group.push(term);
    } else {
      groups.push([term]);
    }
  }
  return mergeRollGroups(groups).filter(line =>
    line.some(term => hasKind(term, 'amount', 'product', 'colour')),
  );
}

/** A group of numbers alone continues the roll list of the previous line: "25.3 kg, 24.8 kg". */
function mergeRollGroups(groups: Term[][]): Term[][] {
  const lines: Term[][] = [];
  for (const group of groups) {
    const line = lines.at(-1);
    if (
      line &&
      !group.some(term => hasKind(term, 'colour', 'product', 'unknown'))
    ) {
      line.push(...group);
    } else {
      lines.push(group);
    }
  }
  return lines;
}
