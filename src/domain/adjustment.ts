import type {AdjustmentType} from './enums';

export const DIRECTIONS = ['out', 'in'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const DIRECTION_BY_TYPE = {
  damage: 'out',
  loss: 'out',
  sample: 'out',
  transferOut: 'out',
  surplus: 'in',
  transferIn: 'in',
  returnToStock: 'in',
} as const;

/** Only a correction takes its direction from the line. */
export function getLineDirection(
  type: AdjustmentType,
  {direction = 'out'}: {direction?: Direction},
): Direction {
  return type === 'correction' ? direction : DIRECTION_BY_TYPE[type];
}
