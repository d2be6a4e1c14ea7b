import {type ErrorDescription, describeError} from '../domain/errors';
import type {Runtime} from './runtime';

export type EndpointResult<Result> = {data: Result} | {error: ErrorDescription};

/** Runs `operation` with the store's runtime, and returns its outcome in the form that RTK Query takes. */
export async function runEndpoint<Result>(
  {extra}: {extra: unknown},
  operation: (runtime: Runtime) => Promise<Result>,
): Promise<EndpointResult<Result>> {
  const runtime = extra as Runtime;
  try {
    // RTK Query refuses `undefined`, which a command without a result returns.
    return {data: ((await operation(runtime)) ?? null) as Result};
  } catch (error) {
    runtime.reportIfUnexpected(error);
    return {error: describeError(error)};
  }
}
