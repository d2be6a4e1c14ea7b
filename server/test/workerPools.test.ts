import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {WorkerPools} from '../src/workerPools.js';

const LONG_TIMEOUT_MS = 50_000;

let pools;
let definition;

beforeEach(() => {
  pools = new WorkerPools(vi.fn());
  definition = {
    moduleUrl: new URL('./voice/faulty.worker.js', import.meta.url),
    timeoutMs: LONG_TIMEOUT_MS,
    maxThreads: 1,
    maxQueueLength: 1,
  };
});

afterEach(() => pools.close());

function getThreadId() {
  return pools.runTask(definition, 'getThreadId');
}

/** Only the stalled task gets a short timeout, so that a slow thread start cannot fail a test. */
function startStalledTask() {
  definition.timeoutMs = 200;
  const task = pools.runTask(definition, 'stall');
  definition.timeoutMs = LONG_TIMEOUT_MS;
  return task;
}

it('reuses a thread', async () => {
  expect(await getThreadId()).toBe(await getThreadId());
});

it('stops a thread after ten idle minutes', async () => {
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  const firstThreadId = await getThreadId();

  vi.advanceTimersByTime(10 * 60_000);
  vi.useRealTimers();

  expect(await getThreadId()).toBeGreaterThan(firstThreadId);
});

it('reports a stalled task as a timeout', async () => {
  await expect(startStalledTask()).rejects.toMatchObject({code: 'timeout'});
});

it('runs the task behind a stalled one in a new thread', async () => {
  const firstThreadId = await getThreadId();

  const [, nextResult] = await Promise.allSettled([
    startStalledTask(),
    getThreadId(),
  ]);

  expect(nextResult.value).toBeGreaterThan(firstThreadId);
});

it.each(['exit', 'throwUncaught'])(
  'replaces a thread that crashes by %s',
  async command => {
    const firstThreadId = await getThreadId();
    await expect(pools.runTask(definition, command)).rejects.toThrow();

    expect(await getThreadId()).toBeGreaterThan(firstThreadId);
  },
);

it('runs the task behind a crashed one in a new thread', async () => {
  const firstThreadId = await getThreadId();

  const [, nextResult] = await Promise.allSettled([
    pools.runTask(definition, 'exit'),
    getThreadId(),
  ]);

  expect(nextResult.value).toBeGreaterThan(firstThreadId);
});

it('rejects a task when the queue is full', async () => {
  await getThreadId();

  const results = await Promise.allSettled([
    getThreadId(),
    getThreadId(),
    getThreadId(),
  ]);

  expect(results.map(result => result.reason?.code)).toEqual([
    undefined,
    undefined,
    'rateLimited',
  ]);
});
