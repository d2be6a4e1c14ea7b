import {expect, it} from 'vitest';
import {loadConfig} from '../src/config.js';

it('has no default JWT_SECRET', () => {
  expect(() =>
    loadConfig({
      DATABASE_URL: 'postgres://localhost/weftbook',
      PUBLIC_URL: 'https://example.com',
    }),
  ).toThrow('JWT_SECRET is required');
});
