import * as v from 'valibot';
import {
  LOSS_LIMIT_BASIS_POINTS,
  calculateGarmentUsage,
  calculateWeightPerMetre,
  calculateWovenWeight,
  calculateYarnUsage,
} from '../../domain/calculator';
import type {SalesMode, Unit} from '../../domain/enums';
import type {Quantity} from '../../domain/numbers';
import {PERCENT_SCALE, QUANTITY_SCALE} from '../../utils/scales';
import {createDecimalSchema} from '../../utils/validation';

export const BLANK_VALUES = {
  gsm: '',
  widthCm: '',
  length: '',
  fabricWeight: '',
  loss: '',
  usagePerPiece: '',
  pieceCount: '',
  waste: '',
};
export type CalculatorValues = typeof BLANK_VALUES;
export type CalculatorField = keyof CalculatorValues;

export interface CalculatorResult {
  /** What an order line can take. It is 0 for woven fabric without a length. */
  quantity: Quantity;
  unit: Unit;
  /** Only for woven fabric. */
  weightPerMetre?: number;
}

export interface Calculation {
  result: CalculatorResult | null;
  /** The error code of each field that is filled in wrongly. */
  errorCodes: Partial<Record<CalculatorField, string>>;
}

/** `maxValue` is in whole units. It keeps every intermediate product exact. */
function createMeasurementSchema(
  scale: number,
  maxValue: number,
  blankValue?: number,
): v.GenericSchema<string, number> {
  return v.pipe(
    createDecimalSchema(scale, 'positive', blankValue),
    v.maxValue(maxValue * 10 ** scale, 'numberTooLarge'),
  );
}

const lossSchema = v.pipe(
  createDecimalSchema(PERCENT_SCALE, 'nonNegative', 0),
  v.ltValue(LOSS_LIMIT_BASIS_POINTS, 'lossTooHigh'),
);

const SCHEMA_BY_MODE = {
  woven: v.pipe(
    v.object({
      gsm: createMeasurementSchema(QUANTITY_SCALE, 10_000),
      widthCm: createMeasurementSchema(QUANTITY_SCALE, 10_000),
      length: createMeasurementSchema(QUANTITY_SCALE, 10_000_000, 0),
    }),
    v.transform(({length, ...fabric}): CalculatorResult => ({
      quantity: calculateWovenWeight(fabric, length),
      unit: 'kg',
      weightPerMetre: calculateWeightPerMetre(fabric),
    })),
  ),
  knit: v.pipe(
    v.object({
      fabricWeight: createMeasurementSchema(QUANTITY_SCALE, 10_000_000),
      loss: lossSchema,
    }),
    v.transform(({fabricWeight, loss}): CalculatorResult => ({
      quantity: calculateYarnUsage(fabricWeight, loss),
      unit: 'kg',
    })),
  ),
  garment: v.pipe(
    v.object({
      usagePerPiece: createMeasurementSchema(QUANTITY_SCALE, 500),
      pieceCount: createMeasurementSchema(0, 10_000_000),
      waste: lossSchema,
    }),
    v.transform(({usagePerPiece, pieceCount, waste}): CalculatorResult => ({
      quantity: calculateGarmentUsage(usagePerPiece, pieceCount, waste),
      unit: 'm',
    })),
  ),
};

/** Calculates as the user types, so a field that is still blank is not an error. */
export function evaluateCalculation(
  mode: SalesMode,
  values: CalculatorValues,
): Calculation {
  const parsed = v.safeParse(SCHEMA_BY_MODE[mode], values, {
    abortPipeEarly: true,
  });
  return {
    result: parsed.success ? parsed.output : null,
    errorCodes: Object.fromEntries(
      (parsed.issues ?? [])
        .filter(issue => issue.message !== 'required')
        .map(issue => [v.getDotPath(issue), issue.message]),
    ),
  };
}
