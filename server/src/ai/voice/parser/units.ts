import type {Unit} from '../catalogue/catalogue.js';

/** One spoken unit is `factor` × `unit`. */
export interface SpokenUnit {
  unit: Unit;
  factor: number;
}

const METRES_PER_YARD = 0.9144;

/** "Pound" is also a currency. */
export const POUND: SpokenUnit = {unit: 'kg', factor: 0.45359237};

export const UNIT_WORDS: [SpokenUnit, string][] = [
  [{unit: 'm', factor: 1}, 'm|metre|metres|meter|meters|mtr|mtrs|mts|米|公尺'],
  [{unit: 'yd', factor: 1}, 'y|yd|yds|yard|yards|码|碼'],
  [
    {unit: 'kg', factor: 1},
    'kg|kgs|kilo|kilos|kilogram|kilograms|kilogramme|kilogrammes|公斤|千克',
  ],
  [{unit: 'm', factor: 1 / 3}, '尺'],
  [{unit: 'yd', factor: 1 / 3}, 'ft|foot|feet'],
  [{unit: 'kg', factor: 0.5}, 'jin|catty|catties|斤|市斤'],
  [{unit: 'kg', factor: 1000}, 'ton|tons|tonne|tonnes|吨'],
  [POUND, 'lb|lbs|pound|pounds|磅'],
  [
    {unit: 'pcs', factor: 1},
    'pc|pcs|piece|pieces|unit|units|个|個|件|只|粒|颗|根|套|片',
  ],
  [{unit: 'pcs', factor: 12}, 'dozen|打'],
];

/** Returns the number of `targetUnit` in one `sourceUnit`, or null when they measure different things. */
export function getConversionFactor(
  sourceUnit: Unit,
  targetUnit: Unit,
): number | null {
  if (sourceUnit === targetUnit) {
    return 1;
  }
  if (sourceUnit === 'yd' && targetUnit === 'm') {
    return METRES_PER_YARD;
  }
  return sourceUnit === 'm' && targetUnit === 'yd' ? 1 / METRES_PER_YARD : null;
}
