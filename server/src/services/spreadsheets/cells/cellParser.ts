import type {DecimalMark, RowError} from '../../../schemas/importPreview.js';
import type {Unit} from './vocabulary.js';

/** Returned, not thrown: a file can have a million invalid cells, and stack traces are slow. */
export class InvalidCell {
  constructor(readonly code: RowError['code']) {}
}

export interface CellContext {
  minorDigits: number;
  /** Null when neither the request nor the file's other numbers determine it. */
  decimalMark: DecimalMark | null;
  /** The unit that the column's header names, such as `inch` in `Width (inch)`, or an empty string. */
  headerUnit: string;
  productUnit: Unit | undefined;
}

/** Returns the field's value, undefined for a cell that stands for a blank, or an `InvalidCell`. */
export type CellParser<Value = unknown> = (
  cell: string | number,
  context: CellContext,
) => Value | InvalidCell | undefined;
