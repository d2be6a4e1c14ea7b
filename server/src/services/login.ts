import {parsePhoneNumberFromString} from 'libphonenumber-js';
import * as v from 'valibot';

export interface NormalizedLogin {
  /** A lower-case e-mail address, an E.164 number, or the digits of a number typed without a country code. */
  login: string;
  /** A phone number without its country code and trunk prefix. Null for an e-mail address. */
  nationalNumber: string | null;
}

const emailSchema = v.pipe(v.string(), v.rfcEmail());

/** Removes differences of spacing, letter case and character width. Returns null when `input` is not a login. */
export function normalizeLogin(input: string): NormalizedLogin | null {
  const compactInput = input
    .normalize('NFKC')
    .replace(/[\s\p{Format}]/gu, '')
    .toLowerCase();
  if (v.safeParse(emailSchema, compactInput).success) {
    return {login: compactInput, nationalNumber: null};
  }
  const number = compactInput
    .replace(/[().\p{Dash}]/gu, '')
    .replace(/^00/, '+');
  if (!/^\+?\d{6,16}$/.test(number)) {
    return null;
  }
  if (!number.startsWith('+')) {
    return {login: number, nationalNumber: number.replace(/^0/, '')};
  }
  const phoneNumber = parsePhoneNumberFromString(number);
  return phoneNumber
    ? {login: phoneNumber.number, nationalNumber: phoneNumber.nationalNumber}
    : null;
}
