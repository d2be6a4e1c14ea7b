import {
  type BaseQueryFn,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
  createApi,
  fakeBaseQuery,
} from '@reduxjs/toolkit/query/react';
import type {ErrorDescription} from '../domain/errors';
import type {Command, Page, Query} from '../services/context';
import {type EndpointResult, runEndpoint} from './endpointResult';

interface QueryMeta {
  readTables?: string[];
}

export interface ItemPage<Item> {
  items: Item[];
  hasMore: boolean;
}

type BaseQuery = BaseQueryFn<
  void,
  unknown,
  ErrorDescription,
  object,
  QueryMeta
>;
type Builder = EndpointBuilder<BaseQuery, 'table', 'local'>;

const PAGE_SIZE = 30;
const baseQuery: BaseQuery = fakeBaseQuery<ErrorDescription>();

/** The endpoints over the phone's database. A query on screen runs again when a table that it read is written. */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery,
  tagTypes: ['table'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export function buildTableTags(
  tableNames: string[] = [],
): {type: 'table'; id: string}[] {
  return tableNames.map(id => ({type: 'table', id}));
}

async function runQueryEndpoint<Input, Result>(
  api: {extra: unknown},
  query: Query<Input, Result>,
  input: Input,
): Promise<EndpointResult<Result> & {meta: QueryMeta}> {
  const meta: QueryMeta = {};
  const result = await runEndpoint(api, runtime =>
    runtime.getWorkspace().runQuery(query, input, readTables => {
      meta.readTables = readTables;
    }),
  );
  return {...result, meta};
}

export function defineQuery<Result, Input = void>(
  build: Builder,
  query: Query<Input, Result>,
): QueryDefinition<NoInfer<Input>, BaseQuery, 'table', Result, 'local'> {
  return build.query<Result, Input>({
    queryFn: (input, api) => runQueryEndpoint(api, query, input),
    providesTags: (_result, _error, _input, meta) =>
      buildTableTags(meta?.readTables),
  });
}

/** Defines the endpoint of a `PagedList`. Its argument is the input of `query` without `limit` and `offset`. */
export function definePagedQuery<Item, Input extends Page>(
  build: Builder,
  query: Query<Input, Item[]>,
): InfiniteQueryDefinition<
  Omit<Input, keyof Page>,
  number,
  BaseQuery,
  'table',
  ItemPage<Item>,
  'local'
> {
  const queryPage: Query<Input, ItemPage<Item>> = async (context, input) => {
    const items = await query(context, input);
    return {
      items: items.slice(0, PAGE_SIZE),
      hasMore: items.length > PAGE_SIZE,
    };
  };
  return build.infiniteQuery<ItemPage<Item>, Omit<Input, keyof Page>, number>({
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (lastPage, _pages, lastOffset) =>
        lastPage.hasMore ? lastOffset + PAGE_SIZE : undefined,
    },
    queryFn: ({queryArg, pageParam}, api) =>
      runQueryEndpoint(api, queryPage, {
        ...queryArg,
        limit: PAGE_SIZE + 1,
        offset: pageParam,
      } as Input),
    providesTags: (_result, _error, _input, meta) =>
      buildTableTags(meta?.readTables),
  });
}

export function defineCommand<Result, Input = void>(
  build: Builder,
  command: Command<Input, Result>,
): MutationDefinition<NoInfer<Input>, BaseQuery, 'table', Result, 'local'> {
  return build.mutation<Result, Input>({
    queryFn: (input, api) =>
      runEndpoint(api, runtime =>
        runtime.getWorkspace().runCommand(command, input),
      ),
  });
}
