import type {components, operations} from './api.generated';

type JsonContent<Message> = Message extends {
  content: {'application/json': infer Json};
}
  ? Json
  : undefined;

export type RequestBodyOf<Operation> = Operation extends {
  requestBody: infer Body;
}
  ? JsonContent<Body>
  : undefined;
export type ResponseBodyOf<Operation> = Operation extends {
  responses: {200: infer Response};
}
  ? JsonContent<Response>
  : void;

/** The JSON request body of a server operation, by its `operationId`. */
export type ApiRequest<Id extends keyof operations> = RequestBodyOf<
  operations[Id]
>;
/** The JSON response body of a server operation, by its `operationId`. */
export type ApiResponse<Id extends keyof operations> = ResponseBodyOf<
  operations[Id]
>;

export type ServerError = components['schemas']['ErrorBody'];
export type ServerErrorCode = ServerError['code'];
export type ServerRecords = components['schemas']['Records'];
export type Tokens = ApiResponse<'refreshSession'>;
export type Mutation = Extract<
  ApiRequest<'pushMutations'>['mutations'][number],
  {action: string}
>;
export type Change = Mutation['changes'][number];
