import * as v from 'valibot';
import {isStorableText} from '../database/storableText.js';

/** Bounds every amount, so that sums of thousands of them stay exact in a double. */
const MAX_MAGNITUDE = 1e13;

function createIntegerSchema(
  minValue: number,
  maxValue = MAX_MAGNITUDE,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minValue),
    v.maxValue(maxValue),
  );
}

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(maxLength),
    v.check(isStorableText, 'must not contain NUL or a lone surrogate'),
  );
}

function isCalendarDate(value: string): boolean {
  return value >= '1900' && new Date(value).toJSON()?.slice(0, 10) === value;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

export const idSchema = v.pipe(
  v.string(),
  v.regex(
    /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    'must be a lower-case UUID',
  ),
);
export const textSchema = createTextSchema(200);
export const nameSchema = v.pipe(
  textSchema,
  v.regex(/\S/, 'must not be blank'),
);
export const noteSchema = createTextSchema(2000);
export const dateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isCalendarDate, 'must be a calendar date'),
);
export const currencySchema = v.pipe(
  v.string(),
  v.regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code'),
);
export const timeZoneSchema = v.pipe(
  textSchema,
  v.check(isTimeZone, 'must be an IANA time zone'),
);
export const mediaKeySchema = v.pipe(
  v.string(),
  v.regex(/^[\w-][\w.-]{0,119}$/, 'must be a media key'),
);

/** Epoch milliseconds. */
export const instantSchema = createIntegerSchema(0, 8.64e15);
/** Integer minor units. */
export const moneySchema = createIntegerSchema(-MAX_MAGNITUDE);
export const unsignedMoneySchema = createIntegerSchema(0);
/** Integer thousandths of a unit. */
export const quantitySchema = createIntegerSchema(-MAX_MAGNITUDE);
export const unsignedQuantitySchema = createIntegerSchema(0);
export const positiveQuantitySchema = createIntegerSchema(1);
/** Integer hundredths of a minor unit. */
export const unitPriceSchema = createIntegerSchema(0);
export const countSchema = createIntegerSchema(0, 1_000_000);
export const dayCountSchema = createIntegerSchema(0, 3650);
export const measurementSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(100_000),
);

/** `rollId` is null for a roll that stock does not track. */
export const rollListSchema = v.array(
  v.strictObject({
    rollId: v.nullable(idSchema),
    quantity: positiveQuantitySchema,
  }),
);
