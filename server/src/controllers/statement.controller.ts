import {readFile} from 'node:fs/promises';
import * as v from 'valibot';
import {ApiError} from '../errors.js';
import {
  type Route,
  type RouteInput,
  definePublicRoute,
  defineRoute,
} from '../routing/route.js';
import {idSchema} from '../schemas/primitives.js';
import {
  MAX_ANSWER_BYTES,
  MAX_SIGN_REQUEST_BYTES,
  answerSchema,
  signatureLinkSchema,
  statementContentSchema,
} from '../schemas/statement.js';
import {type RateLimit, consumeRateLimit} from '../services/rateLimit.js';
import {
  type Link,
  type Outcome,
  answerLink,
  resolveLink,
} from '../services/statements/signatureLink.service.js';
import {
  PAGE_ASSET_PATHS,
  renderSignaturePage,
} from '../services/statements/signaturePage.js';
import {
  requestSignature,
  withdrawSignRequest,
} from '../services/statements/signRequest.service.js';

type PageInput = RouteInput<{token: string}, unknown, unknown>;

const VIEW_LIMIT = {name: 'statementView', maxCount: 120, windowSeconds: 300};
const ANSWER_LIMIT = {
  name: 'statementAnswer',
  maxCount: 30,
  windowSeconds: 300,
};

const PAGE_POLICY =
  "default-src 'none'; script-src 'self'; style-src 'self'; img-src data:; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

const STATUS_BY_OUTCOME: Record<Outcome, number> = {
  requested: 200,
  signed: 200,
  disputed: 200,
  unknown: 404,
  alreadyAnswered: 409,
  expired: 410,
  revoked: 410,
  blankName: 422,
  blankSignature: 422,
  blankComment: 422,
  rateLimited: 429,
};

const statementParamsSchema = v.object({id: idSchema});
const tokenParamsSchema = v.object({token: v.string()});

async function sendPage(
  {context, request, response}: PageInput,
  outcome: Outcome,
  link?: Link,
): Promise<void> {
  const browserLanguage =
    request.acceptsLanguages('en', 'zh') === 'zh' ? 'zh' : 'en';
  const page = await renderSignaturePage(
    context.database,
    link?.language ?? browserLanguage,
    outcome,
    link?.statement,
  );
  response
    .status(STATUS_BY_OUTCOME[outcome])
    .set('Content-Security-Policy', PAGE_POLICY)
    .send(page);
}

/** Counts the request against `limit`. Past the limit, sends the page that says so and returns false. */
async function admitRequest(
  input: PageInput,
  limit: RateLimit,
): Promise<boolean> {
  try {
    await consumeRateLimit(input.context.database, limit, input.ipAddress);
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    input.response.set('Retry-After', String(error.details?.retryAfterSeconds));
    await sendPage(input, 'rateLimited');
    return false;
  }
}

export const statementRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/statements/:id/sign-request',
    operationId: 'requestSignature',
    summary: 'Freezes a statement, and replaces its signature link',
    roles: ['owner', 'sales'],
    params: statementParamsSchema,
    body: statementContentSchema,
    maxBodyBytes: MAX_SIGN_REQUEST_BYTES,
    response: signatureLinkSchema,
    handle: ({context, session, params, body}) =>
      requestSignature(context, session, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/statements/:id/sign-request',
    operationId: 'withdrawSignRequest',
    summary: 'Revokes the link of an unsigned statement, and unfreezes it',
    roles: ['owner', 'sales'],
    params: statementParamsSchema,
    handle: ({context, session, params}) =>
      withdrawSignRequest(context, session, params.id),
  }),
  definePublicRoute({
    method: 'get',
    path: '/s/:token',
    operationId: 'getSignaturePage',
    summary: 'Shows a statement to the holder of its link',
    params: tokenParamsSchema,
    responseContentTypes: ['text/html'],
    async handle(input) {
      if (await admitRequest(input, VIEW_LIMIT)) {
        const link = await resolveLink(
          input.context.database,
          input.params.token,
        );
        await sendPage(input, link.state, link);
      }
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/s/:token/sign',
    operationId: 'answerStatement',
    summary: 'Signs or disputes a statement, and returns the resulting page',
    params: tokenParamsSchema,
    body: answerSchema,
    maxBodyBytes: MAX_ANSWER_BYTES,
    responseContentTypes: ['text/html'],
    async handle(input) {
      const {context, params, body} = input;
      if (await admitRequest(input, ANSWER_LIMIT)) {
        const outcome = await answerLink(context, params.token, body);
        await sendPage(
          input,
          outcome,
          await resolveLink(context.database, params.token),
        );
      }
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/s/assets/:name',
    operationId: 'getSignaturePageAsset',
    summary: 'Returns a script or the style sheet of the signature page',
    params: v.object({name: v.string()}),
    responseContentTypes: ['text/css', 'text/javascript'],
    async handle({params: {name}, response}) {
      const assetPath = PAGE_ASSET_PATHS.get(name);
      if (!assetPath) {
        throw new ApiError('notFound', 'no asset has this name');
      }
      response.type(name).send(await readFile(assetPath, 'utf8'));
    },
  }),
];
