import {vi} from 'vitest';

const TIMEOUT_MS = 45_000;

/** Polls until `getValue` returns a truthy value, and returns it. */
export function waitUntil(getValue) {
  return vi.waitUntil(getValue, TIMEOUT_MS);
}
