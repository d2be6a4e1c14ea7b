import {parseDecimal} from '../utils/decimal';
import {QUANTITY_SCALE} from '../utils/scales';
import type {Quantity} from './numbers';

/** One entry of a roll list. `rollId` is null for a roll that stock does not track. */
export interface LineRoll {
  rollId: string | null;
  quantity: Quantity;
}

export const MAX_ROLLS_PER_LINE = 500;

export interface ParsedRollList {
  quantities: Quantity[];
  /** The first entry that is not a positive quantity, is ambiguous, or exceeds `MAX_ROLLS_PER_LINE`. */
  invalidEntry: string | null;
}

/** Splits at commas, except in "24,5", where one comma between bare digits could be a decimal mark. */
function splitAtCommas(word: string): string[] {
  return /^\d+,\d+$/.test(word) ? [word] : word.split(',');
}

/** Parses quantities separated by spaces, `+` or commas. `25*4` is four rolls of 25. */
export function parseRollList(text: string): ParsedRollList {
  const entries = text
    .replace(/[，、；]/g, ' ')
    .normalize('NFKC')
    .replace(/\s*[*x×]\s*/gi, '*')
    .split(/[\s+;]+/)
    .flatMap(splitAtCommas)
    .filter(Boolean);
  const quantities: Quantity[] = [];
  for (const entry of entries) {
    const [, quantityText = '', countText = '1'] =
      /^([\d.。]+)(?:\*(\d+))?$/.exec(entry) ?? [];
    const quantity = parseDecimal(quantityText, QUANTITY_SCALE);
    const rollCount = Number(countText);
    if (
      !quantity ||
      rollCount === 0 ||
      quantities.length + rollCount > MAX_ROLLS_PER_LINE
    ) {
      return {quantities, invalidEntry: entry};
    }
    quantities.push(...Array<Quantity>(rollCount).fill(quantity));
  }
  return {quantities, invalidEntry: null};
}
