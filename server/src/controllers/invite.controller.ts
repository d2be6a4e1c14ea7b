import {type Route, defineRoute} from '../routing/route.js';
import {
  createdInviteSchema,
  idParamsSchema,
  inviteListSchema,
  inviteRequestSchema,
} from '../schemas/staff.js';
import {
  cancelInvite,
  createInvite,
  listOpenInvites,
} from '../services/staff/invite.service.js';

export const inviteRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/invite',
    operationId: 'createInvite',
    summary: 'Creates a single-use code with which a login joins the shop',
    roles: ['owner'],
    body: inviteRequestSchema,
    response: createdInviteSchema,
    handle: ({context, session, body}) => createInvite(context, session, body),
  }),
  defineRoute({
    method: 'get',
    path: '/invites',
    operationId: 'listInvites',
    summary: 'Lists the invites that are neither used nor expired',
    roles: ['owner'],
    response: inviteListSchema,
    handle: async ({context, session}) => ({
      invites: await listOpenInvites(context.database, session.shopId),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/invites/:id',
    operationId: 'cancelInvite',
    summary: 'Cancels an invite',
    roles: ['owner'],
    params: idParamsSchema,
    handle: ({context, session, params}) =>
      cancelInvite(context, session, params.id),
  }),
];
