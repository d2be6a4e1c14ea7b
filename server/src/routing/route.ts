import type {Request, Response} from 'express';
import type * as v from 'valibot';
import type {ServerContext} from '../context.js';
import type {Role} from '../schemas/enums.js';
import {parseInput} from '../schemas/parseInput.js';
import type {Session} from '../services/session.service.js';

type Schema<Output> = v.GenericSchema<unknown, Output>;

/** What mounts a route, validates its input and describes it in the OpenAPI document. */
export interface RouteContract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  /** Replaces the usual check of the access token. */
  authenticate?(context: ServerContext, accessToken: string): Promise<Session>;
  params?: Schema<Params>;
  query?: Schema<Query>;
  /** The JSON body. Make it optional on a route that also accepts a file. */
  body?: Schema<Body>;
  /** The content types of an accepted binary body. */
  fileContentTypes?: string[];
  maxBodyBytes?: number;
  /** The JSON response. */
  response?: Schema<Result>;
  /** The content types of a response that the handler sends itself. */
  responseContentTypes?: string[];
}

export interface UploadedFile {
  contentType: string;
  content: Buffer;
}

export interface RouteInput<Params, Query, Body> {
  context: ServerContext;
  params: Params;
  query: Query;
  body: Body;
  /** Null unless the request has a body with one of `fileContentTypes`. */
  file: UploadedFile | null;
  /** The client's address, as far as `TRUSTED_PROXY_COUNT` lets it be known. */
  ipAddress: string;
  request: Request;
  response: Response;
}

/** JSON text that is sent without being serialised again. */
export class SerializedJson {
  constructor(readonly text: string) {}
}

type Handler<Input, Result> = (
  input: Input,
) => Promise<NoInfer<Result> | SerializedJson>;

export interface Route extends RouteContract {
  /** Null for a route that needs no access token. */
  roles: readonly Role[] | null;
  execute(
    context: ServerContext,
    request: Request,
    response: Response,
  ): Promise<unknown>;
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteContract<Params, Query, Body, Result> & {
    handle: Handler<RouteInput<Params, Query, Body>, Result>;
  },
): Route {
  return {
    ...definition,
    roles: null,
    execute(context, request, response) {
      const contentType =
        definition.fileContentTypes && request.is(definition.fileContentTypes);
      const file = contentType ? {contentType, content: request.body} : null;
      return definition.handle({
        context,
        params: parseOptionalInput(definition.params, request.params),
        query: parseOptionalInput(definition.query, request.query),
        body: parseOptionalInput(
          definition.body,
          file ? undefined : request.body,
        ),
        file,
        ipAddress: request.ip ?? '',
        request,
        response,
      });
    },
  };
}

export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteContract<Params, Query, Body, Result> & {
    roles: readonly Role[];
    handle: Handler<
      RouteInput<Params, Query, Body> & {session: Session},
      Result
    >;
  },
): Route {
  const route = definePublicRoute<Params, Query, Body, Result>({
    ...definition,
    handle: input =>
      definition.handle({...input, session: input.response.locals.session}),
  });
  return {...route, roles: definition.roles};
}

function parseOptionalInput<Output>(
  schema: Schema<Output> | undefined,
  input: unknown,
): Output {
  return schema
    ? parseInput(schema, input, 'invalidRequest')
    : (undefined as Output);
}
