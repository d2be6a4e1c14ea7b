import {useState} from 'react';
import {type Action, useAction} from './useAction';
import {useIsMounted} from './useIsMounted';

export interface RequestFailure {
  error: unknown;
  /** Sends the same input again. */
  retry(): void;
}

/** Runs `request`, and keeps its input after a failure. A result that arrives after the component has closed is dropped. */
export function useRetryableRequest<Input, Result>(
  request: (input: Input) => Promise<Result>,
  onResult: (result: Result, input: Input) => Promise<void>,
): Action<[Input]> & {failure: RequestFailure | undefined} {
  const [failure, setFailure] = useState<{error: unknown; input: Input}>();
  const isMounted = useIsMounted();

  const action = useAction(async (input: Input) => {
    setFailure(undefined);
    await request(input).then(
      result => (isMounted() ? onResult(result, input) : undefined),
      error => setFailure({error, input}),
    );
  });
  return {
    ...action,
    failure: failure && {
      error: failure.error,
      retry: () => action.run(failure.input),
    },
  };
}
