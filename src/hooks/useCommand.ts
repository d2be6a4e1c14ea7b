import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

type AppDispatch = ThunkDispatch<unknown, unknown, UnknownAction>;

interface CommandEndpoint<Input, Result> {
  initiate(
    input: Input,
    options: {track: boolean},
  ): (
    dispatch: AppDispatch,
    getState: () => unknown,
    extra: unknown,
  ) => {unwrap(): Promise<Result>};
}

/** Returns the function that runs `endpoint`. Unlike the trigger of a mutation hook, it rejects when the command fails. */
export function useCommand<Input, Result>(
  endpoint: CommandEndpoint<Input, Result>,
): (input: Input) => Promise<Result> {
  const dispatch = useDispatch<AppDispatch>();
  return useCallback(
    input => dispatch(endpoint.initiate(input, {track: false})).unwrap(),
    [dispatch, endpoint],
  );
}
