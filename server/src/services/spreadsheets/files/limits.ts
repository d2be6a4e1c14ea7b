import {ApiError} from '../../../errors.js';

/** The header must be among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

const LIMITS = {
  tooManyRows: {limit: 100_000, unit: 'rows'},
  tooManyColumns: {limit: 256, unit: 'columns'},
  tooManyCells: {limit: 5_000_000, unit: 'cells'},
  tooMuchText: {limit: 25_000_000, unit: 'characters'},
  unpackedTooLarge: {limit: 200 * 1024 * 1024, unit: 'unpacked bytes'},
};

/** Throws `limitExceeded` when `count` is above the limit that `reason` names. */
export function enforceLimit(reason: keyof typeof LIMITS, count: number): void {
  const {limit, unit} = LIMITS[reason];
  if (count > limit) {
    throw new ApiError(
      'limitExceeded',
      `file exceeds the limit of ${limit} ${unit}`,
      {reason, limit},
    );
  }
}
