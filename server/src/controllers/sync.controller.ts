import {type Route, SerializedJson, defineRoute} from '../routing/route.js';
import {ROLES} from '../schemas/enums.js';
import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../schemas/sync.js';
import {pullRecords} from '../services/sync/pull.service.js';
import {pushMutations} from '../services/sync/push.service.js';

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/sync/push',
    operationId: 'pushMutations',
    summary: 'Applies mutations in order, each with its own result',
    roles: ROLES,
    body: pushRequestSchema,
    maxBodyBytes: MAX_PUSH_BYTES,
    response: pushResponseSchema,
    handle: ({context, session, body}) => pushMutations(context, session, body),
  }),
  defineRoute({
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullRecords',
    summary:
      "Returns the next page of changed records that the caller's role may see",
    roles: ROLES,
    query: pullQuerySchema,
    response: pullResponseSchema,
    handle: async ({context, session, query}) =>
      new SerializedJson(
        await pullRecords(context.database, session, query.since),
      ),
  }),
];
