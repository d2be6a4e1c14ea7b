import {DEVELOPMENT_DATABASE_URL} from './database.js';

/** Defaults for the variables that production requires. */
export const developmentEnvironment = {
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  JWT_SECRET: 'development-secret-that-protects-nothing',
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
  HOST: '127.0.0.1',
};
