import {useEffect} from 'react';
import type {UnitPrice} from '../domain/numbers';
import type {Scales} from '../utils/scales';
import {formatFieldValue} from '../utils/validation';
import type {LineList} from './useLineList';

interface PricedLine {
  key: string;
  unitPrice: string;
  isPriceTyped: boolean;
}

/**
 * Keeps each price that the user has not typed at its suggestion, with one form update for all lines.
 * `suggestPrice` returns null for a product without a price, and undefined while the product loads.
 */
export function useSuggestedPrices<Line extends PricedLine>(
  {lines, updateLines}: Pick<LineList<Line>, 'lines' | 'updateLines'>,
  scales: Scales,
  suggestPrice: (line: Line) => UnitPrice | null | undefined,
): void {
  useEffect(() => {
    const updatesByKey = new Map<string, Partial<Line>>();
    for (const line of lines) {
      const price = line.isPriceTyped ? undefined : suggestPrice(line);
      const unitPrice = formatFieldValue(price, scales.unitPrice, scales.money);
      if (price !== undefined && unitPrice !== line.unitPrice) {
        updatesByKey.set(line.key, {unitPrice} as Partial<Line>);
      }
    }
    if (updatesByKey.size > 0) {
      updateLines(updatesByKey);
    }
  });
}
