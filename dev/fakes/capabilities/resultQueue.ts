/** Returns queued results in order, then the result of `createDefault`. */
export class ResultQueue<Result> {
  private readonly results: (Result | Error)[] = [];

  constructor(private readonly createDefault: () => Result) {}

  /** Queues the result of one call. An `Error` makes that call reject. */
  enqueue(result: Result | Error): void {
    this.results.push(result);
  }

  dequeue(): Result {
    const result = this.results.shift() ?? this.createDefault();
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }
}
