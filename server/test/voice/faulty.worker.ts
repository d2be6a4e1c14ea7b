import {threadId} from 'node:worker_threads';

/** A worker for the pool's tests, which fails in the requested way or returns its thread's id. */
export default function runCommand(command) {
  if (command === 'stall') {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  if (command === 'exit') {
    process.exit(1);
  }
  if (command === 'throwUncaught') {
    return new Promise(() =>
      setImmediate(() => {
        throw new Error('uncaught error');
      }),
    );
  }
  return threadId;
}
