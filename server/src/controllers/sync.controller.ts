import {type Route, SerializedJson, defineRoute} from '../routing/route.js';
import {ROLES} from '../schemas/enums.js';
import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../schemas/sync.js';
import {
  authenticateInactiveMember,
  renewDeviceCode,
} from '../services/session.service.js';
import {storeInactiveMutations} from '../services/sync/inactivePush.service.js';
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
  defineRoute({
    method: 'post',
    path: '/sync/inactive-push',
    operationId: 'pushInactiveMutations',
    summary: "Stores a deactivated member's unsent mutations as rejected",
    roles: ROLES,
    authenticate: authenticateInactiveMember,
    body: pushRequestSchema,
    maxBodyBytes: MAX_PUSH_BYTES,
    handle: ({context, session, body}) =>
      storeInactiveMutations(context, session, body),
  }),
  defineRoute({
    method: 'post',
    path: '/sync/device-code',
    operationId: 'renewDeviceCode',
    summary: "Gives the caller's device a new code for its document numbers",
    roles: ROLES,
    handle: ({context, session}) => renewDeviceCode(context.database, session),
  }),
];
