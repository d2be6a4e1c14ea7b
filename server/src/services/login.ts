import {parsePhoneNumberFromString} from 'libphonenumber-js';
import * as v from 'valibot';
import {ApiError} from '../errors.js';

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

export function parseLogin(input: string): NormalizedLogin {
  const login = normalizeLogin(input);
  if (!login) {
    throw new ApiError(
      'invalidLogin',
      'login must be a phone number or an e-mail address',
      {field: 'login'},
    );
  }
  return login;
}

/** Returns a key that is equal for a phone number with and without its country code. */
export function getLoginKey({login, nationalNumber}: NormalizedLogin): string {
  return nationalNumber ?? login;
}

/** Returns the `where` condition for the rows that can satisfy `isSameLogin`. */
export function buildLoginFilter({
  login,
  nationalNumber,
}: NormalizedLogin): Partial<NormalizedLogin> {
  return nationalNumber === null ? {login} : {nationalNumber};
}

/** Phone numbers also match by national number, unless both have a country code. */
export function isSameLogin(
  first: NormalizedLogin,
  second: NormalizedLogin,
): boolean {
  return first.login.startsWith('+') && second.login.startsWith('+')
    ? first.login === second.login
    : getLoginKey(first) === getLoginKey(second);
}
