import {type ChildProcess, fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

export interface ServerProcess {
  url: string;
  databaseUrl: string;
  child: ChildProcess;
}

const SERVER_DIRECTORY = path.join(__dirname, '../server');

/** Runs an entry point of `server/dev/`, and resolves when it listens. */
export function forkServer(
  entryFile: string,
  parameters: string[] = [],
): Promise<ServerProcess> {
  const child = fork(path.join('dev', entryFile), parameters, {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', './dev/registerTypeScript.js'],
  });
  return new Promise((resolve, reject) => {
    child.once('message', (addresses: Omit<ServerProcess, 'child'>) =>
      resolve({...addresses, child}),
    );
    child.once('exit', exitCode =>
      reject(new Error(`${entryFile} exited with code ${exitCode}`)),
    );
  });
}

/** Starts the real server on a free port and a new database. */
export function startTemporaryServer(
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  return forkServer('temporaryServerProcess.ts', [JSON.stringify(environment)]);
}

/** Resolves when the server has dropped its database. */
export async function stopTemporaryServer({
  child,
}: ServerProcess): Promise<void> {
  child.disconnect();
  await once(child, 'exit');
}
