import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Runs the command `name` as a child process, on the database of `server`. */
export function runServerCommand(
  server,
  name,
  commandArguments = [],
  environment = {},
) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `src/commands/${name}.ts`, ...commandArguments],
    {
      env: {
        ...process.env,
        DATABASE_URL: server.context.config.DATABASE_URL,
        ...environment,
      },
    },
  );
}
