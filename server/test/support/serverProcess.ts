import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {onTestFinished} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from '../../dev/database.js';
import {developmentEnvironment} from '../../dev/environment.js';
import {connectDatabase} from '../../src/database/connection.js';
import {waitUntil} from './waitUntil.js';

export const PROCESS_TEST_OPTIONS = {timeout: 180_000};

/** Creates an empty database that is dropped when the test ends. */
export async function createTestDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  const database = connectDatabase(databaseUrl);
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  return {databaseUrl, database};
}

/** Runs the production entry point as a child process until the test ends. */
export async function startServerProcess(databaseUrl, environment = {}) {
  const child = spawn(
    process.execPath,
    ['--import', './dev/registerTypeScript.js', 'src/main.ts'],
    {
      cwd: new URL('../..', import.meta.url),
      env: {
        ...process.env,
        ...developmentEnvironment,
        DATABASE_URL: databaseUrl,
        PORT: '0',
        LOG_LEVEL: 'debug',
        ...environment,
      },
    },
  );
  const exitCode = once(child, 'close').then(([code]) => code);
  const server = {
    url: '',
    output: '',
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Resolves to the exit code. */
    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      server.output += chunk;
    });
  }
  onTestFinished(() => server.kill('SIGKILL'));
  server.url = await waitUntil(() => {
    if (!server.isRunning()) {
      throw new Error(`server exited during startup: ${server.output}`);
    }
    return /"url":"(.+?)"/.exec(server.output)?.[1];
  });
  return server;
}
