// Schemas for form fields. Every message is an error code, which the field translates.
import * as v from 'valibot';
import {formatDecimal, parseDecimal} from './decimal';

type Sign = 'positive' | 'nonNegative' | 'signed';

// The lengths are the server's limits.
export const textSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(200, 'tooLong'),
);
export const requiredTextSchema = v.pipe(textSchema, v.nonEmpty('required'));
export const noteSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(2000, 'tooLong'),
);

/** Parses typed text into an integer with `scale` decimal digits. Blank text is null. */
export function createOptionalDecimalSchema(
  scale: number,
  sign: Sign,
): v.GenericSchema<string, number | null> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text => text === '' || parseDecimal(text, scale) !== null,
      ({input}) =>
        /^\d{0,9}\.\d+$/.test(input) ? 'tooManyDecimals' : 'notANumber',
    ),
    v.transform(text => parseDecimal(text, scale)),
    v.check(
      value => value === null || sign !== 'positive' || value > 0,
      'mustBePositive',
    ),
    v.check(
      value => value === null || sign === 'signed' || value >= 0,
      'mustNotBeNegative',
    ),
  );
}

/** Like `createOptionalDecimalSchema`, but blank text is `blankValue`, or an error without one. */
export function createDecimalSchema(
  scale: number,
  sign: Sign,
  blankValue?: number,
): v.GenericSchema<string, number> {
  return v.pipe(
    createOptionalDecimalSchema(scale, sign),
    v.transform(value => value ?? blankValue),
    v.number('required'),
  );
}

export const dayCountSchema = v.pipe(
  createDecimalSchema(0, 'nonNegative'),
  v.maxValue(3650, 'numberTooLarge'),
);

/** The inverse of the decimal schemas: the text with which a field shows `value`. */
export function formatFieldValue(
  value: number | null | undefined,
  scale: number,
  minFractionDigits = 0,
): string {
  return value === null || value === undefined
    ? ''
    : formatDecimal(value, scale, {minFractionDigits});
}
