import {
  type BaseQueryFn,
  type EndpointBuilder,
  type MutationDefinition,
  type QueryDefinition,
  createApi,
  fakeBaseQuery,
} from '@reduxjs/toolkit/query/react';
import type {ErrorDescription} from '../domain/errors';
import {runEndpoint} from './endpointResult';
import type {Runtime} from './runtime';

type BaseQuery = BaseQueryFn<void, unknown, ErrorDescription>;
type Builder = EndpointBuilder<BaseQuery, 'server', 'server'>;
type ServerOperation<Input, Result> = (
  runtime: Runtime,
  input: Input,
) => Promise<Result>;

const baseQuery: BaseQuery = fakeBaseQuery<ErrorDescription>();

/** The endpoints that need a network. They are apart from `localApi`, because a pending request delays its API's refreshes. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: ['server'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export function defineServerQuery<Result, Input = void>(
  build: Builder,
  operation: ServerOperation<Input, Result>,
): QueryDefinition<NoInfer<Input>, BaseQuery, 'server', Result, 'server'> {
  return build.query<Result, Input>({
    queryFn: (input, api) =>
      runEndpoint(api, runtime => operation(runtime, input)),
    providesTags: ['server'],
  });
}

/** The server queries on screen run again after it. */
export function defineServerCommand<Result, Input = void>(
  build: Builder,
  operation: ServerOperation<Input, Result>,
): MutationDefinition<NoInfer<Input>, BaseQuery, 'server', Result, 'server'> {
  return build.mutation<Result, Input>({
    queryFn: (input, api) =>
      runEndpoint(api, runtime => operation(runtime, input)),
    invalidatesTags: ['server'],
  });
}
