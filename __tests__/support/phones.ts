// Headless phones on the test run's real server.
import {randomUUID} from 'node:crypto';
import {invitePhone, signInPhone, signUpPhone} from '../../dev/headlessPhone';

export const {TEST_SERVER_URL, TEST_DATABASE_URL} = process.env;

export function createAccount(name = 'Mei') {
  return {
    login: `${randomUUID()}@example.com`,
    password: 'correct horse',
    name,
  };
}

/** Signs up a new shop, and returns its owner's phone. */
export function createOwnerPhone(shop = {}) {
  return signUpPhone(TEST_SERVER_URL, createAccount(), {
    name: 'Test Fabrics',
    currency: 'CNY',
    timeZone: 'Asia/Shanghai',
    ...shop,
  });
}

/** Syncs `phone`, and signs its user in on another one. */
export async function createSecondPhone(phone, options?) {
  await phone.syncChanges();
  return signInPhone(TEST_SERVER_URL, phone.account, options);
}

/** Syncs `owner`, and returns the phone of a new member with `role`. */
export async function createStaffPhone(owner, role) {
  await owner.syncChanges();
  return invitePhone(owner, role, createAccount('Jun'));
}
