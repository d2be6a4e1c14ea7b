import {Piscina} from 'piscina';
import {ApiError} from './errors.js';

export interface WorkerDefinition {
  /** A module whose default export is the task function. */
  moduleUrl: URL;
  /** Covers the time in the queue. A thread that exceeds it is terminated and replaced. */
  timeoutMs: number;
  maxThreads: number;
  maxQueueLength: number;
}

const IDLE_TIMEOUT_MS = 10 * 60_000;

/** Runs CPU-bound tasks off the event loop, in one bounded pool per definition. A pool starts on first use and stops when idle. */
export class WorkerPools {
  private readonly pools = new Map<WorkerDefinition, Piscina>();
  private readonly idleTimers = new Map<WorkerDefinition, NodeJS.Timeout>();

  constructor(private readonly onWorkerError: (error: Error) => void) {}

  async runTask<Input, Output>(
    definition: WorkerDefinition,
    input: Input,
  ): Promise<Output> {
    const pool = this.getPool(definition);
    this.restartIdleTimer(definition);
    if (pool.queueSize >= definition.maxQueueLength) {
      throw new ApiError(
        'rateLimited',
        `worker queue is at its limit of ${definition.maxQueueLength} tasks`,
      );
    }
    const signal = AbortSignal.timeout(definition.timeoutMs);
    try {
      return await pool.run(input, {signal});
    } catch (error) {
      throw signal.aborted
        ? new ApiError('timeout', `task exceeded ${definition.timeoutMs} ms`)
        : error;
    }
  }

  async close(): Promise<void> {
    await Promise.all(
      [...this.pools.keys()].map(definition => this.closePool(definition)),
    );
  }

  private async closePool(definition: WorkerDefinition): Promise<void> {
    const pool = this.pools.get(definition);
    this.pools.delete(definition);
    clearTimeout(this.idleTimers.get(definition));
    await pool?.destroy();
  }

  private restartIdleTimer(definition: WorkerDefinition): void {
    clearTimeout(this.idleTimers.get(definition));
    const timer = setTimeout(
      () => this.closePool(definition).catch(this.onWorkerError),
      IDLE_TIMEOUT_MS,
    );
    this.idleTimers.set(definition, timer);
  }

  private getPool(definition: WorkerDefinition): Piscina {
    let pool = this.pools.get(definition);
    if (!pool) {
      pool = new Piscina({
        filename: definition.moduleUrl.href,
        // With 0, nothing would replace a terminated thread for the tasks that are already queued.
        minThreads: 1,
        maxThreads: definition.maxThreads,
        idleTimeout: IDLE_TIMEOUT_MS,
      });
      pool.on('error', this.onWorkerError);
      this.pools.set(definition, pool);
    }
    return pool;
  }
}
