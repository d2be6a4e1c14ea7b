import type {SpokenLine} from './spokenLine.js';

/** Lists the other lines, the preceding ones first and the nearest of each side first. */
function listNeighbours(lines: SpokenLine[], index: number): SpokenLine[] {
  return [...lines.slice(0, index).reverse(), ...lines.slice(index + 1)];
}

/** A line that names only a colour takes its neighbour's product. An unknown word may be another product, so it blocks this. */
export function inheritProduct(
  line: SpokenLine,
  index: number,
  lines: SpokenLine[],
): SpokenLine {
  if (line.productTerms.length > 0 || line.hasUnknownWords) {
    return line;
  }
  const source = listNeighbours(lines, index).find(
    other => other.productTerms.length > 0,
  );
  return source ? {...line, productTerms: source.productTerms} : line;
}

function isSoldByPiece({productTerms}: SpokenLine): boolean {
  return productTerms[0]?.match.values[0]?.unit === 'pcs';
}

/** Copies a unit, price or quantity that was said once for several lines. */
export function inheritAmounts(
  line: SpokenLine,
  index: number,
  lines: SpokenLine[],
): SpokenLine {
  const followingLines = lines.slice(index + 1);
  const sameProductLines = listNeighbours(lines, index).filter(
    other => other.productTerms === line.productTerms,
  );
  const priceSource =
    [...followingLines, ...lines].find(
      other =>
        other.price?.isShared && isSoldByPiece(other) === isSoldByPiece(line),
    ) ?? sameProductLines.find(other => other.price);
  const quantitySource =
    line.quantities.length > 0 || line.rollCount
      ? line
      : [...followingLines, ...lines].find(
          other => (other.rollCount ?? other.quantities[0])?.isShared,
        );
  const unit =
    [line, ...sameProductLines]
      .flatMap(other => other.quantities)
      .find(amount => amount.unit)?.unit ?? null;
  return {
    ...line,
    price: line.price ?? priceSource?.price,
    rollCount: quantitySource?.rollCount,
    quantities: (quantitySource?.quantities ?? []).map(amount => ({
      ...amount,
      unit: amount.unit ?? unit,
    })),
  };
}
